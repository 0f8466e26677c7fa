import io
import random
from functools import partial

import pytest
from hypothesis import given
from hypothesis import strategies as st
from PIL import ExifTags, Image, ImageCms

from watchpost.events.renditions import (
    PREVIEW_TARGET_BYTES,
    Box,
    get_thumbnail_crop,
    render_full,
    render_preview,
    render_thumbnail,
)
from watchpost.events.tests.factories import build_jpeg, encode_image

RED = pytest.approx((255, 0, 0), abs=40)
BLUE = pytest.approx((0, 0, 255), abs=40)
SRGB_PROFILE = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()

parametrize_renderers = pytest.mark.parametrize(
    "render",
    [
        pytest.param(render_full, id="full"),
        pytest.param(partial(render_preview, subject=None, outline_color="red"), id="preview"),
        pytest.param(partial(render_thumbnail, subject=None), id="thumbnail"),
    ],
)


def open_jpeg(content):
    return Image.open(io.BytesIO(content), formats=["JPEG"])


@st.composite
def generate_boxes(draw):
    x, y = draw(st.floats(0, 1)), draw(st.floats(0, 1))
    return Box(x, y, draw(st.floats(0, 1 - x)), draw(st.floats(0, 1 - y)))


@parametrize_renderers
def test_rendition_is_upright(render):
    sideways_image = Image.new("RGB", (200, 300), "blue")
    sideways_image.paste("red", (0, 150, 100, 300))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    rendition = open_jpeg(render(encode_image(sideways_image, exif=exif)))

    assert rendition.getpixel((10, 10)) == RED


@parametrize_renderers
def test_rendition_has_no_metadata(render):
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitudeRef] = "N"
    metadata = {"exif": exif, "icc_profile": SRGB_PROFILE, "comment": "serial 7", "xmp": b"<x/>"}

    rendition = open_jpeg(render(encode_image(Image.new("RGB", (60, 40)), **metadata)))

    assert [segment_name for segment_name, _ in rendition.applist] == ["APP0"]


def test_colors_are_converted_from_the_embedded_profile():
    # Exchanging two tag names gives a profile whose red primary is blue.
    swapped_profile = (
        SRGB_PROFILE.replace(b"rXYZ", b"tmp_").replace(b"bXYZ", b"rXYZ").replace(b"tmp_", b"bXYZ")
    )
    content = encode_image(Image.new("RGB", (8, 8), "red"), icc_profile=swapped_profile)

    assert open_jpeg(render_full(content)).getpixel((4, 4)) == BLUE


def test_corrupt_profile_is_ignored():
    content = encode_image(Image.new("RGB", (8, 8), "red"), icc_profile=b"corrupt")

    assert open_jpeg(render_full(content)).getpixel((4, 4)) == RED


@pytest.mark.parametrize(
    ("mode", "color", "image_format", "expected_color"),
    [
        ("CMYK", (0, 255, 255, 0), "JPEG", (255, 0, 0)),
        ("RGBA", (0, 0, 0, 0), "PNG", (255, 255, 255)),
        ("I;16", 32_768, "PNG", (128, 128, 128)),
        ("P", (0, 0, 255), "PNG", (0, 0, 255)),
    ],
)
def test_color_mode_becomes_rgb(mode, color, image_format, expected_color):
    content = encode_image(Image.new(mode, (8, 8), color), image_format)

    assert open_jpeg(render_full(content)).getpixel((4, 4)) == pytest.approx(expected_color, abs=5)


@pytest.mark.parametrize(
    ("size", "expected_size"), [((7680, 200), (3840, 100)), ((640, 360), (640, 360))]
)
def test_full_rendition_is_reduced_but_never_enlarged(size, expected_size):
    assert open_jpeg(render_full(build_jpeg(size))).size == expected_size


def test_preview_outlines_the_subject_without_covering_it():
    content = build_jpeg((1920, 1080), "black")

    preview = render_preview(content, subject=Box(0.5, 0.25, 0.25, 0.5), outline_color="white")

    brightness = open_jpeg(preview).convert("L")
    assert [brightness.getpixel((x, 270)) > 128 for x in (470, 478, 484)] == [False, True, False]


def test_preview_of_a_detailed_image_meets_the_target_size():
    noise = Image.frombytes("L", (160, 90), random.Random(1).randbytes(160 * 90))

    preview = render_preview(
        encode_image(noise.resize((1920, 1080))), subject=None, outline_color=""
    )

    assert len(preview) <= PREVIEW_TARGET_BYTES


def test_thumbnail_is_filled_by_a_small_subject():
    frame = Image.new("RGB", (2000, 1000), "blue")
    frame.paste("red", (1600, 700, 1700, 800))

    thumbnail = render_thumbnail(encode_image(frame), subject=Box(0.8, 0.7, 0.05, 0.1))

    column = [open_jpeg(thumbnail).getpixel((180, y)) for y in (10, 45, 195, 230)]
    assert column == [BLUE, RED, RED, BLUE]


def test_crop_keeps_the_top_of_a_subject_that_does_not_fit():
    assert get_thumbnail_crop((720, 1280), Box(0.3, 0.1, 0.4, 0.85)).y == pytest.approx(0.1)


@given(size=st.tuples(st.integers(1, 1200), st.integers(1, 1200)), subject=generate_boxes())
def test_any_frame_and_subject_give_a_3_to_2_thumbnail(size, subject):
    assert open_jpeg(render_thumbnail(build_jpeg(size), subject=subject)).size == (360, 240)


@given(size=st.tuples(st.integers(1, 1200), st.integers(1, 1200)), subject=generate_boxes())
def test_any_frame_and_subject_give_a_preview(size, subject):
    preview = render_preview(build_jpeg(size), subject=subject, outline_color="red")

    assert max(open_jpeg(preview).size) == min(960, max(size))
