import uuid
from datetime import datetime, timedelta
from typing import Self

from django.db import models
from django.utils import timezone
from django.utils.translation import gettext_lazy as _

from watchpost.accounts.models import AuthSession, Language, User
from watchpost.events.models import EventType, Severity
from watchpost.inbox.models import Message
from watchpost.sites.models import Camera, Membership

DELIVERY_LIFETIME = timedelta(hours=24)


class DevicePlatform(models.TextChoices):
    IOS = "ios", "iOS"
    ANDROID = "android", "Android"


class ApnsEnvironment(models.TextChoices):
    PRODUCTION = "production", "production"
    DEVELOPMENT = "development", "development"


class DeviceQuerySet(models.QuerySet["Device"]):
    def filter_signed_in(self) -> Self:
        return self.filter(session__in=AuthSession.objects.filter_active())


class Device(models.Model):
    """The app installation of one session. Signing out deletes it with the session."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    session = models.OneToOneField(
        AuthSession, on_delete=models.CASCADE, related_name="device", verbose_name=_("session")
    )
    push_token = models.CharField(max_length=1024, unique=True)
    platform = models.CharField(_("platform"), max_length=7, choices=DevicePlatform)
    apns_environment = models.CharField(
        _("APNs environment"),
        max_length=11,
        choices=ApnsEnvironment,
        default=ApnsEnvironment.PRODUCTION,
    )
    language = models.CharField(
        _("language"), max_length=2, choices=Language, default=Language.ENGLISH
    )
    last_seen = models.DateTimeField(_("last registration"), default=timezone.now)
    expiry_warned_at = models.DateTimeField(null=True, editable=False)
    # Notifications sent per severity. Each count selects the next tag of that severity.
    critical_count = models.PositiveBigIntegerField(default=0, editable=False)
    warning_count = models.PositiveBigIntegerField(default=0, editable=False)
    info_count = models.PositiveBigIntegerField(default=0, editable=False)

    objects = DeviceQuerySet.as_manager()

    class Meta:
        verbose_name = _("device")
        verbose_name_plural = _("devices")

    def __str__(self) -> str:
        return f"{self.get_platform_display()} {self.id.hex[:8]}"


class PushSettings(models.Model):
    """A user's master switch. Push is enabled for a user without a row."""

    user = models.OneToOneField(
        User, on_delete=models.CASCADE, primary_key=True, related_name="push_settings"
    )
    push_enabled = models.BooleanField(default=True)

    def __str__(self) -> str:
        return f"user_id={self.user_id} push_enabled={self.push_enabled}"


class PushPreference(models.Model):
    """Whether one event type is pushed to a user. A type without a row is enabled."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="push_preferences")
    type = models.CharField(max_length=32, choices=EventType)
    enabled = models.BooleanField(default=True)

    class Meta:
        constraints = (
            models.UniqueConstraint(fields=("user", "type"), name="push_preference_unique"),
        )

    def __str__(self) -> str:
        return f"user_id={self.user_id} type={self.type} enabled={self.enabled}"


class SnoozeDuration(models.IntegerChoices):
    """The durations, in minutes, for which a camera can be snoozed."""

    HALF_HOUR = 30
    TWO_HOURS = 120
    EIGHT_HOURS = 480


class CameraSnoozeQuerySet(models.QuerySet["CameraSnooze"]):
    def filter_active(self) -> Self:
        return self.filter(ends_at__gt=timezone.now())


class CameraSnooze(models.Model):
    """Until ends_at, only the camera's critical events are pushed to the member."""

    membership = models.ForeignKey(Membership, on_delete=models.CASCADE, related_name="snoozes")
    camera = models.ForeignKey(Camera, on_delete=models.CASCADE, related_name="snoozes")
    ends_at = models.DateTimeField()

    objects = CameraSnoozeQuerySet.as_manager()

    class Meta:
        constraints = (
            models.UniqueConstraint(fields=("membership", "camera"), name="camera_snooze_unique"),
        )

    def __str__(self) -> str:
        return f"camera_id={self.camera_id} ends_at={self.ends_at.isoformat()}"


class DeliveryKind(models.TextChoices):
    MESSAGE = "message", _("Message")
    SESSION_EXPIRY = "session_expiry", _("Session expiry warning")
    TEST = "test", _("Test notification")


class DeliveryStatus(models.TextChoices):
    PENDING = "pending", _("Pending")
    SENT = "sent", _("Sent")
    FAILED = "failed", _("Failed")


class PushDeliveryQuerySet(models.QuerySet["PushDelivery"]):
    def filter_due(self) -> Self:
        return self.filter(status=DeliveryStatus.PENDING, next_attempt_at__lte=timezone.now())


class PushDelivery(models.Model):
    """A row of the transactional outbox: one notification to one device, and its outcome."""

    user = models.ForeignKey(
        User, on_delete=models.CASCADE, related_name="push_deliveries", verbose_name=_("user")
    )
    # Without a constraint the outcome outlives its device, and a concurrent sign-out cannot fail
    # an event's transaction. Read it through select_related, which gives None for a deleted device.
    device = models.ForeignKey(
        Device,
        on_delete=models.DO_NOTHING,
        db_constraint=False,
        db_index=False,
        null=True,
        related_name="+",
        verbose_name=_("device"),
    )
    platform = models.CharField(_("platform"), max_length=7, choices=DevicePlatform)
    kind = models.CharField(
        _("kind"), max_length=16, choices=DeliveryKind, default=DeliveryKind.MESSAGE
    )
    message = models.ForeignKey(
        Message, on_delete=models.CASCADE, null=True, related_name="push_deliveries"
    )
    severity = models.CharField(_("severity"), max_length=8, choices=Severity)
    status = models.CharField(
        _("status"), max_length=7, choices=DeliveryStatus, default=DeliveryStatus.PENDING
    )
    failure_reason = models.TextField(_("reason"), blank=True)
    # Assigned at the first attempt, so that a retry has the same Android tag.
    sequence_number = models.PositiveBigIntegerField(null=True, editable=False)
    attempt_count = models.PositiveIntegerField(_("attempts"), default=0)
    next_attempt_at = models.DateTimeField(_("next attempt"), null=True, default=timezone.now)
    created_at = models.DateTimeField(_("created"), default=timezone.now, db_index=True)
    finished_at = models.DateTimeField(_("finished"), null=True)

    objects = PushDeliveryQuerySet.as_manager()

    class Meta:
        verbose_name = _("push delivery")
        verbose_name_plural = _("push deliveries")
        indexes = (
            models.Index(
                fields=("next_attempt_at",),
                condition=models.Q(status="pending"),
                name="push_delivery_pending",
            ),
        )

    def __str__(self) -> str:
        return f"#{self.pk}"

    @property
    def expires_at(self) -> datetime:
        return self.created_at + DELIVERY_LIFETIME
