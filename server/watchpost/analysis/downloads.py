"""Streams a video, or one byte range of it, in constant memory."""

import asyncio
import re
from collections.abc import AsyncIterator, Iterator

from django.http import HttpResponse, HttpResponseBase, JsonResponse, StreamingHttpResponse
from django.utils.http import content_disposition_header, quote_etag
from rest_framework import status
from rest_framework.request import Request

from watchpost.core.database import release_connection
from watchpost.core.errors import build_client_error
from watchpost.uploads.models import Upload
from watchpost.uploads.storage import get_multipart_storage

RANGE_PATTERN = re.compile(
    r"bytes=(?:(?P<first>\d{1,20})-(?P<last>\d{0,20})|-(?P<suffix_length>\d{1,20}))"
)
# Clients such as curl -J use the header's file name as a path.
UNSAFE_FILE_NAME_PATTERN = re.compile(r"[/\\\x00-\x1f\x7f]")


def build_video_response(request: Request, upload: Upload) -> HttpResponseBase:
    headers = _build_video_headers(upload)
    if request.method == "HEAD":
        return HttpResponse(headers=headers)

    byte_range = _parse_range_header(request.headers.get("Range", ""), upload.size_bytes)
    if byte_range is None:
        return StreamingHttpResponse(_read_video(upload, range(upload.size_bytes)), headers=headers)
    if len(byte_range) == 0:
        return _build_range_error_response(upload)

    headers["Content-Length"] = str(len(byte_range))
    headers["Content-Range"] = f"bytes {byte_range[0]}-{byte_range[-1]}/{upload.size_bytes}"
    return StreamingHttpResponse(
        _read_video(upload, byte_range), status=status.HTTP_206_PARTIAL_CONTENT, headers=headers
    )


def _build_video_headers(upload: Upload) -> dict[str, str]:
    file_name = UNSAFE_FILE_NAME_PATTERN.sub("_", upload.file_name)
    disposition = content_disposition_header(as_attachment=True, filename=file_name)
    return {
        "Accept-Ranges": "bytes",
        "Content-Disposition": str(disposition),
        "Content-Length": str(upload.size_bytes),
        "Content-Type": upload.mime_type,
        "ETag": quote_etag(str(upload.id)),
    }


def _parse_range_header(header: str, size_bytes: int) -> range | None:
    """Return the selected offsets, or None unless header is a single range (RFC 9110, 14.2)."""
    match = RANGE_PATTERN.fullmatch(header)
    if match is None:
        return None
    if match["suffix_length"]:
        return range(max(size_bytes - int(match["suffix_length"]), 0), size_bytes)
    stop = int(match["last"]) + 1 if match["last"] else size_bytes
    return range(int(match["first"]), min(stop, size_bytes))


def _build_range_error_response(upload: Upload) -> JsonResponse:
    detail = f"Range selects none of the video's {upload.size_bytes} bytes."
    return JsonResponse(
        build_client_error(code="range_not_satisfiable", detail=detail),
        status=status.HTTP_416_REQUESTED_RANGE_NOT_SATISFIABLE,
        headers={"Content-Range": f"bytes */{upload.size_bytes}"},
    )


def _read_video(upload: Upload, byte_range: range) -> AsyncIterator[bytes]:
    release_connection()
    return _iterate_in_threads(get_multipart_storage().read_video(upload, byte_range))


async def _iterate_in_threads(blocks: Iterator[bytes]) -> AsyncIterator[bytes]:
    # Under ASGI, Django would load a synchronous iterator into memory in full.
    while block := await asyncio.to_thread(next, blocks, b""):
        yield block
