import pytest

from fault_tests.support.alerts import (
    SampleEvent,
    connect_websocket,
    download_image_size,
    list_accepted_message_ids,
    list_messages,
    post_event,
    receive_frame,
)
from fault_tests.support.database import (
    block_updates,
    wait_for_blocked_update,
    wait_for_empty_outbox,
)
from fault_tests.support.http import client
from local_stack import Process

# Below the broker's socket timeout of 5 s, which a request that waits for Redis would reach.
MAX_RESPONSE_SECONDS = 3


@pytest.fixture(params=[Process.keep_stopped, Process.keep_suspended])
def _redis_outage(request, stack):
    with request.param(stack.redis):
        yield


def get_fastest_response_seconds(responses):
    """A busy machine delays some responses, but a wait for Redis delays all of them."""
    return min(response.raise_for_status().elapsed.total_seconds() for response in responses)


@pytest.mark.usefixtures("_redis_outage")
def test_sign_in_responds_promptly(stack, member):
    credentials = {"email": member.email, "password": member.password}

    responses = [client.post(f"{stack.url}/auth/signin", json=credentials) for _ in range(3)]

    assert get_fastest_response_seconds(responses) < MAX_RESPONSE_SECONDS


@pytest.mark.usefixtures("_redis_outage")
def test_inbox_responds_promptly(stack, member):
    responses = [client.get(f"{stack.url}/messages", headers=member.headers) for _ in range(3)]

    assert get_fastest_response_seconds(responses) < MAX_RESPONSE_SECONDS


@pytest.mark.usefixtures("_redis_outage")
def test_event_is_acknowledged_promptly(stack, site):
    responses = [post_event(stack.url, site, SampleEvent(index)) for index in range(3)]

    assert get_fastest_response_seconds(responses) < MAX_RESPONSE_SECONDS


def test_event_reaches_the_inbox_with_its_image_during_the_outage(stack, site, member):
    event = SampleEvent()

    with stack.redis.keep_stopped():
        post_event(stack.url, site, event)

        [message] = list_messages(stack.url, member)
        assert download_image_size(message["images"][0]["url"]) == event.image_size


def test_event_is_pushed_after_the_outage(stack, site, member):
    with stack.redis.keep_stopped():
        post_event(stack.url, site, SampleEvent())
        [message] = list_messages(stack.url, member)

    wait_for_empty_outbox(stack)

    assert message["id"] in list_accepted_message_ids(stack.gateway, member.push_tokens[0])


def test_worker_that_loses_redis_during_a_task_sends_later_pushes(stack, site, member):
    with block_updates(stack, table="push_pushdelivery", column="attempt_count"):
        post_event(stack.url, site, SampleEvent(0))
        wait_for_blocked_update(stack)
        stack.redis.kill_and_restart()

    post_event(stack.url, site, SampleEvent(1))

    wait_for_empty_outbox(stack)
    assert len(set(list_accepted_message_ids(stack.gateway, member.push_tokens[0]))) == 2


def test_open_websocket_is_told_to_refetch_during_the_outage(stack, site, member):
    with connect_websocket(stack.url, member) as websocket, stack.redis.keep_stopped():
        post_event(stack.url, site, SampleEvent())

        assert receive_frame(websocket) == {"type": "messages.changed"}


def test_new_websocket_gets_messages_after_the_outage(stack, site, member):
    with connect_websocket(stack.url, member):
        stack.redis.kill_and_restart()

    with connect_websocket(stack.url, member) as websocket:
        post_event(stack.url, site, SampleEvent())

        assert receive_frame(websocket)["type"] == "message.created"
