"""Access and refresh JWTs that are bound to an AuthSession."""

from dataclasses import dataclass
from datetime import timedelta

from rest_framework.exceptions import AuthenticationFailed
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken, RefreshToken, Token

from watchpost.accounts.models import SESSION_LIFETIME, AuthSession

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
SESSION_ID_CLAIM = "sid"


class SessionAccessToken(AccessToken):
    lifetime = ACCESS_TOKEN_LIFETIME


class SessionRefreshToken(RefreshToken):
    lifetime = SESSION_LIFETIME
    access_token_class = SessionAccessToken


@dataclass(frozen=True)
class TokenPair:
    access_token: str
    refresh_token: str


def issue_tokens(session: AuthSession) -> TokenPair:
    refresh_token = SessionRefreshToken.for_user(session.user)
    refresh_token[SESSION_ID_CLAIM] = str(session.id)
    return TokenPair(access_token=str(refresh_token.access_token), refresh_token=str(refresh_token))


def get_session_for_access_token(raw_token: str | bytes) -> AuthSession:
    """Return the token's active session with its user, or raise AuthenticationFailed."""
    return _get_session_for_token(SessionAccessToken, raw_token)


def get_session_for_refresh_token(raw_token: str) -> AuthSession:
    """Return the token's active session with its user, or raise AuthenticationFailed."""
    return _get_session_for_token(SessionRefreshToken, raw_token)


def get_active_session(session_id: str) -> AuthSession:
    """Return the session that a token names, with its user, or raise AuthenticationFailed."""
    try:
        return AuthSession.objects.filter_active().select_related("user").get(id=session_id)
    except AuthSession.DoesNotExist as error:
        raise AuthenticationFailed(
            "The token's session is expired or revoked.", code="session_expired"
        ) from error


def _get_session_for_token(token_class: type[Token], raw_token: str | bytes) -> AuthSession:
    try:
        # simplejwt annotates the encoded token as Token; it takes str or bytes.
        token = token_class(raw_token)  # type: ignore[arg-type]
    except TokenError as error:
        raise AuthenticationFailed(str(error), code="token_not_valid") from error

    return get_active_session(token.get(SESSION_ID_CLAIM))
