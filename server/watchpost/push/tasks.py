from celery import shared_task

from watchpost.core.tasks import enqueue_on_commit
from watchpost.push import notices, outbox

# Sending is CPU-bound, so the devices of a large site are split among the worker processes.
DELIVERIES_PER_TASK = 100


def enqueue_deliveries(delivery_ids: list[int]) -> None:
    for start_index in range(0, len(delivery_ids), DELIVERIES_PER_TASK):
        batch_ids = delivery_ids[start_index : start_index + DELIVERIES_PER_TASK]
        enqueue_on_commit(send_deliveries, batch_ids)


@shared_task
def send_deliveries(delivery_ids: list[int]) -> None:
    outbox.send_due_deliveries(delivery_ids)


@shared_task
def enqueue_due_deliveries() -> None:
    for delivery_ids in outbox.get_due_delivery_ids_by_event():
        enqueue_deliveries(delivery_ids)


@shared_task
def warn_expiring_sessions() -> None:
    enqueue_deliveries([delivery.id for delivery in notices.create_expiry_warnings()])


@shared_task
def delete_old_deliveries() -> None:
    outbox.delete_old_deliveries()
