"""Android notification tags.

Android discards new notifications once an app displays 25 to 50. Each device therefore rotates
through 20 tags, and a notification replaces only the oldest one of its own severity.
"""

from django.db.models import F, OuterRef, QuerySet, Subquery

from watchpost.events.models import Severity
from watchpost.push.models import Device, PushDelivery

TAG_COUNT_BY_SEVERITY: dict[str, int] = {
    Severity.CRITICAL: 10,
    Severity.WARNING: 6,
    Severity.INFO: 4,
}


def assign_sequence_numbers(deliveries: QuerySet[PushDelivery]) -> None:
    """Give each unnumbered delivery its device's next number for that severity.

    Must run in a transaction, with at most one delivery per device and severity.
    """
    unnumbered = deliveries.filter(sequence_number=None)
    for severity in set(unnumbered.values_list("severity", flat=True)):
        counter_name = f"{severity}_count"
        batch = unnumbered.filter(severity=severity)
        devices = Device.objects.filter(id__in=batch.values("device_id"))
        # Concurrent events share devices. Locking in id order prevents a deadlock.
        list(devices.select_for_update().order_by("id").values_list("id"))
        devices.update(**{counter_name: F(counter_name) + 1})
        counter = Device.objects.filter(id=OuterRef("device_id")).values(counter_name)
        batch.update(sequence_number=Subquery(counter))


def get_tag(delivery: PushDelivery) -> str:
    assert delivery.sequence_number is not None
    tag_index = delivery.sequence_number % TAG_COUNT_BY_SEVERITY[delivery.severity]
    return f"{delivery.severity}-{tag_index}"
