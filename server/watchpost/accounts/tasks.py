from celery import shared_task
from django.contrib.sessions.backends.db import SessionStore
from django.utils import timezone

from watchpost.accounts import mail
from watchpost.accounts.models import AuthSession, User
from watchpost.accounts.throttling import delete_expired_throttle_counters

# SMTPException is an OSError. Ten retries with jitter span half an hour on average.
mail_task = shared_task(autoretry_for=(OSError,), retry_backoff=30, max_retries=10)


@mail_task
def send_confirmation_mail(user_id: str) -> None:
    if user := User.objects.filter(id=user_id, email_confirmed_at=None).first():
        mail.send_confirmation_mail(user)


@mail_task
def send_password_reset_mail(user_id: str) -> None:
    if user := User.objects.filter(id=user_id).first():
        mail.send_password_reset_mail(user)


@shared_task
def delete_expired_sessions() -> None:
    """Delete expired app sessions, admin sessions and throttle counters."""
    AuthSession.objects.filter(expires_at__lte=timezone.now()).delete()
    SessionStore.clear_expired()
    delete_expired_throttle_counters()
