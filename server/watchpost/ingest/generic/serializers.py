from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from watchpost.events.models import EventType, ReportKind, Severity
from watchpost.ingest.fields import (
    CaseInsensitiveChoiceField,
    FiniteFloatField,
    LenientSerializer,
    NameField,
    TimestampField,
)
from watchpost.ingest.geometry import clip_box, clip_point
from watchpost.ingest.inputs import MAX_NAME_LENGTH, Box, Detection, Point
from watchpost.ingest.validation import validate_http_url

MAX_EXTERNAL_ID_LENGTH = 255
MAX_TITLE_LENGTH = 255
MAX_BODY_LENGTH = 10_000
MAX_URL_LENGTH = 2048
MAX_LABEL_LENGTH = 100
MAX_DWELL_SECONDS = 365 * 24 * 60 * 60


class BoxRequestSerializer(LenientSerializer):
    x = FiniteFloatField()
    y = FiniteFloatField()
    width = FiniteFloatField()
    height = FiniteFloatField()

    def validate(self, attrs: dict[str, float]) -> Box:
        box = clip_box(Box(**attrs))
        if box is None:
            raise serializers.ValidationError("Expected an area inside the frame, from 0 to 1.")
        return box


class PointRequestSerializer(LenientSerializer):
    # The range admits a vertex that overhangs the frame, but not pixel coordinates.
    x = FiniteFloatField(min_value=-1, max_value=2)
    y = FiniteFloatField(min_value=-1, max_value=2)

    def validate(self, attrs: dict[str, float]) -> Point:
        return clip_point(Point(**attrs))


class DetectionRequestSerializer(LenientSerializer):
    label = NameField(max_length=MAX_LABEL_LENGTH)  # type: ignore[assignment]  # Shadows Field.label.
    confidence = FiniteFloatField(min_value=0, max_value=1, required=False)
    box = BoxRequestSerializer()

    def validate(self, attrs: dict[str, Any]) -> Detection:
        return Detection(**attrs)


class UnvalidatedField(serializers.Field[Any, Any, Any, Any]):
    """Passes a value on to the images module, where a defect is a warning and not an error."""

    def to_internal_value(self, data: Any) -> Any:
        return data


@extend_schema_field({"type": "string", "format": "byte"})
class Base64DataField(UnvalidatedField):
    pass


@extend_schema_field(DetectionRequestSerializer(many=True))
class DetectionListField(UnvalidatedField):
    pass


@extend_schema_field(PointRequestSerializer(many=True))
class PolygonField(UnvalidatedField):
    pass


class ImageRequestSerializer(LenientSerializer):
    base64_data = Base64DataField(required=False)
    detections = DetectionListField(required=False)
    zone_polygon = PolygonField(required=False)


@extend_schema_field(ImageRequestSerializer(many=True))
class ImageListField(UnvalidatedField):
    pass


class EventRequestSerializer(LenientSerializer):
    type = CaseInsensitiveChoiceField(EventType)
    severity = CaseInsensitiveChoiceField(Severity, required=False)
    external_id = serializers.CharField(max_length=MAX_EXTERNAL_ID_LENGTH, required=False)
    occurred_at = TimestampField(required=False)
    camera_name = NameField(max_length=MAX_NAME_LENGTH, required=False)
    zone_name = NameField(max_length=MAX_NAME_LENGTH, required=False)
    title = NameField(max_length=MAX_TITLE_LENGTH, required=False)
    body = serializers.CharField(max_length=MAX_BODY_LENGTH, required=False)
    report_kind = CaseInsensitiveChoiceField(ReportKind, required=False)
    web_url = serializers.CharField(
        max_length=MAX_URL_LENGTH, validators=[validate_http_url], required=False
    )
    dwell_seconds = FiniteFloatField(min_value=0, max_value=MAX_DWELL_SECONDS, required=False)
    images = ImageListField(required=False)

    def validate_dwell_seconds(self, value: float) -> int:
        return round(value)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["type"] != EventType.REPORT_READY:
            return {**attrs, "report_kind": None}
        if "report_kind" not in attrs:
            raise serializers.ValidationError(
                {"report_kind": "This field is required when type is report_ready."},
                code="required",
            )
        return attrs


@extend_schema_field({"type": "string", "format": "binary"})
class BinaryField(serializers.FileField):
    pass


class MultipartEventRequestSerializer(serializers.Serializer[Any]):
    """The multipart form of an event, with its image files."""

    event = EventRequestSerializer()
    images = serializers.ListField(child=BinaryField(), required=False)


class IngestResultSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(source="event.id")
    recipient_count = serializers.IntegerField()
    warnings = serializers.ListField(child=serializers.CharField())
