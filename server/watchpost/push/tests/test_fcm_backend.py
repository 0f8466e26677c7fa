import pytest

from watchpost.push.backends.base import PushOutcome, PushResult
from watchpost.push.dispatch import dispatch_notification
from watchpost.push.tests.factories import NotificationFactory
from watchpost.push.tests.fake_gateways import build_fcm_error


def send_notification(**fields):
    return dispatch_notification("android", NotificationFactory(**fields)).result()


def test_authenticated_request_is_accepted(fcm_gateway):
    assert send_notification() == PushResult(PushOutcome.ACCEPTED)


@pytest.mark.parametrize("severity", ["critical", "warning", "info"])
def test_severity_selects_the_channel_for_firebase_and_for_expo(fcm_gateway, severity):
    send_notification(payload__severity=severity)

    message = fcm_gateway.requests[0].body["message"]
    assert message["android"]["notification"]["channel_id"] == severity
    assert message["data"]["channelId"] == severity


def test_notification_without_images_has_no_image_field(fcm_gateway):
    send_notification(payload__imageUrls=[])

    assert "image" not in fcm_gateway.requests[0].body["message"]["android"]["notification"]


@pytest.mark.parametrize(
    ("status_code", "status", "error_code", "expected_outcome"),
    [
        (404, "NOT_FOUND", "UNREGISTERED", PushOutcome.UNREGISTERED),
        (404, "NOT_FOUND", None, PushOutcome.REJECTED),
        (400, "INVALID_ARGUMENT", "INVALID_ARGUMENT", PushOutcome.REJECTED),
        (403, "PERMISSION_DENIED", "SENDER_ID_MISMATCH", PushOutcome.REJECTED),
        (429, "RESOURCE_EXHAUSTED", "QUOTA_EXCEEDED", PushOutcome.UNAVAILABLE),
        (500, "INTERNAL", "INTERNAL", PushOutcome.UNAVAILABLE),
        (503, "UNAVAILABLE", None, PushOutcome.UNAVAILABLE),
    ],
)
def test_error_response_is_classified(
    fcm_gateway, status_code, status, error_code, expected_outcome
):
    fcm_gateway.scripted_responses = [build_fcm_error(status_code, status, error_code)]

    result = send_notification()

    assert result.outcome == expected_outcome
    assert result.reason == f"FCM {status_code} {error_code or status}"


@pytest.mark.parametrize(("headers", "expected_seconds"), [({"retry-after": "90"}, 90), ({}, 60)])
def test_exceeded_quota_requests_a_delay(fcm_gateway, headers, expected_seconds):
    fcm_gateway.scripted_responses = [build_fcm_error(429, "RESOURCE_EXHAUSTED", headers=headers)]

    assert send_notification().retry_after_seconds == expected_seconds


def test_rejected_access_token_is_renewed_for_a_second_request(fcm_gateway, oauth_server):
    send_notification()
    oauth_server.valid_tokens.clear()

    assert send_notification().outcome == PushOutcome.ACCEPTED


def test_rejected_access_token_is_retried_only_once(fcm_gateway):
    fcm_gateway.scripted_responses = [build_fcm_error(401, "UNAUTHENTICATED")] * 2

    assert send_notification().outcome == PushOutcome.REJECTED


def test_concurrent_requests_share_one_access_token(fcm_gateway, oauth_server):
    futures = [dispatch_notification("android", NotificationFactory()) for _ in range(20)]

    assert {future.result().outcome for future in futures} == {PushOutcome.ACCEPTED}
    assert oauth_server.request_count == 1


def test_revoked_service_account_key_is_retried_later_with_its_cause(fcm_gateway, oauth_server):
    oauth_server.is_key_revoked = True

    result = send_notification()

    assert result.outcome == PushOutcome.UNAVAILABLE
    assert "invalid_grant" in result.reason
