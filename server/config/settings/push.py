"""Push gateways. A platform's backend is active only when its credentials are set."""

import environ

_env = environ.Env()

APNS_KEY_FILE: str = _env.str("APNS_KEY_FILE", default="")
APNS_KEY_ID: str = _env.str("APNS_KEY_ID", default="")
APNS_TEAM_ID: str = _env.str("APNS_TEAM_ID", default="")
APNS_TOPIC: str = _env.str("APNS_TOPIC", default="app.watchpost")
APNS_BASE_URLS: dict[str, str] = {
    "production": _env.str("APNS_PRODUCTION_URL", default="https://api.push.apple.com"),
    "development": _env.str("APNS_DEVELOPMENT_URL", default="https://api.sandbox.push.apple.com"),
}

FCM_SERVICE_ACCOUNT_FILE: str = _env.str("FCM_SERVICE_ACCOUNT_FILE", default="")
FCM_BASE_URL: str = _env.str("FCM_BASE_URL", default="https://fcm.googleapis.com")

PUSH_BACKENDS: dict[str, str | None] = {
    "ios": "watchpost.push.backends.apns.ApnsBackend" if APNS_KEY_FILE else None,
    "android": "watchpost.push.backends.fcm.FcmBackend" if FCM_SERVICE_ACCOUNT_FILE else None,
}
PUSH_TIMEOUT_SECONDS: float = 10
# How long a delivery task waits for the gateways before its worker takes the next task.
PUSH_RESULT_WAIT_SECONDS: float = 1
