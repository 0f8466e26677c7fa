from dataclasses import replace

from django.conf import settings
from django.core.exceptions import TooManyFieldsSent, TooManyFilesSent
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.exceptions import ParseError, ValidationError
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from watchpost.ingest.generic.adapter import parse_event
from watchpost.ingest.generic.serializers import (
    EventRequestSerializer,
    IngestResultSerializer,
    MultipartEventRequestSerializer,
)
from watchpost.ingest.inputs import EventInput
from watchpost.ingest.services import ingest_event
from watchpost.ingest.source_status import record_heartbeat
from watchpost.ingest.views import SourceView

MISSING_FILENAME_WARNING = "A part named images was dropped: Content-Disposition has no filename."


class EventView(SourceView):
    parser_classes = [MultiPartParser]

    @extend_schema(
        operation_id="createEvent",
        request={
            "application/json": EventRequestSerializer,
            "multipart/form-data": MultipartEventRequestSerializer,
        },
        responses={200: IngestResultSerializer, 201: IngestResultSerializer},
    )
    def post(self, request: Request) -> Response:
        """Report an event to the members of the source's site. A repeated externalId gets 200."""
        result = ingest_event(source=self.source, event_input=_parse_request(request))
        return Response(
            IngestResultSerializer(result).data,
            status=status.HTTP_201_CREATED if result.created else status.HTTP_200_OK,
        )


class HeartbeatView(SourceView):
    @extend_schema(operation_id="createHeartbeat", request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        """Report that the source is running. It is offline after 5 minutes without contact."""
        record_heartbeat(self.source)
        return Response(status=status.HTTP_204_NO_CONTENT)


def _parse_request(request: Request) -> EventInput:
    # Any other content type is read as JSON, because `curl -d` labels its body as a form.
    if not request.content_type.startswith(MultiPartParser.media_type):
        return parse_event(request.body)
    try:
        return _parse_multipart_request(request)
    except (TooManyFilesSent, TooManyFieldsSent) as error:
        part_limit = settings.DATA_UPLOAD_MAX_NUMBER_FILES
        raise ParseError(f"The multipart body has more than {part_limit} parts.") from error


def _parse_multipart_request(request: Request) -> EventInput:
    event_file = request.FILES.get("event")
    document = event_file.read() if event_file else request.POST.get("event", "").encode()
    if not document:
        raise ValidationError({"event": ["Expected a part named event."]}, code="required")

    event_input = parse_event(document, [file.read() for file in request.FILES.getlist("images")])
    if any(request.POST.getlist("images")):
        return replace(event_input, warnings=(MISSING_FILENAME_WARNING, *event_input.warnings))
    return event_input
