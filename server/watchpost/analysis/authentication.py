"""The analysis website's two credentials: its service token and a signed download URL."""

from datetime import timedelta
from uuid import UUID

from django.conf import settings
from django.contrib.auth.models import AnonymousUser
from django.core import signing
from django.urls import reverse
from django.utils.crypto import constant_time_compare
from rest_framework.exceptions import AuthenticationFailed, NotFound, PermissionDenied
from rest_framework.request import Request

from watchpost.core.authentication import BearerAuthentication, BearerScheme, get_bearer_token

DOWNLOAD_URL_LIFETIME = timedelta(hours=24)


class AnalysisServiceAuthentication(BearerAuthentication):
    """Refuses every request that lacks ANALYSIS_SERVICE_TOKEN."""

    def authenticate(self, request: Request) -> tuple[AnonymousUser, None]:
        if not constant_time_compare(get_bearer_token(request), _get_service_token()):
            raise AuthenticationFailed("The bearer token is not ANALYSIS_SERVICE_TOKEN.")
        return AnonymousUser(), None


class AnalysisServiceScheme(BearerScheme):  # type: ignore[no-untyped-call]  # untyped __init_subclass__
    target_class = AnalysisServiceAuthentication
    name = "analysisServiceToken"


def build_download_url(upload_id: UUID) -> str:
    """Return an absolute URL of the video that needs no header."""
    signature = _create_signer(upload_id).sign("")
    path = reverse("analysis-video", args=[upload_id], query={"signature": signature})
    return f"{settings.PUBLIC_BASE_URL}{path}"


def check_download_signature(*, upload_id: UUID, signature: str) -> None:
    try:
        _create_signer(upload_id).unsign(signature, max_age=DOWNLOAD_URL_LIFETIME)
    except signing.BadSignature as error:
        raise PermissionDenied("The download URL is expired or altered.") from error


def _get_service_token() -> str:
    if not settings.ANALYSIS_SERVICE_TOKEN:
        raise NotFound("The analysis routes are disabled: ANALYSIS_SERVICE_TOKEN is not set.")
    return str(settings.ANALYSIS_SERVICE_TOKEN)


def _create_signer(upload_id: UUID) -> signing.TimestampSigner:
    # With the service token in the salt, replacing the token also revokes the download URLs.
    salt = f"watchpost.analysis.download.{upload_id}.{_get_service_token()}"
    return signing.TimestampSigner(salt=salt, sep=".")
