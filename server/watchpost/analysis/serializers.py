from dataclasses import astuple
from typing import Any

from django.core import signing
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from watchpost.analysis.authentication import build_download_url
from watchpost.analysis.services import UploadCursor, UploadPage
from watchpost.ingest.validation import validate_http_url
from watchpost.uploads.models import Upload

CURSOR_SALT = "watchpost.analysis.cursor"


@extend_schema_field(str)
class UploadCursorField(serializers.Field[UploadCursor, str, str, Any]):
    def to_representation(self, value: UploadCursor) -> str:
        return signing.dumps(astuple(value), salt=CURSOR_SALT)

    def to_internal_value(self, data: str) -> UploadCursor:
        try:
            return UploadCursor(*signing.loads(data, salt=CURSOR_SALT))
        except signing.BadSignature as error:
            raise serializers.ValidationError("Expected the nextCursor of a page.") from error


class AnalysisUploadQuerySerializer(serializers.Serializer[None]):
    # Query parameters do not pass through the camel case parser.
    userId = serializers.UUIDField(source="user_id", required=False)  # noqa: N815
    cursor = UploadCursorField(required=False)


class AnalysisUploadSerializer(serializers.Serializer[Upload]):
    id = serializers.UUIDField()
    user_id = serializers.UUIDField()
    file_name = serializers.CharField()
    size_bytes = serializers.IntegerField()
    mime_type = serializers.CharField()
    duration_sec = serializers.FloatField(allow_null=True)
    completed_at = serializers.DateTimeField()
    download_url = serializers.SerializerMethodField(
        help_text="Signed, valid for 24 hours; needs no header and supports Range."
    )

    def get_download_url(self, upload: Upload) -> str:
        return build_download_url(upload.id)


class AnalysisUploadPageSerializer(serializers.Serializer[UploadPage]):
    results = AnalysisUploadSerializer(many=True)
    next_cursor = UploadCursorField(allow_null=True)


class AnalysisResultRequestSerializer(serializers.Serializer[None]):
    analysis_job_id = serializers.CharField(max_length=200)
    web_url = serializers.CharField(max_length=2000, validators=[validate_http_url])


class AnalysisResultSerializer(serializers.Serializer[Any]):
    id = serializers.CharField(source="event.id")
