from functools import cache

from django.conf import settings
from django.utils.module_loading import import_string

from watchpost.push.backends.base import PushBackend


def get_backend(platform: str) -> PushBackend | None:
    """Return this process's backend for platform, or None when it has no credentials.

    Raises ImproperlyConfigured when the credentials cannot be loaded.
    """
    backend_path = settings.PUSH_BACKENDS[platform]
    return load_backend(backend_path) if backend_path else None


@cache
def load_backend(backend_path: str) -> PushBackend:
    backend_class: type[PushBackend] = import_string(backend_path)
    return backend_class()
