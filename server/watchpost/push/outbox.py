"""Sends the outbox's due deliveries, at least once each.

An attempt first moves next_attempt_at a lease ahead. If the worker dies, the delivery becomes due
again, and the phone replaces a duplicate because it has the same collapse id or tag.
"""

from collections import defaultdict
from concurrent.futures import wait
from datetime import timedelta
from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.db.models import F
from django.utils import timezone

from watchpost.core.database import release_connection
from watchpost.push.backends.base import PushOutcome, PushResult
from watchpost.push.dispatch import dispatch_notification
from watchpost.push.models import PushDelivery
from watchpost.push.notifications import build_notifications
from watchpost.push.results import record_result_later, record_results
from watchpost.push.tags import assign_sequence_numbers

LEASE_DURATION = timedelta(seconds=30)
DELIVERY_RETENTION = timedelta(days=30)


def get_due_delivery_ids_by_event() -> list[list[int]]:
    """Return the ids of retries and of deliveries whose task was lost, oldest event first."""
    delivery_ids_by_event: dict[UUID | None, list[int]] = defaultdict(list)
    due = PushDelivery.objects.filter_due().order_by("created_at")
    for delivery_id, event_id in due.values_list("id", "message__event_id"):
        delivery_ids_by_event[event_id].append(delivery_id)
    return list(delivery_ids_by_event.values())


def send_due_deliveries(delivery_ids: list[int]) -> None:
    deliveries = claim_deliveries(delivery_ids)
    attempt_deliveries(deliveries, wait_seconds=settings.PUSH_RESULT_WAIT_SECONDS)


@transaction.atomic
def claim_deliveries(delivery_ids: list[int]) -> list[PushDelivery]:
    """Lease and return those of delivery_ids that are due and not held by another worker."""
    due = PushDelivery.objects.filter_due().filter(id__in=delivery_ids)
    claimed_ids = list(due.select_for_update(skip_locked=True).values_list("id", flat=True))
    claimed = PushDelivery.objects.filter(id__in=claimed_ids)
    claimed.update(
        attempt_count=F("attempt_count") + 1, next_attempt_at=timezone.now() + LEASE_DURATION
    )
    assign_sequence_numbers(claimed)
    return list(claimed.select_related("device", "message"))


def attempt_deliveries(deliveries: list[PushDelivery], *, wait_seconds: float | None) -> None:
    """Send claimed deliveries concurrently, and wait up to wait_seconds for their results.

    Later results are recorded in the background. Otherwise one slow device or gateway would occupy
    a worker per event, and a burst would leave none for the other devices.
    """
    results = {
        delivery: PushResult(PushOutcome.REJECTED, reason)
        for delivery in deliveries
        if (reason := _get_cancellation_reason(delivery))
    }
    sendable = [delivery for delivery in deliveries if delivery not in results]
    futures = {
        delivery: dispatch_notification(delivery.platform, notification)
        for delivery, notification in build_notifications(sendable).items()
    }

    release_connection()
    wait(futures.values(), timeout=wait_seconds)

    for delivery, future in futures.items():
        if future.done():
            results[delivery] = future.result()
        else:
            record_result_later(delivery, future)
    record_results(results)


def _get_cancellation_reason(delivery: PushDelivery) -> str | None:
    if delivery.device is None:
        return "The device was signed out or removed"
    if delivery.expires_at <= timezone.now():
        return f"Expired before it could be sent. {delivery.failure_reason}".strip()
    return None


def delete_old_deliveries() -> None:
    PushDelivery.objects.filter(created_at__lt=timezone.now() - DELIVERY_RETENTION).delete()
