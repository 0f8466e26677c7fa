"""The frames in dev/frames, grouped into the events that they show."""

import json
from dataclasses import dataclass, field
from functools import cache
from pathlib import Path
from typing import Any

from django.conf import settings
from django.urls import reverse

from watchpost.events.models import EventType, ReportKind

FRAMES_DIRECTORY = Path(__file__).resolve().parents[2] / "frames"
DWELL_SECONDS = 420


@dataclass(frozen=True)
class Frame:
    path: Path
    # The frame's entry in the images field of POST /events.
    description: dict[str, Any]


@dataclass(frozen=True)
class Scene:
    type: EventType
    camera_name: str
    zone_name: str | None
    report_kind: ReportKind | None
    frames: list[Frame] = field(default_factory=list)

    def build_event_body(self) -> dict[str, Any]:
        """Return the scene as the JSON of POST /events."""
        body: dict[str, Any] = {
            "type": self.type,
            "cameraName": self.camera_name,
            "zoneName": self.zone_name,
            "images": [frame.description for frame in self.frames],
        }
        if self.type == EventType.ZONE_DWELL:
            body["dwellSeconds"] = DWELL_SECONDS
        if self.report_kind:
            report_path = reverse("dev-report", args=[self.report_kind])
            body["reportKind"] = self.report_kind
            body["webUrl"] = f"{settings.PUBLIC_BASE_URL}{report_path}"
        return body


@cache
def load_scenes() -> tuple[Scene, ...]:
    """Return one scene for each pair of event type and camera in frames.json."""
    entries = json.loads((FRAMES_DIRECTORY / "frames.json").read_bytes())
    scenes: dict[tuple[str, str], Scene] = {}
    for file_name, entry in entries.items():
        scene = scenes.setdefault((entry["eventType"], entry["cameraName"]), _build_scene(entry))
        description = {"detections": entry["detections"], "zonePolygon": entry.get("zonePolygon")}
        scene.frames.append(Frame(FRAMES_DIRECTORY / file_name, description))
    return tuple(scenes.values())


def _build_scene(entry: dict[str, Any]) -> Scene:
    return Scene(
        type=EventType(entry["eventType"]),
        camera_name=entry["cameraName"],
        zone_name=entry["zoneName"],
        report_kind=ReportKind(entry["reportKind"]) if "reportKind" in entry else None,
    )
