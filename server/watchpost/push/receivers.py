from typing import Any

from django.dispatch import receiver

from watchpost.accounts.models import User
from watchpost.push.models import PushSettings
from watchpost.sites.signals import account_claimed


@receiver(account_claimed)
def reset_preferences(*, user: User, **kwargs: Any) -> None:
    """Keep whoever created the account from silencing the invitee's alerts."""
    PushSettings.objects.filter(user=user).delete()
    user.push_preferences.all().delete()
