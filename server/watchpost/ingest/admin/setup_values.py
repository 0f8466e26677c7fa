"""The values that an administrator copies into an analytics system."""

import shlex
from dataclasses import dataclass
from urllib.parse import urlsplit

from django.conf import settings
from django.urls import reverse
from django.utils.translation import gettext as _

from watchpost.sites.models import EventSource, SourceKind

TOKEN_PLACEHOLDER = "SOURCE_TOKEN"  # noqa: S105 (no secret)
SAMPLE_EVENT = '{"type": "person_detected", "cameraName": "Test camera"}'
DEFAULT_PORTS = {"http": 80, "https": 443}


@dataclass(frozen=True)
class SetupValue:
    label: str
    value: str


def build_setup_values(source: EventSource, token: str | None) -> list[SetupValue]:
    """token is the plaintext that was just issued, or None to show a placeholder."""
    if source.kind == SourceKind.FRIGATE:
        return [SetupValue(_("Bridge process"), "python manage.py run_frigate_bridge")]
    if source.kind == SourceKind.HIKVISION:
        return _build_hikvision_values(token or TOKEN_PLACEHOLDER)
    token_values = [SetupValue(_("Token"), token)] if token else []
    return [*token_values, *_build_curl_values(token or TOKEN_PLACEHOLDER)]


def _build_hikvision_values(token: str) -> list[SetupValue]:
    url = urlsplit(settings.PUBLIC_BASE_URL + reverse("hikvision", args=[token]))
    return [
        SetupValue(_("Full address"), url.geturl()),
        SetupValue(_("Destination IP or host name"), str(url.hostname)),
        SetupValue("URL", url.path),
        SetupValue(_("Protocol"), url.scheme.upper()),
        SetupValue(_("Port"), str(url.port or DEFAULT_PORTS[url.scheme])),
    ]


def _build_curl_values(token: str) -> list[SetupValue]:
    body_options = ("-H 'Content-Type: application/json'", f"-d {shlex.quote(SAMPLE_EVENT)}")
    return [
        SetupValue(_("Send a test event"), _build_curl_command("events", token, *body_options)),
        SetupValue(_("Send a heartbeat"), _build_curl_command("events-heartbeat", token)),
    ]


def _build_curl_command(route_name: str, token: str, *options: str) -> str:
    url = shlex.quote(settings.PUBLIC_BASE_URL + reverse(route_name))
    return " \\\n  ".join([f"curl -X POST {url}", f"-H 'Authorization: Bearer {token}'", *options])
