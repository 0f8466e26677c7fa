"""Links in mail. Their token is a query parameter, which keeps it out of logged paths."""

from uuid import UUID

from django.conf import settings
from django.http import HttpRequest
from django.urls import reverse
from django.utils.crypto import constant_time_compare, salted_hmac


def build_link(route_name: str, object_id: UUID, token: str) -> str:
    # PUBLIC_BASE_URL, not the request's Host header, which the client controls.
    path = reverse(route_name, args=[object_id], query={"token": token})
    return f"{settings.PUBLIC_BASE_URL}{path}"


def build_signed_link(route_name: str, object_id: UUID) -> str:
    """Return a link whose token is valid for one route and one object, without an expiry."""
    return build_link(route_name, object_id, _compute_signature(route_name, object_id))


def get_link_token(request: HttpRequest) -> str:
    return request.GET.get("token", "")


def has_valid_signature(request: HttpRequest, route_name: str, object_id: UUID) -> bool:
    """Return whether request carries the token of build_signed_link(route_name, object_id)."""
    return constant_time_compare(get_link_token(request), _compute_signature(route_name, object_id))


def _compute_signature(route_name: str, object_id: UUID) -> str:
    return salted_hmac(route_name, str(object_id), algorithm="sha256").hexdigest()
