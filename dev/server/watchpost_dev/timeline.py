"""Which scenes the seeded site has seen, and how long ago. The result is deterministic."""

import random
from datetime import timedelta
from typing import NamedTuple

from watchpost.events.models import EventType
from watchpost_dev.scenes import Scene, load_scenes

RECENT_EVENT_AGES = {
    EventType.NO_HELMET: timedelta(minutes=2),
    EventType.ZONE_ENTER: timedelta(minutes=6),
    EventType.PERSON_DOWN: timedelta(minutes=18),
    EventType.PERSON_DETECTED: timedelta(minutes=31),
    EventType.UNATTENDED_OBJECT: timedelta(minutes=47),
    EventType.REPORT_READY: timedelta(minutes=70),
    EventType.ZONE_DWELL: timedelta(minutes=105),
}
EARLIER_EVENT_COUNTS = {
    EventType.PERSON_DETECTED: 19,
    EventType.ZONE_EXIT: 9,
    EventType.ZONE_ENTER: 6,
    EventType.REPORT_READY: 6,
    EventType.ZONE_DWELL: 5,
    EventType.NO_HELMET: 5,
    EventType.RUNNING: 4,
    EventType.UNUSUAL_POSE: 3,
    EventType.HAND_RAISED: 2,
    EventType.UNATTENDED_OBJECT: 2,
    EventType.PERSON_DOWN: 1,
}
EARLIER_EVENT_AGES_MINUTES = range(3 * 60, 5 * 24 * 60)


class TimelineEntry(NamedTuple):
    age: timedelta
    scene: Scene


def build_timeline() -> list[TimelineEntry]:
    """Return the site's events, oldest first."""
    generator = random.Random(1)  # noqa: S311 (sample data)
    entries = [
        TimelineEntry(age, _get_scene(event_type, index=0))
        for event_type, age in RECENT_EVENT_AGES.items()
    ]
    for event_type, count in EARLIER_EVENT_COUNTS.items():
        for index, minutes in enumerate(generator.sample(EARLIER_EVENT_AGES_MINUTES, count)):
            entries.append(TimelineEntry(timedelta(minutes=minutes), _get_scene(event_type, index)))
    return sorted(entries, key=lambda entry: entry.age, reverse=True)


def _get_scene(event_type: EventType, index: int) -> Scene:
    scenes = [scene for scene in load_scenes() if scene.type == event_type]
    return scenes[index % len(scenes)]
