"""Maps the body of POST /events to event input."""

from collections.abc import Sequence

from watchpost.ingest.generic.images import parse_images
from watchpost.ingest.generic.serializers import EventRequestSerializer
from watchpost.ingest.generic.warning_collector import WarningCollector
from watchpost.ingest.inputs import MAX_NAME_LENGTH, CameraInput, EventInput
from watchpost.ingest.validation import decode_json_object


def parse_event(document: bytes, files: Sequence[bytes] = ()) -> EventInput:
    """Raise ParseError for invalid JSON, and ValidationError for an invalid field."""
    data = decode_json_object(document)
    serializer = EventRequestSerializer(data=data)
    serializer.is_valid(raise_exception=True)
    fields = dict(serializer.validated_data)

    warnings = WarningCollector()
    warnings.report_unknown_keys("event", serializer, data)
    images = parse_images(fields.pop("images", []), files, warnings)
    camera = _build_camera(fields.pop("camera_name", ""))
    return EventInput(**fields, camera=camera, images=images, warnings=tuple(warnings.messages))


def _build_camera(name: str) -> CameraInput | None:
    if not name:
        return None
    # Case folding can lengthen a name: "ß" becomes "ss".
    return CameraInput(external_id=name.casefold()[:MAX_NAME_LENGTH], name=name)
