"""1,000 events are posted once, with one fault after another. Each test checks one guarantee."""

from concurrent.futures import ThreadPoolExecutor

import pytest

from fault_tests.support.alerts import (
    SampleEvent,
    download_image_size,
    list_accepted_message_ids,
    list_messages,
)
from fault_tests.support.database import wait_for_empty_outbox
from fault_tests.support.event_batch import post_event_batch
from fault_tests.support.faults import FAULTS
from local_stack import run_local_stack

EVENTS = [SampleEvent(index) for index in range(1000)]


@pytest.fixture(scope="module")
def stack(log_directory):
    with run_local_stack(log_directory=log_directory / "event-burst") as stack:
        yield stack


@pytest.fixture(scope="module")
def site(stack):
    return stack.create_site(member_count=2, devices_per_member=2)


@pytest.fixture(scope="module", autouse=True)
def _post_events_during_faults(stack, site):
    for fault_index, inject_fault in enumerate(FAULTS):
        with post_event_batch(stack.url, site, EVENTS[fault_index :: len(FAULTS)]) as batch:
            inject_fault(stack, batch)
    wait_for_empty_outbox(stack)


def download_image_sizes(urls_by_key):
    with ThreadPoolExecutor(4) as executor:
        sizes = executor.map(download_image_size, urls_by_key.values())
        return dict(zip(urls_by_key, sizes, strict=True))


def test_no_process_exits_because_of_a_fault(stack):
    processes = [*stack.servers, *stack.workers, stack.beat]

    assert [process.log_path for process in processes if not process.is_running] == []


def test_each_member_has_exactly_one_message_per_event(stack, site):
    for member in site.members:
        titles = [message["title"] for message in list_messages(stack.url, member)]

        assert sorted(titles) == sorted(event.title for event in EVENTS)


def test_each_device_gets_at_least_one_push_per_message(stack, site):
    for member in site.members:
        message_ids = {message["id"] for message in list_messages(stack.url, member)}

        for push_token in member.push_tokens:
            assert set(list_accepted_message_ids(stack.gateway, push_token)) == message_ids


def test_each_message_has_the_image_of_its_event(stack, member):
    messages = list_messages(stack.url, member)

    sizes = download_image_sizes(
        {message["title"]: message["images"][0]["url"] for message in messages}
    )

    assert sizes == {event.title: event.image_size for event in EVENTS}


def test_each_push_has_the_image_of_its_event(stack, member):
    titles_by_id = {message["id"]: message["title"] for message in list_messages(stack.url, member)}
    payloads = [
        push.payload for push in stack.gateway.pushes if push.push_token in member.push_tokens
    ]

    sizes = download_image_sizes(
        {titles_by_id[payload["messageId"]]: payload["imageUrls"][0] for payload in payloads}
    )

    assert sizes == {event.title: event.image_size for event in EVENTS}
