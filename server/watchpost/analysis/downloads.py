"""Streams a video, or one byte range of it, in constant memory."""

import asyncio
import re
from collections.abc import AsyncIterator, Iterator

from django.http import StreamingHttpResponse
from django.utils.http import content_disposition_header, quote_etag
from rest_framework import status
from rest_framework.exceptions import APIException

from watchpost.uploads.database import release_database_connection
from watchpost.uploads.models import Upload
from watchpost.uploads.storage import get_multipart_storage

RANGE_PATTERN = re.compile(
    r"bytes=(?:(?P<first>\d{1,20})-(?P<last>\d{0,20})|-(?P<suffix_length>\d{1,20}))"
)
# Clients such as curl -J use the header's file name as a path.
UNSAFE_FILE_NAME_PATTERN = re.compile(r"[/\\\x00-\x1f\x7f]")


class RangeNotSatisfiableError(APIException):
    status_code = status.HTTP_416_REQUESTED_RANGE_NOT_SATISFIABLE
    default_code = "range_not_satisfiable"


def build_video_response(upload: Upload, *, range_header: str) -> StreamingHttpResponse:
    requested_range = parse_range_header(range_header, size_bytes=upload.size_bytes)
    byte_range = requested_range or range(upload.size_bytes)
    file_name = UNSAFE_FILE_NAME_PATTERN.sub("_", upload.file_name)

    release_database_connection()
    response = StreamingHttpResponse(
        _iterate_in_threads(get_multipart_storage().read_video(upload, byte_range)),
        content_type=upload.mime_type,
        headers={
            "Accept-Ranges": "bytes",
            "Content-Disposition": content_disposition_header(True, file_name),
            "Content-Length": len(byte_range),
            "ETag": quote_etag(str(upload.id)),
        },
    )
    if requested_range:
        response.status_code = status.HTTP_206_PARTIAL_CONTENT
        response["Content-Range"] = f"bytes {byte_range[0]}-{byte_range[-1]}/{upload.size_bytes}"
    return response


def parse_range_header(header: str, *, size_bytes: int) -> range | None:
    """Return the requested offsets, or None unless header is a single range (RFC 9110, 14.2)."""
    match = RANGE_PATTERN.fullmatch(header)
    if match is None:
        return None

    if match["suffix_length"]:
        start, stop = max(size_bytes - int(match["suffix_length"]), 0), size_bytes
    else:
        start, stop = int(match["first"]), min(int(match["last"] or size_bytes) + 1, size_bytes)
    if start >= stop:
        raise RangeNotSatisfiableError(f"{header} selects none of the {size_bytes} bytes.")
    return range(start, stop)


async def _iterate_in_threads(blocks: Iterator[bytes]) -> AsyncIterator[bytes]:
    # Under ASGI, Django would load a synchronous iterator into memory in full.
    while block := await asyncio.to_thread(next, blocks, b""):
        yield block
