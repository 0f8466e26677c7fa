"""Development settings: the real routes, plus CORS, a fake push gateway, a mailbox and /dev."""

import logging
import re
from pathlib import Path
from urllib.parse import urlsplit

import environ
from corsheaders.defaults import default_headers

from config.settings.base import *
from config.settings.connections import build_channel_layers, build_databases
from watchpost_dev import credentials

_env = environ.Env()

DEBUG = True
SECRET_KEY = credentials.SECRET_KEY
ROOT_URLCONF = "watchpost_dev.urls"
INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders", "watchpost_dev"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]

_dev_host = _env.str("DEV_HOST", default="") or "localhost"
PUBLIC_BASE_URL = _env.str("PUBLIC_BASE_URL", default=f"http://{_dev_host}:8000").rstrip("/")
ALLOWED_HOSTS = ["localhost", "127.0.0.1", _dev_host, urlsplit(PUBLIC_BASE_URL).hostname]

CORS_ALLOWED_ORIGIN_REGEXES = [rf"^http://{re.escape(host)}:\d+$" for host in ALLOWED_HOSTS]
CORS_ALLOW_HEADERS = [*default_headers, "range", "x-checksum-sha256"]
CORS_EXPOSE_HEADERS = ["ETag", "Retry-After"]

DATABASES = build_databases(_env.str("DATABASE_URL", default="") or "postgres:///watchpost")

if _redis_url := _env.str("REDIS_URL", default=""):
    CELERY_BROKER_URL = _redis_url
    CHANNEL_LAYERS = build_channel_layers(_redis_url)
else:
    CELERY_BROKER_URL = "memory://localhost"
    CELERY_TASK_ALWAYS_EAGER = True
    CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}

# A relative path starts at the repository's root.
DEV_DATA_DIRECTORY: Path = BASE_DIR.parent / _env.str("DEV_DATA_DIRECTORY", default=".output/dev")
MEDIA_ROOT = DEV_DATA_DIRECTORY / "media"
CELERY_BEAT_SCHEDULE_FILENAME = str(DEV_DATA_DIRECTORY / "celerybeat-schedule")

STATIC_ROOT = None
STATICFILES_DIRS = [("frames", BASE_DIR.parent / "dev" / "frames")]
WHITENOISE_USE_FINDERS = True

EMAIL_BACKEND = "watchpost_dev.mail_backend.MailboxBackend"
PUSH_BACKENDS = {
    platform: backend or "watchpost_dev.push_backend.FakePushBackend"
    for platform, backend in PUSH_BACKENDS.items()
}

ANALYSIS_SERVICE_TOKEN = ANALYSIS_SERVICE_TOKEN or credentials.ANALYSIS_SERVICE_TOKEN
WEBSITE_URL = WEBSITE_URL or f"{PUBLIC_BASE_URL}/dev/website"
TERMS_URL = TERMS_URL or f"{PUBLIC_BASE_URL}/dev/terms"
PRIVACY_URL = PRIVACY_URL or f"{PUBLIC_BASE_URL}/dev/privacy"

# At INFO, Celery logs a line for every task that succeeds.
logging.getLogger("celery.app.trace").setLevel(logging.WARNING)

# All end-to-end tests share the loopback address. The limits per account stay in force.
THROTTLE_LIMITS = {
    **THROTTLE_LIMITS,
    "sign_in_address": 10_000,
    "sign_up_address": 10_000,
    "password_reset_address": 10_000,
}
