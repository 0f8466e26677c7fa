"""The two ways in which a request's bytes reach their offset in an incomplete video file."""

import fcntl
import os
import shutil
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path
from typing import IO

from watchpost.uploads.storage.base import PartWriter


@dataclass(frozen=True)
class PartRegion:
    """One part's byte range in an incomplete video. video_file starts at the part's offset."""

    video_file: IO[bytes]
    video_path: Path
    marker_path: Path

    @contextmanager
    def lock_video(self) -> Iterator[None]:
        fcntl.flock(self.video_file, fcntl.LOCK_EX)
        # No finally: after an error the lock must outlast the buffer, so close() releases it.
        yield
        self.video_file.flush()
        fcntl.flock(self.video_file, fcntl.LOCK_UN)

    def is_writable(self) -> bool:
        # Completion renames the video and then deletes the markers, so the order matters.
        return not self.marker_path.exists() and self.video_path.exists()

    def mark_committed(self) -> None:
        # A concurrent request may have completed or deleted the upload.
        with suppress(FileNotFoundError):
            self.marker_path.touch()


@dataclass(frozen=True)
class InPlacePartWriter(PartWriter):
    """Writes each block directly into the video, until another writer commits the part."""

    region: PartRegion

    def write(self, block: bytes) -> None:
        with self.region.lock_video():
            if self.region.is_writable():
                self.region.video_file.write(block)

    def commit(self) -> None:
        os.fsync(self.region.video_file)
        with self.region.lock_video():
            self.region.mark_committed()


@dataclass(frozen=True)
class SpooledPartWriter(PartWriter):
    """Collects the part in an anonymous file and copies it into the video on commit.

    A phone that changes networks repeats a part while its first request is still open. The
    repetition must not wait for that request's timeout.
    """

    region: PartRegion
    spool_file: IO[bytes]

    def write(self, block: bytes) -> None:
        self.spool_file.write(block)

    def commit(self) -> None:
        self.spool_file.seek(0)
        with self.region.lock_video():
            if self.region.is_writable():
                shutil.copyfileobj(self.spool_file, self.region.video_file)
                self.region.video_file.flush()
                os.fsync(self.region.video_file)
                self.region.mark_committed()
