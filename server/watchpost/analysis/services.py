from dataclasses import dataclass
from uuid import UUID

from django.db.models import Q
from django.shortcuts import get_object_or_404

from watchpost.uploads.models import Upload, UploadState

PAGE_SIZE = 100


@dataclass(frozen=True)
class UploadCursor:
    """The sort key of a page's last row."""

    completed_at: str
    upload_id: str


@dataclass(frozen=True)
class UploadPage:
    results: list[Upload]
    next_cursor: UploadCursor | None


def list_completed_uploads(
    *, user_id: UUID | None = None, cursor: UploadCursor | None = None
) -> UploadPage:
    """Return the page after cursor, most recently completed first."""
    uploads = Upload.objects.filter(state=UploadState.COMPLETED).order_by("-completed_at", "-id")
    if user_id:
        uploads = uploads.filter(user_id=user_id)
    if cursor:
        uploads = uploads.filter(
            Q(completed_at__lt=cursor.completed_at) | Q(id__lt=cursor.upload_id),
            completed_at__lte=cursor.completed_at,
        )

    rows = list(uploads[: PAGE_SIZE + 1])
    if len(rows) <= PAGE_SIZE:
        return UploadPage(rows, next_cursor=None)
    last_upload = rows[PAGE_SIZE - 1]
    next_cursor = UploadCursor(str(last_upload.completed_at), str(last_upload.id))
    return UploadPage(rows[:PAGE_SIZE], next_cursor)


def get_completed_upload(upload_id: UUID) -> Upload:
    """Return the upload, or raise Http404 if it is missing or incomplete."""
    return get_object_or_404(Upload, id=upload_id, state=UploadState.COMPLETED)
