from datetime import timedelta
from functools import partial

import pytest
from django.db.models import F
from rest_framework.test import APIClient

from watchpost.core.tests.concurrency import run_concurrently
from watchpost.events.models import Event
from watchpost.events.tests.factories import build_jpeg
from watchpost.inbox.models import Message
from watchpost.ingest.hikvision.tests.builders import (
    MULTIPART_CONTENT_TYPE,
    build_document,
    build_multipart_body,
    build_region,
    read_fixture,
)
from watchpost.ingest.tests.helpers import SOURCE_TOKEN, list_stored_originals
from watchpost.push.models import PushDelivery
from watchpost.push.tests.factories import DeviceFactory

pytestmark = pytest.mark.usefixtures("source")


def post_body(body, content_type="application/xml", token=SOURCE_TOKEN, **options):
    return APIClient().post(f"/hik/{token}", body, content_type=content_type, **options)


def post_with_image(document):
    body = build_multipart_body(("application/xml", document), ("image/jpeg", build_jpeg()))
    return post_body(body, MULTIPART_CONTENT_TYPE)


def backdate_events(seconds):
    Event.objects.update(received_at=F("received_at") - timedelta(seconds=seconds))


def test_intrusion_reaches_the_inbox_with_its_image(api_client):
    response = post_with_image(read_fixture("intrusion.xml"))

    assert response.status_code == 200
    [message] = api_client.get("/messages").json()["results"]
    assert (message["type"], message["cameraName"]) == ("zone_enter", "Loading dock")
    assert message["images"][0]["detections"][0]["box"]["x"] == 0.4


def test_unknown_token_is_refused():
    assert post_body(build_document(), token="unknown").status_code == 401


def test_basic_credentials_and_accept_header_of_a_device_are_ignored():
    headers = {"Authorization": "Basic YWRtaW46", "Accept": "application/xml"}

    assert post_body(build_document(), headers=headers).status_code == 200


@pytest.mark.parametrize(
    "document",
    [
        pytest.param(build_document(eventType="videoloss", eventState="inactive"), id="heartbeat"),
        pytest.param(build_document(eventState="inactive"), id="inactive"),
        pytest.param(build_document(eventType="VMD"), id="unmapped"),
        pytest.param(build_document(build_region(1, detectionTarget="vehicle")), id="vehicle"),
    ],
)
def test_post_without_an_event_counts_only_as_a_contact(source, document):
    response = post_body(document)

    source.refresh_from_db()
    assert response.status_code == 200
    assert source.last_seen_at is not None
    assert not Event.objects.exists()


def test_heartbeat_starts_offline_monitoring(source):
    post_body(build_document(eventType="videoloss", eventState="inactive"))

    source.refresh_from_db()
    assert source.last_heartbeat_at is not None


def test_unmapped_type_is_recorded_on_the_source(source):
    post_body(build_document(eventType="VMD"))

    source.refresh_from_db()
    assert source.last_rejection_reason == "Unmapped eventType: VMD"


def test_malformed_document_is_refused_and_recorded(source):
    response = post_body(b"<alert/>")

    source.refresh_from_db()
    assert response.status_code == 400
    assert source.last_rejection_reason == "The document has no eventType."


@pytest.mark.parametrize(
    ("first_document", "second_document"),
    [
        (build_document(build_region(1)), build_document(build_region(1))),
        (build_document(), build_document(build_region(1))),
        (build_document(build_region(1)), build_document()),
        (build_document(), build_document(eventType="linedetection")),
    ],
    ids=["same-region", "region-added", "region-omitted", "same-mapped-type"],
)
def test_burst_is_one_message(first_document, second_document):
    post_body(first_document)
    post_body(second_document)

    assert Message.objects.count() == 1


@pytest.mark.parametrize(
    "other_document",
    [
        pytest.param(build_document(build_region(2)), id="region"),
        pytest.param(build_document(channelID=2), id="channel"),
        pytest.param(build_document(macAddress="00:00:5e:00:53:02"), id="device"),
        pytest.param(build_document(eventType="loitering"), id="type"),
    ],
)
def test_different_incident_is_another_message(other_document):
    post_body(build_document(build_region(1)))
    post_body(other_document)

    assert Message.objects.count() == 2


def test_burst_ends_30_seconds_after_its_first_post():
    post_body(build_document())
    backdate_events(seconds=15)
    post_body(build_document())
    backdate_events(seconds=15)

    post_body(build_document())

    assert Message.objects.count() == 2


def test_later_post_adds_its_image_without_a_second_push(user):
    DeviceFactory(session__user=user)
    post_body(build_document())

    post_with_image(build_document())

    assert Event.objects.get().images.count() == 1
    assert PushDelivery.objects.count() == 1


def test_burst_stores_at_most_ten_images(media_root):
    for _ in range(12):
        post_with_image(build_document())

    assert Event.objects.get().images.count() == 10
    assert len(list_stored_originals(media_root)) == 10


@pytest.mark.django_db(transaction=True)
def test_concurrent_posts_are_one_message_with_all_images():
    run_concurrently([partial(post_with_image, build_document())] * 5)

    assert Message.objects.get().event.images.count() == 5
