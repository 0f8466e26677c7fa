import math
import uuid

from django.conf import settings
from django.db import models
from django.utils import timezone
from django.utils.translation import gettext_lazy as _

MAX_SIZE_BYTES = 5 * 1024**3
MAX_DURATION_SEC = 24 * 60 * 60
MAX_FILE_NAME_LENGTH = 255
MAX_MIME_TYPE_LENGTH = 127
MAX_CLIENT_UPLOAD_ID_LENGTH = 128


class UploadState(models.TextChoices):
    UPLOADING = "uploading", _("Uploading")
    COMPLETED = "completed", _("Completed")


class Upload(models.Model):
    """A video and its multipart upload. Its storage location derives from id, never file_name."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    user = models.ForeignKey(
        settings.AUTH_USER_MODEL,
        on_delete=models.CASCADE,
        related_name="uploads",
        verbose_name=_("user"),
    )
    client_upload_id = models.CharField(max_length=MAX_CLIENT_UPLOAD_ID_LENGTH, blank=True)
    file_name = models.CharField(_("file name"), max_length=MAX_FILE_NAME_LENGTH)
    mime_type = models.CharField(_("file type"), max_length=MAX_MIME_TYPE_LENGTH)
    size_bytes = models.PositiveBigIntegerField()
    duration_sec = models.FloatField(_("duration in seconds"), null=True, blank=True)
    part_size = models.PositiveIntegerField()
    # The storage backend's id of the multipart upload; empty until the backend has created it.
    multipart_id = models.TextField(blank=True)
    state = models.CharField(
        _("state"), max_length=9, choices=UploadState, default=UploadState.UPLOADING
    )
    created_at = models.DateTimeField(_("started"), default=timezone.now)
    last_activity_at = models.DateTimeField(_("last activity"), default=timezone.now)
    completed_at = models.DateTimeField(_("completed"), null=True, blank=True, db_index=True)

    class Meta:
        verbose_name = _("video")
        verbose_name_plural = _("videos")
        constraints = (
            models.UniqueConstraint(
                fields=("user", "client_upload_id"),
                condition=~models.Q(client_upload_id=""),
                name="upload_client_id_unique",
            ),
        )

    def __str__(self) -> str:
        return self.file_name

    @property
    def part_count(self) -> int:
        return math.ceil(self.size_bytes / self.part_size)

    def get_part_offset(self, part_number: int) -> int:
        return (part_number - 1) * self.part_size

    def get_part_length(self, part_number: int) -> int:
        return min(self.part_size, self.size_bytes - self.get_part_offset(part_number))

    def count_missing_parts(self) -> int:
        return self.part_count - self.parts.filter(is_stored=True).count()

    def get_stored_part_numbers(self) -> list[int]:
        stored_parts = self.parts.filter(is_stored=True).order_by("number")
        return list(stored_parts.values_list("number", flat=True))


class UploadPart(models.Model):
    """A part that was received in full.

    The row is created before the bytes are committed to storage. It fixes the part's checksum, so
    concurrent requests can commit only identical bytes.
    """

    upload = models.ForeignKey(
        Upload, on_delete=models.CASCADE, related_name="parts", db_index=False
    )
    number = models.PositiveIntegerField()
    sha256 = models.CharField(max_length=64)
    is_stored = models.BooleanField(default=False)

    class Meta:
        constraints = (
            models.UniqueConstraint(fields=("upload", "number"), name="upload_part_number_unique"),
        )

    def __str__(self) -> str:
        return f"{self.upload_id}/{self.number}"


class PendingDeletion(models.Model):
    """Transactional outbox: a deleted upload whose files are still in storage."""

    upload_id = models.UUIDField(primary_key=True)

    def __str__(self) -> str:
        return str(self.upload_id)
