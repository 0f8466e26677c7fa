from collections.abc import Callable
from http import HTTPStatus

from django.http import HttpRequest, HttpResponseBase, JsonResponse

from watchpost.core.database import release_connection
from watchpost.core.errors import build_client_error

RequestHandler = Callable[[HttpRequest], HttpResponseBase]


def refuse_null_characters(get_response: RequestHandler) -> RequestHandler:
    """Refuse a URL with NUL, which PostgreSQL cannot compare. Serializers check the body."""

    def handle_request(request: HttpRequest) -> HttpResponseBase:
        if "%00" not in request.get_full_path():
            return get_response(request)
        error = build_client_error(
            code="null_characters_not_allowed", detail="The URL contains a NUL character."
        )
        return JsonResponse(error, status=HTTPStatus.BAD_REQUEST)

    return handle_request


def release_connection_after_view(get_response: RequestHandler) -> RequestHandler:
    """Keep a slow client from holding a database connection while it receives the response."""

    def handle_request(request: HttpRequest) -> HttpResponseBase:
        response = get_response(request)
        release_connection()
        return response

    return handle_request
