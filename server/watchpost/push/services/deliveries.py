"""Decides which devices are notified of an event."""

from uuid import UUID

from django.db.models import QuerySet

from watchpost.events.models import Event, Severity
from watchpost.inbox.models import Message
from watchpost.push.models import CameraSnooze, Device, PushDelivery, PushPreference
from watchpost.push.tasks import enqueue_deliveries


def create_deliveries(*, event: Event, messages: list[Message]) -> None:
    """Write a delivery per eligible device in the caller's transaction, and enqueue on commit."""
    message_ids = {message.user_id: message.id for message in messages}
    devices = get_eligible_devices(event, list(message_ids))
    deliveries = PushDelivery.objects.bulk_create(
        PushDelivery(
            user_id=user_id,
            device_id=device_id,
            platform=platform,
            message_id=message_ids[user_id],
            severity=event.severity,
        )
        for device_id, platform, user_id in devices.values_list("id", "platform", "session__user")
    )
    enqueue_deliveries([delivery.id for delivery in deliveries])


def get_eligible_devices(event: Event, user_ids: list[UUID]) -> QuerySet[Device]:
    """Return the signed-in devices of those user_ids whose preferences and snoozes allow event."""
    type_disabled = PushPreference.objects.filter(type=event.type, enabled=False)
    devices = (
        Device.objects.filter_signed_in()
        .filter(session__user__in=user_ids)
        .exclude(session__user__push_settings__push_enabled=False)
        .exclude(session__user__in=type_disabled.values("user"))
    )
    if event.camera_id is None or event.severity == Severity.CRITICAL:
        return devices
    snoozes = CameraSnooze.objects.filter_active().filter(camera_id=event.camera_id)
    return devices.exclude(session__user__in=snoozes.values("membership__user"))
