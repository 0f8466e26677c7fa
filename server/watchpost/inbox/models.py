from typing import Self

from django.db import models
from django.db.models import Prefetch, Q
from django.utils import timezone
from django.utils.translation import gettext_lazy as _

from watchpost.accounts.models import User
from watchpost.events.models import Event, EventType, Severity
from watchpost.sites.models import Camera, Membership

MAX_NOTE_LENGTH = 500


class MessageQuerySet(models.QuerySet["Message"]):
    def prefetch_content(self) -> Self:
        """Load everything that MessageSerializer reads, in a constant number of queries."""
        return self.select_related(
            "event__site", "event__source", "event__camera"
        ).prefetch_related(
            "event__images",
            Prefetch("event__resolutions", Resolution.objects.select_related("user")),
        )


class Message(models.Model):
    """One recipient's entry for an event. A user's ids increase in commit order."""

    user = models.ForeignKey(
        User, on_delete=models.CASCADE, related_name="messages", db_index=False
    )
    event = models.ForeignKey(
        Event, on_delete=models.CASCADE, related_name="messages", db_index=False
    )
    # Null for an event that the user owns.
    membership = models.ForeignKey(
        Membership, on_delete=models.CASCADE, null=True, related_name="messages"
    )
    read_at = models.DateTimeField(null=True)

    # Copied from the event and its resolution, so that one index answers each filter.
    type = models.CharField(max_length=32, choices=EventType)
    severity = models.CharField(max_length=16, choices=Severity)
    occurred_at = models.DateTimeField()
    camera = models.ForeignKey(
        Camera, on_delete=models.SET_NULL, null=True, related_name="+", db_index=False
    )
    is_unhandled = models.BooleanField()

    objects = MessageQuerySet.as_manager()

    class Meta:
        verbose_name = _("message")
        verbose_name_plural = _("messages")
        constraints = (models.UniqueConstraint(fields=("event", "user"), name="message_unique"),)
        indexes = (
            models.Index(fields=("user", "id"), name="message_arrival"),
            models.Index(fields=("user", "occurred_at", "id"), name="message_timeline"),
            models.Index(
                fields=("user", "occurred_at", "id"),
                include=("type", "severity", "camera", "is_unhandled"),
                condition=Q(read_at=None),
                name="message_unread",
            ),
            models.Index(
                fields=("user", "occurred_at", "id"),
                condition=Q(is_unhandled=True),
                name="message_unhandled",
            ),
            models.Index(
                fields=("user", "type", "severity", "occurred_at", "id"),
                name="message_type_severity",
            ),
            models.Index(fields=("camera", "user", "occurred_at", "id"), name="message_camera"),
        )

    def __str__(self) -> str:
        return str(self.id)

    @property
    def is_read(self) -> bool:
        return self.read_at is not None

    @property
    def resolution(self) -> "Resolution | None":
        return None if self.is_unhandled else find_current_resolution(self.event)


class ResolutionOutcome(models.TextChoices):
    RESOLVED = "resolved", _("Resolved")
    FALSE_ALARM = "false_alarm", _("False alarm")


class Resolution(models.Model):
    """A member's record that an event was handled. Reopening keeps the row as history."""

    event = models.ForeignKey(
        Event, on_delete=models.CASCADE, related_name="resolutions", verbose_name=_("event")
    )
    # Null once the account is deleted.
    user = models.ForeignKey(
        User,
        on_delete=models.SET_NULL,
        null=True,
        related_name="resolutions",
        verbose_name=_("handled by"),
    )
    outcome = models.CharField(_("outcome"), max_length=16, choices=ResolutionOutcome)
    note = models.CharField(_("note"), max_length=MAX_NOTE_LENGTH, blank=True)
    created_at = models.DateTimeField(_("handled"), default=timezone.now)
    reopened_at = models.DateTimeField(_("reopened"), null=True)
    reopened_by = models.ForeignKey(
        User, on_delete=models.SET_NULL, null=True, related_name="+", verbose_name=_("reopened by")
    )

    class Meta:
        verbose_name = _("resolution")
        verbose_name_plural = _("resolutions")
        constraints = (
            models.UniqueConstraint(
                fields=("event",), condition=Q(reopened_at=None), name="resolution_current_unique"
            ),
        )

    def __str__(self) -> str:
        return self.get_outcome_display()


def find_current_resolution(event: Event) -> Resolution | None:
    """Filter in Python, so that prefetched resolutions need no query."""
    return next((row for row in event.resolutions.all() if row.reopened_at is None), None)
