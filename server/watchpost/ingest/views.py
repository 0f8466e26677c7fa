from djangorestframework_camel_case.util import camelize
from rest_framework.exceptions import ParseError, ValidationError
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from watchpost.ingest.authentication import SourceTokenAuthentication
from watchpost.ingest.source_status import record_contact, record_rejection
from watchpost.ingest.validation import format_errors
from watchpost.sites.models import EventSource


class SourceView(APIView):
    """Base of the routes that a source calls. It records each rejected payload for the admin."""

    authentication_classes = [SourceTokenAuthentication]
    # The authentication classes raise for a missing token, so no anonymous request gets here.
    permission_classes = []

    source: EventSource

    def perform_authentication(self, request: Request) -> None:
        assert isinstance(request.auth, EventSource)
        self.source = request.auth

    def handle_exception(self, exc: Exception) -> Response:
        if isinstance(exc, ParseError | ValidationError):
            record_contact(self.source)
            record_rejection(self.source, format_errors(camelize(exc.detail)))
        return super().handle_exception(exc)
