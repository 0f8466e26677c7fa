"""Splits the body of a camera's HTTP post into alert documents and their images."""

from dataclasses import dataclass

from rest_framework.exceptions import ParseError

from watchpost.ingest.hikvision.adapter import Alert, parse_alert
from watchpost.ingest.hikvision.multipart import read_parts

JPEG_SIGNATURE = b"\xff\xd8\xff"


@dataclass(frozen=True)
class AlertParts:
    document: bytes
    images: list[bytes]


def parse_post(*, content_type: str, body: bytes) -> list[Alert]:
    """Return the alerts of a bare document or a multipart body."""
    if not content_type.lower().startswith("multipart/"):
        return [parse_alert(body)]
    return [_parse_alert_parts(parts) for parts in _split_multipart(content_type, body)]


def _parse_alert_parts(parts: AlertParts) -> Alert:
    """Report a malformed part as a rejection, so that the other parts still alert."""
    try:
        return parse_alert(parts.document, parts.images)
    except ParseError as error:
        return Alert(rejection_reason=str(error))


def _split_multipart(content_type: str, body: bytes) -> list[AlertParts]:
    """Return the documents. An image belongs to the preceding document, or else to the first."""
    groups: list[AlertParts] = []
    images: list[bytes] = []
    for main_type, content in read_parts(content_type, body):
        if main_type == "image" or content.startswith(JPEG_SIGNATURE):
            images.append(content)
            continue
        if groups:
            images = []
        groups.append(AlertParts(content, images))

    if not groups:
        raise ParseError("The multipart body has no XML or JSON part.")
    return groups
