import pytest

from watchpost.events.models import Event, EventImage
from watchpost.inbox.models import Message
from watchpost.ingest.frigate.handler import Topic
from watchpost.ingest.frigate.tests.builders import build_change, build_classification

SNAPSHOT_DETECTION = {
    "label": "person",
    "confidence": 0.81,
    "box": {"x": 0.1, "y": 0.25, "width": 0.2, "height": 0.5},
}


def send_changes(handler, *payloads):
    for payload in payloads:
        handler.handle_message(Topic.EVENTS, payload, now=0)


def send_classification(handler, **fields):
    handler.handle_message(Topic.TRACKED_OBJECT_UPDATE, build_classification(**fields), now=0)


def list_zone_events():
    events = Event.objects.exclude(zone_name="").order_by("received_at")
    return list(events.values_list("type", "zone_name"))


def test_new_person_is_reported_with_a_readable_camera_name(handler):
    send_changes(handler, build_change("new"))

    event = Message.objects.get().event
    assert (event.type, event.camera_label) == ("person_detected", "Loading dock")


def test_person_is_reported_when_the_first_message_was_missed(handler):
    send_changes(handler, build_change("update"))

    assert Event.objects.get().type == "person_detected"


def test_box_of_the_snapshot_is_normalized(handler, fake_frigate):
    fake_frigate.snapshot_headers = {"X-Frame-Time": "1740818353.25"}

    send_changes(handler, build_change("new"))

    assert EventImage.objects.get().detections == [SNAPSHOT_DETECTION]


def test_box_is_omitted_when_frigate_has_replaced_the_snapshot(handler, fake_frigate):
    fake_frigate.snapshot_headers = {"X-Frame-Time": "1740818399.0"}

    send_changes(handler, build_change("new"))

    assert EventImage.objects.get().detections == []


@pytest.mark.parametrize("metadata", [None, {"box": [1, 2]}])
def test_image_is_kept_without_usable_snapshot_metadata(handler, metadata):
    send_changes(handler, build_change("new", snapshot=metadata))

    assert EventImage.objects.get().detections == []


def test_failed_snapshot_still_alerts(handler, fake_frigate, source):
    fake_frigate.snapshot_status = 404

    send_changes(handler, build_change("new"))

    source.refresh_from_db()
    assert Message.objects.count() == 1
    assert "HTTP 404" in source.last_rejection_reason


@pytest.mark.parametrize("fields", [{"label": "car"}, {"false_positive": True}])
def test_other_objects_are_ignored(handler, fields):
    send_changes(handler, build_change("new", zones=["ramp"], **fields))

    assert not Event.objects.exists()


def test_zone_change_is_an_exit_and_an_entry(handler):
    send_changes(handler, build_change(zones_before=["ramp", "yard"], zones=["yard", "crane_area"]))

    assert list_zone_events() == [("zone_exit", "Ramp"), ("zone_enter", "Crane area")]


def test_person_who_appears_inside_a_zone_has_entered_it(handler):
    send_changes(handler, build_change("new", zones_before=["ramp"], zones=["ramp"]))

    assert list_zone_events() == [("zone_enter", "Ramp")]


def test_second_entry_into_a_zone_is_reported(handler):
    send_changes(
        handler,
        build_change(zones=["ramp"], frame_time=1740818360),
        build_change(zones_before=["ramp"], frame_time=1740818370),
        build_change(zones=["ramp"], frame_time=1740818380),
    )

    assert Event.objects.filter(type="zone_enter").count() == 2


def test_redelivery_creates_no_duplicate(handler):
    send_changes(handler, build_change("new", zones=["ramp"]), build_change("new", zones=["ramp"]))

    assert sorted(Event.objects.values_list("type", flat=True)) == ["person_detected", "zone_enter"]


def test_unchanged_update_causes_no_event_and_no_download(handler, fake_frigate):
    send_changes(handler, build_change("new"), build_change("update"), build_change("end"))

    assert Event.objects.count() == 1
    assert len(fake_frigate.requested_paths) == 1


def test_helmet_violation_has_the_box_of_its_person(handler):
    send_changes(handler, build_change("new"))

    send_classification(handler)

    assert EventImage.objects.get(event__type="no_helmet").detections == [SNAPSHOT_DETECTION]


@pytest.mark.parametrize(
    "fields", [{"model": "Headgear"}, {"attribute": None, "sub_label": "Bare_Head"}]
)
def test_helmet_violation_is_recognized_in_either_field_and_any_case(handler, fields):
    send_classification(handler, **fields)

    assert Event.objects.get().type == "no_helmet"


def test_helmet_violation_is_reported_once_per_person(handler):
    send_classification(handler, timestamp=1740818360)
    send_classification(handler, timestamp=1740818370)

    assert Event.objects.count() == 1


@pytest.mark.parametrize("fields", [{"attribute": "helmet"}, {"model": "vest"}, {"type": "face"}])
def test_other_classifications_are_ignored(handler, fields):
    send_classification(handler, **fields)

    assert not Event.objects.exists()


@pytest.mark.parametrize(
    ("payload", "expected_reason"),
    [
        pytest.param(b"{", "not valid JSON", id="syntax"),
        pytest.param(build_change(zones=None), "after.current_zones:", id="zones"),
        pytest.param(build_change(id="../config"), "after.id:", id="path-in-id"),
    ],
)
def test_malformed_message_is_recorded_on_the_source(handler, source, payload, expected_reason):
    send_changes(handler, payload)

    source.refresh_from_db()
    assert expected_reason in source.last_rejection_reason
