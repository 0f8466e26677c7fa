"""The deliveries that have no message: the session expiry warning and the test notification."""

from datetime import timedelta

from django.db import transaction
from django.db.models import F
from django.utils import timezone
from rest_framework.exceptions import Throttled

from watchpost.events.models import Severity
from watchpost.push import outbox
from watchpost.push.models import DeliveryKind, Device, PushDelivery

EXPIRY_WARNING_PERIOD = timedelta(days=7)
TEST_PUSH_WINDOW = timedelta(minutes=1)
MAX_TEST_PUSHES_PER_WINDOW = 10


@transaction.atomic
def create_expiry_warnings() -> list[PushDelivery]:
    """Warn each device once when its session, and with it its alerts, will end within a week."""
    now = timezone.now()
    devices = list(
        Device.objects.filter_signed_in()
        .filter(session__expires_at__lte=now + EXPIRY_WARNING_PERIOD)
        # A warning from before the session's last extension does not count.
        .exclude(expiry_warned_at__gte=F("session__expires_at") - EXPIRY_WARNING_PERIOD)
        .select_related("session")
        .select_for_update(of=["self"], skip_locked=True)
    )
    Device.objects.filter(id__in=[device.id for device in devices]).update(expiry_warned_at=now)
    return PushDelivery.objects.bulk_create(
        _build_delivery(device, DeliveryKind.SESSION_EXPIRY) for device in devices
    )


def send_test_push(*, device: Device) -> PushDelivery:
    """Send a test notification without the broker and return its finished delivery."""
    recent_tests = PushDelivery.objects.filter(
        user_id=device.session.user_id,
        kind=DeliveryKind.TEST,
        created_at__gt=timezone.now() - TEST_PUSH_WINDOW,
    )
    if recent_tests.count() >= MAX_TEST_PUSHES_PER_WINDOW:
        raise Throttled(wait=TEST_PUSH_WINDOW.total_seconds())

    delivery = _build_delivery(device, DeliveryKind.TEST)
    # One transaction, so that no worker claims the delivery first.
    with transaction.atomic():
        delivery.save()
        claimed = outbox.claim_deliveries([delivery.id])
    outbox.attempt_deliveries(claimed, wait_seconds=None)
    delivery.refresh_from_db()
    return delivery


def _build_delivery(device: Device, kind: DeliveryKind) -> PushDelivery:
    return PushDelivery(
        user_id=device.session.user_id,
        device=device,
        platform=device.platform,
        kind=kind,
        severity=Severity.WARNING,
    )
