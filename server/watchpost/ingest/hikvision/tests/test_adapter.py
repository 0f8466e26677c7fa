import pytest
from rest_framework.exceptions import ParseError

from watchpost.ingest.hikvision.adapter import Alert, parse_alert
from watchpost.ingest.hikvision.documents import MAX_DOCUMENT_SIZE_BYTES
from watchpost.ingest.hikvision.tests.builders import (
    build_document,
    build_elements,
    build_region,
    read_fixture,
)
from watchpost.ingest.inputs import (
    Box,
    CameraInput,
    Detection,
    EventInput,
    ImageInput,
    Point,
)


def parse_single_event(document):
    [event_input] = parse_alert(document, [b"jpeg"]).events
    return event_input


@pytest.mark.parametrize("prefix", [b"", b"\xef\xbb\xbf", b"\r\n"], ids=["plain", "bom", "newline"])
@pytest.mark.parametrize("file_name", ["intrusion.xml", "intrusion.json"])
def test_xml_and_json_describe_the_same_event(file_name, prefix):
    assert parse_single_event(prefix + read_fixture(file_name)) == EventInput(
        type="zone_enter",
        camera=CameraInput(external_id="Channel 1 (00:00:5e:00:53:01)", name="Loading dock"),
        zone_name="Region 2",
        images=(
            ImageInput(
                content=b"jpeg",
                detections=(Detection(label="person", box=Box(0.4, 0.25, 0.1, 0.5)),),
                zone_polygon=(Point(0.1, 0.2), Point(0.9, 0.2), Point(0.5, 1)),
            ),
        ),
    )


@pytest.mark.parametrize(
    ("vendor_type", "expected_type"),
    [
        ("FieldDetection", "zone_enter"),
        ("linedetection", "zone_enter"),
        ("regionEntrance", "zone_enter"),
        ("regionExiting", "zone_exit"),
        ("loitering", "zone_dwell"),
        ("unattendedBaggage", "unattended_object"),
        ("rapidMove", "running"),
        ("running", "running"),
        ("failDown", "person_down"),
        ("safetyHelmetDetection", "no_helmet"),
    ],
)
def test_event_type_is_mapped(vendor_type, expected_type):
    assert parse_single_event(build_document(eventType=vendor_type)).type == expected_type


def test_duration_alert_has_the_type_of_its_related_event():
    durations = build_elements(Duration=build_elements(relationEvent="loitering"))
    document = build_document(eventType="duration", DurationList=durations)

    assert parse_single_event(document).type == "zone_dwell"


def test_inactive_video_loss_is_a_heartbeat():
    document = build_document(eventType="videoloss", eventState="inactive")

    assert parse_alert(document) == Alert(is_heartbeat=True)


def test_inactive_state_has_no_event():
    assert parse_alert(build_document(eventState="inactive")) == Alert()


def test_unmapped_type_is_named():
    alert = parse_alert(build_document(eventType="VMD"))

    assert alert == Alert(rejection_reason="Unmapped eventType: VMD")


def test_vehicle_does_not_hide_a_person_in_another_region():
    document = build_document(
        build_region(1, detectionTarget="vehicle"), build_region(2, detectionTarget="human")
    )

    assert parse_single_event(document).zone_name == "Region 2"


def test_recorder_channel_is_identified_without_a_name_or_mac_address():
    document = build_document(channelID=None, dynChannelID=34)

    assert parse_single_event(document).camera == CameraInput(external_id="Channel 34")


@pytest.mark.parametrize("channel_name", ["R&D lab", "R&amp;D lab", "R&#38;D lab"])
def test_ampersand_is_read_with_or_without_escaping(channel_name):
    assert parse_single_event(build_document(channelName=channel_name)).camera.name == "R&D lab"


def test_channel_name_loses_only_the_characters_that_cannot_be_stored():
    document = rb'{"eventType": "running", "channelName": "a\u0000\ud800\u200cb"}'

    assert parse_single_event(document).camera.name == "a\N{ZERO WIDTH NON-JOINER}b"


@pytest.mark.parametrize("width", [0, "wide", "nan", None])
def test_defective_target_rectangle_keeps_the_image(width):
    region = build_region(1, TargetRect=build_elements(X=0.1, Y=0.1, width=width, height=0.5))

    assert parse_single_event(build_document(region)).images == (ImageInput(content=b"jpeg"),)


def test_entity_expansion_is_refused():
    entities = "".join(f'<!ENTITY e{level + 1} "{f"&e{level};" * 10}">' for level in range(10))
    doctype = f'<!DOCTYPE alert [<!ENTITY e0 "text">{entities}]>'.encode()

    with pytest.raises(ParseError, match="DOCTYPE"):
        parse_alert(doctype + build_document(channelName="&e10;"))


def test_oversize_document_is_refused():
    with pytest.raises(ParseError, match="the limit is 1048576"):
        parse_alert(build_document(channelName="x" * MAX_DOCUMENT_SIZE_BYTES))


@pytest.mark.parametrize(
    "document",
    [
        b"",
        b"<unclosed>",
        b"<alert/>",
        b'<?xml version="1.0" encoding="unknown"?><alert/>',
        b'{"eventType":',
        pytest.param(b'{"a":' * 9999, id="deep"),
    ],
)
def test_malformed_document_is_refused(document):
    with pytest.raises(ParseError):
        parse_alert(document)
