from typing import TypedDict

from django.db import transaction

from watchpost.accounts.models import User
from watchpost.events.models import EventType
from watchpost.push.models import PushPreference, PushSettings


class TypePreference(TypedDict):
    type: str
    enabled: bool


class Preferences(TypedDict):
    push_enabled: bool
    types: list[TypePreference]


def get_preferences(*, user: User) -> Preferences:
    enabled_by_type = dict(user.push_preferences.values_list("type", "enabled"))
    return {
        "push_enabled": not PushSettings.objects.filter(user=user, push_enabled=False).exists(),
        "types": [
            {"type": event_type, "enabled": enabled_by_type.get(event_type, True)}
            for event_type in EventType.values
        ],
    }


@transaction.atomic
def update_preferences(
    *, user: User, push_enabled: bool, types: list[TypePreference]
) -> Preferences:
    """Store the master switch and the given types. The last entry of a repeated type applies."""
    PushSettings.objects.update_or_create(user=user, defaults={"push_enabled": push_enabled})
    preferences = {entry["type"]: PushPreference(user=user, **entry) for entry in types}
    PushPreference.objects.bulk_create(
        preferences.values(),
        update_conflicts=True,
        unique_fields=["user", "type"],
        update_fields=["enabled"],
    )
    return get_preferences(user=user)
