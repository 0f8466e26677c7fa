from typing import Any

from django.contrib import admin
from django.db.models import QuerySet
from django.http import Http404, HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.template.response import TemplateResponse
from django.utils.translation import gettext
from django.utils.translation import gettext_lazy as _
from unfold.decorators import action, display

from watchpost.accounts.admin.base import CascadingDeleteAdmin
from watchpost.ingest import source_status
from watchpost.ingest.admin.inlines import (
    CameraInline,
    FrigateConnectionInline,
    SeverityOverrideInline,
)
from watchpost.ingest.admin.setup_values import build_setup_values
from watchpost.sites.models import EventSource, SourceKind
from watchpost.sites.services import create_source, rotate_source_token

STATUS_LABEL_VARIANTS = {
    "new": "warning",
    "unmonitored": "info",
    "offline": "danger",
    "online": "success",
}
ACTIVITY_FIELDS = (
    "last_seen_at",
    "last_heartbeat_at",
    "last_rejected_at",
    "last_rejection_reason",
)


class EventSourceAdmin(CascadingDeleteAdmin):
    list_display = ("name", "site", "kind", "get_status", "last_seen_at")
    list_filter = ("site", "kind")
    search_fields = ("name", "site__name")
    actions = ("stop_offline_monitoring",)
    actions_detail = ("rotate_token",)
    radio_fields = {"kind": admin.VERTICAL}
    change_form_outer_before_template = "ingest/admin/source_setup.html"
    deletion_notice = _("The source's token, cameras and settings. Its messages remain.")

    class Media:
        css = {"all": ("ingest/admin.css",)}
        js = ("ingest/admin.js",)

    def get_fieldsets(self, request: HttpRequest, obj: EventSource | None = None) -> list[Any]:
        if obj is None:
            return [(None, {"fields": ("site", "name", "kind")})]
        main_fieldset = (None, {"fields": ("name", "site", "kind", "get_status_description")})
        if obj.last_seen_at is None and obj.last_rejected_at is None:
            return [main_fieldset]
        return [main_fieldset, (_("Activity"), {"fields": ACTIVITY_FIELDS})]

    def get_readonly_fields(
        self, request: HttpRequest, obj: EventSource | None = None
    ) -> tuple[str, ...]:
        return ("site", "kind", "get_status_description", *ACTIVITY_FIELDS) if obj else ()

    def get_inlines(self, request: HttpRequest, obj: EventSource | None) -> list[type]:
        if obj is None:
            return []
        frigate_inlines = [FrigateConnectionInline] if obj.kind == SourceKind.FRIGATE else []
        camera_inlines = [CameraInline] if obj.cameras.exists() else []
        return [*frigate_inlines, *camera_inlines, SeverityOverrideInline]

    def save_model(self, request: HttpRequest, obj: EventSource, form: Any, change: bool) -> None:
        if change:
            # Saving every field would overwrite a contact that was recorded in the meantime.
            obj.save(update_fields=["name"])
            return
        source, token = create_source(site=obj.site, name=obj.name, kind=obj.kind)
        # The admin continues with obj for its log entry and its response.
        obj.id = source.id
        request.session[_build_session_key(source)] = token

    def response_add(self, request: HttpRequest, obj: EventSource, *args: Any) -> HttpResponse:
        return _redirect_to_source(obj)

    def render_change_form(
        self, request: HttpRequest, context: dict[str, Any], *args: Any, **kwargs: Any
    ) -> Any:
        source = context["original"]
        if source is None:
            # Saving a new source always opens its page, because that shows the token.
            context.update(show_save_and_add_another=False, show_save_and_continue=False)
        else:
            # The session carries a new token across one redirect, so a reload issues no other.
            token = request.session.pop(_build_session_key(source), None)
            context["has_new_token"] = token is not None
            context["setup_values"] = build_setup_values(source, token)
        return super().render_change_form(request, context, *args, **kwargs)

    def has_rotate_permission(self, request: HttpRequest, object_id: str | None = None) -> bool:
        # The Frigate bridge writes to the database directly and has no use for a token.
        source = self.get_object(request, object_id)
        is_frigate = source is not None and source.kind == SourceKind.FRIGATE
        return bool(self.has_change_permission(request)) and not is_frigate

    @action(
        description=_("Rotate token"), icon="key", url_path="rotate-token", permissions=["rotate"]
    )
    def rotate_token(self, request: HttpRequest, object_id: str) -> HttpResponse:
        source = self.get_object(request, object_id)
        if source is None:
            raise Http404
        if request.method != "POST":
            context = {
                **self.admin_site.each_context(request),
                "opts": self.opts,
                "original": source,
                "title": _("Rotate token"),
            }
            return TemplateResponse(request, "ingest/admin/rotate_token.html", context)

        request.session[_build_session_key(source)] = rotate_source_token(source)
        self.log_change(request, source, gettext("Rotated the token."))
        return _redirect_to_source(source)

    @admin.action(description=_("Stop reporting as offline"), permissions=["change"])
    def stop_offline_monitoring(self, request: HttpRequest, sources: QuerySet[EventSource]) -> None:
        source_status.stop_offline_monitoring(sources)
        self.message_user(request, _("Monitoring resumes with the next heartbeat."), "success")

    @display(description=_("status"), label=STATUS_LABEL_VARIANTS)
    def get_status(self, source: EventSource) -> tuple[str, str]:
        if source.last_seen_at is None:
            return "new", gettext("No contact yet")
        if source.last_heartbeat_at is None:
            return "unmonitored", gettext("Sends no heartbeats")
        if source.is_offline:
            return "offline", gettext("Offline")
        return "online", gettext("Online")

    @admin.display(description=_("status"))
    def get_status_description(self, source: EventSource) -> str:
        _status, description = self.get_status(source)
        return str(description)


def _build_session_key(source: EventSource) -> str:
    return f"new_source_token:{source.id}"


def _redirect_to_source(source: EventSource) -> HttpResponse:
    return redirect("admin:sites_eventsource_change", source.id)
