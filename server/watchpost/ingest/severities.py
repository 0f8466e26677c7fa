from watchpost.events.models import EventType, Severity
from watchpost.ingest.models import SeverityOverride
from watchpost.sites.models import EventSource

DEFAULT_SEVERITIES = {
    EventType.NO_HELMET: Severity.CRITICAL,
    EventType.PERSON_DOWN: Severity.CRITICAL,
    EventType.ZONE_ENTER: Severity.WARNING,
    EventType.ZONE_DWELL: Severity.WARNING,
    EventType.UNATTENDED_OBJECT: Severity.WARNING,
    EventType.RUNNING: Severity.WARNING,
    EventType.HAND_RAISED: Severity.WARNING,
    EventType.UNUSUAL_POSE: Severity.WARNING,
    EventType.PERSON_DETECTED: Severity.INFO,
    EventType.ZONE_EXIT: Severity.INFO,
    EventType.REPORT_READY: Severity.INFO,
    EventType.ANALYSIS_DONE: Severity.INFO,
}


def get_default_severity(source: EventSource, event_type: EventType) -> Severity:
    """Return the severity of an event that states none, honoring the source's overrides."""
    overrides = SeverityOverride.objects.filter(source=source).values_list("event_type", "severity")
    return Severity(dict(overrides).get(event_type, DEFAULT_SEVERITIES[event_type]))
