"""Adds the payloads that travel outside HTTP responses to the OpenAPI file."""

from typing import Any

from drf_spectacular import generators
from rest_framework.views import APIView

from watchpost.core.schema import AutoSchema
from watchpost.inbox.serializers.frames import CLIENT_FRAME, SERVER_FRAME
from watchpost.push.serializers import PushPayloadSerializer

STANDALONE_SERIALIZERS = (CLIENT_FRAME, SERVER_FRAME, PushPayloadSerializer)


class SchemaGenerator(generators.SchemaGenerator):
    def get_schema(self, request: Any = None, public: bool = False) -> Any:
        auto_schema = AutoSchema()
        auto_schema.view = APIView(request=None)
        auto_schema.method = "GET"
        auto_schema.registry = self.registry
        for serializer in STANDALONE_SERIALIZERS:
            auto_schema.resolve_serializer(serializer, "response")
        return super().get_schema(request, public)  # type: ignore[no-untyped-call]  # untyped base
