"""Turns the MQTT messages of one Frigate installation into events and heartbeats."""

import logging
from collections.abc import Sequence
from dataclasses import replace
from enum import StrEnum

from rest_framework.exceptions import ParseError

from watchpost.core.database import release_connection
from watchpost.ingest.frigate.adapter import (
    build_dwell_event,
    build_helmet_event,
    build_image,
    build_person_events,
)
from watchpost.ingest.frigate.client import FrigateClient, SnapshotError
from watchpost.ingest.frigate.payloads import (
    Classification,
    ObjectChange,
    SnapshotMetadata,
    parse_classification,
    parse_object_change,
)
from watchpost.ingest.frigate.tracker import PersonTracker
from watchpost.ingest.inputs import EventInput, ImageInput
from watchpost.ingest.models import FrigateConnection
from watchpost.ingest.services import ingest_event, is_already_ingested
from watchpost.ingest.source_status import record_heartbeat, record_rejection

logger = logging.getLogger(__name__)

HEARTBEAT_INTERVAL_SECONDS = 60


class Topic(StrEnum):
    """A topic's name below the connection's topic_prefix."""

    AVAILABLE = "available"
    EVENTS = "events"
    TRACKED_OBJECT_UPDATE = "tracked_object_update"


class FrigateHandler:
    """Independent of the MQTT client. `now` is a reading of a monotonic clock, in seconds."""

    def __init__(self, connection: FrigateConnection, client: FrigateClient) -> None:
        self._connection = connection
        self._source = connection.source
        self._client = client
        self._tracker = PersonTracker()
        # None while Frigate is unavailable.
        self._next_heartbeat_at: float | None = None

    def handle_message(self, topic: Topic, payload: bytes, *, now: float) -> None:
        try:
            if topic == Topic.AVAILABLE:
                self._handle_availability(payload, now)
            elif topic == Topic.EVENTS:
                self._handle_object_change(parse_object_change(payload), now)
            elif classification := parse_classification(payload):
                self._handle_classification(classification)
        except ParseError as error:
            self._report_problem(f"A message on the topic {topic} was rejected. {error}")

    def handle_connection_failure(self, reason: str) -> None:
        self._mark_unavailable()
        self._report_problem(reason)

    def run_timers(self, *, now: float) -> None:
        """Send the heartbeat and the zone_dwell events that are due."""
        if self._next_heartbeat_at is not None and now >= self._next_heartbeat_at:
            record_heartbeat(self._source)
            self._next_heartbeat_at = now + HEARTBEAT_INTERVAL_SECONDS

        self._tracker.remove_expired_tracks(now=now)
        limit_seconds = self._connection.dwell_limit_seconds
        if limit_seconds is None:
            return
        for stay in self._tracker.find_overdue_stays(limit_seconds=limit_seconds, now=now):
            event_input = build_dwell_event(
                stay.person, zone=stay.zone, dwell_seconds=stay.duration_seconds
            )
            self._ingest_events([event_input], stay.person.id, stay.person.snapshot)
            self._tracker.mark_reported(stay)

    def _handle_availability(self, payload: bytes, now: float) -> None:
        if payload == b"online":
            self._next_heartbeat_at = now
        else:
            self._mark_unavailable()

    def _mark_unavailable(self) -> None:
        self._next_heartbeat_at = None
        # A person may leave unobserved from now on, which must not count as staying.
        self._tracker.suspend_tracks()

    def _handle_object_change(self, change: ObjectChange, now: float) -> None:
        self._tracker.apply_change(change, now=now)
        self._ingest_events(build_person_events(change), change.after.id, change.after.snapshot)

    def _handle_classification(self, classification: Classification) -> None:
        event_input = build_helmet_event(
            classification,
            model=self._connection.helmet_model,
            violation_class=self._connection.helmet_violation_class,
        )
        if event_input is None:
            return
        person = self._tracker.find_person(classification.id)
        self._ingest_events([event_input], classification.id, person.snapshot if person else None)

    def _ingest_events(
        self, event_inputs: Sequence[EventInput], object_id: str, metadata: SnapshotMetadata | None
    ) -> None:
        # Most updates describe nothing new, and need no download.
        new_inputs = [
            event_input
            for event_input in event_inputs
            if not is_already_ingested(self._source, event_input)
        ]
        if not new_inputs:
            return
        images = self._fetch_images(object_id, metadata)
        for event_input in new_inputs:
            ingest_event(source=self._source, event_input=replace(event_input, images=images))

    def _fetch_images(
        self, object_id: str, metadata: SnapshotMetadata | None
    ) -> tuple[ImageInput, ...]:
        release_connection()
        try:
            return (build_image(self._client.fetch_snapshot(object_id), metadata),)
        except SnapshotError as error:
            self._report_problem(f"The snapshot of object {object_id} is missing. {error}")
            return ()

    def _report_problem(self, reason: str) -> None:
        logger.warning("source_id=%s: %s", self._source.id, reason)
        record_rejection(self._source, reason)
