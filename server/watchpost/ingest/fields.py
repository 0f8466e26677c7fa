"""Serializer fields that accept the ordinary variations of hand-written integrations."""

import math
import re
import unicodedata
from collections.abc import Mapping
from datetime import UTC, datetime
from functools import cached_property
from typing import Any

from django.db.models import TextChoices
from django.utils.dateparse import parse_datetime
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

WORD_SEPARATORS = re.compile(r"[\s_-]+")
EPOCH_PATTERN = re.compile(r"[0-9]+(\.[0-9]+)?")
# This is the year 5138 in seconds and 1973 in milliseconds.
MIN_EPOCH_MILLISECONDS = 100_000_000_000


class LenientSerializer(serializers.Serializer[Any]):
    """Matches keys regardless of case and separators, and treats null and blank as absent."""

    def to_internal_value(self, data: Any) -> Any:
        if isinstance(data, Mapping):
            data = {
                field_name: value
                for key, value in data.items()
                if (field_name := self._find_field_name(key)) and not _is_blank(value)
            }
        return super().to_internal_value(data)

    def find_unknown_keys(self, data: Mapping[str, Any]) -> list[str]:
        return [key for key in data if self._find_field_name(key) is None]

    def _find_field_name(self, key: str) -> str | None:
        return self._field_names_by_key.get(_normalize_key(key))

    @cached_property
    def _field_names_by_key(self) -> dict[str, str]:
        return {_normalize_key(name): name for name, _field in self.fields.items()}


class CaseInsensitiveChoiceField(serializers.ChoiceField):
    """Reads "No Helmet" and "NO-HELMET" as "no_helmet"."""

    def __init__(self, enum_class: type[TextChoices], **kwargs: Any) -> None:
        super().__init__(choices=enum_class.choices, **kwargs)
        self.enum_class = enum_class

    def to_internal_value(self, data: Any) -> TextChoices:
        value = WORD_SEPARATORS.sub("_", _read_text(data).lower())
        if value not in self.choices:
            raise serializers.ValidationError(
                f"Expected one of: {', '.join(self.choices)}.", code="invalid_choice"
            )
        return self.enum_class(value)


class NameField(serializers.CharField):
    """Collapses whitespace and composes accents, so that equal-looking names are equal."""

    def to_internal_value(self, data: Any) -> str:
        return unicodedata.normalize("NFC", " ".join(super().to_internal_value(data).split()))


class FiniteFloatField(serializers.FloatField):
    def to_internal_value(self, data: Any) -> float:
        value = super().to_internal_value(data)
        if not math.isfinite(value):
            self.fail("invalid")
        return value


@extend_schema_field({"oneOf": [{"type": "string", "format": "date-time"}, {"type": "number"}]})
class TimestampField(serializers.Field[datetime, Any, str, Any]):
    """ISO 8601, or epoch seconds or milliseconds. Without an offset the result is naive."""

    def to_internal_value(self, data: Any) -> datetime:
        try:
            return _parse_timestamp(_read_text(data).upper())
        except (ValueError, OverflowError, OSError) as error:
            raise serializers.ValidationError(
                "Expected ISO 8601, such as 2027-01-09T09:39:12+01:00, "
                "or epoch seconds or milliseconds.",
                code="invalid",
            ) from error


def _parse_timestamp(text: str) -> datetime:
    if EPOCH_PATTERN.fullmatch(text):
        epoch = float(text)
        epoch_seconds = epoch / 1000 if epoch >= MIN_EPOCH_MILLISECONDS else epoch
        return datetime.fromtimestamp(epoch_seconds, tz=UTC)
    timestamp = parse_datetime(text)
    if timestamp is None:
        raise ValueError(f"text={text!r} is not an ISO 8601 timestamp")
    return timestamp


def _read_text(value: Any) -> str:
    """Return a string or number as trimmed text, and anything else as an empty string."""
    return str(value).strip() if isinstance(value, str | int | float) else ""


def _normalize_key(key: str) -> str:
    return WORD_SEPARATORS.sub("", key).lower()


def _is_blank(value: Any) -> bool:
    return value is None or (isinstance(value, str) and not value.strip())
