"""Sample data: a site with two operators and five days of events, and an analysis customer."""

import json
from datetime import timedelta

from django.conf import settings
from django.db import transaction
from django.db.models import F
from django.urls import reverse
from django.utils import timezone

from watchpost.accounts.models import User
from watchpost.events.models import Event, EventType
from watchpost.inbox.models import ResolutionOutcome
from watchpost.inbox.services import resolve_event
from watchpost.ingest.generic.adapter import parse_event
from watchpost.ingest.inputs import EventInput
from watchpost.ingest.services import ingest_analysis_result, ingest_event
from watchpost.sites.models import EventSource, Membership, Site
from watchpost.sites.services import hash_source_token
from watchpost_dev import credentials
from watchpost_dev.timeline import TimelineEntry, build_timeline
from watchpost_dev.users import create_confirmed_user

SITE_NAME = "Riverside Depot"
SOURCE_NAME = "Video analytics"
OPERATOR_NAMES = ("Day Operator", "Night Operator")

MAX_UNREAD_AGE = timedelta(hours=2)
REACTION_TIME = timedelta(minutes=4)
DAY_SHIFT_HOURS = range(6, 18)
RESOLUTIONS = {
    EventType.NO_HELMET: (ResolutionOutcome.RESOLVED, "Helmet issued at the site office."),
    EventType.PERSON_DOWN: (ResolutionOutcome.RESOLVED, "Tripped over a box. Not injured."),
    EventType.ZONE_ENTER: (ResolutionOutcome.RESOLVED, "Escorted back to the main gate."),
    EventType.UNATTENDED_OBJECT: (ResolutionOutcome.RESOLVED, "Collected by its owner."),
    EventType.HAND_RAISED: (ResolutionOutcome.RESOLVED, ""),
    EventType.UNUSUAL_POSE: (ResolutionOutcome.FALSE_ALARM, "Lifting a parcel."),
}


def create_administrator() -> None:
    if not User.objects.filter(email=credentials.ADMINISTRATOR_EMAIL).exists():
        User.objects.create_superuser(
            credentials.ADMINISTRATOR_EMAIL, credentials.PASSWORD, name="Administrator"
        )


def is_database_empty() -> bool:
    other_users = User.objects.exclude(email=credentials.ADMINISTRATOR_EMAIL)
    return not other_users.exists() and not Site.objects.exists()


@transaction.atomic
def seed_database() -> None:
    _seed_site()
    _seed_customer()


def _seed_site() -> None:
    site = Site.objects.create(name=SITE_NAME)
    source = EventSource.objects.create(
        site=site, name=SOURCE_NAME, token_hash=hash_source_token(credentials.SOURCE_TOKEN)
    )
    day_operator = _create_operator(site, credentials.DAY_OPERATOR_EMAIL, OPERATOR_NAMES[0])
    night_operator = _create_operator(site, credentials.NIGHT_OPERATOR_EMAIL, OPERATOR_NAMES[1])

    for entry in build_timeline():
        event = ingest_event(source=source, event_input=_build_event_input(entry)).event
        if entry.age > MAX_UNREAD_AGE:
            is_day_shift = event.occurred_at.hour in DAY_SHIFT_HOURS
            _triage_event(event, operator=day_operator if is_day_shift else night_operator)
    site.events.update(received_at=F("occurred_at"))


def _seed_customer() -> None:
    job_id = "job-1"
    ingest_analysis_result(
        user=create_confirmed_user(email=credentials.CUSTOMER_EMAIL, name="Analysis Customer"),
        file_name="entrance-morning.mp4",
        analysis_job_id=job_id,
        web_url=f"{settings.PUBLIC_BASE_URL}{reverse('dev-analysis', args=[job_id])}",
    )


def _create_operator(site: Site, email: str, name: str) -> User:
    operator = create_confirmed_user(email=email, name=name)
    Membership.objects.create(site=site, user=operator)
    return operator


def _triage_event(event: Event, *, operator: User) -> None:
    """Mark event read for every member, and handled if RESOLUTIONS has its type."""
    reacted_at = event.occurred_at + REACTION_TIME
    event.messages.update(read_at=reacted_at)
    if resolution := RESOLUTIONS.get(EventType(event.type)):
        outcome, note = resolution
        resolve_event(event=event, user=operator, outcome=outcome, note=note)
        event.resolutions.update(created_at=reacted_at)


def _build_event_input(entry: TimelineEntry) -> EventInput:
    occurred_at = timezone.now() - entry.age
    body = {**entry.scene.build_event_body(), "occurredAt": occurred_at.isoformat()}
    files = [frame.path.read_bytes() for frame in entry.scene.frames]
    return parse_event(json.dumps(body).encode(), files)
