"""Turns claimed deliveries into the notifications that a backend sends."""

from uuid import UUID

from watchpost.events.models import Event
from watchpost.inbox.services import get_unread_counts
from watchpost.push.backends.base import Notification
from watchpost.push.content import (
    Content,
    build_event_content,
    build_expiry_content,
    build_test_content,
)
from watchpost.push.models import DeliveryKind, DevicePlatform, PushDelivery
from watchpost.push.tags import get_tag


def build_notifications(deliveries: list[PushDelivery]) -> dict[PushDelivery, Notification]:
    """Return each delivery's notification, omitting those whose event was just deleted."""
    event_contents = _build_event_contents(deliveries)
    # Only iOS shows a count, and counting is the costliest query for a large inbox.
    unread_counts = get_unread_counts(
        user_ids=[
            delivery.user_id for delivery in deliveries if delivery.platform == DevicePlatform.IOS
        ]
    )
    return {
        delivery: _build_notification(delivery, content, unread_counts.get(delivery.user_id, 0))
        for delivery in deliveries
        if (content := _get_content(delivery, event_contents))
    }


def _build_event_contents(deliveries: list[PushDelivery]) -> dict[UUID, Content]:
    event_ids = {delivery.message.event_id for delivery in deliveries if delivery.message}
    events = Event.objects.filter(id__in=event_ids).select_related("camera", "source", "site")
    return {event.id: build_event_content(event) for event in events}


def _get_content(delivery: PushDelivery, event_contents: dict[UUID, Content]) -> Content | None:
    if delivery.message:
        return event_contents.get(delivery.message.event_id)
    return build_test_content() if delivery.kind == DeliveryKind.TEST else build_expiry_content()


def _build_notification(delivery: PushDelivery, content: Content, badge_count: int) -> Notification:
    device = delivery.device
    assert device is not None
    message_id = str(delivery.message_id) if delivery.message_id else None
    return Notification(
        push_token=device.push_token,
        apns_environment=device.apns_environment,
        title=content.title_by_language[device.language],
        body=content.body_by_language[device.language],
        payload={
            "messageId": message_id,
            "type": content.event_type,
            "severity": delivery.severity,
            "imageUrls": content.image_urls,
        },
        expires_at=delivery.expires_at,
        badge_count=badge_count,
        collapse_id=message_id or f"{delivery.kind}-{delivery.id}",
        thread_id=content.thread_id,
        tag=get_tag(delivery),
    )
