"""Settings that every environment shares.

A module that extends this one sets SECRET_KEY, PUBLIC_BASE_URL, ALLOWED_HOSTS, DATABASES,
CHANNEL_LAYERS and either CELERY_BROKER_URL or CELERY_TASK_ALWAYS_EAGER.
"""

from pathlib import Path

import django_stubs_ext
import environ

from config.settings.accounts import *
from config.settings.admin import *
from config.settings.api import *
from config.settings.connections import REDIS_TIMEOUT_SECONDS as REDIS_TIMEOUT_SECONDS
from config.settings.push import *
from config.settings.storage import *
from config.settings.tasks import *

# Makes Django's generic classes, such as ModelAdmin[Event], subscriptable at run time.
django_stubs_ext.monkeypatch()

_env = environ.Env()

BASE_DIR = Path(__file__).resolve().parents[2]

DEBUG = False
ROOT_URLCONF = "config.urls"
ASGI_APPLICATION = "config.asgi.application"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

INSTALLED_APPS = [
    # These precede the libraries so that their templates and translations take priority.
    "watchpost.core",
    "watchpost.accounts",
    "watchpost.sites",
    "watchpost.events",
    "watchpost.inbox",
    "watchpost.push",
    "watchpost.ingest",
    "watchpost.uploads",
    "watchpost.analysis",
    "unfold",
    "django.contrib.admin",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.messages",
    "django.contrib.postgres",
    "django.contrib.sessions",
    "django.contrib.staticfiles",
    "django_filters",
    "drf_spectacular",
    "drf_standardized_errors",
    "rest_framework",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "whitenoise.middleware.WhiteNoiseMiddleware",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.locale.LocaleMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "watchpost.core.middleware.refuse_null_characters",
    # As the last entry is synchronous, Django runs all entries in one thread switch under ASGI.
    "watchpost.core.middleware.release_connection_after_view",
]

TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.template.context_processors.i18n",
                "django.template.context_processors.request",
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
            ]
        },
    }
]

STATIC_URL = "/static/"
STATIC_ROOT: Path | None = BASE_DIR / "staticfiles"

LANGUAGE_CODE = "en"
LANGUAGES = [("en", "English"), ("hu", "Magyar"), ("de", "Deutsch")]
FORMAT_MODULE_PATH = "config.formats"
TIME_ZONE = _env.str("TIME_ZONE", default="UTC")

AUTH_USER_MODEL = "accounts.User"
PASSWORD_HASHERS = ["watchpost.accounts.hashers.PasswordHasher"]
AUTH_PASSWORD_VALIDATORS = [
    {
        "NAME": "django.contrib.auth.password_validation.UserAttributeSimilarityValidator",
        "OPTIONS": {"user_attributes": ("name", "email")},
    },
    {"NAME": "django.contrib.auth.password_validation.MinimumLengthValidator"},
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
    {"NAME": "django.contrib.auth.password_validation.NumericPasswordValidator"},
]

# BodyLimitMiddleware bounds each route's body before Django reads it.
DATA_UPLOAD_MAX_MEMORY_SIZE = None
# Surplus attachments are dropped with a warning; they must not reject their event.
DATA_UPLOAD_MAX_NUMBER_FILES = 1000

WEBSOCKET_AUTHENTICATION_TIMEOUT_SECONDS: float = 10
WEBSOCKET_CHECK_INTERVAL_SECONDS: float = 20

DEFAULT_FROM_EMAIL = _env.str("DEFAULT_FROM_EMAIL", default="Watchpost <watchpost@localhost>")
EMAIL_TIMEOUT = 20

WEBSITE_URL: str = _env.str("WEBSITE_URL", default="")
TERMS_URL: str = _env.str("TERMS_URL", default="")
PRIVACY_URL: str = _env.str("PRIVACY_URL", default="")

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "redacting": {
            "class": "watchpost.core.log_redaction.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s %(message)s",
        }
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    "root": {"handlers": ["console"], "level": _env.str("LOG_LEVEL", default="INFO")},
    "loggers": {
        # Django's default handlers would print a second, unredacted copy.
        "django": {"handlers": []},
        # httpx logs every request URL at INFO, and an APNs URL contains the push token.
        "httpx": {"level": "WARNING"},
        # At DEBUG, hpack logs the push gateways' request headers and botocore logs signatures.
        "hpack": {"level": "WARNING"},
        "botocore": {"level": "WARNING"},
    },
}
