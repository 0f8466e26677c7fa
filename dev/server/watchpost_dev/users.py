from functools import cache

from django.contrib.auth.hashers import make_password
from django.utils import timezone

from watchpost.accounts.models import User
from watchpost_dev.credentials import PASSWORD


def create_confirmed_user(*, email: str, name: str) -> User:
    """Create a user with the development password and a confirmed address."""
    now = timezone.now()
    return User.objects.create(
        email=email,
        name=name,
        password=_get_password_hash(),
        email_confirmed_at=now,
        terms_accepted_at=now,
    )


@cache
def _get_password_hash() -> str:
    # Hashing for each user would be most of the time that POST /dev/sites takes.
    return make_password(PASSWORD)
