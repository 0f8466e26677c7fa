from datetime import timedelta
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone

from watchpost.accounts.models import User
from watchpost.push.models import CameraSnooze
from watchpost.sites.models import Membership


def get_active_snoozes(*, user: User) -> QuerySet[CameraSnooze]:
    return (
        CameraSnooze.objects.filter_active()
        .filter(membership__user=user)
        .select_related("camera")
        .order_by("ends_at")
    )


def snooze_camera(
    *, membership: Membership, camera_id: UUID, duration_minutes: int
) -> CameraSnooze:
    """Snooze the camera from now on, replacing the end time of an existing snooze."""
    snooze, _created = CameraSnooze.objects.update_or_create(
        membership=membership,
        camera_id=camera_id,
        defaults={"ends_at": timezone.now() + timedelta(minutes=duration_minutes)},
    )
    return snooze


def end_snooze(*, membership: Membership, camera_id: UUID) -> None:
    CameraSnooze.objects.filter(membership=membership, camera_id=camera_id).delete()
