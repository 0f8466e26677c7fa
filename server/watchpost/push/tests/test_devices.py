from functools import partial

import pytest
from django.utils import timezone

from watchpost.accounts.tests.factories import AuthSessionFactory, UserFactory
from watchpost.core.tests.concurrency import run_concurrently
from watchpost.push.models import Device
from watchpost.push.services import devices
from watchpost.push.tasks import send_deliveries
from watchpost.push.tests.factories import DeviceFactory, PushDeliveryFactory


def register_device(client, **fields):
    return client.post("/devices", {"pushToken": "token-1", "platform": "ios", **fields})


def test_registration_creates_a_device(api_client, user):
    response = register_device(api_client, language="hu")

    expected_fields = {
        "userId": str(user.id),
        "pushToken": "token-1",
        "platform": "ios",
        "language": "hu",
    }
    assert response.status_code == 201
    assert response.json().items() >= expected_fields.items()


def test_concurrent_registrations_of_one_token_leave_one_device(transactional_db):
    registrations = [
        partial(devices.register_device, session=session, push_token="token-1", platform="ios")
        for session in AuthSessionFactory.create_batch(4)
    ]

    run_concurrently(registrations)

    assert Device.objects.count() == 1


def test_repeated_registration_updates_the_device(api_client):
    register_device(api_client)

    response = register_device(api_client, language="de", apnsEnvironment="development")

    assert response.status_code == 200
    assert Device.objects.values_list("language", "apns_environment").get() == ("de", "development")


def test_language_defaults_to_the_accounts(create_api_client):
    response = register_device(create_api_client(UserFactory(locale="de")))

    assert response.json()["language"] == "de"


def test_rotated_token_receives_the_pending_delivery(backend, api_client, device):
    delivery = PushDeliveryFactory(device=device)
    register_device(api_client, pushToken="rotated-token")

    send_deliveries([delivery.id])

    assert [notification.push_token for notification in backend.notifications] == ["rotated-token"]


def test_token_belongs_to_its_latest_session_only(device, create_api_client):
    next_user = UserFactory()

    register_device(create_api_client(next_user), pushToken=device.push_token)

    assert Device.objects.get().session.user == next_user


def test_next_user_of_a_phone_receives_no_pending_delivery(backend, device, create_api_client):
    delivery = PushDeliveryFactory(device=device)
    register_device(create_api_client(UserFactory()), pushToken=device.push_token)

    send_deliveries([delivery.id])

    assert backend.notifications == []


def test_device_of_an_expired_session_receives_nothing(backend, user, publish_event):
    DeviceFactory(session__user=user, session__expires_at=timezone.now())

    publish_event()

    assert backend.notifications == []


def test_device_of_a_non_member_receives_nothing(backend, publish_event):
    DeviceFactory()

    publish_event()

    assert backend.notifications == []


def test_deleting_the_account_removes_its_devices(api_client, device):
    PushDeliveryFactory(device=device)

    api_client.delete("/account")

    assert not Device.objects.exists()


@pytest.mark.parametrize(
    ("attr", "value"),
    [
        ("pushToken", ""),
        ("pushToken", "two words"),
        ("pushToken", "x" * 1025),
        ("platform", "web"),
        ("language", "fr"),
    ],
)
def test_invalid_field_is_named_in_the_error(api_client, attr, value):
    response = register_device(api_client, **{attr: value})

    assert response.status_code == 400
    assert response.json()["errors"][0]["attr"] == attr


def test_registration_requires_a_session(anonymous_client):
    assert register_device(anonymous_client).status_code == 401
