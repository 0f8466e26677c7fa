"""Image URLs that need no header, because notification services fetch them too."""

from uuid import UUID

from django.conf import settings
from django.core.signing import Signer
from django.utils import timezone
from django.utils.crypto import constant_time_compare
from rest_framework.exceptions import PermissionDenied

from watchpost.events.renditions import Rendition

DAY_SECONDS = 24 * 60 * 60


def build_image_url(image_id: UUID, rendition: Rendition) -> str:
    """Return a URL that is the same for a whole UTC day and expires at the end of the next."""
    expires = (int(timezone.now().timestamp()) // DAY_SECONDS + 2) * DAY_SECONDS
    # A page has hundreds of these URLs, and reverse() would cost more than the signature.
    path = f"/images/{image_id}/{rendition}.jpg"
    signature = _compute_signature(path, str(expires))
    return f"{settings.PUBLIC_BASE_URL}{path}?expires={expires}&signature={signature}"


def verify_image_url(*, path: str, expires: str, signature: str) -> None:
    """Raise PermissionDenied unless the URL is unaltered and has not expired."""
    if not constant_time_compare(signature, _compute_signature(path, expires)):
        raise PermissionDenied("The signature does not match the URL.", code="invalid_signature")
    if int(expires) <= timezone.now().timestamp():
        raise PermissionDenied("The URL has expired; fetch its message again.", code="url_expired")


def _compute_signature(path: str, expires: str) -> str:
    return Signer(salt="watchpost.events.image_url").signature(f"{path}?expires={expires}")
