import errno
import logging
from collections.abc import Iterable
from datetime import timedelta
from threading import BoundedSemaphore
from uuid import UUID, uuid4

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.utils import timezone

from watchpost.core.database import release_connection
from watchpost.events import renditions
from watchpost.events.imaging import ImageInfo
from watchpost.events.models import Event, EventImage, Severity
from watchpost.events.renditions import Box, Rendition
from watchpost.events.signals import expired_events_deleted
from watchpost.sites.models import Site

logger = logging.getLogger(__name__)

OUTLINE_COLORS: dict[str, str] = {
    Severity.CRITICAL: "#FF4D61",
    Severity.WARNING: "#FFB020",
    Severity.INFO: "#E6E9F2",
}
DELETION_BATCH_SIZE = 200

# Bounds the server's memory when many clients request renditions before a worker has stored them.
_on_demand_rendering_semaphore = BoundedSemaphore(4)


def store_original(*, content: bytes, info: ImageInfo) -> EventImage:
    """Store an inspected image and return its unsaved row, which has no event yet."""
    width, height = renditions.get_fitted_size((info.width, info.height), renditions.FULL_EDGE_PX)
    file_name = _save_file(content, directory="originals", extension=info.format.lower())
    return EventImage(original=file_name, width=width, height=height)


def delete_image_files(images: Iterable[EventImage]) -> None:
    for image in images:
        for file in (image.original, image.full, image.preview, image.thumbnail):
            if file.name:
                default_storage.delete(file.name)


def ensure_rendition(*, image: EventImage, rendition: Rendition) -> None:
    """Render and store the rendition unless image already has it."""
    if not getattr(image, rendition):
        _create_rendition(image, rendition)


def ensure_event_renditions(*, event_id: UUID) -> None:
    """Render all missing renditions of an event, in the order in which the app shows them."""
    images = EventImage.objects.filter(event_id=event_id).select_related("event")
    for rendition in (Rendition.THUMBNAIL, Rendition.PREVIEW, Rendition.FULL):
        # A new query per rendition sees what the push task has rendered in the meantime.
        for image in images.all():
            ensure_rendition(image=image, rendition=rendition)


def read_rendition(*, image_id: UUID, rendition: Rendition) -> bytes:
    """Return the rendition's JPEG, rendering it when it is not in the storage."""
    images = EventImage.objects.select_related("event")
    if jpeg := _read_stored_rendition(images.get(id=image_id), rendition):
        return jpeg
    release_connection()
    with _on_demand_rendering_semaphore:
        # Another request may have rendered it while this one waited.
        image = images.get(id=image_id)
        return _read_stored_rendition(image, rendition) or _create_rendition(image, rendition)


def delete_expired_events() -> None:
    """Delete the events that were received before their site's retention period."""
    for site in Site.objects.all():
        if site.retention_days is None:
            continue
        # occurred_at is the camera's clock, which can be years behind.
        cutoff = timezone.now() - timedelta(days=site.retention_days)
        expired_ids = site.events.filter(received_at__lt=cutoff).values_list("id", flat=True)
        if not expired_ids.exists():
            continue
        while batch_ids := list(expired_ids[:DELETION_BATCH_SIZE]):
            Event.objects.filter(id__in=batch_ids).delete()
        expired_events_deleted.send(Event, site_id=site.id)


def _read_stored_rendition(image: EventImage, rendition: Rendition) -> bytes | None:
    file_name = getattr(image, rendition).name
    try:
        return _read_file(file_name) if file_name else None
    except FileNotFoundError:
        return None


def _create_rendition(image: EventImage, rendition: Rendition) -> bytes:
    """Render without a lock: each caller writes its own file, and the first to finish keeps it."""
    jpeg = _render_image(image, rendition)
    try:
        file_name = _save_file(jpeg, directory="renditions", extension="jpg")
    except OSError as error:
        # A full disk must not hide an image whose original is readable.
        logger.error("rendition=%s of image_id=%s was not stored: %s", rendition, image.id, error)
        return jpeg
    field_name = rendition.value
    unchanged_row = EventImage.objects.filter(
        id=image.id, **{field_name: getattr(image, field_name).name or ""}
    )
    if unchanged_row.update(**{field_name: file_name}):
        setattr(image, field_name, file_name)
    else:
        default_storage.delete(file_name)
    return jpeg


def _render_image(image: EventImage, rendition: Rendition) -> bytes:
    content = _read_file(str(image.original))
    subject = Box(**image.detections[0]["box"]) if image.detections else None
    match rendition:
        case Rendition.FULL:
            return renditions.render_full(content)
        case Rendition.PREVIEW:
            color = OUTLINE_COLORS[image.event.severity]
            return renditions.render_preview(content, subject=subject, outline_color=color)
        case Rendition.THUMBNAIL:
            return renditions.render_thumbnail(content, subject=subject)


def _read_file(file_name: str) -> bytes:
    # Neither a slow storage nor the rendering that follows may exhaust the connection pool.
    release_connection()
    with default_storage.open(file_name) as file:
        content: bytes = file.read()
    return content


def _save_file(content: bytes, *, directory: str, extension: str) -> str:
    key = uuid4().hex
    file_name = f"images/{directory}/{key[:2]}/{key}.{extension}"
    try:
        return default_storage.save(file_name, ContentFile(content))
    except OSError as error:
        if error.errno in {errno.ENOSPC, errno.EDQUOT}:
            # FileSystemStorage leaves the truncated file behind.
            default_storage.delete(file_name)
        raise
