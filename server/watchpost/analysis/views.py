from uuid import UUID

from django.http import HttpResponseBase
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from watchpost.analysis import services
from watchpost.analysis.authentication import (
    AnalysisServiceAuthentication,
    check_download_signature,
)
from watchpost.analysis.downloads import build_video_response
from watchpost.analysis.serializers import (
    AnalysisResultRequestSerializer,
    AnalysisResultSerializer,
    AnalysisUploadPageSerializer,
    AnalysisUploadQuerySerializer,
)
from watchpost.core.serializers import validate_data
from watchpost.core.views import PublicAPIView
from watchpost.ingest.services import ingest_analysis_result
from watchpost.uploads.services import delete_upload


class AnalysisServiceView(APIView):
    authentication_classes = (AnalysisServiceAuthentication,)
    permission_classes = ()


class AnalysisUploadListView(AnalysisServiceView):
    @extend_schema(
        operation_id="list_analysis_uploads",
        parameters=[AnalysisUploadQuerySerializer],
        responses=AnalysisUploadPageSerializer,
    )
    def get(self, request: Request) -> Response:
        """List completed uploads, most recently completed first."""
        query = validate_data(AnalysisUploadQuerySerializer, request.query_params)
        page = services.list_completed_uploads(**query)
        return Response(AnalysisUploadPageSerializer(page).data)


class AnalysisUploadDetailView(AnalysisServiceView):
    @extend_schema(operation_id="delete_analysis_upload", responses={204: None})
    def delete(self, request: Request, upload_id: UUID) -> Response:
        """Delete the video and release its owner's quota."""
        delete_upload(upload_id=services.get_completed_upload(upload_id).id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class AnalysisResultView(AnalysisServiceView):
    @extend_schema(
        operation_id="create_analysis_result",
        request=AnalysisResultRequestSerializer,
        responses={200: AnalysisResultSerializer, 201: AnalysisResultSerializer},
    )
    def post(self, request: Request, upload_id: UUID) -> Response:
        """Send the video's owner an analysis_done message. Idempotent on analysisJobId."""
        upload = services.get_completed_upload(upload_id)
        fields = validate_data(AnalysisResultRequestSerializer, request.data)
        result = ingest_analysis_result(user=upload.user, file_name=upload.file_name, **fields)
        return Response(
            AnalysisResultSerializer(result).data,
            status=status.HTTP_201_CREATED if result.created else status.HTTP_200_OK,
        )


class VideoDownloadView(PublicAPIView):
    @extend_schema(
        operation_id="download_video",
        parameters=[
            OpenApiParameter("signature", required=True),
            OpenApiParameter("Range", location="header"),
        ],
        responses={(200, "video/*"): OpenApiTypes.BINARY, (206, "video/*"): OpenApiTypes.BINARY},
    )
    def get(self, request: Request, upload_id: UUID) -> HttpResponseBase:
        """Download a video through the downloadUrl of the upload list."""
        signature = request.query_params.get("signature", "")
        check_download_signature(upload_id=upload_id, signature=signature)
        upload = services.get_completed_upload(upload_id)
        return build_video_response(request, upload)
