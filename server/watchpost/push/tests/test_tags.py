from django.utils import timezone

from watchpost.push.backends.base import PushOutcome, PushResult
from watchpost.push.models import PushDelivery
from watchpost.push.tasks import send_deliveries


def get_tags(backend):
    return [notification.tag for notification in backend.notifications]


def test_burst_is_sent_completely_with_twenty_tags(backend, device, publish_event):
    for severity in ["critical", "warning", "info"] * 12:
        publish_event(severity=severity)

    assert len(get_tags(backend)) == 36
    assert len(set(get_tags(backend))) == 20


def test_info_notification_never_replaces_a_critical_one(backend, device, publish_event):
    for severity in ["critical"] + ["info"] * 20:
        publish_event(severity=severity)

    critical_tag, *info_tags = get_tags(backend)
    assert critical_tag not in info_tags


def test_retry_keeps_its_tag_and_collapse_id(backend, device, publish_event):
    backend.results_by_token[device.push_token] = PushResult(PushOutcome.UNAVAILABLE)
    publish_event()
    delivery = PushDelivery.objects.get()
    publish_event()
    PushDelivery.objects.update(next_attempt_at=timezone.now())

    send_deliveries([delivery.id])

    first_attempt, _, retry = backend.notifications
    assert (retry.tag, retry.collapse_id) == (first_attempt.tag, first_attempt.collapse_id)
