"""The people that Frigate is tracking, and how long each has been in each zone."""

from dataclasses import dataclass

from watchpost.ingest.frigate.adapter import is_person
from watchpost.ingest.frigate.payloads import ObjectChange, TrackedObject

# Frigate publishes every tracked object at least once a minute.
TRACK_TIMEOUT_SECONDS = 300


@dataclass(frozen=True, kw_only=True)
class ZoneStay:
    person: TrackedObject
    zone: str
    duration_seconds: int


@dataclass(kw_only=True)
class Track:
    person: TrackedObject
    updated_at: float
    entry_times_by_zone: dict[str, float]
    reported_zones: set[str]
    is_suspended: bool = False


class PersonTracker:
    """Times are readings of the caller's monotonic clock, in seconds."""

    def __init__(self) -> None:
        self._tracks: dict[str, Track] = {}

    def apply_change(self, change: ObjectChange, *, now: float) -> None:
        person = change.after
        previous_track = self._tracks.pop(person.id, None)
        if change.type == "end" or not is_person(person):
            return
        entry_times = previous_track.entry_times_by_zone if previous_track else {}
        self._tracks[person.id] = Track(
            person=person,
            updated_at=now,
            entry_times_by_zone={zone: entry_times.get(zone, now) for zone in person.current_zones},
            reported_zones=previous_track.reported_zones if previous_track else set(),
        )

    def find_person(self, object_id: str) -> TrackedObject | None:
        track = self._tracks.get(object_id)
        return track.person if track else None

    def suspend_tracks(self) -> None:
        """Exclude each track from find_overdue_stays until its next change confirms it."""
        for track in self._tracks.values():
            track.is_suspended = True

    def remove_expired_tracks(self, *, now: float) -> None:
        self._tracks = {
            object_id: track
            for object_id, track in self._tracks.items()
            if now - track.updated_at < TRACK_TIMEOUT_SECONDS
        }

    def find_overdue_stays(self, *, limit_seconds: int, now: float) -> list[ZoneStay]:
        """Return the unreported stays that have lasted at least limit_seconds."""
        return [
            ZoneStay(person=track.person, zone=zone, duration_seconds=int(now - entry_time))
            for track in self._tracks.values()
            if not track.is_suspended
            for zone, entry_time in track.entry_times_by_zone.items()
            if zone not in track.reported_zones and now - entry_time >= limit_seconds
        ]

    def mark_reported(self, stay: ZoneStay) -> None:
        self._tracks[stay.person.id].reported_zones.add(stay.zone)
