from urllib.parse import urlsplit

from django.contrib.staticfiles import finders

from watchpost.push.models import PushDelivery
from watchpost.push.notices import MAX_TEST_PUSHES_PER_WINDOW
from watchpost.push.tests.factories import DeviceFactory
from watchpost.push.tests.fake_gateways import build_apns_error


def request_test_push(client, device):
    return client.post(f"/devices/{device.id}/test-push")


def test_accepted_push_is_reported_as_delivered(apns_gateway, api_client, device):
    assert request_test_push(api_client, device).json() == {"delivered": True, "reason": None}


def test_rejected_push_reports_the_gateways_reason(apns_gateway, api_client, device):
    apns_gateway.scripted_responses = [build_apns_error(410, "Unregistered")]

    response = request_test_push(api_client, device)

    assert response.json() == {"delivered": False, "reason": "APNs 410 Unregistered"}


def test_failed_test_push_is_not_retried(apns_gateway, api_client, device):
    apns_gateway.scripted_responses = [build_apns_error(503, "ServiceUnavailable")]

    request_test_push(api_client, device)

    assert PushDelivery.objects.get().status == "failed"


def test_notification_has_no_message(backend, api_client, device):
    request_test_push(api_client, device)

    assert backend.notifications[0].payload["messageId"] is None


def test_notification_has_the_absolute_url_of_a_static_image(backend, api_client, device, settings):
    request_test_push(api_client, device)

    [image_url] = backend.notifications[0].payload["imageUrls"]
    assert image_url.startswith(settings.PUBLIC_BASE_URL)
    assert finders.find(urlsplit(image_url).path.removeprefix(settings.STATIC_URL))


def test_notification_is_in_the_devices_language(backend, api_client, auth_session):
    request_test_push(api_client, DeviceFactory(session=auth_session, language="hu"))

    assert backend.notifications[0].title == "Próbaértesítés"


def test_another_users_device_is_not_found(backend, api_client):
    assert request_test_push(api_client, DeviceFactory()).status_code == 404


def test_requests_are_throttled(backend, api_client, device):
    for _ in range(MAX_TEST_PUSHES_PER_WINDOW):
        request_test_push(api_client, device)

    response = request_test_push(api_client, device)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "60")
