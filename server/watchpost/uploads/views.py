from functools import partial
from uuid import UUID

from django.shortcuts import get_object_or_404
from django.utils.http import quote_etag
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from watchpost.accounts.authentication import (
    SessionJWTAuthentication,
    get_request_session,
    get_request_user,
)
from watchpost.core.serializers import ErrorResponseSerializer, validate_data
from watchpost.uploads import services
from watchpost.uploads.authentication import UploadTokenAuthentication
from watchpost.uploads.models import Upload
from watchpost.uploads.serializers import (
    CompletedUploadSerializer,
    CreatedUploadSerializer,
    RemoteUploadSerializer,
    UploadRequestSerializer,
)
from watchpost.uploads.storage.base import BLOCK_SIZE_BYTES

CHECKSUM_HEADER = "X-Checksum-SHA256"


class UploadListView(APIView):
    @extend_schema(
        operation_id="create_upload",
        request=UploadRequestSerializer,
        responses={201: CreatedUploadSerializer, 507: ErrorResponseSerializer},
    )
    def post(self, request: Request) -> Response:
        """Create a multipart upload. Idempotent on clientUploadId."""
        fields = validate_data(UploadRequestSerializer, request.data)
        upload = services.create_upload(user=get_request_user(request), **fields)
        body = CreatedUploadSerializer(upload, context={"session": get_request_session(request)})
        return Response(body.data, status=status.HTTP_201_CREATED)


class UploadDetailView(APIView):
    @extend_schema(operation_id="get_upload", responses=RemoteUploadSerializer)
    def get(self, request: Request, upload_id: UUID) -> Response:
        """Return the stored parts and a new upload token."""
        upload = _get_own_upload(request, upload_id)
        body = RemoteUploadSerializer(upload, context={"session": get_request_session(request)})
        return Response(body.data)

    @extend_schema(operation_id="delete_upload", responses={204: None})
    def delete(self, request: Request, upload_id: UUID) -> Response:
        """Abort the upload, or delete its completed video, and release its quota."""
        services.delete_upload(upload_id=_get_own_upload(request, upload_id).id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class UploadPartView(APIView):
    authentication_classes = (UploadTokenAuthentication, SessionJWTAuthentication)

    @extend_schema(
        operation_id="put_upload_part",
        request={"application/octet-stream": OpenApiTypes.BINARY},
        parameters=[
            OpenApiParameter(
                CHECKSUM_HEADER, location="header", description="SHA-256 of the body, in hex."
            ),
            OpenApiParameter(
                "ETag", location="header", response=[200], description="The part's quoted SHA-256."
            ),
        ],
        responses={200: None, 507: ErrorResponseSerializer},
    )
    def put(self, request: Request, upload_id: UUID, part_number: int) -> Response:
        """Store one part. Parts are numbered from 1; the last to arrive completes the upload."""
        sha256 = services.store_part(
            upload=_get_own_upload(request, upload_id),
            part_number=part_number,
            blocks=iter(partial(request.read, BLOCK_SIZE_BYTES), b""),
            expected_sha256=request.headers.get(CHECKSUM_HEADER, ""),
        )
        return Response(headers={"ETag": quote_etag(sha256)})


class UploadCompletionView(APIView):
    @extend_schema(
        operation_id="complete_upload",
        request=None,
        responses={200: CompletedUploadSerializer, 507: ErrorResponseSerializer},
    )
    def post(self, request: Request, upload_id: UUID) -> Response:
        """Assemble the video. Idempotent; 409 while parts are missing."""
        upload = services.complete_upload(upload_id=_get_own_upload(request, upload_id).id)
        return Response(CompletedUploadSerializer(upload).data)


def _get_own_upload(request: Request, upload_id: UUID) -> Upload:
    return get_object_or_404(Upload, id=upload_id, user=get_request_user(request))
