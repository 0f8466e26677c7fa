from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID

from django.db.models import Count

from watchpost.accounts.models import User
from watchpost.events.models import Severity
from watchpost.inbox.filters import FilterValues, filter_messages
from watchpost.inbox.models import Message


@dataclass(frozen=True)
class MessageSummary:
    unread_count: int
    unread_by_severity: dict[str, int]
    latest_message_id: int | None


def get_message_summary(*, user: User, filters: FilterValues) -> MessageSummary:
    unread_messages = filter_messages(user=user, filters={**filters, "unread": True})
    latest_message_id = get_latest_message_id(user=user)
    # The bound keeps the counts consistent with latest_message_id during an arrival.
    counted_messages = unread_messages.filter(id__lte=latest_message_id or 0)
    counts = dict.fromkeys(Severity.values, 0)
    counts.update(counted_messages.values_list("severity").annotate(count=Count("*")))
    return MessageSummary(
        unread_count=sum(counts.values()),
        unread_by_severity=counts,
        latest_message_id=latest_message_id,
    )


def get_latest_message_id(*, user: User) -> int | None:
    return Message.objects.filter(user=user).values_list("id", flat=True).last()


def get_unread_counts(*, user_ids: Iterable[UUID]) -> dict[UUID, int]:
    """Return the number of unread messages of each user, in one query."""
    counts = dict.fromkeys(user_ids, 0)
    unread_messages = Message.objects.filter(user_id__in=list(counts), read_at=None)
    counts.update(unread_messages.values_list("user_id").annotate(count=Count("*")))
    return counts
