import base64
import json

import pytest
from hypothesis import given
from hypothesis import strategies as st

from watchpost.ingest.generic.adapter import parse_event
from watchpost.ingest.inputs import Box, Point

CONTENT = bytes(range(256))
ENCODED_CONTENT = base64.b64encode(CONTENT).decode()
BOX = {"x": 0.1, "y": 0.2, "width": 0.3, "height": 0.4}
DETECTION = {"label": "person", "box": BOX}

FIELD_NAMES = ["base64Data", "detections", "zonePolygon", "label", "confidence", "box", *BOX]
JSON_VALUES = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | st.text(),
    lambda values: st.lists(values) | st.dictionaries(st.sampled_from(FIELD_NAMES), values),
    max_leaves=10,
)


def parse_images(images, files=(CONTENT,)):
    return parse_event(json.dumps({"type": "running", "images": images}).encode(), files)


@pytest.mark.parametrize(
    "encoded_content",
    [
        pytest.param(ENCODED_CONTENT, id="standard"),
        pytest.param(ENCODED_CONTENT.rstrip("="), id="unpadded"),
        pytest.param(base64.encodebytes(CONTENT).decode(), id="line-wrapped"),
        pytest.param(base64.urlsafe_b64encode(CONTENT).decode(), id="url-safe"),
        pytest.param(f"data:image/jpeg;base64,{ENCODED_CONTENT}", id="data-url"),
    ],
)
def test_variants_of_base64_decode_to_the_same_file(encoded_content):
    [image] = parse_images([{"base64Data": encoded_content}], files=[]).images

    assert image.content == CONTENT


def test_invalid_base64_is_dropped():
    event_input = parse_images([{"base64Data": "é"}], files=[])

    assert event_input.warnings == ("images[0] was dropped: base64Data is not valid Base64.",)


def test_base64_data_of_another_type_is_dropped():
    event_input = parse_images([{"base64Data": [255, 216]}], files=[])

    assert event_input.warnings == ("images[0] was dropped: base64Data is not a string.",)


def test_entries_without_base64_data_take_the_files_in_order():
    event_input = parse_images([None, {"base64Data": ENCODED_CONTENT}, {}], files=[b"1", b"2"])

    assert [image.content for image in event_input.images] == [b"1", CONTENT, b"2"]


def test_image_url_is_reported_and_not_fetched():
    event_input = parse_images([{"url": "https://example.com/frame.jpg"}], files=[])

    assert event_input.images == ()
    assert event_input.warnings == (
        "images[0]['url'] was dropped: Unknown field.",
        "images[0] was dropped: Expected base64Data or a file part named images.",
    )


def test_surplus_entries_are_dropped():
    event_input = parse_images([{"base64Data": ENCODED_CONTENT}] * 12, files=[])

    assert len(event_input.images) == 10
    assert "the limit is 10" in event_input.warnings[0]


def test_overhanging_box_is_clipped():
    box = {"x": -0.1, "y": 0.8, "width": 0.3, "height": 0.5}

    [image] = parse_images([{"detections": [{"label": "person", "box": box}]}]).images

    assert image.detections[0].box == Box(x=0, y=0.8, width=0.2, height=0.2)


@pytest.mark.parametrize(
    ("invalid_fields", "expected_field_path"),
    [
        ({"label": ""}, "label"),
        ({"confidence": 87}, "confidence"),
        ({"box": None}, "box"),
        ({"box": [0.1, 0.2, 0.3, 0.4]}, "box"),
        ({"box": {**BOX, "x": 410}}, "box"),
        ({"box": {**BOX, "width": -0.1}}, "box"),
        ({"box": {**BOX, "y": float("nan")}}, "box.y"),
    ],
)
def test_invalid_detection_is_dropped_and_named(invalid_fields, expected_field_path):
    event_input = parse_images([{"detections": [DETECTION, {**DETECTION, **invalid_fields}]}])

    [warning] = event_input.warnings
    assert warning.startswith(f"images[0].detections[1] was dropped: {expected_field_path}: ")
    assert len(event_input.images[0].detections) == 1


def test_surplus_detections_are_dropped():
    event_input = parse_images([{"detections": [DETECTION] * 101}])

    assert len(event_input.images[0].detections) == 100
    assert event_input.warnings[0].startswith("images[0].detections[100]")


def test_overhanging_polygon_is_clipped():
    polygon = [{"x": -0.1, "y": 0}, {"x": 1.1, "y": 0}, {"x": 0.5, "y": 1}]

    [image] = parse_images([{"zonePolygon": polygon}]).images

    assert image.zone_polygon == (Point(0, 0), Point(1, 0), Point(0.5, 1))


@pytest.mark.parametrize(
    "polygon",
    [[{"x": 0, "y": 0}] * 2, [{"x": 0, "y": 0}] * 101, [{"x": 640, "y": 360}] * 3, "0,0 1,0 1,1"],
    ids=["too-short", "too-long", "pixels", "string"],
)
def test_invalid_polygon_is_dropped_as_a_whole(polygon):
    event_input = parse_images([{"zonePolygon": polygon}])

    assert event_input.images[0].zone_polygon == ()
    assert event_input.warnings[0].startswith("images[0].zonePolygon was dropped")


@given(
    JSON_VALUES
    | st.lists(st.fixed_dictionaries({"detections": JSON_VALUES, "zonePolygon": JSON_VALUES}))
)
def test_file_is_kept_with_any_description(images):
    assert CONTENT in [image.content for image in parse_images(images).images]
