from django.db import connection, transaction
from django.utils import timezone

from watchpost.accounts.models import AuthSession
from watchpost.push.models import ApnsEnvironment, Device


@transaction.atomic
def register_device(
    *,
    session: AuthSession,
    push_token: str,
    platform: str,
    language: str | None = None,
    apns_environment: str = ApnsEnvironment.PRODUCTION,
) -> tuple[Device, bool]:
    """Make push_token the session's only token; return the device and whether it is new."""
    # Serializes registrations of a token that has no row to lock yet.
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_xact_lock(hashtext(%s))", [push_token])
    # Deleted rather than reassigned, so that the previous user's pending deliveries are not sent.
    Device.objects.filter(push_token=push_token).exclude(session=session).delete()
    return Device.objects.update_or_create(
        session=session,
        defaults={
            "push_token": push_token,
            "platform": platform,
            "language": language or session.user.get_language(),
            "apns_environment": apns_environment,
            "last_seen": timezone.now(),
        },
    )
