"""Reads a multipart body as raw parts.

Django's parser decodes a part without a filename as text, which corrupts a JPEG. The email
package scans binary content line by line in Python, so it is used for the headers only.
"""

import re
from email.parser import BytesHeaderParser

from django.utils.http import parse_header_parameters
from rest_framework.exceptions import ParseError

MAX_PART_COUNT = 100
MAX_HEADER_SIZE_BYTES = 4096
BLANK_LINE = re.compile(rb"\n\r?\n")


def read_parts(content_type: str, body: bytes) -> list[tuple[str, bytes]]:
    """Return the main MIME type and the content of each non-empty part."""
    boundary = parse_header_parameters(content_type)[1].get("boundary")
    if not boundary:
        raise ParseError("The multipart Content-Type has no boundary.")
    delimiter = f"\n--{boundary}".encode()
    # The first delimiter need not follow a line break, and the last one starts no part.
    body = b"\n" + body
    if body.count(delimiter) > MAX_PART_COUNT + 1:
        raise ParseError(f"The multipart body has more than {MAX_PART_COUNT} parts.")
    _preamble, *sections = body.split(delimiter)
    return [part for section in sections if (part := _read_part(section))]


def _read_part(section: bytes) -> tuple[str, bytes] | None:
    blank_line = BLANK_LINE.search(section, endpos=MAX_HEADER_SIZE_BYTES)
    if blank_line is None:
        return None
    headers = BytesHeaderParser().parsebytes(section[: blank_line.start()].strip())
    content = section[blank_line.end() :].removesuffix(b"\r")
    return (headers.get_content_maintype(), content) if content.strip() else None
