"""Maps a Hikvision EventNotificationAlert to event input."""

import math
from collections.abc import Sequence
from dataclasses import dataclass, replace
from xml.etree.ElementTree import Element

from rest_framework.exceptions import ParseError

from watchpost.events.models import EventType
from watchpost.ingest.geometry import (
    MAX_POLYGON_POINT_COUNT,
    MIN_POLYGON_POINT_COUNT,
    clip_box,
    clip_point,
)
from watchpost.ingest.hikvision.documents import parse_document
from watchpost.ingest.inputs import (
    MAX_NAME_LENGTH,
    Box,
    CameraInput,
    Detection,
    EventInput,
    ImageInput,
    Point,
)
from watchpost.ingest.validation import remove_unstorable_characters

EVENT_TYPES = {
    "fielddetection": EventType.ZONE_ENTER,
    "linedetection": EventType.ZONE_ENTER,
    "regionentrance": EventType.ZONE_ENTER,
    "regionexiting": EventType.ZONE_EXIT,
    "loitering": EventType.ZONE_DWELL,
    "unattendedbaggage": EventType.UNATTENDED_OBJECT,
    "rapidmove": EventType.RUNNING,
    "running": EventType.RUNNING,
    "faildown": EventType.PERSON_DOWN,
    "safetyhelmetdetection": EventType.NO_HELMET,
}
SUBJECT_LABELS = {EventType.NO_HELMET: "no_helmet", EventType.UNATTENDED_OBJECT: "object"}
COORDINATE_SCALE = 1000
MAX_REGION_COUNT = 16


@dataclass(frozen=True, kw_only=True)
class Alert:
    """The meaning of one document. Inactive states and vehicle targets have no events."""

    events: tuple[EventInput, ...] = ()
    is_heartbeat: bool = False
    rejection_reason: str = ""


def parse_alert(content: bytes, images: Sequence[bytes] = ()) -> Alert:
    """Return one event for each region of the document whose target is not a vehicle."""
    document = parse_document(content)
    vendor_type = _read_vendor_type(document)
    if _read_text(document, "eventstate").lower() == "inactive":
        return Alert(is_heartbeat=vendor_type.lower() == "videoloss")

    event_type = EVENT_TYPES.get(vendor_type.lower())
    if event_type is None:
        return Alert(rejection_reason=f"Unmapped eventType: {vendor_type}")

    # occurred_at stays unset: posts are live, and dateTime has offsets such as "--5:00".
    event_input = EventInput(type=event_type, camera=_read_camera(document))
    regions = document.findall(".//*[regionid]")[:MAX_REGION_COUNT] or [document]
    return Alert(
        events=tuple(
            _add_region(event_input, region, images)
            for region in regions
            if _read_text(region, "detectiontarget").lower() != "vehicle"
        )
    )


def _read_vendor_type(document: Element) -> str:
    vendor_type = _read_text(document, "eventtype")
    if not vendor_type:
        raise ParseError("The document has no eventType.")
    if vendor_type.lower() == "duration":
        return _read_text(document, "relationevent") or vendor_type
    return vendor_type


def _read_camera(document: Element) -> CameraInput:
    channel = _read_text(document, "channelid") or _read_text(document, "dynchannelid") or "1"
    # Standalone cameras all report channel 1.
    mac_address = _read_text(document, "macaddress").lower()
    external_id = f"Channel {channel} ({mac_address})" if mac_address else f"Channel {channel}"
    return CameraInput(
        external_id=external_id[:MAX_NAME_LENGTH], name=_read_text(document, "channelname")
    )


def _add_region(event_input: EventInput, region: Element, images: Sequence[bytes]) -> EventInput:
    region_id = _read_text(region, "regionid")
    box = _read_target_box(region)
    label = SUBJECT_LABELS.get(event_input.type, "person")
    detections = (Detection(label=label, box=box),) if box else ()
    zone_polygon = _read_polygon(region)
    return replace(
        event_input,
        zone_name=f"Region {region_id}"[:MAX_NAME_LENGTH] if region_id else "",
        images=tuple(
            ImageInput(content=content, detections=detections, zone_polygon=zone_polygon)
            for content in images
        ),
    )


def _read_target_box(region: Element) -> Box | None:
    rectangle = region.find(".//targetrect")
    values = None if rectangle is None else _read_numbers(rectangle, "x", "y", "width", "height")
    if values is None:
        return None
    # Depending on the firmware, TargetRect is on a scale of 0 to 1 or 0 to 1000.
    scale = COORDINATE_SCALE if max(values) > 1 else 1
    return clip_box(Box(*(value / scale for value in values)))


def _read_polygon(region: Element) -> tuple[Point, ...]:
    points = tuple(
        clip_point(Point(*(value / COORDINATE_SCALE for value in values)))
        for vertex in region.findall(".//*[positionx]")
        if (values := _read_numbers(vertex, "positionx", "positiony"))
    )
    return points if MIN_POLYGON_POINT_COUNT <= len(points) <= MAX_POLYGON_POINT_COUNT else ()


def _read_text(element: Element, tag: str) -> str:
    """Return the trimmed text of the first descendant named tag, or an empty string."""
    text = " ".join(element.findtext(f".//{tag}", default="").split())
    return remove_unstorable_characters(text[:MAX_NAME_LENGTH])


def _read_numbers(element: Element, *tags: str) -> list[float] | None:
    """Return the value of each tag, or None unless all of them are finite numbers."""
    try:
        values = [float(_read_text(element, tag)) for tag in tags]
    except ValueError:
        return None
    return values if all(map(math.isfinite, values)) else None
