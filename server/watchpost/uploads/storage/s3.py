"""Multipart uploads on S3's native multipart API, in the bucket of django-storages' S3Storage."""

import tempfile
from collections.abc import Callable, Generator, Iterator
from contextlib import closing, contextmanager, suppress
from dataclasses import dataclass
from functools import partial
from typing import IO, TYPE_CHECKING, cast
from uuid import UUID

from django.core.files.storage import default_storage
from storages.backends.s3 import S3Storage

from watchpost.uploads.models import Upload
from watchpost.uploads.storage.base import (
    BLOCK_SIZE_BYTES,
    MultipartStorage,
    MultipartUploadNotFoundError,
    PartWriter,
    get_video_name,
    translate_disk_full_error,
)

if TYPE_CHECKING:
    from mypy_boto3_s3 import S3Client
    from mypy_boto3_s3.type_defs import CompletedPartTypeDef


@dataclass(frozen=True)
class S3PartWriter(PartWriter):
    """Spools the part until it is verified, because S3 lets any request replace a stored part."""

    spool_file: IO[bytes]
    upload_part: Callable[[IO[bytes]], None]

    def write(self, block: bytes) -> None:
        self.spool_file.write(block)

    def commit(self) -> None:
        self.spool_file.seek(0)
        self.upload_part(self.spool_file)


class S3MultipartStorage(MultipartStorage):
    def __init__(self) -> None:
        bucket = cast(S3Storage, default_storage).bucket
        self._bucket_name: str = bucket.name
        self._client: S3Client = bucket.meta.client

    def create_upload(self, upload: Upload) -> str:
        response = self._client.create_multipart_upload(
            Bucket=self._bucket_name, Key=get_video_name(upload.id), ContentType=upload.mime_type
        )
        return response["UploadId"]

    @contextmanager
    def open_part(self, upload: Upload, part_number: int) -> Iterator[PartWriter]:
        with translate_disk_full_error(), tempfile.TemporaryFile() as spool_file:
            yield S3PartWriter(spool_file, partial(self._upload_part, upload, part_number))

    def complete_upload(self, upload: Upload) -> None:
        with self._tolerate_completed_upload(upload):
            self._client.complete_multipart_upload(
                Bucket=self._bucket_name,
                Key=get_video_name(upload.id),
                UploadId=upload.multipart_id,
                MultipartUpload={"Parts": self._list_parts(upload)},
            )

    def delete_upload(self, upload_id: UUID) -> None:
        key = get_video_name(upload_id)
        # Listing also finds a multipart upload whose id was lost in a crash.
        listing = self._client.list_multipart_uploads(Bucket=self._bucket_name, Prefix=key)
        for multipart_upload in listing.get("Uploads", []):
            with suppress(self._client.exceptions.NoSuchUpload):
                self._client.abort_multipart_upload(
                    Bucket=self._bucket_name, Key=key, UploadId=multipart_upload["UploadId"]
                )
        default_storage.delete(key)

    def read_video(self, upload: Upload, byte_range: range) -> Generator[bytes, None, None]:
        # S3Storage.open() would download the whole object first.
        response = self._client.get_object(
            Bucket=self._bucket_name,
            Key=get_video_name(upload.id),
            Range=f"bytes={byte_range[0]}-{byte_range[-1]}",
        )
        with closing(response["Body"]) as body:
            yield from body.iter_chunks(BLOCK_SIZE_BYTES)

    def _upload_part(self, upload: Upload, part_number: int, content: IO[bytes]) -> None:
        with self._tolerate_completed_upload(upload):
            self._client.upload_part(
                Bucket=self._bucket_name,
                Key=get_video_name(upload.id),
                UploadId=upload.multipart_id,
                PartNumber=part_number,
                Body=content,
            )

    def _list_parts(self, upload: Upload) -> list["CompletedPartTypeDef"]:
        pages = self._client.get_paginator("list_parts").paginate(
            Bucket=self._bucket_name, Key=get_video_name(upload.id), UploadId=upload.multipart_id
        )
        return [
            {"PartNumber": part["PartNumber"], "ETag": part["ETag"]}
            for page in pages
            for part in page.get("Parts", [])
        ]

    @contextmanager
    def _tolerate_completed_upload(self, upload: Upload) -> Iterator[None]:
        try:
            yield
        except self._client.exceptions.NoSuchUpload as error:
            if not default_storage.exists(get_video_name(upload.id)):
                raise MultipartUploadNotFoundError(f"upload_id={upload.id}") from error
