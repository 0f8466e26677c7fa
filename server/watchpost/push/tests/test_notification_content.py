from io import BytesIO

import pytest
from django.db import OperationalError, connection
from PIL import Image

from watchpost.events.tests.factories import EventFactory, EventImageFactory
from watchpost.inbox.tests.factories import MessageFactory
from watchpost.push.tests.factories import DeviceFactory
from watchpost.sites.tests.factories import CameraFactory, MembershipFactory


def test_text_names_the_event_camera_and_zone(backend, device, camera, publish_event):
    publish_event(type="no_helmet", camera=camera, zone_name="Crane area")

    [notification] = backend.notifications
    assert notification.title == "Person without a helmet"
    assert notification.body.splitlines()[0] == "Construction yard · Crane area"


def test_text_from_the_source_still_names_the_camera(backend, device, camera, publish_event):
    publish_event(camera=camera, title="Gate forced", body="The barrier is open.")

    [notification] = backend.notifications
    assert notification.title == "Gate forced"
    assert notification.body == "Construction yard\nThe barrier is open."


def test_each_device_receives_its_own_language(backend, user, publish_event):
    DeviceFactory(session__user=user, push_token="english", language="en")
    DeviceFactory(session__user=user, push_token="german", language="de")

    publish_event(type="no_helmet")

    titles = {notification.push_token: notification.title for notification in backend.notifications}
    assert titles == {"english": "Person without a helmet", "german": "Person ohne Helm"}


def test_each_member_receives_the_id_of_their_own_message(backend, device, site, publish_event):
    other_device = DeviceFactory(session__user=MembershipFactory(site=site).user)

    event = publish_event()

    assert {sent.push_token: sent.payload["messageId"] for sent in backend.notifications} == {
        recipient.push_token: str(event.messages.get(user=recipient.session.user).id)
        for recipient in (device, other_device)
    }


def test_image_urls_serve_previews_without_credentials(
    backend, device, site, publish_event, anonymous_client
):
    event = EventFactory(site=site)
    EventImageFactory.create_batch(2, event=event)

    publish_event(event)

    responses = map(anonymous_client.get, backend.notifications[0].payload["imageUrls"])
    assert [Image.open(BytesIO(response.getvalue())).format for response in responses] == [
        "JPEG"
    ] * 2


def test_first_preview_is_rendered_before_the_phone_requests_it(
    backend, device, site, publish_event
):
    image = EventImageFactory(event__site=site)

    publish_event(image.event)

    image.refresh_from_db()
    assert image.preview.size > 0


def test_text_is_sent_when_the_image_cannot_be_rendered(backend, device, site, publish_event):
    image = EventImageFactory(event__site=site, original__data=b"not an image")

    publish_event(image.event)

    assert backend.notifications[0].payload["imageUrls"] == []


@pytest.mark.django_db(transaction=True)
def test_image_is_sent_when_the_connection_is_lost_after_rendering(
    backend, device, site, publish_event
):
    def fail_image_update(execute, sql, *arguments):
        if sql.startswith('UPDATE "events_eventimage"'):
            raise OperationalError("server closed the connection unexpectedly")
        return execute(sql, *arguments)

    image = EventImageFactory(event__site=site)

    with connection.execute_wrapper(fail_image_update):
        publish_event(image.event)

    assert len(backend.notifications[0].payload["imageUrls"]) == 1


def test_badge_is_the_users_unread_count(backend, device, user, publish_event):
    MessageFactory(user=user)
    MessageFactory(user=user, read=True)

    publish_event()

    assert backend.notifications[0].badge_count == 2


def test_notifications_are_grouped_by_camera(backend, device, camera, publish_event):
    cameras = [camera, CameraFactory(source=camera.source), camera]

    for event_camera in cameras:
        publish_event(camera=event_camera)

    thread_ids = [notification.thread_id for notification in backend.notifications]
    assert thread_ids == [str(event_camera.id) for event_camera in cameras]


def test_finished_analysis_is_pushed_to_the_videos_owner(backend, device, user, publish_event):
    publish_event(EventFactory(analysis_done=True, user=user, source_name="yard.mp4"))

    assert "yard.mp4" in backend.notifications[0].body
