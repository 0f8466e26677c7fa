"""Merges the posts that a camera repeats during one incident into one event."""

from collections.abc import Sequence
from datetime import timedelta

from django.db import transaction
from django.utils import timezone

from watchpost.events.models import Event
from watchpost.ingest.cameras import upsert_camera
from watchpost.ingest.hikvision.adapter import Alert
from watchpost.ingest.inputs import EventInput
from watchpost.ingest.services import append_event_images, ingest_event
from watchpost.ingest.source_status import record_contact, record_heartbeat, record_rejection
from watchpost.sites.models import Camera, EventSource

BURST_DURATION = timedelta(seconds=30)


def ingest_alerts(*, source: EventSource, alerts: Sequence[Alert]) -> None:
    for alert in alerts:
        for event_input in alert.events:
            _ingest_burst_post(source, event_input)
        if alert.is_heartbeat:
            record_heartbeat(source)
        if alert.rejection_reason:
            record_rejection(source, alert.rejection_reason)
    record_contact(source)


@transaction.atomic
def _ingest_burst_post(source: EventSource, event_input: EventInput) -> None:
    assert event_input.camera is not None
    camera = upsert_camera(source, event_input.camera)
    # The row lock serializes the camera's concurrent posts, which have no id to deduplicate by.
    Camera.objects.select_for_update(no_key=True).get(id=camera.id)

    burst_event = _find_burst_event(camera, event_input)
    if burst_event is None:
        ingest_event(source=source, event_input=event_input)
    elif event_input.images:
        append_event_images(event=burst_event, image_inputs=event_input.images)


def _find_burst_event(camera: Camera, event_input: EventInput) -> Event | None:
    events = camera.events.filter(
        type=event_input.type, received_at__gt=timezone.now() - BURST_DURATION
    )
    # A missing region, in either post, matches any region.
    if event_input.zone_name:
        events = events.filter(zone_name__in=(event_input.zone_name, ""))
    return events.order_by("-received_at").first()
