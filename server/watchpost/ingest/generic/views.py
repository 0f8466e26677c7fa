from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from watchpost.ingest.generic.bodies import parse_request
from watchpost.ingest.generic.serializers import (
    EventRequestSerializer,
    IngestResultSerializer,
    MultipartEventRequestSerializer,
)
from watchpost.ingest.services import ingest_event
from watchpost.ingest.source_status import record_heartbeat
from watchpost.ingest.views import SourceView


class EventView(SourceView):
    parser_classes = [MultiPartParser]

    @extend_schema(
        operation_id="create_event",
        request={
            "application/json": EventRequestSerializer,
            "multipart/form-data": MultipartEventRequestSerializer,
        },
        responses={200: IngestResultSerializer, 201: IngestResultSerializer},
    )
    def post(self, request: Request) -> Response:
        """Report an event to the members of the source's site. A repeated externalId gets 200."""
        result = ingest_event(source=self.source, event_input=parse_request(request))
        return Response(
            IngestResultSerializer(result).data,
            status=status.HTTP_201_CREATED if result.created else status.HTTP_200_OK,
        )


class HeartbeatView(SourceView):
    @extend_schema(operation_id="create_heartbeat", request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        """Report that the source is running. It is offline after 5 minutes without contact."""
        record_heartbeat(self.source)
        return Response(status=status.HTTP_204_NO_CONTENT)
