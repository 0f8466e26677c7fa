"""The title and body of an event whose source wrote none, in the active language."""

from typing import NamedTuple

from django.utils.translation import gettext_lazy as _
from django_stubs_ext import StrOrPromise

from watchpost.events.models import Event, EventType, ReportKind


class BodyTemplates(NamedTuple):
    """A sentence that names a zone, camera or file, and one for an event without that name."""

    named: StrOrPromise
    unnamed: StrOrPromise


REPORT_TITLES: dict[str, StrOrPromise] = {
    ReportKind.HEATMAP: _("Heatmap ready"),
    ReportKind.TRACKS: _("Movement tracks ready"),
    ReportKind.TRAFFIC: _("Traffic data ready"),
}

REPORT_BODIES: dict[str, BodyTemplates] = {
    ReportKind.HEATMAP: BodyTemplates(
        _("The heatmap for %(name)s is ready to view on the website."),
        _("The heatmap is ready to view on the website."),
    ),
    ReportKind.TRACKS: BodyTemplates(
        _("The movement tracks for %(name)s are ready to view on the website."),
        _("The movement tracks are ready to view on the website."),
    ),
    ReportKind.TRAFFIC: BodyTemplates(
        _("The traffic data for %(name)s is ready to view on the website."),
        _("The traffic data is ready to view on the website."),
    ),
}

TYPE_BODIES: dict[str, BodyTemplates] = {
    EventType.PERSON_DETECTED: BodyTemplates(
        _("A person was seen in %(name)s."),
        _("A person was seen on camera."),
    ),
    EventType.ZONE_ENTER: BodyTemplates(
        _("A person entered %(name)s."),
        _("A person entered a restricted zone."),
    ),
    EventType.ZONE_EXIT: BodyTemplates(
        _("A person left %(name)s."),
        _("A person left a monitored zone."),
    ),
    EventType.ZONE_DWELL: BodyTemplates(
        _("A person stayed in %(name)s for longer than allowed."),
        _("A person stayed in a zone for longer than allowed."),
    ),
    EventType.UNATTENDED_OBJECT: BodyTemplates(
        _("An object was left unattended in %(name)s."),
        _("An object was left unattended."),
    ),
    EventType.RUNNING: BodyTemplates(
        _("A person was seen running in %(name)s."),
        _("A person was seen running."),
    ),
    EventType.PERSON_DOWN: BodyTemplates(
        _("A person was seen lying on the ground in %(name)s."),
        _("A person was seen lying on the ground."),
    ),
    EventType.HAND_RAISED: BodyTemplates(
        _("A person raised a hand in %(name)s."),
        _("A person raised a hand."),
    ),
    EventType.UNUSUAL_POSE: BodyTemplates(
        _("A person in an unusual pose was seen in %(name)s."),
        _("A person was seen in an unusual pose."),
    ),
    EventType.NO_HELMET: BodyTemplates(
        _("A person without a helmet was seen in %(name)s."),
        _("A person was seen without a helmet."),
    ),
    EventType.REPORT_READY: BodyTemplates(
        _("The report for %(name)s is ready to view on the website."),
        _("The report is ready to view on the website."),
    ),
    EventType.ANALYSIS_DONE: BodyTemplates(
        _("The results for %(name)s are ready to view on the website."),
        _("The results are ready to view on the website."),
    ),
}


def get_event_title(event: Event) -> str:
    if event.title:
        return event.title
    title: StrOrPromise = EventType(event.type).label
    if event.type == EventType.REPORT_READY:
        title = REPORT_TITLES.get(event.report_kind, title)
    return str(title)


def get_event_body(event: Event) -> str:
    if event.body:
        return event.body
    templates = TYPE_BODIES[event.type]
    if event.type == EventType.ANALYSIS_DONE:
        return _format_body(templates, name=event.source_label)
    if event.type == EventType.REPORT_READY:
        templates = REPORT_BODIES.get(event.report_kind, templates)
        return _format_body(templates, name=event.zone_name or event.camera_label)
    return _format_body(templates, name=event.zone_name)


def _format_body(templates: BodyTemplates, *, name: str) -> str:
    return str(templates.named) % {"name": name} if name else str(templates.unnamed)
