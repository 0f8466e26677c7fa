"""File storage and upload settings: the file system by default, S3 when S3_BUCKET is set."""

from pathlib import Path
from typing import Any

import environ
from botocore.config import Config

_env = environ.Env()

MEDIA_ROOT = Path(
    _env.str("MEDIA_ROOT", default=str(Path(__file__).resolve().parents[2] / "media"))
)

_media_storage: dict[str, Any] = {"BACKEND": "django.core.files.storage.FileSystemStorage"}
UPLOAD_STORAGE_BACKEND = "watchpost.uploads.storage.file_system.FileSystemMultipartStorage"

if _bucket_name := _env.str("S3_BUCKET", default=""):
    # boto3 reads the credentials itself: AWS_ACCESS_KEY_ID and AWS_SECRET_ACCESS_KEY, or a role.
    _media_storage = {
        "BACKEND": "storages.backends.s3.S3Storage",
        "OPTIONS": {
            "bucket_name": _bucket_name,
            "endpoint_url": _env.str("S3_ENDPOINT_URL", default="") or None,
            "region_name": _env.str("S3_REGION", default="") or None,
            "client_config": Config(
                connect_timeout=5,
                read_timeout=30,
                retries={"mode": "standard"},
                max_pool_connections=50,
            ),
        },
    }
    UPLOAD_STORAGE_BACKEND = "watchpost.uploads.storage.s3.S3MultipartStorage"

STORAGES = {
    "default": _media_storage,
    "staticfiles": {"BACKEND": "whitenoise.storage.CompressedStaticFilesStorage"},
}

UPLOAD_PART_SIZE_BYTES = 16 * 1024**2
# A part request fails after this long without a byte; its total duration is unlimited.
UPLOAD_IDLE_TIMEOUT_SECONDS = 60
UPLOAD_QUOTA_BYTES = _env.int("UPLOAD_QUOTA_BYTES", default=100 * 1024**3)

# The analysis routes are disabled while this is empty.
ANALYSIS_SERVICE_TOKEN = _env.str("ANALYSIS_SERVICE_TOKEN", default="")
