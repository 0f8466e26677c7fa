"""Sends the outbox's due deliveries, at least once each.

An attempt first moves next_attempt_at a lease ahead. If the worker dies, the delivery becomes due
again, and the phone replaces a duplicate because it has the same collapse id or tag.
"""

import logging
import random
from collections import defaultdict
from datetime import timedelta
from uuid import UUID

from django.db import connection, transaction
from django.db.models import F
from django.utils import timezone

from watchpost.push.backends.base import PushOutcome, PushResult
from watchpost.push.dispatch import dispatch_notification
from watchpost.push.models import DeliveryKind, DeliveryStatus, Device, PushDelivery
from watchpost.push.notifications import build_notifications
from watchpost.push.tags import assign_sequence_numbers

logger = logging.getLogger(__name__)

LEASE_DURATION = timedelta(seconds=30)
INITIAL_RETRY_DELAY_SECONDS = 5
MAX_RETRY_DELAY_SECONDS = 120
DELIVERY_RETENTION = timedelta(days=30)


def get_due_delivery_ids_by_event() -> list[list[int]]:
    """Return the ids of retries and of deliveries whose task was lost, oldest event first."""
    delivery_ids_by_event: dict[UUID | None, list[int]] = defaultdict(list)
    due = PushDelivery.objects.filter_due().order_by("created_at")
    for delivery_id, event_id in due.values_list("id", "message__event_id"):
        delivery_ids_by_event[event_id].append(delivery_id)
    return list(delivery_ids_by_event.values())


def send_due_deliveries(delivery_ids: list[int]) -> None:
    attempt_deliveries(claim_deliveries(delivery_ids))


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


def attempt_deliveries(deliveries: list[PushDelivery]) -> None:
    """Send claimed deliveries concurrently and record each outcome."""
    deliveries_by_result: dict[PushResult, list[PushDelivery]] = defaultdict(list)
    sendable = []
    for delivery in deliveries:
        if reason := get_cancellation_reason(delivery):
            deliveries_by_result[PushResult(PushOutcome.REJECTED, reason)].append(delivery)
        else:
            sendable.append(delivery)

    futures = {
        delivery: dispatch_notification(delivery.platform, notification)
        for delivery, notification in build_notifications(sendable).items()
    }
    if not connection.in_atomic_block:
        # Waiting for a slow gateway must not occupy a connection of the pool.
        connection.close()
    for delivery, future in futures.items():
        deliveries_by_result[future.result()].append(delivery)

    for result, result_deliveries in deliveries_by_result.items():
        record_result(result, result_deliveries)


def get_cancellation_reason(delivery: PushDelivery) -> str | None:
    if delivery.device is None:
        return "The device was signed out or removed"
    if delivery.expires_at <= timezone.now():
        return f"Expired before it could be sent. {delivery.failure_reason}".strip()
    return None


def record_result(result: PushResult, deliveries: list[PushDelivery]) -> None:
    if result.outcome == PushOutcome.ACCEPTED:
        finish_deliveries(deliveries, DeliveryStatus.SENT, "")
        return

    logger.warning("Push to device_count=%d failed: %s", len(deliveries), result.reason)
    if result.outcome == PushOutcome.UNAVAILABLE:
        for delivery in deliveries:
            schedule_retry(delivery, result)
        return

    finish_deliveries(deliveries, DeliveryStatus.FAILED, result.reason)
    if result.outcome == PushOutcome.UNREGISTERED:
        # By token, because the device may have registered a new one during the request.
        push_tokens = [delivery.device.push_token for delivery in deliveries if delivery.device]
        Device.objects.filter(push_token__in=push_tokens).delete()


def finish_deliveries(deliveries: list[PushDelivery], status: DeliveryStatus, reason: str) -> None:
    PushDelivery.objects.filter(id__in=[delivery.id for delivery in deliveries]).update(
        status=status, failure_reason=reason, next_attempt_at=None, finished_at=timezone.now()
    )


def schedule_retry(delivery: PushDelivery, result: PushResult) -> None:
    if delivery.kind == DeliveryKind.TEST:
        # Its user is told of the failure now, and would not expect the notification later.
        finish_deliveries([delivery], DeliveryStatus.FAILED, result.reason)
        return
    delay = get_retry_delay(delivery.attempt_count, result.retry_after_seconds)
    PushDelivery.objects.filter(id=delivery.id, status=DeliveryStatus.PENDING).update(
        failure_reason=result.reason, next_attempt_at=timezone.now() + delay
    )


def get_retry_delay(attempt_count: int, retry_after_seconds: int) -> timedelta:
    """Return the gateway's requested delay plus an exponential backoff with jitter."""
    backoff_seconds = min(
        INITIAL_RETRY_DELAY_SECONDS * 2 ** (attempt_count - 1), MAX_RETRY_DELAY_SECONDS
    )
    jitter_factor = random.uniform(0.5, 1)  # noqa: S311 (jitter is not a secret)
    return timedelta(seconds=retry_after_seconds + backoff_seconds * jitter_factor)


def delete_old_deliveries() -> None:
    PushDelivery.objects.filter(created_at__lt=timezone.now() - DELIVERY_RETENTION).delete()
