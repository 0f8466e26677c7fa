"""Authentication of event sources by their token."""

from django.contrib.auth.models import AnonymousUser
from rest_framework.exceptions import AuthenticationFailed, NotAuthenticated
from rest_framework.request import Request

from watchpost.core.authentication import BearerAuthentication, BearerScheme, get_bearer_token
from watchpost.sites.models import EventSource
from watchpost.sites.services import find_source_by_token


class SourceTokenAuthentication(BearerAuthentication):
    """Requires a source token in the Authorization header. request.auth is the EventSource."""

    def authenticate(self, request: Request) -> tuple[AnonymousUser, EventSource]:
        source = find_source_by_token(self.get_token(request))
        if source is None:
            raise AuthenticationFailed("The source token is unknown or has been rotated.")
        return AnonymousUser(), source

    def get_token(self, request: Request) -> str:
        token = get_bearer_token(request)
        if not token:
            raise NotAuthenticated("Expected the header Authorization: Bearer <source token>.")
        return token


class PathTokenAuthentication(SourceTokenAuthentication):
    """Reads the token from the URL, for devices that cannot send a bearer header."""

    def get_token(self, request: Request) -> str:
        assert request.resolver_match is not None
        return str(request.resolver_match.kwargs["token"])


class SourceTokenScheme(BearerScheme):  # type: ignore[no-untyped-call]  # untyped __init_subclass__
    target_class = SourceTokenAuthentication
    name = "sourceToken"
