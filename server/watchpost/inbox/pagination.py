"""Keyset pagination by (occurred_at, id), whose cost does not grow with the Inbox."""

from datetime import datetime
from itertools import product
from typing import NamedTuple

from django.db.models import Q, QuerySet

from watchpost.accounts.models import User
from watchpost.events.models import EventType, Severity
from watchpost.inbox.filters import FilterValues, filter_messages
from watchpost.inbox.models import Message

NEWEST_FIRST = ("-occurred_at", "-id")


class Cursor(NamedTuple):
    """The sort key of the previous page's last message."""

    occurred_at: datetime
    message_id: int


class MessagePage(NamedTuple):
    results: list[Message]
    next_cursor: Cursor | None


def get_message_page(
    *, user: User, filters: FilterValues, cursor: Cursor | None, limit: int
) -> MessagePage:
    # One more row than the limit tells whether another page exists.
    sort_keys = _find_sort_keys(user=user, filters=filters, cursor=cursor, row_count=limit + 1)
    messages = Message.objects.filter(id__in=[key.message_id for key in sort_keys[:limit]])
    return MessagePage(
        results=list(messages.prefetch_content().order_by(*NEWEST_FIRST)),
        next_cursor=sort_keys[limit - 1] if len(sort_keys) > limit else None,
    )


def _find_sort_keys(
    *, user: User, filters: FilterValues, cursor: Cursor | None, row_count: int
) -> list[Cursor]:
    types, severities = filters.get("type"), filters.get("severity")
    messages = filter_messages(user=user, filters={**filters, "type": None, "severity": None})
    if cursor:
        messages = _filter_after_cursor(messages, cursor)
    rows = messages.values_list("occurred_at", "id").order_by(*NEWEST_FIRST)

    if types or severities:
        # With IN, PostgreSQL scans the whole timeline for rare values. One limited branch per
        # pair reads at most row_count entries of a message_type index.
        rows, *other_branches = (
            rows.filter(type=event_type, severity=severity)[:row_count]
            for event_type, severity in product(types or EventType, severities or Severity)
        )
        if other_branches:
            rows = rows.union(*other_branches, all=True).order_by(*NEWEST_FIRST)
    return [Cursor(*row) for row in rows[:row_count]]


def _filter_after_cursor(messages: QuerySet[Message], cursor: Cursor) -> QuerySet[Message]:
    # PostgreSQL can start its index scan at the bound on occurred_at, but not at a disjunction.
    return messages.filter(
        Q(occurred_at__lt=cursor.occurred_at) | Q(id__lt=cursor.message_id),
        occurred_at__lte=cursor.occurred_at,
    )
