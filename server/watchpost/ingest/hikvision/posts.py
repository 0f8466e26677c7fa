"""Splits the body of a camera's HTTP post into alert documents and their images."""

from dataclasses import dataclass
from email import message_from_bytes

from watchpost.ingest.hikvision.adapter import Alert, parse_alert
from watchpost.ingest.inputs import MalformedPayloadError

MAX_DOCUMENT_COUNT = 100
JPEG_SIGNATURE = b"\xff\xd8\xff"


@dataclass(frozen=True)
class Notification:
    document: bytes
    images: list[bytes]


def parse_post(*, content_type: str, body: bytes) -> list[Alert]:
    """Return the alerts of a bare document or a multipart body."""
    if not content_type.lower().startswith("multipart/"):
        return [parse_alert(body)]
    return [_parse_notification(item) for item in _split_multipart(content_type, body)]


def _parse_notification(notification: Notification) -> Alert:
    """Report a malformed part as a rejection, so that the other parts still alert."""
    try:
        return parse_alert(notification.document, notification.images)
    except MalformedPayloadError as error:
        return Alert(rejection_reason=str(error))


def _split_multipart(content_type: str, body: bytes) -> list[Notification]:
    """Return the documents. An image belongs to the preceding document, or else to the first."""
    notifications: list[Notification] = []
    images: list[bytes] = []
    for main_type, content in _read_parts(content_type, body):
        if main_type == "image" or content.startswith(JPEG_SIGNATURE):
            images.append(content)
            continue
        if notifications:
            images = []
        notifications.append(Notification(content, images))

    if not 1 <= len(notifications) <= MAX_DOCUMENT_COUNT:
        raise MalformedPayloadError(
            f"The multipart body has {len(notifications)} documents; "
            f"expected 1 to {MAX_DOCUMENT_COUNT}."
        )
    return notifications


def _read_parts(content_type: str, body: bytes) -> list[tuple[str, bytes]]:
    """Return the main MIME type and the content of each non-empty part."""
    # Django's multipart parser decodes a part without a filename as text, which corrupts a JPEG.
    message = message_from_bytes(f"Content-Type: {content_type}\r\n\r\n".encode() + body)
    return [
        (part.get_content_maintype(), content)
        for part in message.walk()
        if isinstance(content := part.get_payload(decode=True), bytes) and content.strip()
    ]
