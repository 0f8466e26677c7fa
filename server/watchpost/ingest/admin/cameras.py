from typing import Any

from django import forms
from django.contrib import admin
from django.db import models
from django.http import HttpRequest
from django.utils.translation import gettext_lazy as _

from watchpost.accounts.admin.base import CascadingDeleteAdmin
from watchpost.sites.models import Camera


class CameraAdmin(CascadingDeleteAdmin):
    """Renames and deletes cameras. Only an event adds one."""

    list_display = ("name", "display_name", "source", "get_site_name")
    list_editable = ("display_name",)
    list_filter = ("source__site", "source")
    list_select_related = ("source__site",)
    search_fields = ("name", "display_name", "external_id")
    ordering = ("source__site__name", "source__name", "name")
    readonly_fields = ("name", "external_id", "source", "created_at")
    fields = ("display_name", *readonly_fields)
    deletion_notice = _("The camera's snoozes. Its messages remain, and a new event adds it again.")

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def formfield_for_dbfield(
        self, db_field: "models.Field[Any, Any]", request: HttpRequest, **kwargs: Any
    ) -> forms.Field:
        field: forms.Field = super().formfield_for_dbfield(db_field, request, **kwargs)
        # The list renders its inputs without a label element.
        field.widget.attrs["aria-label"] = field.label
        return field

    @admin.display(description=_("site"), ordering="source__site__name")
    def get_site_name(self, camera: Camera) -> str:
        return camera.source.site.name
