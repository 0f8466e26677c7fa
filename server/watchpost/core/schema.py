from typing import Any

from drf_spectacular import openapi

from watchpost.core.serializers import ErrorResponseSerializer


class AutoSchema(openapi.AutoSchema):
    """Documents the client errors of every operation with one shared component."""

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation is None:
            return None
        error_component = self.resolve_serializer(ErrorResponseSerializer, "response")
        operation["responses"]["4XX"] = {
            "description": "The request was refused.",
            "content": {"application/json": {"schema": error_component.ref}},
        }
        return operation
