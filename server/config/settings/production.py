"""Production settings. A missing required variable stops the process with its name."""

from urllib.parse import urlsplit

import environ
from django.core.exceptions import ImproperlyConfigured

from config.settings.base import *
from config.settings.connections import build_caches, build_channel_layers, build_databases

_REQUIRED_VARIABLES = ("SECRET_KEY", "DATABASE_URL", "REDIS_URL", "PUBLIC_BASE_URL")
_MIN_SECRET_KEY_LENGTH = 50
_LOOPBACK_HOSTS = ("localhost", "127.0.0.1")

_env = environ.Env()

if _missing_names := [name for name in _REQUIRED_VARIABLES if not _env.str(name, default="")]:
    raise ImproperlyConfigured(f"Missing environment variables: {', '.join(_missing_names)}")

SECRET_KEY = _env.str("SECRET_KEY")
if len(SECRET_KEY) < _MIN_SECRET_KEY_LENGTH:
    raise ImproperlyConfigured(f"SECRET_KEY needs at least {_MIN_SECRET_KEY_LENGTH} characters")

PUBLIC_BASE_URL = _env.str("PUBLIC_BASE_URL").rstrip("/")
_public_url = urlsplit(PUBLIC_BASE_URL)
_is_https = _public_url.scheme == "https"
if _public_url.path or not (_is_https or _public_url.hostname in _LOOPBACK_HOSTS):
    raise ImproperlyConfigured(
        f"PUBLIC_BASE_URL={PUBLIC_BASE_URL}: expected https://host[:port] without a path"
    )

ALLOWED_HOSTS = [_public_url.hostname, *_LOOPBACK_HOSTS, *_env.list("ALLOWED_HOSTS", default=[])]
CSRF_TRUSTED_ORIGINS = [PUBLIC_BASE_URL]

DATABASES = build_databases(_env.str("DATABASE_URL"))
CELERY_BROKER_URL = _env.str("REDIS_URL")
CHANNEL_LAYERS = build_channel_layers(CELERY_BROKER_URL)
CACHES = build_caches(CELERY_BROKER_URL)

vars().update(_env.email_url("EMAIL_URL", default="smtp://localhost:25"))
DEFAULT_FROM_EMAIL = _env.str(
    "DEFAULT_FROM_EMAIL", default=f"Watchpost <watchpost@{_public_url.hostname}>"
)

# The reverse proxy terminates TLS and sets this header.
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = _is_https
# Load balancers probe over plain HTTP, and many cameras have no TLS and follow no redirect.
SECURE_REDIRECT_EXEMPT = [r"^health$", r"^hik/"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SESSION_COOKIE_SECURE = _is_https
CSRF_COOKIE_SECURE = _is_https
