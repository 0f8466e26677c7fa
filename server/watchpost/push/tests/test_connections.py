from concurrent.futures import as_completed
from itertools import islice

from watchpost.push.backends.base import PushOutcome
from watchpost.push.backends.connections import REQUESTS_PER_CONNECTION
from watchpost.push.dispatch import dispatch_notification, submit_coroutine
from watchpost.push.tests.factories import NotificationFactory
from watchpost.push.tests.fake_gateways import UNRESPONSIVE_TOKEN


def start_request(**fields):
    return dispatch_notification("ios", NotificationFactory(**fields))


def test_consecutive_requests_reuse_one_connection(apns_gateway):
    for _ in range(3):
        start_request().result()

    assert len(apns_gateway.server.transports) == 1


def test_request_succeeds_after_the_gateway_closed_an_idle_connection(apns_gateway):
    start_request().result()
    submit_coroutine(apns_gateway.server.close_connections()).result()

    assert start_request().result().outcome == PushOutcome.ACCEPTED


def test_unreachable_gateway_is_retried_later(apns_gateway):
    submit_coroutine(apns_gateway.server.stop()).result()

    assert start_request().result().outcome == PushOutcome.UNAVAILABLE


def test_burst_of_maximum_size_payloads_is_accepted(apns_gateway):
    futures = [start_request(body="x" * 3700) for _ in range(300)]

    assert {future.result().outcome for future in futures} == {PushOutcome.ACCEPTED}


def test_unresponsive_device_does_not_block_queued_requests(apns_gateway):
    unresponsive_future = start_request(push_token=UNRESPONSIVE_TOKEN)
    futures = [start_request() for _ in range(300)]

    # Requests on the unresponsive stream's connection are sent, but may wait to read a response.
    completed = list(islice(as_completed(futures), len(futures) - REQUESTS_PER_CONNECTION))

    assert {future.result().outcome for future in completed} == {PushOutcome.ACCEPTED}
    assert not unresponsive_future.done()
