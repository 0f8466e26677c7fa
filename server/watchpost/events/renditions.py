"""Renders the JPEGs that clients receive: upright, in sRGB and without metadata."""

import io
from enum import StrEnum
from typing import NamedTuple

from PIL import Image, ImageDraw

from watchpost.events.imaging import decode_image, get_upright_size, open_image, scale_size

FULL_EDGE_PX = 3840
FULL_QUALITY = 88

PREVIEW_EDGE_PX = 960
PREVIEW_TARGET_BYTES = 64_000
PREVIEW_QUALITIES = (75, 60, 45, 35)
OUTLINE_WIDTH_PX = 5
OUTLINE_RADIUS_PX = 12

THUMBNAIL_WIDTH_PX = 360
THUMBNAIL_ASPECT_RATIO = 3 / 2
THUMBNAIL_QUALITY = 80
# The crop's size relative to its subject, and the width below which it would be too blurred.
CROP_MARGIN_FACTOR = 1.35
MIN_CROP_WIDTH_PX = 150


class Rendition(StrEnum):
    FULL = "full"
    PREVIEW = "preview"
    THUMBNAIL = "thumbnail"


class Box(NamedTuple):
    """A rectangle in coordinates from 0 to 1, from the top left of the upright image."""

    x: float
    y: float
    width: float
    height: float

    def to_pixels(self, size: tuple[int, int]) -> tuple[float, float, float, float]:
        """Return left, top, right and bottom in an image of the given size."""
        right, bottom = min(1, self.x + self.width), min(1, self.y + self.height)
        return self.x * size[0], self.y * size[1], right * size[0], bottom * size[1]


def get_fitted_size(size: tuple[int, int], max_edge_px: int) -> tuple[int, int]:
    return scale_size(size, min(1, max_edge_px / max(size)))


def render_full(content: bytes) -> bytes:
    # At this size, optimizing doubles the encoding time to save 2% of the bytes.
    return _encode_jpeg(_decode_fitted(content, FULL_EDGE_PX), quality=FULL_QUALITY, optimize=False)


def render_preview(content: bytes, *, subject: Box | None, outline_color: str) -> bytes:
    """Outline the subject, and encode at the highest quality that meets the target size."""
    image = _decode_fitted(content, PREVIEW_EDGE_PX)
    if subject:
        _draw_outline(image, subject, outline_color)
    for quality in PREVIEW_QUALITIES:
        jpeg = _encode_jpeg(image, quality=quality)
        if len(jpeg) <= PREVIEW_TARGET_BYTES:
            break
    return jpeg


def render_thumbnail(content: bytes, *, subject: Box | None) -> bytes:
    original = open_image(content)
    width, height = get_upright_size(original)
    crop = get_thumbnail_crop((width, height), subject)
    scale = THUMBNAIL_WIDTH_PX / (crop.width * width)
    image = decode_image(original, min_scale=min(1, scale))
    thumbnail = image.resize(
        scale_size((crop.width * width, crop.height * height), scale),
        Image.Resampling.LANCZOS,
        box=crop.to_pixels(image.size),
    )
    return _encode_jpeg(thumbnail, quality=THUMBNAIL_QUALITY)


def get_thumbnail_crop(size: tuple[int, int], subject: Box | None) -> Box:
    """Return the 3:2 area around subject; without one, the largest centered 3:2 area."""
    width, height = size
    crop_width_px = min(width, height * THUMBNAIL_ASPECT_RATIO)
    if subject:
        enclosing_px = max(subject.width * width, subject.height * height * THUMBNAIL_ASPECT_RATIO)
        padded_px = max(MIN_CROP_WIDTH_PX, enclosing_px * CROP_MARGIN_FACTOR)
        crop_width_px = min(crop_width_px, padded_px)
    crop_width = crop_width_px / width
    crop_height = crop_width_px / THUMBNAIL_ASPECT_RATIO / height

    center_x = center_y = 0.5
    if subject:
        center_x = subject.x + subject.width / 2
        # A person who is taller than the crop keeps the head.
        center_y = subject.y + min(subject.height, crop_height) / 2
    return Box(
        x=max(0, min(center_x - crop_width / 2, 1 - crop_width)),
        y=max(0, min(center_y - crop_height / 2, 1 - crop_height)),
        width=crop_width,
        height=crop_height,
    )


def _decode_fitted(content: bytes, max_edge_px: int) -> Image.Image:
    original = open_image(content)
    size = get_fitted_size(get_upright_size(original), max_edge_px)
    image = decode_image(original, min_scale=max(size) / max(original.size))
    return image.resize(size, Image.Resampling.LANCZOS)


def _draw_outline(image: Image.Image, subject: Box, color: str) -> None:
    scale = max(image.size) / PREVIEW_EDGE_PX
    line_width = max(1, round(OUTLINE_WIDTH_PX * scale))
    left, top, right, bottom = map(round, subject.to_pixels(image.size))
    # The line lies outside the box, where the frame allows, so that it covers no small subject.
    bounds = (
        max(0, left - line_width),
        max(0, top - line_width),
        min(image.width - 1, right + line_width),
        min(image.height - 1, bottom + line_width),
    )
    radius = min(OUTLINE_RADIUS_PX * scale, (right - left) / 4, (bottom - top) / 4)
    ImageDraw.Draw(image).rounded_rectangle(bounds, int(radius), outline=color, width=line_width)


def _encode_jpeg(image: Image.Image, *, quality: int, optimize: bool = True) -> bytes:
    # Pillow would copy the original's comment from info.
    image.info.clear()
    output = io.BytesIO()
    image.save(output, "JPEG", quality=quality, optimize=optimize)
    return output.getvalue()
