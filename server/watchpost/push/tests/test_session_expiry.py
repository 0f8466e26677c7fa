from datetime import timedelta

import pytest
from django.utils import timezone

from watchpost.push import tasks
from watchpost.push.tests.factories import DeviceFactory


@pytest.fixture
def warn_expiring_sessions(db, django_capture_on_commit_callbacks):
    def warn_expiring_sessions():
        with django_capture_on_commit_callbacks(execute=True):
            tasks.warn_expiring_sessions()

    return warn_expiring_sessions


def create_device(*, remaining_days, **fields):
    return DeviceFactory(
        session__expires_at=timezone.now() + timedelta(days=remaining_days), **fields
    )


@pytest.mark.parametrize(("remaining_days", "expected_count"), [(8, 0), (6, 1), (-1, 0)])
def test_device_is_warned_in_its_sessions_last_week(
    backend, warn_expiring_sessions, remaining_days, expected_count
):
    create_device(remaining_days=remaining_days)

    warn_expiring_sessions()

    assert len(backend.notifications) == expected_count


def test_warning_is_in_the_devices_language(backend, warn_expiring_sessions):
    create_device(remaining_days=6, language="de")

    warn_expiring_sessions()

    assert backend.notifications[0].title == "Sie erhalten bald keine Alarme mehr"


def test_device_is_warned_only_once(backend, warn_expiring_sessions):
    create_device(remaining_days=6)

    warn_expiring_sessions()
    warn_expiring_sessions()

    assert len(backend.notifications) == 1


def test_extended_session_is_warned_again_before_its_new_expiry(backend, warn_expiring_sessions):
    create_device(remaining_days=6, expiry_warned_at=timezone.now() - timedelta(days=85))

    warn_expiring_sessions()

    assert len(backend.notifications) == 1
