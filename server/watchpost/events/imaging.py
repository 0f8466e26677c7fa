"""Decodes the images that sources attach."""

import io
from dataclasses import dataclass
from threading import BoundedSemaphore

from PIL import ExifTags, Image, ImageCms, ImageOps, UnidentifiedImageError

SUPPORTED_FORMATS = ("JPEG", "PNG", "WEBP", "GIF", "BMP")
MAX_MEGAPIXELS = 50
PIXEL_LIMIT_REASON = f"exceeds the limit of {MAX_MEGAPIXELS} megapixels"
# The EXIF orientations that swap width and height.
TRANSPOSING_ORIENTATIONS = (5, 6, 7, 8)

# Bounds the server's memory: only JPEG decodes at a reduced scale, and a small PNG file of
# MAX_MEGAPIXELS takes hundreds of megabytes.
_inspection_semaphore = BoundedSemaphore(4)


class InvalidImageError(ValueError):
    """The content cannot be used as an image; the message gives the reason."""


@dataclass(frozen=True)
class ImageInfo:
    """The upright size and the Pillow format name of an image."""

    width: int
    height: int
    format: str


def inspect_image(content: bytes) -> ImageInfo:
    """Check that content decodes within the limits, or raise InvalidImageError."""
    try:
        with _inspection_semaphore, open_image(content) as image:
            if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
                raise Image.DecompressionBombError
            width, height = get_upright_size(image)
            # Only decoding reveals a truncated file. The smallest scale is the fastest.
            decode_image(image, min_scale=0)
            return ImageInfo(width=width, height=height, format=str(image.format))
    except Image.DecompressionBombError as error:
        raise InvalidImageError(PIXEL_LIMIT_REASON) from error
    except UnidentifiedImageError as error:
        raise InvalidImageError(f"is not one of {', '.join(SUPPORTED_FORMATS)}") from error
    except Exception as error:
        # Pillow's decoders have no common exception type for a corrupt file.
        raise InvalidImageError(f"cannot be decoded: {error}") from error


def open_image(content: bytes) -> Image.Image:
    """Read the header of content; the pixels are decoded on first use."""
    return Image.open(io.BytesIO(content), formats=SUPPORTED_FORMATS)


def get_upright_size(image: Image.Image) -> tuple[int, int]:
    if image.getexif().get(ExifTags.Base.Orientation) in TRANSPOSING_ORIENTATIONS:
        return image.height, image.width
    return image.size


def decode_image(image: Image.Image, *, min_scale: float) -> Image.Image:
    """Return the upright sRGB pixels of an opened image, at min_scale of its size or larger."""
    image.draft(None, scale_size(image.size, min_scale))
    ImageOps.exif_transpose(image, in_place=True)
    return _convert_to_srgb(_convert_to_opaque_8_bit(image), image.info.get("icc_profile"))


def scale_size(size: tuple[float, float], scale: float) -> tuple[int, int]:
    return max(1, round(size[0] * scale)), max(1, round(size[1] * scale))


def _convert_to_opaque_8_bit(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # convert() would clip a thermal camera's 16-bit values instead of scaling them.
        return image.point(lambda value: value / 256).convert("L")
    if image.has_transparency_data:
        foreground = image if image.mode == "RGBA" else image.convert("RGBA")
        background = Image.new("RGB", image.size, "white")
        background.paste(foreground, mask=foreground)
        return background
    return image if image.mode in ("RGB", "L", "CMYK") else image.convert("RGB")


def _convert_to_srgb(image: Image.Image, icc_profile: bytes | None) -> Image.Image:
    if not icc_profile:
        # convert() would copy an image that is already RGB.
        return image if image.mode == "RGB" else image.convert("RGB")
    try:
        transform = ImageCms.buildTransform(
            io.BytesIO(icc_profile), ImageCms.createProfile("sRGB"), image.mode, "RGB"
        )
    except ImageCms.PyCMSError:
        # Browsers also ignore a corrupt profile, or one for another color space.
        return image.convert("RGB")
    return transform.apply(image)
