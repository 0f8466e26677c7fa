from contextlib import suppress

import pytest
from hypothesis import given
from hypothesis import strategies as st
from PIL import ExifTags, Image

from watchpost.events.imaging import ImageInfo, InvalidImageError, inspect_image
from watchpost.events.renditions import render_full
from watchpost.events.tests.factories import encode_image

GRADIENT = Image.linear_gradient("L").resize((64, 48)).convert("RGB")


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "GIF", "BMP"])
def test_supported_format_is_recognized(image_format):
    assert inspect_image(encode_image(GRADIENT, image_format)) == ImageInfo(64, 48, image_format)


def test_size_is_that_of_the_upright_image():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    assert inspect_image(encode_image(GRADIENT, exif=exif)) == ImageInfo(48, 64, "JPEG")


@pytest.mark.parametrize("content", [b"", b"<svg/>", b"%!PS-Adobe-3.0 EPSF-3.0"])
def test_other_content_is_refused(content):
    with pytest.raises(InvalidImageError, match="is not one of JPEG"):
        inspect_image(content)


def test_truncated_image_is_refused():
    content = encode_image(Image.radial_gradient("L"))

    with pytest.raises(InvalidImageError, match="truncated"):
        inspect_image(content[: len(content) // 2])


def test_image_above_the_pixel_limit_is_refused_from_its_header():
    header = encode_image(Image.new("1", (10_000, 5_001)), "PNG")[:100]

    with pytest.raises(InvalidImageError, match="50 megapixels"):
        inspect_image(header)


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@given(image_format=st.sampled_from(["JPEG", "PNG", "WEBP"]), data=st.data())
def test_corrupt_image_is_either_refused_or_rendered(image_format, data):
    content = bytearray(encode_image(GRADIENT, image_format))
    content[data.draw(st.integers(0, len(content) - 1))] ^= data.draw(st.integers(1, 255))

    with suppress(InvalidImageError):
        inspect_image(bytes(content))
        assert inspect_image(render_full(bytes(content))).format == "JPEG"
