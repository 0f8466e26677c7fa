"""Two servers and two workers per queue that share only PostgreSQL, Redis and S3."""

from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace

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
from fault_tests.support.database import wait_for_empty_outbox
from fault_tests.support.storage import list_stored_names
from fault_tests.support.uploads import VIDEO_SHA256, download_video_sha256
from local_stack import wait_until

EVENTS = [SampleEvent(index) for index in range(20)]


@pytest.fixture
def stack(s3_stack):
    return s3_stack


@pytest.fixture
def second_url(stack):
    return stack.servers[1].url


def test_event_reaches_a_websocket_on_the_other_server(stack, second_url, site, member):
    event = SampleEvent()

    with connect_websocket(second_url, member) as websocket:
        post_event(stack.url, site, event)

        assert receive_frame(websocket)["message"]["title"] == event.title


def test_image_is_served_by_the_other_server(stack, second_url, site, member):
    event = SampleEvent()

    post_event(second_url, site, event)

    [message] = list_messages(stack.url, member)
    assert download_image_size(message["images"][0]["url"]) == event.image_size
    assert not stack.media_root.exists()


def test_event_posted_to_both_servers_at_once_is_created_once(stack, site, member):
    with ThreadPoolExecutor() as executor:
        for event in EVENTS:
            requests = [
                executor.submit(post_event, server.url, site, event) for server in stack.servers
            ]
            assert sorted(request.result().status_code for request in requests) == [200, 201]

    assert len(list_messages(stack.url, member)) == len(EVENTS)


def test_two_workers_send_each_push_once(stack, site, member):
    for event in EVENTS:
        post_event(stack.url, site, event).raise_for_status()

    wait_for_empty_outbox(stack)

    assert all("send_deliveries[" in worker.read_log() for worker in stack.workers_by_queue["push"])
    message_ids = sorted(message["id"] for message in list_messages(stack.url, member))
    for push_token in member.push_tokens:
        assert sorted(list_accepted_message_ids(stack.gateway, push_token)) == message_ids


def test_parts_sent_to_different_servers_form_the_video(stack, second_url, upload):
    upload.store_parts(3, 1)

    replace(upload, server_url=second_url).store_parts(2)

    assert download_video_sha256(stack, upload) == VIDEO_SHA256


def test_upload_aborted_on_the_other_server_leaves_nothing_stored(stack, second_url, upload):
    upload.store_parts(1)
    assert list_stored_names(stack, containing=upload.id) != []

    replace(upload, server_url=second_url).delete()

    wait_until(lambda: not list_stored_names(stack, containing=upload.id), "the parts are deleted")
