"""The WebSocket's frames. ClientFrame and ServerFrame are their unions in the OpenAPI file."""

from typing import Any

from drf_spectacular.extensions import OpenApiSerializerFieldExtension
from drf_spectacular.utils import PolymorphicProxySerializer
from rest_framework import serializers

from watchpost.accounts.models import Language
from watchpost.inbox.serializers.responses import MessageSerializer


class FrameTypeField(serializers.ChoiceField):
    def __init__(self, frame_type: str) -> None:
        super().__init__([frame_type])
        self.frame_type = frame_type


class FrameTypeFieldExtension(OpenApiSerializerFieldExtension):  # type: ignore[no-untyped-call]  # untyped __init_subclass__
    """Describes the type as a constant instead of one enum component per frame."""

    target_class = FrameTypeField

    def map_serializer_field(self, auto_schema: Any, direction: Any) -> dict[str, Any]:
        return {"type": "string", "const": self.target.frame_type}


class AuthenticateFrameSerializer(serializers.Serializer[Any]):
    type = FrameTypeField("authenticate")
    access_token = serializers.CharField()
    language = serializers.ChoiceField(Language.choices, required=False)


class PingFrameSerializer(serializers.Serializer[Any]):
    type = FrameTypeField("ping")


class PongFrameSerializer(serializers.Serializer[Any]):
    type = FrameTypeField("pong")


class ReadyFrameSerializer(serializers.Serializer[Any]):
    type = FrameTypeField("ready")


class MessageCreatedFrameSerializer(serializers.Serializer[Any]):
    type = FrameTypeField("message.created")
    message = MessageSerializer()


class MessageUpdatedFrameSerializer(serializers.Serializer[Any]):
    type = FrameTypeField("message.updated")
    message = MessageSerializer()


class MessagesChangedFrameSerializer(serializers.Serializer[Any]):
    type = FrameTypeField("messages.changed")


CLIENT_FRAME = PolymorphicProxySerializer(
    component_name="ClientFrame",
    serializers=[AuthenticateFrameSerializer, PingFrameSerializer],
    resource_type_field_name=None,
)

SERVER_FRAME = PolymorphicProxySerializer(
    component_name="ServerFrame",
    serializers=[
        ReadyFrameSerializer,
        PongFrameSerializer,
        MessageCreatedFrameSerializer,
        MessageUpdatedFrameSerializer,
        MessagesChangedFrameSerializer,
    ],
    resource_type_field_name=None,
)
