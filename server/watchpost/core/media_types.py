"""Refuses the Content-Type and Accept headers that make Django raise before or inside a view."""

import codecs
from http import HTTPStatus

from asgiref.typing import ASGI3Application, ASGIReceiveCallable, ASGISendCallable, HTTPScope, Scope
from django.utils.http import parse_header_parameters

from watchpost.core.asgi import send_client_error


class MediaTypeMiddleware:
    """Answers 400 when a parameter of Content-Type or Accept cannot be decoded."""

    def __init__(self, application: ASGI3Application) -> None:
        self._application = application

    async def __call__(
        self, scope: Scope, receive: ASGIReceiveCallable, send: ASGISendCallable
    ) -> None:
        assert scope["type"] == "http"
        media_types = [
            _get_header(scope, b"content-type"),
            *_get_header(scope, b"accept").split(","),
        ]
        try:
            for media_type in media_types:
                _check_media_type(media_type)
        except (LookupError, TypeError, ValueError) as error:
            detail = f"The Content-Type or Accept header cannot be decoded: {error}"
            await send_client_error(
                send, status=HTTPStatus.BAD_REQUEST, code="invalid_media_type", detail=detail
            )
            return
        await self._application(scope, receive, send)


def _get_header(scope: HTTPScope, name: bytes) -> str:
    return b",".join(value for key, value in scope["headers"] if key == name).decode("latin-1")


def _check_media_type(media_type: str) -> None:
    """Raise for a malformed RFC 2231 parameter, or a charset such as hex that decodes no text."""
    charset = parse_header_parameters(media_type)[1].get("charset", "utf-8")
    try:
        codecs.lookup(charset)
    except LookupError:
        # Django ignores an unknown charset.
        return
    b"\xff".decode(charset, errors="replace")
