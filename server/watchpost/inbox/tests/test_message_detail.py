from datetime import UTC, datetime

import pytest

from watchpost.events.tests.factories import EventFactory, EventImageFactory
from watchpost.inbox.tests.factories import MessageFactory
from watchpost.sites.tests.factories import CameraFactory


def fetch_message(client, message, **options):
    return client.get(f"/messages/{message.id}", **options).json()


def test_absent_values_are_null(api_client, user):
    time = datetime(2027, 1, 9, 8, 39, 12, tzinfo=UTC)
    event = EventFactory(
        site__name="Riverside", source__name="Recorder", occurred_at=time, received_at=time
    )
    message = MessageFactory(user=user, event=event)

    assert fetch_message(api_client, message) == {
        "id": str(message.id),
        "userId": str(user.id),
        "read": False,
        "readAt": None,
        "type": "person_detected",
        "severity": "info",
        "title": "Person detected",
        "body": "A person was seen on camera.",
        "siteName": "Riverside",
        "sourceName": "Recorder",
        "cameraId": None,
        "cameraName": None,
        "zoneName": None,
        "occurredAt": "2027-01-09T08:39:12Z",
        "receivedAt": "2027-01-09T08:39:12Z",
        "dwellSeconds": None,
        "images": [],
        "reportKind": None,
        "analysisJobId": None,
        "webUrl": None,
        "resolvable": True,
        "resolution": None,
    }


def test_image_has_its_detections_and_zone(api_client, user):
    message = MessageFactory(user=user)
    box = {"x": 0.1, "y": 0.2, "width": 0.3, "height": 0.4}
    detections = [{"label": "no_helmet", "confidence": None, "box": box}]
    polygon = [{"x": 0, "y": 0}, {"x": 1, "y": 0}, {"x": 1, "y": 1}]
    EventImageFactory(event=message.event, detections=detections, zone_polygon=polygon)

    [image] = fetch_message(api_client, message)["images"]

    assert (image["detections"], image["zonePolygon"]) == (detections, polygon)


@pytest.mark.parametrize("url_field", ["url", "previewUrl", "thumbUrl"])
def test_image_url_needs_no_authorization(api_client, anonymous_client, user, url_field):
    message = MessageFactory(user=user, event=EventImageFactory().event)

    [image] = fetch_message(api_client, message)["images"]

    assert anonymous_client.get(image[url_field])["Content-Type"] == "image/jpeg"


@pytest.mark.parametrize(
    ("language", "expected_title"),
    [("de-AT", "Person erkannt"), ("hu", "Személy észlelve"), ("fr", "Person detected")],
)
def test_title_follows_accept_language(api_client, user, language, expected_title):
    message = fetch_message(api_client, MessageFactory(user=user), HTTP_ACCEPT_LANGUAGE=language)

    assert message["title"] == expected_title


def test_display_name_of_the_camera_applies_to_earlier_messages(api_client, user):
    camera = CameraFactory(name="cam7", display_name="North gate")
    message = MessageFactory(user=user, event__camera=camera, event__camera_name="cam7")

    assert fetch_message(api_client, message)["cameraName"] == "North gate"


def test_message_outlives_its_source_and_camera(api_client, user):
    camera = CameraFactory()
    event = EventFactory(source=camera.source, camera=camera, camera_name="North gate")
    message = MessageFactory(user=user, event=event)

    camera.source.delete()

    assert fetch_message(api_client, message)["cameraName"] == "North gate"


@pytest.mark.parametrize(
    ("method", "path_suffix"),
    [
        ("GET", ""),
        ("POST", "/read"),
        ("POST", "/unread"),
        ("POST", "/resolution"),
        ("DELETE", "/resolution"),
    ],
)
def test_message_of_another_user_is_not_found(api_client, method, path_suffix):
    response = api_client.generic(method, f"/messages/{MessageFactory().id}{path_suffix}")

    assert response.status_code == 404


def test_id_beyond_the_column_range_is_not_found(api_client):
    assert api_client.get(f"/messages/{10**30}").status_code == 404


def test_removed_member_loses_the_message(api_client, user):
    message = MessageFactory(user=user)

    message.membership.delete()

    assert api_client.get(f"/messages/{message.id}").status_code == 404
