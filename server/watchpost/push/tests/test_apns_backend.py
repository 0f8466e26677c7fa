import time
from unittest.mock import patch

import pytest
from django.core.cache.backends.locmem import LocMemCache
from redis import RedisError

from watchpost.push.backends.apns import ApnsBackend
from watchpost.push.backends.base import PushOutcome, PushResult
from watchpost.push.dispatch import dispatch_notification, submit_coroutine
from watchpost.push.tests.factories import NotificationFactory
from watchpost.push.tests.fake_gateways import UNRESPONSIVE_TOKEN, build_apns_error
from watchpost.push.tests.http2_server import GOAWAY, Response


def send_notification(**fields):
    return dispatch_notification("ios", NotificationFactory(**fields)).result()


def get_provider_tokens(gateway):
    return {request.headers["authorization"].split()[1] for request in gateway.requests}


def test_authenticated_request_is_accepted(apns_gateway):
    assert send_notification() == PushResult(PushOutcome.ACCEPTED)


def test_request_is_an_immediate_alert_that_collapses_on_the_message_id(apns_gateway):
    send_notification(push_token="abc123", collapse_id="42")

    expected_headers = {
        ":path": "/3/device/abc123",
        "apns-push-type": "alert",
        "apns-priority": "10",
        "apns-collapse-id": "42",
        "apns-expiration": str(int(NotificationFactory.expires_at.timestamp())),
    }
    assert apns_gateway.requests[0].headers.items() >= expected_headers.items()


@pytest.mark.parametrize(
    ("severity", "interruption_level", "sound"),
    [
        ("critical", "time-sensitive", "default"),
        ("warning", "active", "default"),
        ("info", "active", None),
    ],
)
def test_severity_sets_interruption_level_and_sound(
    apns_gateway, severity, interruption_level, sound
):
    send_notification(payload__severity=severity)

    aps = apns_gateway.requests[0].body["aps"]
    assert (aps["interruption-level"], aps.get("sound")) == (interruption_level, sound)


def test_development_token_goes_to_the_sandbox(apns_gateway):
    send_notification(apns_environment="development")

    assert apns_gateway.requests[0].headers[":path"].startswith("/sandbox/3/device/")


def test_token_cannot_change_the_request_path(apns_gateway):
    send_notification(push_token="../other?x=1")

    assert apns_gateway.requests[0].headers[":path"] == "/3/device/..%2Fother%3Fx%3D1"


@pytest.mark.parametrize(
    ("status_code", "reason", "expected_outcome"),
    [
        (410, "Unregistered", PushOutcome.UNREGISTERED),
        (400, "BadDeviceToken", PushOutcome.REJECTED),
        (400, "TopicDisallowed", PushOutcome.REJECTED),
        (403, "InvalidProviderToken", PushOutcome.REJECTED),
        (413, "PayloadTooLarge", PushOutcome.REJECTED),
        (429, "TooManyRequests", PushOutcome.UNAVAILABLE),
        (500, "InternalServerError", PushOutcome.UNAVAILABLE),
        (503, "ServiceUnavailable", PushOutcome.UNAVAILABLE),
    ],
)
def test_error_response_is_classified(apns_gateway, status_code, reason, expected_outcome):
    apns_gateway.scripted_responses = [build_apns_error(status_code, reason)]

    assert send_notification() == PushResult(expected_outcome, f"APNs {status_code} {reason}")


def test_proxy_error_page_is_retried_later(apns_gateway):
    apns_gateway.scripted_responses = [Response(502, "<html>Bad Gateway</html>")]

    assert send_notification() == PushResult(PushOutcome.UNAVAILABLE, "APNs 502 Bad Gateway")


def test_expired_provider_token_is_renewed_for_a_second_request(apns_gateway):
    apns_gateway.scripted_responses = [build_apns_error(403, "ExpiredProviderToken")]

    assert send_notification().outcome == PushOutcome.ACCEPTED
    assert len(get_provider_tokens(apns_gateway)) == 2


def test_expired_provider_token_is_retried_only_once(apns_gateway):
    apns_gateway.scripted_responses = [build_apns_error(403, "ExpiredProviderToken")] * 2

    assert send_notification().outcome == PushOutcome.REJECTED


def test_request_is_repeated_on_a_new_connection_after_goaway(apns_gateway):
    apns_gateway.scripted_responses = [GOAWAY]

    assert send_notification().outcome == PushOutcome.ACCEPTED


def test_repeated_goaway_is_retried_later(apns_gateway):
    apns_gateway.scripted_responses = [GOAWAY, GOAWAY]

    assert send_notification().outcome == PushOutcome.UNAVAILABLE


def test_missing_response_is_retried_later(apns_gateway, settings):
    settings.PUSH_TIMEOUT_SECONDS = 0.1

    assert send_notification(push_token=UNRESPONSIVE_TOKEN).outcome == PushOutcome.UNAVAILABLE


@pytest.mark.parametrize(("age_minutes", "expected_token_count"), [(20, 1), (59, 2)])
def test_provider_token_is_renewed_between_20_and_60_minutes(
    apns_gateway, age_minutes, expected_token_count
):
    with patch("time.time", return_value=time.time() - age_minutes * 60):
        send_notification()

    send_notification()

    assert len(get_provider_tokens(apns_gateway)) == expected_token_count


def test_workers_share_one_provider_token(apns_gateway):
    other_workers_token = submit_coroutine(ApnsBackend().get_access_token()).result()

    send_notification()

    assert get_provider_tokens(apns_gateway) == {other_workers_token}


def test_notification_is_sent_while_the_cache_is_down(apns_gateway):
    with patch.object(LocMemCache, "get", side_effect=RedisError):
        assert send_notification().outcome == PushOutcome.ACCEPTED
