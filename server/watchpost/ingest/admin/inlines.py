from django import forms
from django.http import HttpRequest
from django.utils.translation import gettext_lazy as _
from unfold.admin import StackedInline, TabularInline
from unfold.widgets import UnfoldAdminPasswordWidget

from watchpost.ingest.models import FrigateConnection, SeverityOverride
from watchpost.sites.models import Camera, EventSource

PASSWORD_FIELDS = ("mqtt_password", "api_password")


class FrigateConnectionForm(forms.ModelForm[FrigateConnection]):
    """Never renders a saved password, and keeps it when its field is left empty."""

    class Meta:
        widgets = dict.fromkeys(
            PASSWORD_FIELDS, UnfoldAdminPasswordWidget({"autocomplete": "new-password"})
        )
        help_texts = dict.fromkeys(PASSWORD_FIELDS, _("Leave empty to keep the saved password."))

    def clean_mqtt_password(self) -> str:
        return str(self.cleaned_data["mqtt_password"] or self.instance.mqtt_password)

    def clean_api_password(self) -> str:
        return str(self.cleaned_data["api_password"] or self.instance.api_password)


class FrigateConnectionInline(StackedInline):
    model = FrigateConnection
    form = FrigateConnectionForm
    min_num = 1
    can_delete = False
    hide_title = True
    fieldsets = (
        (
            _("MQTT broker"),
            {
                "classes": ("inline-section",),
                "fields": (
                    "mqtt_host",
                    "mqtt_port",
                    "mqtt_uses_tls",
                    "mqtt_username",
                    "mqtt_password",
                    "topic_prefix",
                ),
            },
        ),
        (
            _("Snapshots"),
            {
                "classes": ("inline-section",),
                "fields": ("api_url", "api_verifies_certificate", "api_username", "api_password"),
            },
        ),
        (
            _("Alert rules"),
            {
                "classes": ("inline-section",),
                "fields": ("dwell_limit_seconds", "helmet_model", "helmet_violation_class"),
            },
        ),
    )


class CameraInline(TabularInline):
    model = Camera
    fields = ("name", "external_id", "display_name")
    readonly_fields = ("name", "external_id")
    ordering = ("name",)
    can_delete = False
    hide_title = True
    per_page = 20

    def has_add_permission(self, request: HttpRequest, obj: EventSource | None) -> bool:
        return False


class SeverityOverrideInline(TabularInline):
    model = SeverityOverride
    fields = ("event_type", "severity")
    extra = 0
    hide_title = True
