from django.contrib import admin
from django.db.models import Model
from django.http import HttpRequest
from django.template.defaultfilters import filesizeformat
from django.utils.translation import gettext_lazy as _

from watchpost.accounts.admin.base import CascadingDeleteAdmin
from watchpost.core.admin import ReadOnlyAdminMixin
from watchpost.uploads.models import Upload


@admin.register(Upload)
class UploadAdmin(ReadOnlyAdminMixin, CascadingDeleteAdmin):
    """Shows what uses the storage. Administrators can delete a video, but cannot watch it."""

    list_display = ("file_name", "user", "format_size", "state", "created_at")
    list_filter = ("state",)
    search_fields = ("file_name", "user__email")
    ordering = ("-created_at",)
    fields = (*list_display, "last_activity_at", "completed_at", "mime_type", "duration_sec")
    readonly_fields = fields
    deletion_notice = _("The video file is deleted. Its analysis messages are kept.")

    @admin.display(description=_("size"), ordering="size_bytes")
    def format_size(self, upload: Upload) -> str:
        return filesizeformat(upload.size_bytes)

    def has_delete_permission(self, request: HttpRequest, obj: Model | None = None) -> bool:
        return request.user.has_perm("uploads.delete_upload")
