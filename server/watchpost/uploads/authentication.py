"""The upload token outlives the access token because a queued iOS task keeps its headers."""

from datetime import timedelta
from uuid import UUID

from django.core import signing
from rest_framework.request import Request

from watchpost.accounts.models import AuthSession, User
from watchpost.accounts.tokens import get_active_session
from watchpost.core.authentication import BearerAuthentication, BearerScheme, get_bearer_token

UPLOAD_TOKEN_LIFETIME = timedelta(days=7)


def issue_upload_token(*, upload_id: UUID, session: AuthSession) -> str:
    """Return a token that is valid for one upload's parts until it or the session expires."""
    return _create_signer(upload_id).sign(str(session.id))


class UploadTokenAuthentication(BearerAuthentication):
    """Accepts the token of the upload in the URL, and leaves other tokens to the next class."""

    def authenticate(self, request: Request) -> tuple[User, AuthSession] | None:
        assert request.resolver_match is not None
        signer = _create_signer(request.resolver_match.kwargs["upload_id"])
        try:
            session_id = signer.unsign(get_bearer_token(request), max_age=UPLOAD_TOKEN_LIFETIME)
        except signing.BadSignature:
            return None

        session = get_active_session(session_id)
        return session.user, session


class UploadTokenScheme(BearerScheme):  # type: ignore[no-untyped-call]  # untyped __init_subclass__
    target_class = UploadTokenAuthentication
    name = "uploadToken"


def _create_signer(upload_id: UUID) -> signing.TimestampSigner:
    return signing.TimestampSigner(salt=f"watchpost.uploads.token.{upload_id}", sep=".")
