"""The faults of the event burst. Each occurs during a batch and leaves the stack running."""

from functools import partial
from http import HTTPStatus

from redis import Redis

from fault_tests.support.database import terminate_connections
from fault_tests.support.event_batch import EventBatch
from local_stack import LocalStack, wait_until

EVENTS_BETWEEN_REPETITIONS = 5


def kill_workers_during_push(stack: LocalStack, batch: EventBatch) -> None:
    gateway = stack.gateway
    gateway.delay_seconds = 3600
    request_count = gateway.request_count
    wait_until(lambda: gateway.request_count > request_count, "a push awaits its response")
    for worker in stack.workers:
        worker.kill()
    gateway.delay_seconds = 0
    batch.wait_for_all_events()
    for worker in stack.workers:
        worker.start()


def stop_redis(stack: LocalStack, batch: EventBatch) -> None:
    with stack.redis.keep_stopped():
        batch.wait_for_all_events()


def flush_redis_repeatedly(stack: LocalStack, batch: EventBatch) -> None:
    with Redis.from_url(stack.environment["REDIS_URL"]) as redis:
        while batch.count_remaining_events():
            redis.flushall()
            batch.wait_for_events(EVENTS_BETWEEN_REPETITIONS)


def terminate_connections_repeatedly(stack: LocalStack, batch: EventBatch) -> None:
    while batch.count_remaining_events():
        terminate_connections(stack)
        batch.wait_for_events(EVENTS_BETWEEN_REPETITIONS)


def kill_server(stack: LocalStack, batch: EventBatch) -> None:
    stack.servers[0].kill_and_restart()


def refuse_pushes(stack: LocalStack, batch: EventBatch, *, status_code: int) -> None:
    gateway = stack.gateway
    gateway.status_code = status_code
    batch.wait_for_all_events()
    wait_until(
        lambda: any(push.status_code == status_code for push in gateway.pushes),
        f"a push is refused with status_code={status_code}",
    )
    gateway.status_code = HTTPStatus.OK


# The restarts come first, so that the same processes must recover from all the later faults.
FAULTS = (
    kill_workers_during_push,
    kill_server,
    partial(refuse_pushes, status_code=HTTPStatus.TOO_MANY_REQUESTS),
    partial(refuse_pushes, status_code=HTTPStatus.INTERNAL_SERVER_ERROR),
    terminate_connections_repeatedly,
    flush_redis_repeatedly,
    stop_redis,
)
