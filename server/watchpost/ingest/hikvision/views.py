from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from watchpost.ingest.authentication import PathTokenAuthentication
from watchpost.ingest.hikvision.posts import parse_post
from watchpost.ingest.hikvision.services import ingest_alerts
from watchpost.ingest.views import SourceView

REQUEST_MEDIA_TYPES = ("application/xml", "application/json", "multipart/form-data")


class HikvisionView(SourceView):
    authentication_classes = [PathTokenAuthentication]

    @extend_schema(
        operation_id="create_hikvision_alert",
        auth=[],
        request=dict.fromkeys(REQUEST_MEDIA_TYPES, OpenApiTypes.OBJECT),
        responses={200: None},
    )
    def post(self, request: Request, token: str) -> Response:
        """Receive an EventNotificationAlert from a Hikvision camera or recorder."""
        alerts = parse_post(content_type=request.content_type, body=request.body)
        ingest_alerts(source=self.source, alerts=alerts)
        return Response()
