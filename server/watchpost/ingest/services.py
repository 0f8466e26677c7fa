"""Turns event input into an Event, a Message per recipient and their push deliveries."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from zoneinfo import ZoneInfo

from django.db import IntegrityError, transaction
from django.utils import timezone

from watchpost.accounts.models import User
from watchpost.core.tasks import enqueue_on_commit
from watchpost.events.models import Event, EventImage, EventType
from watchpost.events.tasks import render_event_images
from watchpost.inbox.services import create_messages, publish_event_updated
from watchpost.ingest.attachments import store_attachments
from watchpost.ingest.cameras import upsert_camera
from watchpost.ingest.inputs import EventInput, ImageInput
from watchpost.ingest.severities import DEFAULT_SEVERITIES, get_default_severity
from watchpost.ingest.source_status import record_contact
from watchpost.push.services import create_deliveries
from watchpost.sites.models import EventSource

# An earlier time comes from an unset clock, and would sort the alert below every other one.
MIN_OCCURRED_AT = datetime(2000, 1, 1, tzinfo=UTC)


@dataclass(frozen=True, kw_only=True)
class IngestResult:
    event: Event
    created: bool
    recipient_count: int
    warnings: tuple[str, ...] = ()


def ingest_event(*, source: EventSource, event_input: EventInput) -> IngestResult:
    """Deliver an event to the members of the source's site. Idempotent on external_id."""
    try:
        result = _find_previous_result(source, event_input) or _create_event(source, event_input)
    except IntegrityError:
        # A concurrent request may have committed the same external_id first.
        previous_result = _find_previous_result(source, event_input)
        if previous_result is None:
            raise
        result = previous_result
    record_contact(source)
    return result


@transaction.atomic
def ingest_analysis_result(
    *, user: User, file_name: str, analysis_job_id: str, web_url: str
) -> IngestResult:
    """Deliver analysis_done to the owner of a video. Idempotent on analysis_job_id."""
    event, created = Event.objects.get_or_create(
        user=user,
        analysis_job_id=analysis_job_id,
        defaults={
            "type": EventType.ANALYSIS_DONE,
            "severity": DEFAULT_SEVERITIES[EventType.ANALYSIS_DONE],
            "source_name": file_name,
            "web_url": web_url,
        },
    )
    recipient_count = _notify_recipients(event) if created else event.messages.count()
    return IngestResult(event=event, created=created, recipient_count=recipient_count)


@transaction.atomic
def append_event_images(*, event: Event, image_inputs: Sequence[ImageInput]) -> None:
    """Add images to a delivered event without a second push. The caller serializes the calls."""
    with store_attachments(
        event=event, image_inputs=image_inputs, first_index=event.images.count()
    ) as attachments:
        if attachments.images:
            EventImage.objects.bulk_create(attachments.images)
            publish_event_updated(event=event)
            enqueue_on_commit(render_event_images, str(event.id))


def is_already_ingested(source: EventSource, event_input: EventInput) -> bool:
    external_id = event_input.external_id
    return bool(external_id) and source.events.filter(external_id=external_id).exists()


def _find_previous_result(source: EventSource, event_input: EventInput) -> IngestResult | None:
    if not is_already_ingested(source, event_input):
        return None
    event = source.events.get(external_id=event_input.external_id)
    return IngestResult(event=event, created=False, recipient_count=event.messages.count())


def _create_event(source: EventSource, event_input: EventInput) -> IngestResult:
    event = _build_event(source, event_input)
    warnings = list(event_input.warnings)
    if event.occurred_at < MIN_OCCURRED_AT:
        warnings.append(f"occurredAt was dropped: It is before the year {MIN_OCCURRED_AT.year}.")
        event.occurred_at = event.received_at

    # The files are stored first, so that slow storage holds no database lock.
    with (
        store_attachments(event=event, image_inputs=event_input.images) as attachments,
        transaction.atomic(),
    ):
        event.save()
        EventImage.objects.bulk_create(attachments.images)
        recipient_count = _notify_recipients(event)
        # Commit hooks run in order, and rendering must not delay the WebSocket frame or the push.
        if attachments.images:
            enqueue_on_commit(render_event_images, str(event.id))
    return IngestResult(
        event=event,
        created=True,
        recipient_count=recipient_count,
        warnings=(*warnings, *attachments.warnings),
    )


def _build_event(source: EventSource, event_input: EventInput) -> Event:
    received_at = timezone.now()
    occurred_at = event_input.occurred_at or received_at
    if timezone.is_naive(occurred_at):
        occurred_at = occurred_at.replace(tzinfo=ZoneInfo(source.site.time_zone))
    camera = upsert_camera(source, event_input.camera) if event_input.camera else None
    return Event(
        site=source.site,
        source=source,
        source_name=source.name,
        camera=camera,
        camera_name=camera.label if camera else "",
        external_id=event_input.external_id,
        type=event_input.type,
        severity=event_input.severity or get_default_severity(source, event_input.type),
        occurred_at=min(occurred_at, received_at),
        received_at=received_at,
        title=event_input.title,
        body=event_input.body,
        zone_name=event_input.zone_name,
        dwell_seconds=event_input.dwell_seconds,
        report_kind=event_input.report_kind or "",
        web_url=event_input.web_url,
    )


def _notify_recipients(event: Event) -> int:
    """Create the messages and push deliveries of event, and return the recipient count."""
    messages = create_messages(event=event)
    create_deliveries(event=event, messages=messages)
    return len(messages)
