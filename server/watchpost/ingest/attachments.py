"""Inspects and stores an event's image files. A defective image becomes a warning."""

import logging
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from dataclasses import asdict, dataclass, field

from django.db import OperationalError

from watchpost.core.database import release_connection
from watchpost.events.imaging import InvalidImageError, inspect_image
from watchpost.events.models import Event, EventImage
from watchpost.events.services import delete_image_files, store_original
from watchpost.ingest.inputs import MAX_IMAGE_COUNT, MAX_IMAGE_SIZE_BYTES, ImageInput

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Attachments:
    """Unsaved rows for the stored files, and a warning for each dropped one."""

    images: list[EventImage] = field(default_factory=list)
    warnings: list[str] = field(default_factory=list)


@contextmanager
def store_attachments(
    *, event: Event, image_inputs: Sequence[ImageInput], first_index: int = 0
) -> Iterator[Attachments]:
    """Store the valid images of event, and delete their files if the block is rolled back."""
    attachments = Attachments()
    free_slot_count = MAX_IMAGE_COUNT - first_index
    for image_input in image_inputs[:free_slot_count]:
        try:
            image = _store_image(image_input)
        except InvalidImageError as error:
            attachments.warnings.append(f"{image_input.field_path} was dropped: The file {error}.")
            continue
        image.event = event
        image.index = first_index + len(attachments.images)
        attachments.images.append(image)
    attachments.warnings.extend(
        f"{image_input.field_path} was dropped: The limit is {MAX_IMAGE_COUNT} images."
        for image_input in image_inputs[free_slot_count:]
    )

    try:
        yield attachments
    except OperationalError:
        # The connection may have been lost after a successful COMMIT, whose rows need the files.
        raise
    except Exception:
        delete_image_files(attachments.images)
        raise


def _store_image(image_input: ImageInput) -> EventImage:
    content = image_input.content
    if len(content) > MAX_IMAGE_SIZE_BYTES:
        raise InvalidImageError(f"exceeds the limit of {MAX_IMAGE_SIZE_BYTES // 1024**2} MiB")
    # Neither decoding nor a slow storage may exhaust the connection pool.
    release_connection()
    info = inspect_image(content)
    try:
        image = store_original(content=content, info=info)
    except Exception as error:
        # Storage backends share no exception class, and their outage must not suppress the alert.
        logger.exception("Storing an image of size_bytes=%d failed", len(content))
        raise InvalidImageError("could not be stored") from error
    image.detections = [asdict(detection) for detection in image_input.detections]
    image.zone_polygon = [asdict(point) for point in image_input.zone_polygon]
    return image
