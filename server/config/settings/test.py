"""Settings for pytest, mypy and schema generation. They need PostgreSQL only."""

import environ

from config.settings.base import *
from config.settings.connections import build_databases

SECRET_KEY = "test-only-secret-key-that-signs-nothing-outside-of-the-test-suite"  # noqa: S105 (no secret)
PUBLIC_BASE_URL = "http://testserver"
ALLOWED_HOSTS = ["testserver"]

DATABASES = build_databases(environ.Env().str("DATABASE_URL", default="postgres:///watchpost"))
CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
CELERY_BROKER_URL = "memory://"
CELERY_TASK_ALWAYS_EAGER = True
CELERY_TASK_EAGER_PROPAGATES = True

PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
STATIC_ROOT = None

# The environment may name real push credentials or a real bucket.
PUSH_BACKENDS = {"ios": None, "android": None}
STORAGES = {**STORAGES, "default": {"BACKEND": "django.core.files.storage.FileSystemStorage"}}
UPLOAD_STORAGE_BACKEND = "watchpost.uploads.storage.file_system.FileSystemMultipartStorage"
