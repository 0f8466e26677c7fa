"""Serializer fields for the API's conventions."""

from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers


@extend_schema_field({"type": "string", "pattern": "^[0-9]+$"})
class IntegerIdField(serializers.IntegerField):
    """An integer primary key, which JSON carries as a string."""

    def to_representation(self, value: int) -> Any:
        return str(value)


class FilterListField(serializers.ListField):
    """A repeatable filter parameter. Empty and duplicate values are dropped."""

    def run_child_validation(self, data: Any) -> list[Any]:
        values = super().run_child_validation([value for value in data if value != ""])
        return list(dict.fromkeys(values))
