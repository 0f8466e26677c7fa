from datetime import timedelta
from smtplib import SMTPServerDisconnected
from unittest.mock import patch

import pytest
from celery import Task
from django.core.mail.backends.locmem import EmailBackend
from django.utils import timezone
from kombu.exceptions import OperationalError

from watchpost.accounts import tasks
from watchpost.accounts.models import PendingMail
from watchpost.accounts.outbox import MAX_ATTEMPT_COUNT
from watchpost.accounts.tests.factories import UserFactory
from watchpost.accounts.tests.requests import post_password_reset, post_sign_up
from watchpost.sites.services import send_invitation
from watchpost.sites.tests.factories import InvitationFactory

pytestmark = pytest.mark.django_db

EMAIL = "recipient@example.com"


def request_confirmation():
    post_sign_up(email=EMAIL)


def request_password_reset():
    post_password_reset(UserFactory(email=EMAIL).email)


def request_invitation():
    send_invitation(InvitationFactory(email=EMAIL))


def simulate_broker_outage():
    return patch.object(Task, "apply_async", side_effect=OperationalError)


def simulate_smtp_outage():
    return patch.object(EmailBackend, "send_messages", side_effect=SMTPServerDisconnected)


@pytest.fixture
def run_commit_hooks(django_capture_on_commit_callbacks):
    return lambda: django_capture_on_commit_callbacks(execute=True)


@pytest.fixture
def run_beat(run_commit_hooks):
    def run_beat(*, after_minutes=0):
        now = timezone.now() + timedelta(minutes=after_minutes)
        with patch.object(timezone, "now", return_value=now), run_commit_hooks():
            tasks.enqueue_due_mails()

    return run_beat


@pytest.mark.parametrize("simulate_outage", [simulate_broker_outage, simulate_smtp_outage])
@pytest.mark.parametrize(
    "request_mail", [request_confirmation, request_password_reset, request_invitation]
)
def test_mail_is_sent_after_an_outage(
    run_commit_hooks, run_beat, mailoutbox, request_mail, simulate_outage
):
    with simulate_outage(), run_commit_hooks():
        request_mail()
    assert mailoutbox == []

    run_beat(after_minutes=1)

    assert [message.to for message in mailoutbox] == [[EMAIL]]


def test_mail_of_a_killed_worker_is_sent_later(run_beat, mailoutbox):
    request_password_reset()
    with (
        patch.object(EmailBackend, "send_messages", side_effect=SystemExit),
        pytest.raises(SystemExit),
    ):
        tasks.send_pending_mail(PendingMail.objects.get().id)

    run_beat(after_minutes=1)

    assert len(mailoutbox) == 1


def test_sent_mail_is_not_sent_again(run_commit_hooks, run_beat, mailoutbox):
    with run_commit_hooks():
        request_password_reset()

    run_beat(after_minutes=60)

    assert len(mailoutbox) == 1


@pytest.mark.parametrize(("after_minutes", "expected_count"), [(1, 0), (2, 1)])
def test_retry_delay_doubles(run_beat, mailoutbox, after_minutes, expected_count):
    request_password_reset()
    PendingMail.objects.update(attempt_count=1)
    with simulate_smtp_outage():
        run_beat()

    run_beat(after_minutes=after_minutes)

    assert len(mailoutbox) == expected_count


def test_mail_is_discarded_with_an_error_after_its_last_attempt(run_beat, caplog):
    request_password_reset()
    PendingMail.objects.update(attempt_count=MAX_ATTEMPT_COUNT - 1)

    with simulate_smtp_outage():
        run_beat()

    assert not PendingMail.objects.exists()
    assert "attempt 10 of 10 failed" in caplog.text


def test_deleted_account_gets_no_pending_mail(run_beat, mailoutbox, user):
    post_password_reset(user.email)
    user.delete()

    run_beat()

    assert (mailoutbox, PendingMail.objects.count()) == ([], 0)
