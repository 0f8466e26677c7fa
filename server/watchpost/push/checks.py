from typing import Any

from django.core import checks
from django.core.exceptions import ImproperlyConfigured

from watchpost.push.backends.registry import get_backend
from watchpost.push.models import DevicePlatform

CREDENTIAL_HINTS = {
    DevicePlatform.IOS: "Set APNS_KEY_FILE, APNS_KEY_ID and APNS_TEAM_ID.",
    DevicePlatform.ANDROID: "Set FCM_SERVICE_ACCOUNT_FILE.",
}


def check_push_backends(**_kwargs: Any) -> list[checks.CheckMessage]:
    """Report each platform whose credentials are missing or cannot be loaded."""
    messages: list[checks.CheckMessage] = []
    for platform, hint in CREDENTIAL_HINTS.items():
        try:
            backend = get_backend(platform)
        except ImproperlyConfigured as error:
            messages.append(checks.Error(str(error), hint=hint, id="push.E001"))
            continue
        if backend is None:
            text = f"platform={platform} has no push backend; its devices receive no notifications."
            messages.append(checks.Warning(text, hint=hint, id="push.W001"))
    return messages
