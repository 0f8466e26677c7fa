"""Combines the "images" field of a request with its files. No defect here rejects the event."""

import base64
from collections.abc import Sequence
from typing import Any

from rest_framework import serializers

from watchpost.ingest.generic.serializers import (
    DetectionRequestSerializer,
    ImageRequestSerializer,
    PointRequestSerializer,
)
from watchpost.ingest.generic.warning_collector import WarningCollector
from watchpost.ingest.geometry import MAX_POLYGON_POINT_COUNT, MIN_POLYGON_POINT_COUNT
from watchpost.ingest.inputs import MAX_IMAGE_COUNT, Detection, ImageInput, Point

MAX_DETECTION_COUNT = 100


def parse_images(
    entries: Any, files: Sequence[bytes], warnings: WarningCollector
) -> tuple[ImageInput, ...]:
    """Pair each entry that has no base64Data with the next file, and append the remaining files."""
    remaining_files = iter(files)
    images = []
    entries = warnings.truncate_list("images", entries, max_length=MAX_IMAGE_COUNT)
    for index, entry in enumerate(entries):
        field_path = f"images[{index}]"
        fields = _parse_entry(field_path, entry, warnings)
        if "base64_data" in fields:
            content = _decode_base64(field_path, fields["base64_data"], warnings)
        elif (content := next(remaining_files, None)) is None:
            warnings.add_warning(field_path, "Expected base64Data or a file part named images.")
        if content is not None:
            images.append(_build_image(field_path, content, fields, warnings))

    images.extend(
        ImageInput(content=content, field_path=f"images[{index}]")
        for index, content in enumerate(remaining_files, start=len(entries))
    )
    return tuple(images)


def _parse_entry(field_path: str, entry: Any, warnings: WarningCollector) -> dict[str, Any]:
    if entry is None:
        return {}
    if not isinstance(entry, dict):
        warnings.add_warning(f"The description in {field_path}", "Expected an object.")
        return {}
    serializer = ImageRequestSerializer()
    warnings.report_unknown_keys(field_path, serializer, entry)
    return dict(serializer.run_validation(entry))


def _decode_base64(field_path: str, value: Any, warnings: WarningCollector) -> bytes | None:
    if not isinstance(value, str):
        warnings.add_warning(field_path, "base64Data is not a string.")
        return None
    # Removes the prefix of a data URL. The decoder ignores line breaks and surplus padding.
    encoded_content = value.rpartition(",")[2] + "=="
    try:
        return base64.urlsafe_b64decode(encoded_content)
    except ValueError:
        warnings.add_warning(field_path, "base64Data is not valid Base64.")
        return None


def _build_image(
    field_path: str, content: bytes, fields: dict[str, Any], warnings: WarningCollector
) -> ImageInput:
    return ImageInput(
        content=content,
        detections=_parse_detections(
            f"{field_path}.detections", fields.get("detections", []), warnings
        ),
        zone_polygon=_parse_polygon(
            f"{field_path}.zonePolygon", fields.get("zone_polygon", []), warnings
        ),
        field_path=field_path,
    )


def _parse_detections(
    field_path: str, value: Any, warnings: WarningCollector
) -> tuple[Detection, ...]:
    serializer = DetectionRequestSerializer()
    entries = warnings.truncate_list(field_path, value, max_length=MAX_DETECTION_COUNT)
    return tuple(
        detection
        for index, entry in enumerate(entries)
        if (detection := warnings.validate_value(f"{field_path}[{index}]", serializer, entry))
    )


def _parse_polygon(field_path: str, value: Any, warnings: WarningCollector) -> tuple[Point, ...]:
    if value == []:
        return ()
    field = serializers.ListField(
        child=PointRequestSerializer(),
        min_length=MIN_POLYGON_POINT_COUNT,
        max_length=MAX_POLYGON_POINT_COUNT,
    )
    return tuple(warnings.validate_value(field_path, field, value) or ())
