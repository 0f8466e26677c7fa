import uuid

from django.db import models
from django.db.models import Q
from django.utils import timezone
from django.utils.translation import gettext_lazy as _

from watchpost.accounts.models import User
from watchpost.sites.models import Camera, EventSource, Site


class EventType(models.TextChoices):
    PERSON_DETECTED = "person_detected", _("Person detected")
    ZONE_ENTER = "zone_enter", _("Restricted zone entry")
    ZONE_EXIT = "zone_exit", _("Monitored zone exit")
    ZONE_DWELL = "zone_dwell", _("Too long in zone")
    UNATTENDED_OBJECT = "unattended_object", _("Unattended object")
    RUNNING = "running", _("Running person")
    PERSON_DOWN = "person_down", _("Person on the ground")
    HAND_RAISED = "hand_raised", _("Raised hand")
    UNUSUAL_POSE = "unusual_pose", _("Unusual pose")
    NO_HELMET = "no_helmet", _("Person without a helmet")
    REPORT_READY = "report_ready", _("Report ready")
    ANALYSIS_DONE = "analysis_done", _("Analysis finished")


class Severity(models.TextChoices):
    INFO = "info", _("Info")
    WARNING = "warning", _("Warning")
    CRITICAL = "critical", _("Critical")


class ReportKind(models.TextChoices):
    HEATMAP = "heatmap", _("Heatmap")
    TRACKS = "tracks", _("Movement tracks")
    TRAFFIC = "traffic", _("Traffic data")


class Event(models.Model):
    """Something that a source reported to a site, or a finished analysis of one user's video."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    site = models.ForeignKey(
        Site,
        on_delete=models.CASCADE,
        null=True,
        related_name="events",
        db_index=False,
        verbose_name=_("site"),
    )
    user = models.ForeignKey(
        User, on_delete=models.CASCADE, null=True, related_name="events", verbose_name=_("user")
    )
    # An event outlives its source and camera; source_name and camera_name then still name them.
    source = models.ForeignKey(
        EventSource,
        on_delete=models.SET_NULL,
        null=True,
        related_name="events",
        verbose_name=_("event source"),
    )
    source_name = models.CharField(_("source name"), max_length=255, blank=True)
    camera = models.ForeignKey(
        Camera,
        on_delete=models.SET_NULL,
        null=True,
        related_name="events",
        verbose_name=_("camera"),
    )
    camera_name = models.CharField(_("camera name"), max_length=255, blank=True)
    external_id = models.CharField(_("ID in the source"), max_length=255, blank=True)

    type = models.CharField(_("type"), max_length=32, choices=EventType)
    severity = models.CharField(_("severity"), max_length=16, choices=Severity)
    occurred_at = models.DateTimeField(_("occurred"), default=timezone.now)
    received_at = models.DateTimeField(_("received"), default=timezone.now)
    # Empty unless the source wrote them; the texts module supplies the defaults.
    title = models.CharField(_("title"), max_length=255, blank=True)
    body = models.TextField(_("description"), blank=True)
    zone_name = models.CharField(_("zone"), max_length=255, blank=True)
    dwell_seconds = models.PositiveIntegerField(_("seconds in the zone"), null=True)
    report_kind = models.CharField(_("report"), max_length=16, choices=ReportKind, blank=True)
    analysis_job_id = models.CharField(_("analysis job"), max_length=255, blank=True)
    web_url = models.URLField(_("web address"), max_length=2048, blank=True)

    class Meta:
        verbose_name = _("event")
        verbose_name_plural = _("events")
        indexes = (
            models.Index(fields=("site", "received_at"), name="event_site_received"),
            models.Index(fields=("received_at",), name="event_received"),
        )
        constraints = (
            models.CheckConstraint(
                condition=Q(site__isnull=True) ^ Q(user__isnull=True), name="event_has_one_owner"
            ),
            models.UniqueConstraint(
                fields=("source", "external_id"),
                condition=~Q(external_id=""),
                name="event_external_id_unique",
            ),
            models.UniqueConstraint(
                fields=("user", "analysis_job_id"),
                condition=~Q(analysis_job_id=""),
                name="event_analysis_job_unique",
            ),
        )

    def __str__(self) -> str:
        return self.title or self.get_type_display()

    @property
    def camera_label(self) -> str:
        """The camera's current name; empty for an event without a camera."""
        return self.camera.label if self.camera else self.camera_name

    @property
    def source_label(self) -> str:
        """The source's current name, or the video's file name for analysis_done."""
        return self.source.name if self.source else self.source_name

    @property
    def is_resolvable(self) -> bool:
        return self.type not in (EventType.REPORT_READY, EventType.ANALYSIS_DONE)


class EventImage(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    event = models.ForeignKey(
        Event, on_delete=models.CASCADE, related_name="images", db_index=False
    )
    index = models.PositiveSmallIntegerField(default=0)
    # The size of the full rendition.
    width = models.PositiveIntegerField()
    height = models.PositiveIntegerField()
    # [{label, confidence, box: {x, y, width, height}}] and [{x, y}], from 0 to 1.
    detections = models.JSONField(default=list)
    zone_polygon = models.JSONField(default=list)

    original = models.FileField(max_length=255)
    # One field per Rendition, empty until it is rendered.
    full = models.FileField(max_length=255, blank=True)
    preview = models.FileField(max_length=255, blank=True)
    thumbnail = models.FileField(max_length=255, blank=True)

    class Meta:
        ordering = ("index",)
        verbose_name = _("image")
        verbose_name_plural = _("images")
        constraints = (
            models.UniqueConstraint(fields=("event", "index"), name="event_image_index_unique"),
        )

    def __str__(self) -> str:
        return f"{self.width} x {self.height}"
