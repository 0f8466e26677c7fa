"""The event history. It is registered in this app because it shows resolutions."""

from typing import Any

from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest
from django.utils.html import format_html, format_html_join
from django.utils.translation import gettext_lazy as _
from unfold.admin import ModelAdmin, TabularInline
from unfold.decorators import display

from watchpost.core.admin import ReadOnlyAdminMixin
from watchpost.events.models import Event, Severity
from watchpost.events.renditions import Rendition
from watchpost.events.signing import build_image_url
from watchpost.events.texts import get_event_body, get_event_title
from watchpost.inbox.models import Resolution, find_current_resolution

SEVERITY_COLORS = {Severity.CRITICAL: "danger", Severity.WARNING: "warning"}
REQUIRED_FIELDS = ("get_body", "type", "severity", "occurred_at", "received_at")
OPTIONAL_FIELDS = (
    "site",
    "user",
    "source_name",
    "camera_name",
    "zone_name",
    "dwell_seconds",
    "report_kind",
    "analysis_job_id",
    "web_url",
    "external_id",
)


class ResolutionInline(ReadOnlyAdminMixin, TabularInline):
    model = Resolution
    fields = ("outcome", "note", "user", "created_at", "reopened_by", "reopened_at")
    ordering = ("-created_at",)
    hide_title = True


@admin.register(Event)
class EventAdmin(ReadOnlyAdminMixin, ModelAdmin):
    list_display = (
        "get_thumbnail",
        "get_title",
        "get_severity",
        "site",
        "get_camera",
        "received_at",
        "get_outcome",
    )
    list_display_links = ("get_thumbnail", "get_title")
    list_filter = ("severity", "type", "site")
    search_fields = ("external_id", "camera_name", "camera__display_name", "zone_name", "title")
    ordering = ("-received_at",)
    list_per_page = 50
    show_full_result_count = False
    inlines = (ResolutionInline,)

    def get_queryset(self, request: HttpRequest) -> QuerySet[Event]:
        events = Event.objects.select_related("site", "camera")
        return events.prefetch_related("images", "resolutions")

    def get_fields(self, request: HttpRequest, obj: Any = None) -> list[Any]:
        filled_fields = [name for name in OPTIONAL_FIELDS if getattr(obj, name)]
        return ["get_images", *REQUIRED_FIELDS, *filled_fields]

    def get_readonly_fields(self, request: HttpRequest, obj: Any = None) -> list[Any]:
        return self.get_fields(request, obj)

    @display(description=_("image"))
    def get_thumbnail(self, event: Event) -> str | None:
        if not (images := event.images.all()):
            return None
        return format_html(
            '<img src="{}" alt="{}" width="84" height="56" loading="lazy" class="rounded-default">',
            build_image_url(images[0].id, Rendition.THUMBNAIL),
            get_event_title(event),
        )

    @display(description=_("images"))
    def get_images(self, event: Event) -> str:
        links = format_html_join(
            "",
            '<a href="{}"><img src="{}" alt="{}" class="rounded-default"></a>',
            (
                (
                    build_image_url(image.id, Rendition.FULL),
                    build_image_url(image.id, Rendition.PREVIEW),
                    get_event_title(event),
                )
                for image in event.images.all()
            ),
        )
        return format_html('<div class="grid grid-cols-2 gap-2">{}</div>', links) if links else "-"

    @display(description=_("title"))
    def get_title(self, event: Event) -> str:
        return get_event_title(event)

    @display(description=_("description"))
    def get_body(self, event: Event) -> str:
        return get_event_body(event)

    @display(description=_("severity"), label=SEVERITY_COLORS)
    def get_severity(self, event: Event) -> tuple[str, str]:
        return event.severity, event.get_severity_display()

    @display(description=_("camera"))
    def get_camera(self, event: Event) -> str:
        return event.camera_label

    @display(description=_("outcome"))
    def get_outcome(self, event: Event) -> Resolution | None:
        return find_current_resolution(event)
