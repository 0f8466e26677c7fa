from typing import Self

from django.db import models
from django.db.models import Prefetch, Q
from django.utils import timezone
from django.utils.translation import gettext_lazy as _

from watchpost.accounts.models import User
from watchpost.events.models import Event, EventType, Severity
from watchpost.sites.models import Camera, Membership

MAX_NOTE_LENGTH = 500
SORT_KEY = ("occurred_at", "id")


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
        # The list's indexes end in its sort key. With the included columns, a combination of
        # filters or a count never reads the table.
        indexes = (
            models.Index(name="message_arrival", fields=("user", "id")),
            models.Index(name="message_timeline", fields=("user", *SORT_KEY)),
            models.Index(
                name="message_unread",
                fields=("user", *SORT_KEY),
                include=("severity", "camera", "is_unhandled"),
                condition=Q(read_at=None),
            ),
            models.Index(
                name="message_unhandled",
                fields=("user", *SORT_KEY),
                include=("camera",),
                condition=Q(is_unhandled=True),
            ),
            models.Index(
                name="message_camera",
                fields=("camera", "user", *SORT_KEY),
                include=("type", "severity", "read_at", "is_unhandled"),
            ),
            models.Index(
                name="message_type",
                fields=("user", "type", "severity", *SORT_KEY),
                include=("camera",),
            ),
            models.Index(
                name="message_type_unread",
                fields=("user", "type", "severity", *SORT_KEY),
                include=("camera", "is_unhandled"),
                condition=Q(read_at=None),
            ),
            models.Index(
                name="message_type_unhandled",
                fields=("user", "type", "severity", *SORT_KEY),
                include=("camera",),
                condition=Q(is_unhandled=True),
            ),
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
