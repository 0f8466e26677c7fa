"""Reads the JSON or multipart body of POST /events."""

from collections.abc import Iterator
from dataclasses import replace

from django.conf import settings
from django.core.exceptions import TooManyFieldsSent, TooManyFilesSent
from rest_framework.exceptions import ParseError, ValidationError
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request

from watchpost.ingest.generic.adapter import parse_event
from watchpost.ingest.inputs import EventInput


def parse_request(request: Request) -> EventInput:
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
    return replace(event_input, warnings=(*_find_part_defects(request), *event_input.warnings))


def _find_part_defects(request: Request) -> Iterator[str]:
    """Yield a warning for each part whose content Django's parser has damaged or nothing reads."""
    if "\N{REPLACEMENT CHARACTER}" in request.POST.get("event", ""):
        yield "Characters in the part named event were dropped: Expected UTF-8."
    if any(request.POST.getlist("images")):
        yield "A part named images was dropped: Content-Disposition has no filename."
    for part_name in sorted(request.FILES.keys() - {"event", "images"}):
        yield f"The part named {part_name!r} was dropped: Expected the name images."
