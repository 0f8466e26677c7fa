"""Decoding, validators and error reporting that the adapters share."""

import json
import re
from collections.abc import Iterator
from typing import Any
from urllib.parse import urlsplit

from django.core.exceptions import ValidationError
from django.utils.translation import gettext_lazy as _
from rest_framework.exceptions import ParseError
from rest_framework.settings import api_settings

from watchpost.core.parsers import check_json_value_count

UNSTORABLE_CHARACTERS = re.compile(r"[\x00\ud800-\udfff]")


def decode_json_object(payload: bytes) -> dict[str, Any]:
    """Decode payload, accepting NaN so that one such number rejects only its own field."""
    check_json_value_count(payload)
    try:
        data = json.loads(payload)
    except (ValueError, RecursionError) as error:
        raise ParseError(f"The payload is not valid JSON: {error}") from error
    if not isinstance(data, dict):
        raise ParseError("The payload is not a JSON object.")
    return data


def remove_unstorable_characters(text: str) -> str:
    """Remove NUL and lone surrogates, which PostgreSQL rejects."""
    return UNSTORABLE_CHARACTERS.sub("", text)


def validate_http_url(url: str) -> None:
    # Django's URLValidator rejects single-label hosts such as http://frigate:5000.
    if not _is_http_url(url):
        raise ValidationError(_("Enter a URL that starts with http:// or https://."), "invalid")


def format_errors(errors: Any) -> str:
    """Return a serializer's nested errors as one line, such as "box.x: A number is required."."""
    return " ".join(_flatten_errors(errors, path=()))


def _flatten_errors(errors: Any, path: tuple[str, ...]) -> Iterator[str]:
    if isinstance(errors, dict):
        for key, nested_errors in errors.items():
            nested_path = path if key == api_settings.NON_FIELD_ERRORS_KEY else (*path, str(key))
            yield from _flatten_errors(nested_errors, nested_path)
    elif isinstance(errors, list):
        for nested_errors in errors:
            yield from _flatten_errors(nested_errors, path)
    else:
        yield f"{'.'.join(path)}: {errors}" if path else str(errors)


def _is_http_url(url: str) -> bool:
    try:
        parts = urlsplit(url)
        has_authority = bool(parts.hostname) and parts.port != 0
    except ValueError:
        return False
    is_printable = url.isprintable() and " " not in parts.netloc
    return parts.scheme in ("http", "https") and has_authority and is_printable
