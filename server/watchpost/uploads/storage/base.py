"""The interface between the upload services and a storage backend."""

import errno
from abc import ABC, abstractmethod
from collections.abc import Generator, Iterator
from contextlib import AbstractContextManager, contextmanager
from uuid import UUID

from watchpost.uploads.errors import InsufficientStorageError
from watchpost.uploads.models import Upload

BLOCK_SIZE_BYTES = 1024**2


class MultipartUploadNotFoundError(Exception):
    """The storage holds neither the multipart upload nor the completed video."""


class PartWriter(ABC):
    """Receives one request's bytes of one part. Without commit(), they have no lasting effect."""

    @abstractmethod
    def write(self, block: bytes) -> None:
        """Append block to the part."""

    @abstractmethod
    def commit(self) -> None:
        """Make the part durable. Writers of the same part must commit identical bytes."""


class NullPartWriter(PartWriter):
    """Discards the bytes of a part that is already stored."""

    def write(self, block: bytes) -> None:
        pass

    def commit(self) -> None:
        pass


class MultipartStorage(ABC):
    """Multipart uploads on top of Django's default storage. Safe across threads and processes."""

    @abstractmethod
    def create_upload(self, upload: Upload) -> str:
        """Prepare to receive parts and return the value for upload.multipart_id."""

    @abstractmethod
    def open_part(self, upload: Upload, part_number: int) -> AbstractContextManager[PartWriter]:
        """Open a writer. Several writers may be open for one part, and none waits for another."""

    @abstractmethod
    def complete_upload(self, upload: Upload) -> None:
        """Turn the committed parts into the video. Idempotent."""

    @abstractmethod
    def delete_upload(self, upload_id: UUID) -> None:
        """Delete the upload's parts and video. Idempotent."""

    @abstractmethod
    def read_video(self, upload: Upload, byte_range: range) -> Generator[bytes, None, None]:
        """Yield byte_range of the completed video in blocks of at most BLOCK_SIZE_BYTES."""


def get_video_name(upload_id: UUID) -> str:
    """Return the completed video's name in the default storage."""
    return f"videos/{upload_id}"


@contextmanager
def translate_disk_full_error() -> Iterator[None]:
    try:
        yield
    except OSError as error:
        if error.errno in {errno.ENOSPC, errno.EDQUOT}:
            raise InsufficientStorageError from error
        raise
