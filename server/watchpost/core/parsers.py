from collections.abc import Mapping
from typing import IO, Any

from djangorestframework_camel_case.settings import api_settings as camel_case_settings
from djangorestframework_camel_case.util import underscoreize
from rest_framework import parsers
from rest_framework.exceptions import ParseError

MAX_JSON_DEPTH = 32
DEPTH_ERROR_DETAIL = f"JSON parse error - nested deeper than {MAX_JSON_DEPTH} levels"


class JSONParser(parsers.JSONParser):
    """Parses strict JSON of bounded depth and converts its keys to snake_case."""

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        try:
            document = super().parse(stream, media_type, parser_context)
        except RecursionError as error:
            raise ParseError(DEPTH_ERROR_DETAIL) from error
        _check_depth(document, depth=1)
        return underscoreize(document, **camel_case_settings.JSON_UNDERSCOREIZE)


def _check_depth(value: object, *, depth: int) -> None:
    if not isinstance(value, dict | list):
        return
    if depth > MAX_JSON_DEPTH:
        raise ParseError(DEPTH_ERROR_DETAIL)
    for child in value.values() if isinstance(value, dict) else value:
        _check_depth(child, depth=depth + 1)
