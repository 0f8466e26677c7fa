import uuid
import zoneinfo
from datetime import datetime, timedelta
from functools import cache

from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models
from django.utils import timezone
from django.utils.translation import gettext_lazy as _

from watchpost.accounts.models import Language, User

INVITATION_LIFETIME = timedelta(days=7)
SOURCE_OFFLINE_TIMEOUT = timedelta(minutes=5)
MAX_RETENTION_DAYS = 36_500


@cache
def get_time_zone_choices() -> list[tuple[str, str]]:
    # Some systems list "localtime", a link to the host's zone that is not an IANA name.
    return [(name, name) for name in sorted(zoneinfo.available_timezones() - {"localtime"})]


class Site(models.Model):
    """A monitored location. Its members receive the events of its sources."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    name = models.CharField(_("name"), max_length=100)
    time_zone = models.CharField(
        _("time zone"),
        max_length=64,
        choices=get_time_zone_choices,
        default="UTC",
        help_text=_("Applies to event times that arrive without a UTC offset."),
    )
    retention_days = models.PositiveIntegerField(
        _("retention in days"),
        null=True,
        blank=True,
        validators=[MinValueValidator(1), MaxValueValidator(MAX_RETENTION_DAYS)],
        help_text=_("Older events are deleted with their images. Leave empty to keep them all."),
    )
    created_at = models.DateTimeField(_("created"), default=timezone.now, editable=False)

    class Meta:
        ordering = ("name",)
        verbose_name = _("site")
        verbose_name_plural = _("sites")

    def __str__(self) -> str:
        return self.name

    def list_cameras(self) -> list["Camera"]:
        cameras = [camera for source in self.sources.all() for camera in source.cameras.all()]
        return sorted(cameras, key=lambda camera: camera.label.casefold())

    def list_offline_sources(self) -> list["EventSource"]:
        return [source for source in self.sources.all() if source.is_offline]


class Membership(models.Model):
    site = models.ForeignKey(
        Site, on_delete=models.CASCADE, related_name="memberships", verbose_name=_("site")
    )
    user = models.ForeignKey(
        User, on_delete=models.CASCADE, related_name="memberships", verbose_name=_("user")
    )
    created_at = models.DateTimeField(_("joined"), default=timezone.now, editable=False)

    class Meta:
        verbose_name = _("member")
        verbose_name_plural = _("members")
        constraints = (models.UniqueConstraint(fields=("site", "user"), name="membership_unique"),)

    def __str__(self) -> str:
        return f"{self.user} ({self.site})"


def get_invitation_expiry() -> datetime:
    """Return the expiry time of an invitation that is sent now."""
    return timezone.now() + INVITATION_LIFETIME


class Invitation(models.Model):
    """A pending offer of membership. Accepting it deletes the row."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    site = models.ForeignKey(
        Site, on_delete=models.CASCADE, related_name="invitations", verbose_name=_("site")
    )
    email = models.EmailField(_("e-mail address"))
    language = models.CharField(
        _("language"),
        max_length=2,
        choices=Language,
        default=Language.ENGLISH,
        help_text=_("Someone who already has an account is invited in their own language."),
    )
    created_at = models.DateTimeField(_("created"), default=timezone.now, editable=False)
    sent_at = models.DateTimeField(_("sent"), null=True, editable=False)
    expires_at = models.DateTimeField(_("expires"), default=get_invitation_expiry, editable=False)

    class Meta:
        verbose_name = _("invitation")
        verbose_name_plural = _("invitations")
        constraints = (models.UniqueConstraint(fields=("site", "email"), name="invitation_unique"),)

    def __str__(self) -> str:
        return f"{self.email} ({self.site})"

    @property
    def is_expired(self) -> bool:
        return self.expires_at <= timezone.now()

    def get_invitee(self) -> User:
        """Return the account with the invited address, or an unsaved one if none exists."""
        user = User.objects.filter(email=self.email).first()
        return user or User(email=self.email, client_language=self.language)


class SourceKind(models.TextChoices):
    GENERIC = "generic", _("Generic (HTTP API)")
    HIKVISION = "hikvision", "Hikvision"
    FRIGATE = "frigate", "Frigate"


class EventSource(models.Model):
    """An analytics system or device that posts events to one site."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    site = models.ForeignKey(
        Site, on_delete=models.CASCADE, related_name="sources", verbose_name=_("site")
    )
    name = models.CharField(_("name"), max_length=100)
    kind = models.CharField(
        _("kind"), max_length=16, choices=SourceKind, default=SourceKind.GENERIC
    )
    token_hash = models.CharField(max_length=64, unique=True, editable=False)
    last_seen_at = models.DateTimeField(_("last contact"), null=True, editable=False)
    last_heartbeat_at = models.DateTimeField(_("last heartbeat"), null=True, editable=False)
    last_rejected_at = models.DateTimeField(_("last rejection"), null=True, editable=False)
    last_rejection_reason = models.TextField(
        _("reason for the last rejection"), blank=True, editable=False
    )
    created_at = models.DateTimeField(_("created"), default=timezone.now, editable=False)

    class Meta:
        ordering = ("name",)
        verbose_name = _("event source")
        verbose_name_plural = _("event sources")

    def __str__(self) -> str:
        return self.name

    @property
    def is_offline(self) -> bool:
        """Whether a source that has sent a heartbeat is silent for SOURCE_OFFLINE_TIMEOUT."""
        if self.last_heartbeat_at is None or self.last_seen_at is None:
            return False
        return timezone.now() - self.last_seen_at >= SOURCE_OFFLINE_TIMEOUT


class Camera(models.Model):
    """A camera of one source, created by its first event."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    source = models.ForeignKey(
        EventSource,
        on_delete=models.CASCADE,
        related_name="cameras",
        verbose_name=_("event source"),
    )
    external_id = models.CharField(_("ID in the source"), max_length=255)
    name = models.CharField(_("name in the source"), max_length=255)
    display_name = models.CharField(
        _("display name"),
        max_length=255,
        blank=True,
        help_text=_("Shown in the app instead of the name in the source."),
    )
    created_at = models.DateTimeField(_("created"), default=timezone.now, editable=False)

    class Meta:
        verbose_name = _("camera")
        verbose_name_plural = _("cameras")
        constraints = (
            models.UniqueConstraint(fields=("source", "external_id"), name="camera_unique"),
        )

    def __str__(self) -> str:
        return self.label

    @property
    def label(self) -> str:
        """The name that members see."""
        return self.display_name or self.name
