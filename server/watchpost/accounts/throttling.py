"""Fixed-window throttling of sign-in, sign-up and password reset.

DRF's throttles count in the cache, without atomicity. These counters are locked database rows,
so the limits hold under concurrent requests and while Redis is unavailable.
"""

import ipaddress
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import timedelta

from django.conf import settings
from django.db import transaction
from django.db.models import F
from django.http import HttpRequest
from django.utils import timezone
from django.utils.crypto import salted_hmac
from rest_framework.exceptions import Throttled
from rest_framework.throttling import BaseThrottle

from watchpost.accounts.models import ThrottleCounter

THROTTLE_WINDOW = timedelta(minutes=15)
# One IPv6 subscriber controls a whole /64 network.
IPV6_CLIENT_PREFIX_LENGTH = 64


@dataclass(frozen=True)
class Throttle:
    """One scope of settings.THROTTLE_LIMITS, applied to one client address or account."""

    scope: str
    identifier: str

    @property
    def key(self) -> str:
        # The hash keeps client and e-mail addresses out of the table.
        return salted_hmac(self.scope, self.identifier, algorithm="sha256").hexdigest()


def get_client_address(request: HttpRequest) -> str:
    """Return the client's IPv4 address or IPv6 network, as reported by NUM_PROXIES proxies."""
    # get_ident reads only the headers, which HttpRequest and DRF's Request share.
    reported_address = BaseThrottle().get_ident(request)  # type: ignore[arg-type]
    try:
        address = ipaddress.IPv6Address(reported_address)
    except ipaddress.AddressValueError:
        return str(reported_address)
    network = ipaddress.IPv6Network((address, IPV6_CLIENT_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)


def throttle_sign_up(*, client_address: str, email: str) -> None:
    _count_attempt(Throttle("sign_up_address", client_address), Throttle("sign_up_account", email))


def throttle_password_reset(*, client_address: str, email: str) -> None:
    _count_attempt(
        Throttle("password_reset_address", client_address),
        Throttle("password_reset_account", email),
    )


@contextmanager
def throttle_password_check(*, client_address: str, email: str) -> Iterator[None]:
    """Count a failed sign-in when the block raises; raise Throttled instead of entering it.

    The attempt is counted first and subtracted on success, so concurrent guesses cannot exceed a
    limit. The per-account limit is higher than the limit for one account at one address, so a
    single client cannot lock out the account's owner.
    """
    throttles = (
        Throttle("sign_in_address", client_address),
        *_get_account_sign_in_throttles(client_address, email),
    )
    _count_attempt(*throttles)
    yield
    for throttle in throttles:
        counters = ThrottleCounter.objects.filter(key=throttle.key, attempt_count__gt=0)
        counters.update(attempt_count=F("attempt_count") - 1)


def clear_failed_sign_ins(*, client_address: str, email: str) -> None:
    """Reset the account's counters, so that its owner can use a new password at once."""
    for throttle in _get_account_sign_in_throttles(client_address, email):
        ThrottleCounter.objects.filter(key=throttle.key).delete()


@transaction.atomic
def delete_expired_throttle_counters() -> None:
    expired_counters = ThrottleCounter.objects.filter(expires_at__lte=timezone.now())
    # Waiting for a row that _count_attempt has locked could deadlock with its next row.
    unlocked_counters = expired_counters.select_for_update(skip_locked=True)
    ThrottleCounter.objects.filter(key__in=unlocked_counters).delete()


def _get_account_sign_in_throttles(client_address: str, email: str) -> tuple[Throttle, Throttle]:
    return (
        Throttle("sign_in_account_at_address", f"{client_address} {email}"),
        Throttle("sign_in_account", email),
    )


@transaction.atomic
def _count_attempt(*throttles: Throttle) -> None:
    """Increment the counter of every throttle, or raise Throttled and increment none."""
    counters = ThrottleCounter.objects.select_for_update()
    for throttle in throttles:
        counter, _ = counters.get_or_create(key=throttle.key)
        now = timezone.now()
        if counter.expires_at <= now:
            counter.attempt_count = 0
            counter.expires_at = now + THROTTLE_WINDOW
        if counter.attempt_count >= settings.THROTTLE_LIMITS[throttle.scope]:
            raise Throttled(wait=(counter.expires_at - now).total_seconds())
        counter.attempt_count += 1
        counter.save()
