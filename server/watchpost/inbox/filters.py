from typing import Any

import django_filters
from django.db.models import QuerySet

from watchpost.accounts.models import User
from watchpost.inbox.models import Message

# The validated data of a MessageFilterSerializer.
FilterValues = dict[str, Any]


class MessageFilterSet(django_filters.FilterSet):
    """The filter of the list, the summary and read-all. A false switch does not filter."""

    severity = django_filters.Filter(lookup_expr="in")
    type = django_filters.Filter(lookup_expr="in")
    camera = django_filters.Filter(lookup_expr="in")
    unread = django_filters.BooleanFilter(method="filter_unread")
    unhandled = django_filters.BooleanFilter(method="filter_unhandled")

    def filter_unread(
        self, messages: QuerySet[Message], name: str, value: bool
    ) -> QuerySet[Message]:
        return messages.filter(read_at=None) if value else messages

    def filter_unhandled(
        self, messages: QuerySet[Message], name: str, value: bool
    ) -> QuerySet[Message]:
        return messages.filter(is_unhandled=True) if value else messages


def filter_messages(*, user: User, filters: FilterValues) -> QuerySet[Message]:
    messages: QuerySet[Message] = MessageFilterSet(filters, Message.objects.filter(user=user)).qs
    return messages
