"""Decides which devices are notified of an event."""

from django.db.models import Exists, OuterRef, QuerySet

from watchpost.events.models import Event, Severity
from watchpost.inbox.models import Message
from watchpost.push.models import CameraSnooze, Device, PushDelivery, PushPreference, PushSettings
from watchpost.push.tasks import enqueue_deliveries


def create_deliveries(*, event: Event, messages: list[Message]) -> None:
    """Write a delivery per eligible device in the caller's transaction, and enqueue on commit."""
    message_ids = {message.user_id: message.id for message in messages}
    devices = get_eligible_devices(event).values_list("id", "platform", "session__user_id")
    deliveries = PushDelivery.objects.bulk_create(
        PushDelivery(
            user_id=user_id,
            device_id=device_id,
            platform=platform,
            message_id=message_ids[user_id],
            severity=event.severity,
        )
        for device_id, platform, user_id in devices.filter(session__user__in=message_ids)
    )
    enqueue_deliveries([delivery.id for delivery in deliveries])


def get_eligible_devices(event: Event) -> QuerySet[Device]:
    """Return the signed-in devices of the users whose preferences and snoozes allow event."""
    switched_off = PushSettings.objects.filter(push_enabled=False)
    type_disabled = PushPreference.objects.filter(type=event.type, enabled=False)
    devices = Device.objects.filter_signed_in().filter(
        ~Exists(switched_off.filter(user=OuterRef("session__user"))),
        ~Exists(type_disabled.filter(user=OuterRef("session__user"))),
    )
    if event.camera_id is None or event.severity == Severity.CRITICAL:
        return devices
    snoozes = CameraSnooze.objects.filter_active().filter(camera_id=event.camera_id)
    return devices.filter(~Exists(snoozes.filter(membership__user=OuterRef("session__user"))))
