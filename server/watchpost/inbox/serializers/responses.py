from typing import Any
from uuid import UUID

from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from watchpost.core.fields import IntegerIdField
from watchpost.events.models import EventType, ReportKind, Severity
from watchpost.events.renditions import Rendition
from watchpost.events.signing import build_image_url
from watchpost.events.texts import get_event_body, get_event_title
from watchpost.inbox.models import Message, ResolutionOutcome
from watchpost.inbox.serializers.requests import CursorField


@extend_schema_field(OpenApiTypes.URI)
class ImageUrlField(serializers.Field[UUID, str, str, Any]):
    def __init__(self, rendition: Rendition, *, help_text: str) -> None:
        super().__init__(source="id", help_text=help_text)
        self._rendition = rendition

    def to_representation(self, value: UUID) -> str:
        return build_image_url(value, self._rendition)


class BlankAsNullSerializer(serializers.Serializer[Any]):
    def to_representation(self, instance: Any) -> dict[str, Any]:
        """Represent a column's empty string as null."""
        fields = super().to_representation(instance)
        return {name: None if value == "" else value for name, value in fields.items()}


class PointSerializer(serializers.Serializer[Any]):
    """Coordinates run from 0 to 1, from the top left of the upright image."""

    x = serializers.FloatField()
    y = serializers.FloatField()


class BoxSerializer(PointSerializer):
    width = serializers.FloatField()
    height = serializers.FloatField()


class DetectionSerializer(serializers.Serializer[Any]):
    # The metaclass moves declared fields out of the class, so Field.label stays intact.
    label = serializers.CharField()  # type: ignore[assignment]
    confidence = serializers.FloatField(allow_null=True)
    box = BoxSerializer()


class MessageImageSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    # Recipients share the image row, so MessageSerializer fills this in.
    message_id = IntegerIdField(read_only=True)
    url = ImageUrlField(Rendition.FULL, help_text="No overlay; width and height describe it.")
    preview_url = ImageUrlField(Rendition.PREVIEW, help_text="960 px, with the subject outlined.")
    thumb_url = ImageUrlField(Rendition.THUMBNAIL, help_text="360 x 240 px, around the subject.")
    width = serializers.IntegerField()
    height = serializers.IntegerField()
    detections = DetectionSerializer(many=True, help_text="The first detection is the subject.")
    zone_polygon = PointSerializer(many=True)


class ResolutionSerializer(BlankAsNullSerializer):
    outcome = serializers.ChoiceField(ResolutionOutcome.choices)
    note = serializers.CharField(allow_null=True)
    user_name = serializers.CharField(
        source="user.name", allow_null=True, help_text="Null once the account is deleted."
    )
    created_at = serializers.DateTimeField()


class RecipientStateSerializer(BlankAsNullSerializer):
    # The fields of a message that differ between the recipients of one event.
    id = IntegerIdField()
    user_id = serializers.UUIDField()
    read = serializers.BooleanField(source="is_read")
    read_at = serializers.DateTimeField(allow_null=True)


class MessageSerializer(RecipientStateSerializer):
    type = serializers.ChoiceField(EventType.choices)
    severity = serializers.ChoiceField(Severity.choices)
    title = serializers.SerializerMethodField()
    body = serializers.SerializerMethodField()
    site_name = serializers.CharField(source="event.site.name", allow_null=True)
    source_name = serializers.CharField(
        source="event.source_label",
        allow_null=True,
        help_text="For analysis_done, the video's file name.",
    )
    camera_id = serializers.UUIDField(allow_null=True)
    camera_name = serializers.CharField(source="event.camera_label", allow_null=True)
    zone_name = serializers.CharField(source="event.zone_name", allow_null=True)
    occurred_at = serializers.DateTimeField()
    received_at = serializers.DateTimeField(source="event.received_at")
    dwell_seconds = serializers.IntegerField(source="event.dwell_seconds", allow_null=True)
    images = MessageImageSerializer(source="event.images", many=True)
    report_kind = serializers.ChoiceField(
        ReportKind.choices, source="event.report_kind", allow_null=True
    )
    analysis_job_id = serializers.CharField(source="event.analysis_job_id", allow_null=True)
    web_url = serializers.CharField(source="event.web_url", allow_null=True)
    resolvable = serializers.BooleanField(source="event.is_resolvable")
    resolution = ResolutionSerializer(allow_null=True)

    def get_title(self, message: Message) -> str:
        return get_event_title(message.event)

    def get_body(self, message: Message) -> str:
        return get_event_body(message.event)

    def to_representation(self, instance: Message) -> dict[str, Any]:
        message = super().to_representation(instance)
        for image in message["images"]:
            image["message_id"] = message["id"]
        return message


class MessagePageSerializer(serializers.Serializer[Any]):
    results = MessageSerializer(many=True)
    next_cursor = CursorField(allow_null=True)


class SeverityCountsSerializer(serializers.Serializer[Any]):
    info = serializers.IntegerField()
    warning = serializers.IntegerField()
    critical = serializers.IntegerField()


class MessageSummarySerializer(serializers.Serializer[Any]):
    unread_count = serializers.IntegerField()
    unread_by_severity = SeverityCountsSerializer()
    latest_message_id = IntegerIdField(
        allow_null=True, help_text="The user's greatest message id, whatever the filter."
    )


class ReadAllResultSerializer(serializers.Serializer[Any]):
    updated_count = serializers.IntegerField()
