"""Multipart uploads on a POSIX file system.

Parts are written at their offsets in one sparse file, so completion is a rename:

    uploads/<id>/video          the incomplete video; its flock guards every write
    uploads/<id>/<n>.lock       its flock is held by the request that writes part n in place
    uploads/<id>/<n>.committed  part n is durable, and its bytes must not be written again
    videos/<id>                 the completed video

The kernel releases a flock when its process dies, so a crash leaves no stale lock.
"""

import fcntl
import os
import shutil
import tempfile
from collections.abc import Generator, Iterator
from contextlib import ExitStack, contextmanager, suppress
from pathlib import Path
from typing import IO
from uuid import UUID

from django.core.files.storage import default_storage

from watchpost.uploads.models import Upload
from watchpost.uploads.storage.base import (
    BLOCK_SIZE_BYTES,
    MultipartStorage,
    MultipartUploadNotFoundError,
    NullPartWriter,
    PartWriter,
    get_video_name,
    translate_disk_full_error,
)
from watchpost.uploads.storage.file_writers import InPlacePartWriter, PartRegion, SpooledPartWriter


class FileSystemMultipartStorage(MultipartStorage):
    def create_upload(self, upload: Upload) -> str:
        incomplete_path = _get_incomplete_path(upload.id)
        with translate_disk_full_error():
            incomplete_path.parent.mkdir(parents=True, exist_ok=True)
            incomplete_path.touch()
            _sync_parent_directories(incomplete_path)
        return str(upload.id)

    @contextmanager
    def open_part(self, upload: Upload, part_number: int) -> Iterator[PartWriter]:
        with translate_disk_full_error(), ExitStack() as open_files:
            try:
                writer = _open_writer(upload, part_number, open_files)
            except FileNotFoundError:
                _require_completed_video(upload.id)
                writer = NullPartWriter()
            yield writer

    def complete_upload(self, upload: Upload) -> None:
        incomplete_path = _get_incomplete_path(upload.id)
        video_path = _get_video_path(upload.id)
        with translate_disk_full_error():
            video_path.parent.mkdir(parents=True, exist_ok=True)
            try:
                incomplete_path.rename(video_path)
            except FileNotFoundError:
                _require_completed_video(upload.id)
            _sync_parent_directories(video_path)
        _delete_directory(incomplete_path.parent)

    def delete_upload(self, upload_id: UUID) -> None:
        incomplete_path = _get_incomplete_path(upload_id)
        incomplete_path.unlink(missing_ok=True)
        _delete_directory(incomplete_path.parent)
        _get_video_path(upload_id).unlink(missing_ok=True)

    def read_video(self, upload: Upload, byte_range: range) -> Generator[bytes, None, None]:
        with _get_video_path(upload.id).open("rb") as video_file:
            video_file.seek(byte_range.start)
            for offset in byte_range[::BLOCK_SIZE_BYTES]:
                yield video_file.read(min(BLOCK_SIZE_BYTES, byte_range.stop - offset))


def _get_incomplete_path(upload_id: UUID) -> Path:
    return Path(default_storage.path(f"uploads/{upload_id}/video"))


def _get_video_path(upload_id: UUID) -> Path:
    return Path(default_storage.path(get_video_name(upload_id)))


def _open_writer(upload: Upload, part_number: int, open_files: ExitStack) -> PartWriter:
    """Return an in-place writer, or a spooled one while another request writes the same part."""
    incomplete_path = _get_incomplete_path(upload.id)
    directory = incomplete_path.parent
    region = PartRegion(
        video_file=open_files.enter_context(incomplete_path.open("r+b")),
        video_path=incomplete_path,
        marker_path=directory / f"{part_number}.committed",
    )
    region.video_file.seek(upload.get_part_offset(part_number))

    lock_file = open_files.enter_context((directory / f"{part_number}.lock").open("wb"))
    if _try_lock_file(lock_file):
        return InPlacePartWriter(region)
    return SpooledPartWriter(
        region, open_files.enter_context(tempfile.TemporaryFile(dir=directory))
    )


def _try_lock_file(file: IO[bytes]) -> bool:
    try:
        fcntl.flock(file, fcntl.LOCK_EX | fcntl.LOCK_NB)
    except BlockingIOError:
        return False
    return True


def _require_completed_video(upload_id: UUID) -> None:
    if not _get_video_path(upload_id).exists():
        raise MultipartUploadNotFoundError(f"upload_id={upload_id}")


def _sync_parent_directories(path: Path) -> None:
    """Make the directory entries that lead from the storage root to path survive a power loss."""
    root = Path(default_storage.path(""))
    for directory in path.relative_to(root).parents:
        descriptor = os.open(root / directory, os.O_RDONLY)
        try:
            os.fsync(descriptor)
        finally:
            os.close(descriptor)


def _delete_directory(directory: Path) -> None:
    # The rename keeps a request in flight from adding a lock or marker file during the deletion.
    deleted_directory = directory.with_suffix(".deleted")
    with suppress(FileNotFoundError):
        directory.rename(deleted_directory)
    with suppress(FileNotFoundError):
        shutil.rmtree(deleted_directory)
