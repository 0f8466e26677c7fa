from drf_spectacular.contrib.rest_framework_simplejwt import SimpleJWTScheme
from rest_framework.request import Request
from rest_framework_simplejwt.authentication import JWTAuthentication

from watchpost.accounts.models import AuthSession, User
from watchpost.accounts.tokens import get_session_for_access_token


class SessionJWTAuthentication(JWTAuthentication):
    """Authenticates a bearer access token and sets request.auth to its AuthSession."""

    # The base class returns the decoded token as request.auth; DRF allows any object.
    def authenticate(self, request: Request) -> tuple[User, AuthSession] | None:  # type: ignore[override]
        header = self.get_header(request)
        raw_token = self.get_raw_token(header) if header else None
        if raw_token is None:
            return None
        session = get_session_for_access_token(raw_token)
        return session.user, session


class SessionJWTScheme(SimpleJWTScheme):  # type: ignore[no-untyped-call]  # untyped __init_subclass__
    target_class = "watchpost.accounts.authentication.SessionJWTAuthentication"
    name = "accessToken"


def get_request_user(request: Request) -> User:
    """Return request.user, typed, in a view that requires authentication."""
    assert isinstance(request.user, User)
    return request.user


def get_request_session(request: Request) -> AuthSession:
    """Return request.auth, typed, in a view that requires SessionJWTAuthentication."""
    assert isinstance(request.auth, AuthSession)
    return request.auth
