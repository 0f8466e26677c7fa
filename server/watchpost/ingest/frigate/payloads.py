"""Validation of the MQTT payloads that Frigate publishes."""

from dataclasses import dataclass
from typing import Any

from rest_framework import serializers
from rest_framework.exceptions import ParseError

from watchpost.ingest.fields import FiniteFloatField
from watchpost.ingest.validation import decode_json_object, format_errors

MAX_IDENTIFIER_LENGTH = 100
# Excludes "/" and "..", because the id becomes a segment of the snapshot URL.
OBJECT_ID_PATTERN = r"^[A-Za-z0-9][A-Za-z0-9._-]{0,49}\Z"
MAX_EPOCH_SECONDS = 10_000_000_000


@dataclass(frozen=True, kw_only=True)
class SnapshotMetadata:
    """Frigate's best frame of an object. box is [x1, y1, x2, y2] in pixels."""

    frame_time: float
    box: list[float]
    score: float


@dataclass(frozen=True, kw_only=True)
class TrackedObject:
    id: str
    camera: str
    label: str
    false_positive: bool
    start_time: float
    frame_time: float
    current_zones: list[str]
    snapshot: SnapshotMetadata | None


@dataclass(frozen=True, kw_only=True)
class ObjectChange:
    """A message on the events topic."""

    type: str
    before: TrackedObject
    after: TrackedObject


@dataclass(frozen=True, kw_only=True)
class Classification:
    """A classifier's result. Its class is in attribute or sub_label, as the model is configured."""

    id: str
    camera: str
    timestamp: float
    model: str
    attribute: str | None
    sub_label: str | None
    score: float


class EpochField(FiniteFloatField):
    def __init__(self) -> None:
        super().__init__(min_value=0, max_value=MAX_EPOCH_SECONDS)


class SnapshotMetadataSerializer(serializers.Serializer[Any]):
    frame_time = EpochField()
    box = serializers.ListField(child=FiniteFloatField(), min_length=4, max_length=4)
    score = FiniteFloatField(min_value=0, max_value=1)


class TrackedObjectSerializer(serializers.Serializer[Any]):
    id = serializers.RegexField(OBJECT_ID_PATTERN)
    camera = serializers.CharField(max_length=MAX_IDENTIFIER_LENGTH)
    label = serializers.CharField()  # type: ignore[assignment]  # Shadows Field.label.
    false_positive = serializers.BooleanField(default=False)
    start_time = EpochField()
    frame_time = EpochField()
    current_zones = serializers.ListField(
        child=serializers.CharField(max_length=MAX_IDENTIFIER_LENGTH)
    )
    snapshot = serializers.JSONField(default=None, allow_null=True)

    def validate_snapshot(self, value: Any) -> SnapshotMetadata | None:
        """Discard defective metadata instead of rejecting the message: it only supplies a box."""
        serializer = SnapshotMetadataSerializer(data=value)
        return SnapshotMetadata(**serializer.validated_data) if serializer.is_valid() else None

    def validate(self, attrs: dict[str, Any]) -> TrackedObject:
        return TrackedObject(**attrs)


class ObjectChangeSerializer(serializers.Serializer[Any]):
    type = serializers.ChoiceField(["new", "update", "end"])
    before = TrackedObjectSerializer()
    after = TrackedObjectSerializer()


class ClassificationSerializer(serializers.Serializer[Any]):
    id = serializers.RegexField(OBJECT_ID_PATTERN)
    camera = serializers.CharField(max_length=MAX_IDENTIFIER_LENGTH)
    timestamp = EpochField()
    model = serializers.CharField()
    attribute = serializers.CharField(default=None, allow_null=True)
    sub_label = serializers.CharField(default=None, allow_null=True)
    score = FiniteFloatField(min_value=0, max_value=1)


def parse_object_change(payload: bytes) -> ObjectChange:
    return ObjectChange(
        **_get_validated_data(ObjectChangeSerializer(data=decode_json_object(payload)))
    )


def parse_classification(payload: bytes) -> Classification | None:
    """Return None for the topic's other update types, such as faces and descriptions."""
    data = decode_json_object(payload)
    if data.get("type") != "classification":
        return None
    return Classification(**_get_validated_data(ClassificationSerializer(data=data)))


def _get_validated_data(serializer: serializers.Serializer[Any]) -> dict[str, Any]:
    if not serializer.is_valid():
        raise ParseError(format_errors(serializer.errors))
    return dict(serializer.validated_data)
