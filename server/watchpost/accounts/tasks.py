from uuid import UUID

from celery import shared_task
from django.contrib.sessions.backends.db import SessionStore
from django.utils import timezone

from watchpost.accounts import outbox
from watchpost.accounts.models import AuthSession
from watchpost.accounts.throttling import delete_expired_throttle_counters
from watchpost.core.tasks import enqueue_on_commit


def enqueue_mail(send_mail: outbox.SendMail, object_id: UUID) -> None:
    """Have a worker call send_mail(object_id) after the commit, and repeat it after a failure."""
    pending_mail = outbox.create_pending_mail(send_mail, object_id)
    enqueue_on_commit(send_pending_mail, pending_mail.id)


@shared_task
def send_pending_mail(mail_id: int) -> None:
    outbox.send_due_mail(mail_id)


@shared_task
def enqueue_due_mails() -> None:
    for mail_id in outbox.get_due_mail_ids():
        enqueue_on_commit(send_pending_mail, mail_id)


@shared_task
def delete_expired_sessions() -> None:
    """Delete expired app sessions, admin sessions and throttle counters."""
    AuthSession.objects.filter(expires_at__lte=timezone.now()).delete()
    SessionStore.clear_expired()
    delete_expired_throttle_counters()
