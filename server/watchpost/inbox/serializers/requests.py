from datetime import UTC, datetime
from typing import Any

from django.utils.http import urlsafe_base64_decode, urlsafe_base64_encode
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from watchpost.core.fields import FilterListField, IntegerIdField
from watchpost.events.models import EventType, Severity
from watchpost.inbox.models import MAX_NOTE_LENGTH, ResolutionOutcome
from watchpost.inbox.pagination import Cursor

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 100


@extend_schema_field(str)
class CursorField(serializers.Field[Cursor | None, str, str, Any]):
    default_error_messages = {"invalid_cursor": "Expected the nextCursor of an earlier page."}

    def to_representation(self, value: Any) -> str:
        return urlsafe_base64_encode(f"{value.occurred_at.isoformat()} {value.message_id}".encode())

    def to_internal_value(self, data: str) -> Cursor:
        try:
            occurred_at, message_id = urlsafe_base64_decode(data).decode().split()
            return Cursor(datetime.fromisoformat(occurred_at).astimezone(UTC), int(message_id))
        except (ValueError, OverflowError):
            self.fail("invalid_cursor")


class MessageFilterSerializer(serializers.Serializer[Any]):
    severity = FilterListField(child=serializers.ChoiceField(Severity.choices), required=False)
    type = FilterListField(child=serializers.ChoiceField(EventType.choices), required=False)
    camera = FilterListField(child=serializers.UUIDField(), required=False)
    unread = serializers.BooleanField(required=False, help_text="If true, unread messages only.")
    unhandled = serializers.BooleanField(
        required=False, help_text="If true, resolvable messages without a resolution only."
    )


class MessageListQuerySerializer(MessageFilterSerializer):
    cursor = CursorField(required=False)
    limit = serializers.IntegerField(
        min_value=1,
        default=DEFAULT_PAGE_SIZE,
        help_text=f"A page has at most {MAX_PAGE_SIZE} messages.",
    )

    def validate_limit(self, limit: int) -> int:
        return min(limit, MAX_PAGE_SIZE)


class ReadAllRequestSerializer(MessageFilterSerializer):
    max_message_id = IntegerIdField(
        required=False, allow_null=True, help_text="Messages with a greater id stay unread."
    )


class ResolutionRequestSerializer(serializers.Serializer[Any]):
    outcome = serializers.ChoiceField(ResolutionOutcome.choices)
    note = serializers.CharField(
        max_length=MAX_NOTE_LENGTH, required=False, allow_blank=True, allow_null=True
    )
