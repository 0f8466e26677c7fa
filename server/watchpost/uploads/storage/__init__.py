from django.conf import settings
from django.utils.module_loading import import_string

from watchpost.uploads.storage.base import MultipartStorage


def get_multipart_storage() -> MultipartStorage:
    """Return the backend that the UPLOAD_STORAGE_BACKEND setting names."""
    backend_class: type[MultipartStorage] = import_string(settings.UPLOAD_STORAGE_BACKEND)
    return backend_class()
