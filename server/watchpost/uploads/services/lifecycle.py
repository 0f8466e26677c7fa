"""Creation, completion and deletion of an upload."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.db.models import Sum
from django.http import Http404
from django.shortcuts import get_object_or_404
from django.utils import timezone

from watchpost.accounts.models import User
from watchpost.core.errors import ConflictError
from watchpost.uploads.errors import PartsMissingError, QuotaExceededError
from watchpost.uploads.models import Upload, UploadState
from watchpost.uploads.storage import get_multipart_storage
from watchpost.uploads.storage.base import MultipartUploadNotFoundError

logger = logging.getLogger(__name__)


def create_upload(
    *,
    user: User,
    file_name: str,
    size_bytes: int,
    mime_type: str,
    duration_sec: float | None = None,
    client_upload_id: str = "",
) -> Upload:
    """Reserve quota for a new upload, or return the user's upload with this client_upload_id."""
    with transaction.atomic():
        # The row lock serializes one user's quota checks.
        get_object_or_404(User.objects.select_for_update(no_key=True), id=user.id)
        uploads_with_client_id = Upload.objects.filter(user=user).exclude(client_upload_id="")
        upload = uploads_with_client_id.filter(client_upload_id=client_upload_id).first()
        if upload is None:
            _check_quota(user=user, size_bytes=size_bytes)
            upload = Upload.objects.create(
                user=user,
                client_upload_id=client_upload_id,
                file_name=file_name,
                size_bytes=size_bytes,
                mime_type=mime_type,
                duration_sec=duration_sec,
                part_size=settings.UPLOAD_PART_SIZE_BYTES,
            )
    if upload.size_bytes != size_bytes:
        raise ConflictError(f"clientUploadId belongs to an upload of {upload.size_bytes} bytes.")
    # The row is committed first, so that a crash cannot leave files that no row refers to.
    return _create_multipart_upload(upload.id)


def complete_upload(*, upload_id: UUID) -> Upload:
    """Assemble the video, or raise PartsMissingError. Idempotent, also after a crash midway."""
    with delete_upload_if_lost(upload_id), transaction.atomic():
        upload = lock_upload(upload_id)
        if upload.state == UploadState.COMPLETED:
            return upload
        if missing_count := upload.count_missing_parts():
            raise PartsMissingError(f"{missing_count} of {upload.part_count} parts are missing.")

        get_multipart_storage().complete_upload(upload)
        upload.state = UploadState.COMPLETED
        upload.completed_at = timezone.now()
        upload.save(update_fields=["state", "completed_at"])
        return upload


def delete_upload(*, upload_id: UUID) -> None:
    """Delete the upload in any state, which releases its quota. A task deletes its files."""
    Upload.objects.filter(id=upload_id).delete()


@contextmanager
def delete_upload_if_lost(upload_id: UUID) -> Iterator[None]:
    """Treat an upload that is missing from storage as expired, so that the app restarts it."""
    try:
        yield
    except MultipartUploadNotFoundError as error:
        logger.warning("upload_id=%s is missing from storage; deleting its row", upload_id)
        delete_upload(upload_id=upload_id)
        raise Http404 from error


def lock_upload(upload_id: UUID) -> Upload:
    """Return the upload, locked until the transaction ends, or raise Http404."""
    return get_object_or_404(Upload.objects.select_for_update(), id=upload_id)


def _check_quota(*, user: User, size_bytes: int) -> None:
    uploads = Upload.objects.filter(user=user)
    used_bytes = uploads.aggregate(total=Sum("size_bytes", default=0))["total"]
    if used_bytes + size_bytes > settings.UPLOAD_QUOTA_BYTES:
        raise QuotaExceededError(
            f"sizeBytes={size_bytes} exceeds the quota: "
            f"{used_bytes} of {settings.UPLOAD_QUOTA_BYTES} bytes are in use."
        )


@transaction.atomic
def _create_multipart_upload(upload_id: UUID) -> Upload:
    upload = lock_upload(upload_id)
    if not upload.multipart_id:
        upload.multipart_id = get_multipart_storage().create_upload(upload)
        upload.save(update_fields=["multipart_id"])
    return upload
