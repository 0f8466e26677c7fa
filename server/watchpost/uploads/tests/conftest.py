import boto3
import pytest
from moto import mock_aws
from moto.s3.exceptions import NoSuchUpload
from moto.s3.models import S3Backend

from watchpost.uploads.tests.helpers import PART_SIZE, start_upload

BUCKET_NAME = "watchpost-test"


@pytest.fixture(autouse=True)
def _use_small_parts(settings):
    settings.UPLOAD_PART_SIZE_BYTES = PART_SIZE


@pytest.fixture
def upload(user):
    return start_upload(user)


@pytest.fixture(params=["file_system", "s3"])
def list_stored_names(request):
    """Runs a test on each storage backend. Returns a function that lists the backend's content."""
    return request.getfixturevalue(f"{request.param}_backend")


@pytest.fixture
def file_system_backend(media_root):
    return lambda: [str(path.relative_to(media_root)) for path in media_root.glob("*/*")]


@pytest.fixture
def s3_backend(settings, monkeypatch):
    monkeypatch.setattr("moto.s3.models.S3_UPLOAD_PART_MIN_SIZE", PART_SIZE)
    monkeypatch.setattr(S3Backend, "upload_part", _translate_key_error(S3Backend.upload_part))
    settings.UPLOAD_STORAGE_BACKEND = "watchpost.uploads.storage.s3.S3MultipartStorage"
    settings.STORAGES = {
        **settings.STORAGES,
        "default": {
            "BACKEND": "storages.backends.s3.S3Storage",
            "OPTIONS": {"bucket_name": BUCKET_NAME},
        },
    }
    with mock_aws():
        bucket = boto3.resource("s3", region_name="us-east-1").create_bucket(Bucket=BUCKET_NAME)
        yield lambda: [
            *(item.key for item in bucket.objects.all()),
            *(f"{item.key} (multipart)" for item in bucket.multipart_uploads.all()),
        ]


def _translate_key_error(moto_method):
    """For an unknown UploadId, S3 answers NoSuchUpload where moto raises KeyError."""

    def call_method(*args, **kwargs):
        try:
            return moto_method(*args, **kwargs)
        except KeyError as error:
            raise NoSuchUpload(upload_id=error.args[0]) from error

    return call_method
