from functools import partial

import pytest
from django.utils import timezone

from watchpost.accounts.models import ThrottleCounter
from watchpost.accounts.tasks import delete_expired_sessions
from watchpost.accounts.tests.requests import (
    get_errors,
    post_password_reset,
    post_sign_in,
    post_sign_up,
)
from watchpost.core.tests.concurrency import run_concurrently

pytestmark = pytest.mark.django_db

OTHER_ADDRESS = "198.51.100.9"


@pytest.fixture
def set_limits(settings):
    def override_limits(**limits):
        settings.THROTTLE_LIMITS = settings.THROTTLE_LIMITS | limits

    return override_limits


def fail_sign_in(email, *, attempt_count=1):
    for _ in range(attempt_count):
        post_sign_in(email, "wrong-password")


def test_sign_in_is_throttled_after_10_failures(user):
    fail_sign_in(user.email, attempt_count=10)

    response = post_sign_in(user.email)

    assert response.status_code == 429
    assert get_errors(response) == [(None, "throttled")]
    assert 0 < int(response["Retry-After"]) <= 15 * 60


def test_one_client_cannot_lock_out_the_owner_of_an_account(user):
    fail_sign_in(user.email, attempt_count=40)

    assert post_sign_in(user.email, address=OTHER_ADDRESS).status_code == 200


def test_account_limit_applies_across_addresses(user, set_limits):
    set_limits(sign_in_account=1)
    fail_sign_in(user.email.upper())

    assert post_sign_in(user.email, address=OTHER_ADDRESS).status_code == 429


def test_address_limit_applies_across_accounts(user, set_limits):
    set_limits(sign_in_address=1)
    fail_sign_in("unknown@example.com")

    assert post_sign_in(user.email).status_code == 429


def test_successful_sign_ins_are_not_counted(user, set_limits):
    set_limits(sign_in_address=1, sign_in_account=1, sign_in_account_at_address=1)
    post_sign_in(user.email)

    assert post_sign_in(user.email).status_code == 200


def test_throttling_ends_with_the_window(user):
    fail_sign_in(user.email, attempt_count=10)
    ThrottleCounter.objects.update(expires_at=timezone.now())

    assert post_sign_in(user.email).status_code == 200


@pytest.mark.django_db(transaction=True)
def test_concurrent_attempts_do_not_exceed_the_limit(user, set_limits):
    set_limits(sign_in_account=3)

    responses = run_concurrently([partial(post_sign_in, user.email, "wrong-password")] * 6)

    assert sorted(response.status_code for response in responses) == [401] * 3 + [429] * 3


def test_sign_up_is_throttled_by_address(set_limits):
    set_limits(sign_up_address=1)
    post_sign_up(email="first@example.com")

    assert post_sign_up(email="second@example.com").status_code == 429


def test_sign_up_conflicts_are_throttled_by_account(user, set_limits):
    set_limits(sign_up_account=1)
    post_sign_up(email=user.email)

    assert post_sign_up(email=user.email, address=OTHER_ADDRESS).status_code == 429


def test_password_reset_is_throttled_by_address(set_limits):
    set_limits(password_reset_address=1)
    post_password_reset("first@example.com")

    assert post_password_reset("second@example.com").status_code == 429


def test_password_reset_is_throttled_by_account(user, set_limits):
    set_limits(password_reset_account=1)
    post_password_reset(user.email)

    assert post_password_reset(user.email, address=OTHER_ADDRESS).status_code == 429


def test_cleanup_deletes_only_expired_counters(user):
    fail_sign_in(user.email)
    current_counters = set(ThrottleCounter.objects.all())
    ThrottleCounter.objects.create(key="expired", expires_at=timezone.now())

    delete_expired_sessions()

    assert set(ThrottleCounter.objects.all()) == current_counters
