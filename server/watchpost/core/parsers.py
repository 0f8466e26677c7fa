from collections.abc import Mapping
from typing import IO, Any

from djangorestframework_camel_case.settings import api_settings as camel_case_settings
from djangorestframework_camel_case.util import underscoreize
from rest_framework import parsers
from rest_framework.exceptions import ParseError
from rest_framework.utils import json

MAX_JSON_DEPTH = 32
MAX_JSON_VALUE_COUNT = 200_000
DEPTH_ERROR_DETAIL = f"JSON parse error - nested deeper than {MAX_JSON_DEPTH} levels"


class JSONParser(parsers.JSONParser):
    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        return parse_json(stream.read())


def parse_json(content: bytes) -> Any:
    """Parse strict JSON of bounded complexity into snake_case keys, or raise ParseError."""
    check_json_value_count(content)
    try:
        document = json.loads(content)
    except RecursionError as error:
        raise ParseError(DEPTH_ERROR_DETAIL) from error
    except ValueError as error:
        raise ParseError(f"JSON parse error - {error}") from error
    _check_depth(document, depth=1)
    return underscoreize(document, **camel_case_settings.JSON_UNDERSCOREIZE)


def check_json_value_count(content: bytes) -> None:
    """Raise ParseError for too many values, which take 20 times their text's size once parsed."""
    # One of these characters precedes each value of an array or object.
    if sum(map(content.count, (b",", b"[", b"{"))) > MAX_JSON_VALUE_COUNT:
        raise ParseError(f"JSON parse error - more than {MAX_JSON_VALUE_COUNT} values")


def _check_depth(value: object, *, depth: int) -> None:
    if not isinstance(value, dict | list):
        return
    if depth > MAX_JSON_DEPTH:
        raise ParseError(DEPTH_ERROR_DETAIL)
    for child in value.values() if isinstance(value, dict) else value:
        _check_depth(child, depth=depth + 1)
