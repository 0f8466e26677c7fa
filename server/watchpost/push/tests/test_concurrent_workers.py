import asyncio
from functools import partial

import pytest

from watchpost.core.tests.concurrency import run_concurrently, wait_until
from watchpost.push.backends.base import PushOutcome, PushResult
from watchpost.push.dispatch import submit_coroutine
from watchpost.push.models import PushDelivery
from watchpost.push.tasks import send_deliveries
from watchpost.push.tests.factories import PushDeliveryFactory


def send_in_parallel_workers(delivery_ids):
    run_concurrently([partial(send_deliveries, [delivery_id]) for delivery_id in delivery_ids])


@pytest.mark.django_db(transaction=True)
def test_concurrent_events_get_different_tags(backend, device):
    deliveries = PushDeliveryFactory.create_batch(6, device=device, severity="critical")

    send_in_parallel_workers([delivery.id for delivery in deliveries])

    assert len({notification.tag for notification in backend.notifications}) == 6


@pytest.mark.django_db(transaction=True)
def test_concurrent_workers_send_a_delivery_once(backend):
    send_in_parallel_workers([PushDeliveryFactory().id] * 6)

    assert len(backend.notifications) == 1


@pytest.mark.django_db(transaction=True)
def test_slow_response_is_recorded_after_the_task_has_returned(backend, settings):
    settings.PUSH_RESULT_WAIT_SECONDS = 0
    responses = asyncio.Queue()
    backend.send = lambda _notification: responses.get()
    send_deliveries([PushDeliveryFactory().id])
    assert PushDelivery.objects.get().status == "pending"

    submit_coroutine(responses.put(PushResult(PushOutcome.ACCEPTED))).result()

    wait_until(lambda: PushDelivery.objects.get().status == "sent")
