from datetime import timedelta

import pytest
from django.db import transaction
from django.utils import timezone

from watchpost.events import tasks
from watchpost.events.imaging import inspect_image
from watchpost.events.models import Event, EventImage
from watchpost.events.renditions import Rendition
from watchpost.events.services import DELETION_BATCH_SIZE, ensure_rendition, store_original
from watchpost.events.tests.factories import EventFactory, EventImageFactory, build_jpeg
from watchpost.sites.tests.factories import SiteFactory

pytestmark = pytest.mark.django_db


def count_files(directory):
    return len(list(directory.rglob("*.jp*g")))


def subtract_days(day_count):
    return timezone.now() - timedelta(days=day_count)


def test_stored_size_is_that_of_the_full_rendition():
    content = build_jpeg((7680, 200))

    image = store_original(content=content, info=inspect_image(content))

    assert (image.width, image.height) == (3840, 100)


def test_repeated_task_stores_each_rendition_once(media_root):
    event = EventFactory()
    EventImageFactory.create_batch(2, event=event)

    tasks.render_event_images(str(event.id))
    tasks.render_event_images(str(event.id))

    assert count_files(media_root / "images/renditions") == 6


def test_concurrent_rendering_keeps_one_file(media_root):
    image = EventImageFactory()
    stale_image = EventImage.objects.get()

    ensure_rendition(image=image, rendition=Rendition.PREVIEW)
    ensure_rendition(image=stale_image, rendition=Rendition.PREVIEW)

    assert count_files(media_root / "images/renditions") == 1


def test_retention_deletes_only_events_older_than_the_period():
    site = SiteFactory(retention_days=30)
    EventFactory(site=site, received_at=subtract_days(31))
    recent_event = EventFactory(site=site, received_at=subtract_days(29))

    tasks.delete_expired_events()

    assert list(Event.objects.all()) == [recent_event]


def test_retention_of_one_site_keeps_the_events_of_another():
    SiteFactory(retention_days=1)
    other_event = EventFactory(site__retention_days=30, received_at=subtract_days(2))

    tasks.delete_expired_events()

    assert list(Event.objects.all()) == [other_event]


def test_retention_is_unlimited_by_default():
    EventFactory(received_at=subtract_days(3650))

    tasks.delete_expired_events()

    assert Event.objects.count() == 1


def test_retention_keeps_a_new_event_from_a_camera_with_a_wrong_clock():
    EventFactory(site__retention_days=1, occurred_at=subtract_days(3650))

    tasks.delete_expired_events()

    assert Event.objects.count() == 1


def test_retention_deletes_more_than_one_batch():
    site = SiteFactory(retention_days=1)
    EventFactory.create_batch(
        DELETION_BATCH_SIZE + 1, site=site, source=None, received_at=subtract_days(2)
    )

    tasks.delete_expired_events()

    assert Event.objects.count() == 0


def test_retention_deletes_the_files(media_root, django_capture_on_commit_callbacks):
    image = EventImageFactory(event__site__retention_days=1, event__received_at=subtract_days(2))
    tasks.render_event_images(str(image.event_id))

    with django_capture_on_commit_callbacks(execute=True):
        tasks.delete_expired_events()

    assert count_files(media_root) == 0


def test_rolled_back_deletion_keeps_the_files(media_root, django_capture_on_commit_callbacks):
    image = EventImageFactory()

    with django_capture_on_commit_callbacks(execute=True), transaction.atomic():
        image.event.delete()
        transaction.set_rollback(True)

    assert count_files(media_root) == 1
