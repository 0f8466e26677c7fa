"""Maps Frigate's messages to event input.

Every external_id derives from the message alone, so a redelivered message creates nothing.
"""

from dataclasses import dataclass
from datetime import UTC, datetime

from django.utils.text import capfirst

from watchpost.events.models import EventType
from watchpost.ingest.frigate.payloads import (
    Classification,
    ObjectChange,
    SnapshotMetadata,
    TrackedObject,
)
from watchpost.ingest.geometry import clip_box
from watchpost.ingest.inputs import Box, CameraInput, Detection, EventInput, ImageInput

PERSON_LABEL = "person"


@dataclass(frozen=True, kw_only=True)
class Snapshot:
    """A downloaded snapshot. frame_time is None when Frigate does not report it."""

    content: bytes
    width: int
    height: int
    frame_time: float | None


def is_person(tracked_object: TrackedObject) -> bool:
    return tracked_object.label == PERSON_LABEL and not tracked_object.false_positive


def build_person_events(change: ObjectChange) -> list[EventInput]:
    """Return person_detected, then the zone exits and entries of change.

    person_detected is repeated for every change, so that a missed "new" message still alerts.
    """
    person = change.after
    if not is_person(person):
        return []

    # The zones in "before" of a new object were never published.
    previous_zones = set() if change.type == "new" else set(change.before.current_zones)
    exited_zones = sorted(previous_zones - set(person.current_zones))
    entered_zones = sorted(set(person.current_zones) - previous_zones)
    detected_event = EventInput(
        type=EventType.PERSON_DETECTED,
        external_id=f"{person.id}:{EventType.PERSON_DETECTED}",
        occurred_at=datetime.fromtimestamp(person.start_time, tz=UTC),
        camera=_build_camera(person.camera),
    )
    return [
        detected_event,
        *(_build_zone_event(EventType.ZONE_EXIT, person, zone) for zone in exited_zones),
        *(_build_zone_event(EventType.ZONE_ENTER, person, zone) for zone in entered_zones),
    ]


def build_dwell_event(person: TrackedObject, *, zone: str, dwell_seconds: int) -> EventInput:
    return EventInput(
        type=EventType.ZONE_DWELL,
        external_id=f"{person.id}:{EventType.ZONE_DWELL}:{zone}",
        camera=_build_camera(person.camera),
        zone_name=_format_name(zone),
        dwell_seconds=dwell_seconds,
    )


def build_helmet_event(
    classification: Classification, *, model: str, violation_class: str
) -> EventInput | None:
    """Return no_helmet when classification is violation_class of model, in any letter case."""
    class_name = classification.attribute or classification.sub_label
    if not class_name or class_name.casefold() != violation_class.casefold():
        return None
    if classification.model.casefold() != model.casefold():
        return None
    return EventInput(
        type=EventType.NO_HELMET,
        external_id=f"{classification.id}:{EventType.NO_HELMET}",
        occurred_at=datetime.fromtimestamp(classification.timestamp, tz=UTC),
        camera=_build_camera(classification.camera),
    )


def build_image(snapshot: Snapshot, metadata: SnapshotMetadata | None) -> ImageInput:
    """Return snapshot with the normalized box of metadata, when both describe the same frame."""
    if metadata is None or snapshot.frame_time not in (None, metadata.frame_time):
        return ImageInput(content=snapshot.content)

    left, top, right, bottom = metadata.box
    box = clip_box(
        Box(
            x=left / snapshot.width,
            y=top / snapshot.height,
            width=(right - left) / snapshot.width,
            height=(bottom - top) / snapshot.height,
        )
    )
    detections = (Detection(label=PERSON_LABEL, box=box, confidence=metadata.score),) if box else ()
    return ImageInput(content=snapshot.content, detections=detections)


def _build_zone_event(event_type: EventType, person: TrackedObject, zone: str) -> EventInput:
    return EventInput(
        type=event_type,
        external_id=f"{person.id}:{event_type}:{zone}:{person.frame_time}",
        occurred_at=datetime.fromtimestamp(person.frame_time, tz=UTC),
        camera=_build_camera(person.camera),
        zone_name=_format_name(zone),
    )


def _build_camera(camera_id: str) -> CameraInput:
    return CameraInput(external_id=camera_id, name=_format_name(camera_id))


def _format_name(configuration_id: str) -> str:
    """Convert "front_door" to "Front door"."""
    return str(capfirst(configuration_id.replace("_", " ").strip()))
