from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone
from rest_framework.exceptions import ValidationError

from watchpost.accounts.models import User
from watchpost.core.errors import ConflictError
from watchpost.events.models import Event
from watchpost.inbox.models import Message, Resolution
from watchpost.inbox.publishing import publish_event_updated


@transaction.atomic
def resolve_event(*, event: Event, user: User, outcome: str, note: str) -> None:
    """Record that user handled event. Users can replace their own resolution, not another's."""
    if not event.is_resolvable:
        raise ValidationError(f"type={event.type} cannot be handled.", code="not_resolvable")
    if current := _lock_current_resolution(event):
        if current.user_id != user.id:
            raise ConflictError("Another member has handled this event.", code="already_handled")
        if (current.outcome, current.note) == (outcome, note):
            return
        _end_resolution(current, user)
    Resolution.objects.create(event=event, user=user, outcome=outcome, note=note)
    _update_messages(event, is_unhandled=False)


@transaction.atomic
def reopen_event(*, event: Event, user: User) -> None:
    if current := _lock_current_resolution(event):
        _end_resolution(current, user)
        _update_messages(event, is_unhandled=True)


def _lock_current_resolution(event: Event) -> Resolution | None:
    """Serialize concurrent changes on the event's row and return its current resolution."""
    get_object_or_404(Event.objects.select_for_update(no_key=True), id=event.id)
    return Resolution.objects.filter(event=event, reopened_at=None).first()


def _end_resolution(resolution: Resolution, user: User) -> None:
    resolution.reopened_at = timezone.now()
    resolution.reopened_by = user
    resolution.save(update_fields=("reopened_at", "reopened_by"))


def _update_messages(event: Event, *, is_unhandled: bool) -> None:
    Message.objects.filter(event=event).update(is_unhandled=is_unhandled)
    publish_event_updated(event=event)
