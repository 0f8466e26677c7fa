"""Receiving one part of an upload."""

import hashlib
from collections.abc import Iterable
from contextlib import AbstractContextManager, nullcontext

from django.db import transaction
from django.http import Http404
from django.utils import timezone

from watchpost.core.database import release_connection
from watchpost.uploads.errors import (
    PartChecksumError,
    PartConflictError,
    PartNumberError,
    PartSizeError,
)
from watchpost.uploads.models import Upload, UploadPart
from watchpost.uploads.services.lifecycle import complete_upload, delete_upload_if_lost
from watchpost.uploads.storage import get_multipart_storage
from watchpost.uploads.storage.base import NullPartWriter, PartWriter


def store_part(
    *, upload: Upload, part_number: int, blocks: Iterable[bytes], expected_sha256: str = ""
) -> str:
    """Store a part durably, complete the upload if no part is missing, and return the SHA-256.

    Repeating a part with the same bytes succeeds, also concurrently. No database connection is
    held while blocks is consumed or the storage is written.
    """
    if not 1 <= part_number <= upload.part_count:
        raise PartNumberError(f"part_number={part_number}: expected 1 to {upload.part_count}.")

    with delete_upload_if_lost(upload.id), _open_writer(upload, part_number) as writer:
        release_connection()
        sha256 = _write_blocks(writer, blocks, expected_length=upload.get_part_length(part_number))
        if expected_sha256 and expected_sha256.lower() != sha256:
            raise PartChecksumError(f"X-Checksum-SHA256 differs from the body's SHA-256, {sha256}.")

        part = _record_checksum(upload, part_number, sha256)
        release_connection()
        writer.commit()

    UploadPart.objects.filter(id=part.id).update(is_stored=True)
    if upload.count_missing_parts() == 0:
        complete_upload(upload_id=upload.id)
    return sha256


def _open_writer(upload: Upload, part_number: int) -> AbstractContextManager[PartWriter]:
    if upload.parts.filter(number=part_number, is_stored=True).exists():
        return nullcontext(NullPartWriter())
    return get_multipart_storage().open_part(upload, part_number)


def _write_blocks(writer: PartWriter, blocks: Iterable[bytes], *, expected_length: int) -> str:
    """Write exactly expected_length bytes and return their SHA-256, or raise PartSizeError."""
    digest = hashlib.sha256()
    length = 0
    for block in blocks:
        length += len(block)
        # Surplus bytes must not be written: they would overwrite the next part.
        if length > expected_length:
            raise PartSizeError(f"Expected {expected_length} bytes, received at least {length}.")
        digest.update(block)
        writer.write(block)
    if length < expected_length:
        raise PartSizeError(f"Expected {expected_length} bytes, received {length}.")
    return digest.hexdigest()


@transaction.atomic
def _record_checksum(upload: Upload, part_number: int, sha256: str) -> UploadPart:
    """Fix the part's checksum, or raise PartConflictError if it already has a different one."""
    # The update also locks the row against a concurrent deletion.
    if not Upload.objects.filter(id=upload.id).update(last_activity_at=timezone.now()):
        raise Http404
    part, _ = upload.parts.get_or_create(number=part_number, defaults={"sha256": sha256})
    if part.sha256 != sha256:
        raise PartConflictError(
            f"part_number={part_number} was already received with SHA-256 {part.sha256}."
        )
    return part
