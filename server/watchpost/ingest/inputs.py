"""The vendor-neutral description of an event, which every adapter produces."""

from dataclasses import dataclass
from datetime import datetime

from watchpost.events.models import EventType, ReportKind, Severity

MAX_NAME_LENGTH = 200
MAX_IMAGE_COUNT = 10
MAX_IMAGE_SIZE_BYTES = 15 * 1024 * 1024


@dataclass(frozen=True)
class Point:
    """A position from 0 to 1, measured from the top left of the upright image."""

    x: float
    y: float


@dataclass(frozen=True)
class Box:
    """A rectangle in the coordinate system of Point."""

    x: float
    y: float
    width: float
    height: float


@dataclass(frozen=True, kw_only=True)
class Detection:
    label: str
    box: Box
    confidence: float | None = None


@dataclass(frozen=True, kw_only=True)
class ImageInput:
    """An image file that has not been inspected yet. Its first detection is the subject."""

    content: bytes
    detections: tuple[Detection, ...] = ()
    zone_polygon: tuple[Point, ...] = ()
    # Identifies the image in warnings, for example "images[2]".
    field_path: str = "image"


@dataclass(frozen=True, kw_only=True)
class CameraInput:
    """A camera's identity within its source. An empty name keeps the stored name."""

    external_id: str
    name: str = ""


@dataclass(frozen=True, kw_only=True)
class EventInput:
    type: EventType
    severity: Severity | None = None
    external_id: str = ""
    # A naive value is in the site's time zone.
    occurred_at: datetime | None = None
    camera: CameraInput | None = None
    zone_name: str = ""
    title: str = ""
    body: str = ""
    report_kind: ReportKind | None = None
    web_url: str = ""
    dwell_seconds: int | None = None
    images: tuple[ImageInput, ...] = ()
    # Describes what the adapter dropped from the payload.
    warnings: tuple[str, ...] = ()
