"""Removal of abandoned uploads, and recovery from crashes and lost tasks."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from uuid import UUID

from django.db.models import Count, Q
from django.utils import timezone

from watchpost.uploads.models import PendingDeletion, Upload, UploadState
from watchpost.uploads.services.lifecycle import complete_upload
from watchpost.uploads.storage import get_multipart_storage

logger = logging.getLogger(__name__)

MAX_IDLE_TIME = timedelta(days=7)


def clean_up_uploads() -> None:
    """Finish interrupted deletions and completions, and delete uploads idle for MAX_IDLE_TIME."""
    for upload_id in PendingDeletion.objects.values_list("upload_id", flat=True):
        with _log_failure(upload_id):
            delete_upload_files(upload_id=upload_id)

    incomplete_uploads = Upload.objects.filter(state=UploadState.UPLOADING)
    stored_part_count = Count("parts", filter=Q(parts__is_stored=True))
    for upload in incomplete_uploads.annotate(stored_part_count=stored_part_count):
        if upload.stored_part_count == upload.part_count:
            with _log_failure(upload.id):
                complete_upload(upload_id=upload.id)

    incomplete_uploads.filter(last_activity_at__lt=timezone.now() - MAX_IDLE_TIME).delete()


def delete_upload_files(*, upload_id: UUID) -> None:
    """Delete the files of an upload whose row was deleted."""
    get_multipart_storage().delete_upload(upload_id)
    PendingDeletion.objects.filter(upload_id=upload_id).delete()


@contextmanager
def _log_failure(upload_id: UUID) -> Iterator[None]:
    """Keep one failing upload from blocking the clean-up of all the others."""
    try:
        yield
    except Exception:
        logger.exception("upload_id=%s: clean-up failed; the next run repeats it", upload_id)
