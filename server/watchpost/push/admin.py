from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest
from django.utils.translation import gettext_lazy as _
from unfold.admin import ModelAdmin
from unfold.decorators import display

from watchpost.accounts.models import User
from watchpost.core.admin import ReadOnlyAdminMixin
from watchpost.push.models import DeliveryStatus, Device, PushDelivery

STATUS_COLORS = {
    DeliveryStatus.PENDING: "warning",
    DeliveryStatus.SENT: "success",
    DeliveryStatus.FAILED: "danger",
}


@admin.register(PushDelivery)
class PushDeliveryAdmin(ReadOnlyAdminMixin, ModelAdmin):
    list_display = (
        "created_at",
        "get_subject",
        "user",
        "platform",
        "get_status",
        "attempt_count",
        "failure_reason",
    )
    list_filter = ("status", "platform", "severity", "kind")
    search_fields = ("user__email", "user__name", "failure_reason")
    ordering = ("-id",)
    show_full_result_count = False
    fields = (
        "get_subject",
        "severity",
        "user",
        "device",
        "platform",
        "status",
        "failure_reason",
        "attempt_count",
        "created_at",
        "next_attempt_at",
        "finished_at",
    )

    def get_queryset(self, request: HttpRequest) -> QuerySet[PushDelivery]:
        return PushDelivery.objects.select_related("user", "device", "message__event__camera")

    @display(description=_("notification"))
    def get_subject(self, delivery: PushDelivery) -> str:
        if delivery.message is None:
            return delivery.get_kind_display()
        event = delivery.message.event
        return " · ".join(filter(None, [str(event), event.camera_label]))

    @display(description=_("status"), label=STATUS_COLORS, ordering="status")
    def get_status(self, delivery: PushDelivery) -> tuple[str, str]:
        return delivery.status, delivery.get_status_display()


@admin.register(Device)
class DeviceAdmin(ReadOnlyAdminMixin, ModelAdmin):
    list_display = ("__str__", "get_user", "language", "last_seen")
    list_filter = ("platform", "language")
    list_select_related = ("session__user",)
    search_fields = ("session__user__email", "session__user__name")
    ordering = ("-last_seen",)
    fields = ("get_user", "platform", "apns_environment", "language", "last_seen")

    @display(description=_("user"), ordering="session__user__email")
    def get_user(self, device: Device) -> User:
        return device.session.user
