"""Records a source's contacts and rejections for the admin and the offline banner."""

from django.db.models import QuerySet
from django.utils import timezone
from django.utils.text import Truncator

from watchpost.ingest.validation import remove_unstorable_characters
from watchpost.sites.models import EventSource

MAX_REJECTION_REASON_LENGTH = 500


def record_contact(source: EventSource) -> None:
    EventSource.objects.filter(id=source.id).update(last_seen_at=timezone.now())


def record_heartbeat(source: EventSource) -> None:
    """Record a contact and start offline monitoring for source."""
    now = timezone.now()
    EventSource.objects.filter(id=source.id).update(last_seen_at=now, last_heartbeat_at=now)


def record_rejection(source: EventSource, reason: str) -> None:
    truncated_reason = Truncator(reason).chars(MAX_REJECTION_REASON_LENGTH)
    EventSource.objects.filter(id=source.id).update(
        last_rejected_at=timezone.now(),
        last_rejection_reason=remove_unstorable_characters(truncated_reason),
    )


def stop_offline_monitoring(sources: QuerySet[EventSource]) -> None:
    """Stop reporting sources as offline until their next heartbeat."""
    sources.update(last_heartbeat_at=None)
