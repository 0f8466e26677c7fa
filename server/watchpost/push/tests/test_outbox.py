from datetime import timedelta
from unittest.mock import patch

import pytest
from celery import Task
from django.utils import timezone
from kombu.exceptions import OperationalError

from watchpost.push import outbox, results, tasks
from watchpost.push.backends.base import PushOutcome, PushResult
from watchpost.push.models import Device, PushDelivery
from watchpost.push.tests.factories import DeviceFactory, PushDeliveryFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def run_beat(django_capture_on_commit_callbacks):
    def run_beat(*, after_seconds=0):
        now = timezone.now() + timedelta(seconds=after_seconds)
        with (
            patch.object(timezone, "now", return_value=now),
            django_capture_on_commit_callbacks(execute=True),
        ):
            tasks.enqueue_due_deliveries()

    return run_beat


def get_outcome():
    return PushDelivery.objects.values_list("status", "failure_reason").get()


def test_accepted_delivery_is_not_sent_again(backend, device, publish_event, run_beat):
    publish_event()

    run_beat(after_seconds=3600)

    assert get_outcome() == ("sent", "")
    assert len(backend.notifications) == 1


def test_delivery_survives_a_broker_outage(backend, device, publish_event, run_beat):
    with patch.object(Task, "apply_async", side_effect=OperationalError):
        publish_event()
    assert backend.notifications == []

    run_beat()

    assert get_outcome() == ("sent", "")


def test_delivery_of_a_killed_worker_is_sent_after_its_lease(backend, run_beat):
    outbox.claim_deliveries([PushDeliveryFactory().id])

    run_beat(after_seconds=outbox.LEASE_DURATION.total_seconds())

    assert get_outcome() == ("sent", "")


def test_leased_delivery_is_not_sent_by_another_worker(backend, run_beat):
    outbox.claim_deliveries([PushDeliveryFactory().id])

    run_beat()

    assert backend.notifications == []


def test_delivery_is_sent_when_the_gateway_recovers(backend, device, publish_event, run_beat):
    backend.results_by_token[device.push_token] = PushResult(PushOutcome.UNAVAILABLE, "APNs 503")
    publish_event()
    assert get_outcome() == ("pending", "APNs 503")
    backend.results_by_token.clear()

    run_beat(after_seconds=results.INITIAL_RETRY_DELAY_SECONDS)

    assert get_outcome() == ("sent", "")


def test_retry_waits_for_the_delay_that_the_gateway_requests(
    backend, device, publish_event, run_beat
):
    backend.results_by_token[device.push_token] = PushResult(
        PushOutcome.UNAVAILABLE, retry_after_seconds=90
    )
    publish_event()

    run_beat(after_seconds=60)

    assert len(backend.notifications) == 1


@pytest.mark.parametrize(("attempt_count", "max_seconds"), [(1, 5), (2, 10), (3, 20), (700, 120)])
def test_retry_delay_doubles_up_to_a_limit_with_jitter(attempt_count, max_seconds):
    delays = {results.get_retry_delay(attempt_count, 0).total_seconds() for _ in range(20)}

    assert max_seconds / 2 <= min(delays) < max(delays) <= max_seconds


def test_delivery_fails_after_24_hours_with_its_last_error(backend, run_beat):
    PushDeliveryFactory(failure_reason="APNs 503")

    run_beat(after_seconds=24 * 3600)

    assert get_outcome() == ("failed", "Expired before it could be sent. APNs 503")


def test_rejected_delivery_fails_and_keeps_the_device(backend, device, publish_event):
    backend.results_by_token[device.push_token] = PushResult(PushOutcome.REJECTED, "APNs 400")

    publish_event()

    assert get_outcome() == ("failed", "APNs 400")
    assert Device.objects.exists()


def test_unregistered_token_removes_the_device_and_keeps_the_outcome(
    backend, device, publish_event
):
    backend.results_by_token[device.push_token] = PushResult(PushOutcome.UNREGISTERED, "APNs 410")

    publish_event()

    assert get_outcome() == ("failed", "APNs 410")
    assert not Device.objects.exists()


def test_backend_exception_for_one_device_does_not_affect_the_others(
    backend, device, user, publish_event
):
    other_device = DeviceFactory(session__user=user)
    backend.results_by_token[device.push_token] = RuntimeError()

    publish_event()

    statuses = dict(PushDelivery.objects.values_list("device_id", "status"))
    assert statuses == {device.id: "pending", other_device.id: "sent"}


def test_platform_without_a_backend_fails_with_that_reason(settings, device, publish_event):
    settings.PUSH_BACKENDS = {"ios": None, "android": None}

    publish_event()

    assert get_outcome() == ("failed", "No push backend is configured for platform=ios")


def test_delivery_waits_while_the_credentials_are_unreadable(
    settings, tmp_path, user, publish_event
):
    settings.PUSH_BACKENDS = {"android": "watchpost.push.backends.fcm.FcmBackend"}
    settings.FCM_SERVICE_ACCOUNT_FILE = str(tmp_path / "missing.json")
    DeviceFactory(session__user=user, platform="android")

    publish_event()

    assert get_outcome() == (
        "pending",
        "The push credentials for platform=android cannot be loaded",
    )


def test_pending_delivery_is_not_sent_after_sign_out(backend, device, api_client, run_beat):
    PushDeliveryFactory(device=device)
    api_client.post("/auth/signout")

    run_beat()

    assert get_outcome() == ("failed", "The device was signed out or removed")
