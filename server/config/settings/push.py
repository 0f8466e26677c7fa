"""Push gateways. A platform's backend is active only when its credentials are set."""

import environ

env = environ.Env()

APNS_KEY_FILE: str = env.str("APNS_KEY_FILE", default="")
APNS_KEY_ID: str = env.str("APNS_KEY_ID", default="")
APNS_TEAM_ID: str = env.str("APNS_TEAM_ID", default="")
APNS_TOPIC: str = env.str("APNS_TOPIC", default="app.watchpost")
APNS_BASE_URLS: dict[str, str] = {
    "production": env.str("APNS_PRODUCTION_URL", default="https://api.push.apple.com"),
    "development": env.str("APNS_DEVELOPMENT_URL", default="https://api.sandbox.push.apple.com"),
}

FCM_SERVICE_ACCOUNT_FILE: str = env.str("FCM_SERVICE_ACCOUNT_FILE", default="")
FCM_BASE_URL: str = env.str("FCM_BASE_URL", default="https://fcm.googleapis.com")

PUSH_BACKENDS: dict[str, str | None] = {
    "ios": "watchpost.push.backends.apns.ApnsBackend" if APNS_KEY_FILE else None,
    "android": "watchpost.push.backends.fcm.FcmBackend" if FCM_SERVICE_ACCOUNT_FILE else None,
}
PUSH_TIMEOUT_SECONDS: float = 10
# How long a delivery task waits for the gateways before its worker takes the next task.
PUSH_RESULT_WAIT_SECONDS: float = 1
