"""Records the gateways' results on the outbox's rows."""

import logging
import random
from collections import defaultdict
from concurrent.futures import Future, ThreadPoolExecutor
from datetime import timedelta

from django.db import DatabaseError
from django.utils import timezone

from watchpost.core.database import release_connection
from watchpost.push.backends.base import PushOutcome, PushResult
from watchpost.push.models import DeliveryKind, DeliveryStatus, Device, PushDelivery

logger = logging.getLogger(__name__)

INITIAL_RETRY_DELAY_SECONDS = 5
MAX_RETRY_DELAY_SECONDS = 120

# A future's callback runs on the event loop, which must not query the database.
_late_result_recorder = ThreadPoolExecutor(max_workers=1, thread_name_prefix="push-results")


def record_results(results: dict[PushDelivery, PushResult]) -> None:
    deliveries_by_result: dict[PushResult, list[PushDelivery]] = defaultdict(list)
    for delivery, result in results.items():
        deliveries_by_result[result].append(delivery)
    for result, deliveries in deliveries_by_result.items():
        _record_result(result, deliveries)


def record_result_later(delivery: PushDelivery, future: Future[PushResult]) -> None:
    """Record future's result from a background thread once it is available."""
    future.add_done_callback(
        lambda _: _late_result_recorder.submit(_record_late_result, future.result(), delivery)
    )


def _record_late_result(result: PushResult, delivery: PushDelivery) -> None:
    try:
        _record_result(result, [delivery])
    except DatabaseError:
        logger.exception("delivery_id=%d is not recorded and will be repeated", delivery.id)
    finally:
        release_connection()


def _record_result(result: PushResult, deliveries: list[PushDelivery]) -> None:
    if result.outcome == PushOutcome.ACCEPTED:
        _finish_deliveries(deliveries, DeliveryStatus.SENT, "")
        return

    logger.warning("Push to device_count=%d failed: %s", len(deliveries), result.reason)
    if result.outcome == PushOutcome.UNAVAILABLE:
        for delivery in deliveries:
            _schedule_retry(delivery, result)
        return

    _finish_deliveries(deliveries, DeliveryStatus.FAILED, result.reason)
    if result.outcome == PushOutcome.UNREGISTERED:
        # By token, because the device may have registered a new one during the request.
        push_tokens = [delivery.device.push_token for delivery in deliveries if delivery.device]
        Device.objects.filter(push_token__in=push_tokens).delete()


def _finish_deliveries(deliveries: list[PushDelivery], status: DeliveryStatus, reason: str) -> None:
    PushDelivery.objects.filter(id__in=[delivery.id for delivery in deliveries]).update(
        status=status, failure_reason=reason, next_attempt_at=None, finished_at=timezone.now()
    )


def _schedule_retry(delivery: PushDelivery, result: PushResult) -> None:
    if delivery.kind == DeliveryKind.TEST:
        # Its user is told of the failure now, and would not expect the notification later.
        _finish_deliveries([delivery], DeliveryStatus.FAILED, result.reason)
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
