import json

import pytest

from watchpost.events.models import EventType
from watchpost.ingest.generic.adapter import parse_event
from watchpost_dev.scenes import load_scenes
from watchpost_dev.timeline import build_timeline


@pytest.mark.parametrize("scene", load_scenes(), ids=lambda scene: scene.frames[0].path.stem)
def test_scene_is_a_valid_event(scene):
    files = [frame.path.read_bytes() for frame in scene.frames]

    event_input = parse_event(json.dumps(scene.build_event_body()).encode(), files)

    assert event_input.warnings == ()


def test_timeline_has_every_event_type_of_a_site():
    event_types = {entry.scene.type for entry in build_timeline()}

    assert event_types == set(EventType) - {EventType.ANALYSIS_DONE}


def test_newest_event_is_no_helmet_with_three_frames():
    scene = build_timeline()[-1].scene

    assert (scene.type, len(scene.frames)) == (EventType.NO_HELMET, 3)
