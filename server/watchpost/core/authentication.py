from rest_framework.authentication import BaseAuthentication
from rest_framework.request import Request


class BearerAuthentication(BaseAuthentication):
    """Base of the classes for opaque tokens. Without the challenge header, DRF answers 403."""

    def authenticate_header(self, request: Request) -> str:
        return "Bearer"


def get_bearer_token(request: Request) -> str:
    """Return the token of the Authorization header, or an empty string."""
    scheme, _, token = request.headers.get("Authorization", "").partition(" ")
    return token.strip() if scheme.lower() == "bearer" else ""
