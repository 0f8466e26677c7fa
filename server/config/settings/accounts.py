"""Password reset and authentication throttling."""

import environ

_env = environ.Env()

PASSWORD_RESET_TIMEOUT = 60 * 60

# Attempts per 15 minutes and throttle scope. Sign-in counts failed attempts only.
THROTTLE_LIMITS: dict[str, int] = {
    "sign_in_address": 50,
    "sign_in_account_at_address": 10,
    "sign_in_account": 30,
    "sign_up_address": 20,
    "sign_up_account": 5,
    "password_reset_address": 20,
    "password_reset_account": 3,
    **_env.dict("THROTTLE_LIMITS", cast={"value": int}, default={}),
}
