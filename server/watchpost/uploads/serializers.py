import re

from rest_framework import serializers

from watchpost.uploads.authentication import issue_upload_token
from watchpost.uploads.models import (
    MAX_CLIENT_UPLOAD_ID_LENGTH,
    MAX_DURATION_SEC,
    MAX_FILE_NAME_LENGTH,
    MAX_MIME_TYPE_LENGTH,
    MAX_SIZE_BYTES,
    Upload,
    UploadState,
)

VIDEO_MIME_TYPE_PATTERN = re.compile(r"video/[a-z0-9][a-z0-9.+_-]*")


class UploadRequestSerializer(serializers.Serializer[None]):
    file_name = serializers.CharField(max_length=MAX_FILE_NAME_LENGTH)
    size_bytes = serializers.IntegerField(min_value=1, help_text=f"At most {MAX_SIZE_BYTES}.")
    duration_sec = serializers.FloatField(
        min_value=0,
        allow_null=True,
        required=False,
        help_text=f"At most {MAX_DURATION_SEC}; null when unknown.",
    )
    mime_type = serializers.CharField(max_length=MAX_MIME_TYPE_LENGTH, help_text="A video/* type.")
    client_upload_id = serializers.CharField(
        max_length=MAX_CLIENT_UPLOAD_ID_LENGTH, required=False, help_text="Idempotency key."
    )

    def validate_size_bytes(self, size_bytes: int) -> int:
        if size_bytes > MAX_SIZE_BYTES:
            raise serializers.ValidationError(
                f"sizeBytes={size_bytes} exceeds the limit of {MAX_SIZE_BYTES} bytes.",
                code="size_limit_exceeded",
            )
        return size_bytes

    def validate_duration_sec(self, duration_sec: float | None) -> float | None:
        if duration_sec is not None and duration_sec > MAX_DURATION_SEC:
            raise serializers.ValidationError(
                f"durationSec={duration_sec:g} exceeds the limit of {MAX_DURATION_SEC} seconds.",
                code="duration_limit_exceeded",
            )
        return duration_sec

    def validate_mime_type(self, mime_type: str) -> str:
        """Return the type in lowercase and without parameters such as codecs."""
        base_type = mime_type.partition(";")[0].strip().lower()
        if not VIDEO_MIME_TYPE_PATTERN.fullmatch(base_type):
            raise serializers.ValidationError(
                f"mimeType={mime_type!r} is not a video type.", code="unsupported_mime_type"
            )
        return base_type


class UploadTokenSerializer(serializers.Serializer[Upload]):
    upload_token = serializers.SerializerMethodField(
        help_text="Bearer token for this upload's parts, valid for 7 days."
    )

    def get_upload_token(self, upload: Upload) -> str:
        return issue_upload_token(upload_id=upload.id, session=self.context["session"])


class CreatedUploadSerializer(UploadTokenSerializer):
    remote_upload_id = serializers.UUIDField(source="id")
    part_size = serializers.IntegerField()
    part_count = serializers.IntegerField()


class RemoteUploadSerializer(UploadTokenSerializer):
    state = serializers.ChoiceField(UploadState.choices)
    part_size = serializers.IntegerField()
    parts_done = serializers.ListField(
        child=serializers.IntegerField(),
        source="get_stored_part_numbers",
        help_text="The numbers of the stored parts, ascending.",
    )


class CompletedUploadSerializer(serializers.Serializer[Upload]):
    state = serializers.ChoiceField(UploadState.choices)
