"""Requests that would exhaust memory are refused without allocating over MEMORY_CAP_BYTES."""

import base64
import json
import resource
import sys
import zlib
from contextlib import contextmanager

import psutil
import pytest
from PIL import Image, PngImagePlugin

from config.tests.tenants import CredentialKind
from watchpost.events.tests.factories import encode_image
from watchpost.ingest.hikvision.tests.builders import build_document

MIB = 1024**2
MEMORY_CAP_BYTES = 96 * MIB
NESTING_DEPTH = 100_000

pytestmark = pytest.mark.skipif(sys.platform != "linux", reason="Only Linux enforces RLIMIT_DATA.")


@contextmanager
def cap_memory():
    """Fail allocations, also those of C libraries, past MEMORY_CAP_BYTES above the current use."""
    soft_limit, hard_limit = resource.getrlimit(resource.RLIMIT_DATA)
    capped_limit = psutil.Process().memory_info().data + MEMORY_CAP_BYTES
    resource.setrlimit(resource.RLIMIT_DATA, (capped_limit, hard_limit))
    try:
        yield
    finally:
        resource.setrlimit(resource.RLIMIT_DATA, (soft_limit, hard_limit))


@pytest.fixture
def post_with_memory_cap(client, tenant):
    token = tenant.credentials[CredentialKind.SOURCE_TOKEN]

    def post_body(path, body):
        headers = {"Authorization": f"Bearer {token}"}
        with cap_memory():
            return client.post(path.format(token=token), body, "application/json", headers=headers)

    return post_body


def build_event_with_image(content):
    image = {"base64Data": base64.b64encode(content).decode()}
    return json.dumps({"type": "no_helmet", "images": [image]})


def get_error(response):
    return response.status_code, response.json()["errors"][0]["code"]


def test_allocation_above_the_cap_fails():
    with cap_memory(), pytest.raises(MemoryError):
        bytes(10 * MEMORY_CAP_BYTES)


@pytest.mark.parametrize("path", ["/auth/signin", "/events", "/hik/token"])
async def test_endless_body_is_refused(asgi_client, path):
    async def generate_chunks():
        while True:
            yield bytes(MIB)

    with cap_memory():
        response = await asgi_client.post(path, content=generate_chunks())

    assert get_error(response) == (413, "request_too_large")


def test_image_with_too_many_pixels_is_dropped(post_with_memory_cap):
    # 10 KB as a file, and 324 MB once decoded to RGB.
    png = encode_image(Image.new("1", (9000, 9000)), "PNG")

    response = post_with_memory_cap("/events", build_event_with_image(png))

    [warning] = response.json()["warnings"]
    assert "exceeds the limit of 50 megapixels" in warning


def test_image_with_expanding_metadata_is_dropped(post_with_memory_cap):
    metadata = PngImagePlugin.PngInfo()
    metadata.add(b"zTXt", b"Comment\0\0" + zlib.compress(bytes(MEMORY_CAP_BYTES + MIB), level=1))
    png = encode_image(Image.new("RGB", (8, 8)), "PNG", pnginfo=metadata)

    response = post_with_memory_cap("/events", build_event_with_image(png))

    [warning] = response.json()["warnings"]
    assert "Decompressed data too large" in warning


@pytest.mark.parametrize("encoding", ["utf-8", "utf-16"])
def test_xml_entity_expansion_is_refused(post_with_memory_cap, encoding):
    entities = "".join(f'<!ENTITY e{level + 1} "{f"&e{level};" * 10}">' for level in range(10))
    doctype = f'<!DOCTYPE alert [<!ENTITY e0 "text">{entities}]>'
    document = doctype + build_document(channelName="&e10;").decode()

    response = post_with_memory_cap("/hik/{token}", document.encode(encoding))

    assert "DOCTYPE declaration is not allowed" in response.text


def test_deeply_nested_xml_is_refused(post_with_memory_cap):
    response = post_with_memory_cap("/hik/{token}", "<a>" * NESTING_DEPTH + "</a>" * NESTING_DEPTH)

    assert get_error(response) == (400, "parse_error")


@pytest.mark.parametrize("path", ["/auth/signin", "/events", "/hik/{token}"])
def test_deeply_nested_json_is_refused(post_with_memory_cap, path):
    response = post_with_memory_cap(path, '{"a":' * NESTING_DEPTH + "0" + "}" * NESTING_DEPTH)

    assert get_error(response) == (400, "parse_error")


@pytest.mark.parametrize("path", ["/events", "/hik/{token}"])
def test_json_with_millions_of_values_is_refused(post_with_memory_cap, path):
    # 12 MB as text, and about 290 MB once parsed.
    response = post_with_memory_cap(path, '{"images":[' + "{}," * 4_000_000 + "{}]}")

    assert get_error(response) == (400, "parse_error")
