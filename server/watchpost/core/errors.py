"""The API's error format: {type, errors: [{code, detail, attr}]}."""

from dataclasses import replace

from djangorestframework_camel_case.util import camelize_re, underscore_to_camel
from drf_standardized_errors.formatter import ExceptionFormatter
from drf_standardized_errors.types import Error
from rest_framework import status
from rest_framework.exceptions import APIException


class ConflictError(APIException):
    status_code = status.HTTP_409_CONFLICT
    default_code = "conflict"
    default_detail = "The request conflicts with the current state of the resource."


class ErrorFormatter(ExceptionFormatter):
    """Spells attr in camelCase, like the request field that it names."""

    def get_errors(self) -> list[Error]:
        return [replace(error, attr=_camelize_attr(error.attr)) for error in super().get_errors()]


def _camelize_attr(attr: str | None) -> str | None:
    return None if attr is None else camelize_re.sub(underscore_to_camel, str(attr))


def build_client_error(*, code: str, detail: str) -> dict[str, object]:
    """Return the body of a 4xx response that is produced outside a DRF view."""
    return {"type": "client_error", "errors": [{"code": code, "detail": detail, "attr": None}]}
