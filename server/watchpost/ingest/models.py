from django.core.exceptions import ValidationError
from django.core.validators import (
    MaxValueValidator,
    MinValueValidator,
    RegexValidator,
)
from django.db import models
from django.utils.translation import gettext_lazy as _

from watchpost.events.models import EventType, Severity
from watchpost.ingest.validation import validate_http_url
from watchpost.sites.models import EventSource

MAX_PORT = 65_535
MAX_DWELL_LIMIT_SECONDS = 86_400


class SeverityOverride(models.Model):
    """Replaces the default severity of one event type for one source."""

    source = models.ForeignKey(
        EventSource, on_delete=models.CASCADE, related_name="severity_overrides"
    )
    event_type = models.CharField(_("event type"), max_length=32, choices=EventType)
    severity = models.CharField(_("severity"), max_length=16, choices=Severity)

    class Meta:
        verbose_name = _("severity override")
        verbose_name_plural = _("severity overrides")
        constraints = (
            models.UniqueConstraint(
                fields=("source", "event_type"), name="severity_override_unique"
            ),
        )

    def __str__(self) -> str:
        return f"{self.get_event_type_display()}: {self.get_severity_display()}"


class FrigateConnection(models.Model):
    """How the bridge reaches one Frigate installation, and which events it derives."""

    source = models.OneToOneField(
        EventSource, on_delete=models.CASCADE, related_name="frigate_connection"
    )
    mqtt_host = models.CharField(
        _("MQTT host"),
        max_length=253,
        validators=[
            RegexValidator(
                r"^([\w-]{1,63}(\.[\w-]{1,63})*|[0-9a-fA-F]*(:[0-9a-fA-F]*){2,})\Z",
                _("Enter a host name or an IP address, without a scheme or a port."),
            )
        ],
    )
    mqtt_port = models.PositiveIntegerField(
        _("MQTT port"), default=1883, validators=[MinValueValidator(1), MaxValueValidator(MAX_PORT)]
    )
    mqtt_uses_tls = models.BooleanField(_("use TLS"), default=False)
    mqtt_username = models.CharField(_("MQTT user name"), max_length=200, blank=True)
    mqtt_password = models.CharField(_("MQTT password"), max_length=200, blank=True)
    topic_prefix = models.CharField(
        _("topic prefix"),
        max_length=200,
        default="frigate",
        validators=[
            RegexValidator(
                r"^[^#+]*[^#+/]\Z", _("Enter a prefix without wildcards or a trailing slash.")
            )
        ],
    )
    api_url = models.CharField(
        _("Frigate URL"),
        max_length=200,
        validators=[validate_http_url],
        help_text=_("For example https://frigate.example.com:8971. Snapshots are fetched from it."),
    )
    api_username = models.CharField(
        _("Frigate user name"),
        max_length=200,
        blank=True,
        help_text=_("Leave empty for port 5000, which has no login."),
    )
    api_password = models.CharField(_("Frigate password"), max_length=200, blank=True)
    api_verifies_certificate = models.BooleanField(
        _("verify the certificate"),
        default=True,
        help_text=_("Turn this off only for Frigate's self-signed certificate."),
    )
    dwell_limit_seconds = models.PositiveIntegerField(
        _("allowed time in a zone, in seconds"),
        default=60,
        null=True,
        blank=True,
        validators=[MinValueValidator(1), MaxValueValidator(MAX_DWELL_LIMIT_SECONDS)],
        help_text=_("A person who stays longer causes an alert. Leave empty for no limit."),
    )
    helmet_model = models.CharField(
        _("helmet classifier"),
        max_length=100,
        blank=True,
        help_text=_("The name of the object classification model in Frigate."),
    )
    helmet_violation_class = models.CharField(
        _("class for a missing helmet"), max_length=100, blank=True
    )
    updated_at = models.DateTimeField(auto_now=True)

    class Meta:
        verbose_name = _("Frigate connection")
        verbose_name_plural = _("Frigate connections")

    def __str__(self) -> str:
        return f"{self.mqtt_host}:{self.mqtt_port}/{self.topic_prefix}"

    def clean(self) -> None:
        if bool(self.helmet_model) != bool(self.helmet_violation_class):
            empty_field = "helmet_violation_class" if self.helmet_model else "helmet_model"
            raise ValidationError({empty_field: _("Enter both the classifier and its class.")})
