"""Collects the warnings about the parts of a request that were dropped."""

from collections.abc import Mapping
from typing import Any

from rest_framework import serializers

from watchpost.ingest.fields import LenientSerializer
from watchpost.ingest.validation import format_errors

MAX_REPORTED_KEY_COUNT = 10
MAX_REPORTED_KEY_LENGTH = 50


class WarningCollector:
    """Validates values as a serializer does, but reports a defect instead of raising it."""

    def __init__(self) -> None:
        self.messages: list[str] = []

    def add_warning(self, field_path: str, reason: str) -> None:
        self.messages.append(f"{field_path} was dropped: {reason}")

    def validate_value(
        self, field_path: str, field: serializers.Field[Any, Any, Any, Any], value: Any
    ) -> Any:
        """Return the validated value, or None when it is invalid."""
        try:
            return field.run_validation(value)
        except serializers.ValidationError as error:
            self.add_warning(field_path, format_errors(error.detail))
            return None

    def truncate_list(self, field_path: str, value: Any, *, max_length: int) -> list[Any]:
        """Return the first max_length items of value, or none when it is not a list."""
        if not isinstance(value, list):
            self.add_warning(field_path, "Expected a list.")
            return []
        if len(value) > max_length:
            self.add_warning(
                f"{field_path}[{max_length}] and every later item",
                f"Received {len(value)} items; the limit is {max_length}.",
            )
        return value[:max_length]

    def report_unknown_keys(
        self, parent_path: str, serializer: LenientSerializer, data: Mapping[str, Any]
    ) -> None:
        for key in serializer.find_unknown_keys(data)[:MAX_REPORTED_KEY_COUNT]:
            self.add_warning(f"{parent_path}[{key[:MAX_REPORTED_KEY_LENGTH]!r}]", "Unknown field.")
