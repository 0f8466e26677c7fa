import asyncio
import time

import pytest

from watchpost.analysis.authentication import DOWNLOAD_URL_LIFETIME, build_download_url
from watchpost.uploads.storage.base import BLOCK_SIZE_BYTES
from watchpost.uploads.tests.helpers import upload_video

CONTENT = b"0123456789"


@pytest.fixture
def download_url(website_client, user):
    upload_video(user, CONTENT)
    return website_client.get("/analysis/uploads").json()["results"][0]["downloadUrl"]


def read_blocks(response):
    async def collect_blocks():
        return [block async for block in response.streaming_content]

    return asyncio.run(collect_blocks())


def test_download_url_returns_the_video_without_a_header(client, download_url):
    response = client.get(download_url)

    assert (response["Content-Type"], response["Content-Length"]) == ("video/mp4", "10")
    assert read_blocks(response) == [CONTENT]


def test_large_video_is_streamed_in_blocks(client, user):
    upload = upload_video(user, bytes(2 * BLOCK_SIZE_BYTES + 1))

    blocks = read_blocks(client.get(build_download_url(upload.id)))

    assert [len(block) for block in blocks] == [BLOCK_SIZE_BYTES, BLOCK_SIZE_BYTES, 1]


def test_head_request_reads_no_bytes(client, download_url):
    response = client.head(download_url)

    assert (response["Content-Length"], response.streaming) == ("10", False)


@pytest.mark.parametrize(
    ("header", "content_range", "expected_content"),
    [
        ("bytes=0-0", "bytes 0-0/10", b"0"),
        ("bytes=2-4", "bytes 2-4/10", b"234"),
        ("bytes=7-", "bytes 7-9/10", b"789"),
        ("bytes=8-100", "bytes 8-9/10", b"89"),
        ("bytes=-2", "bytes 8-9/10", b"89"),
        ("bytes=-100", "bytes 0-9/10", CONTENT),
    ],
)
def test_range_selects_bytes(client, download_url, header, content_range, expected_content):
    response = client.get(download_url, headers={"Range": header})

    assert (response.status_code, response["Content-Range"]) == (206, content_range)
    assert read_blocks(response) == [expected_content]


@pytest.mark.parametrize("header", ["bytes=10-", "bytes=5-2", "bytes=-0"])
def test_unsatisfiable_range_is_refused_with_the_size(client, download_url, header):
    response = client.get(download_url, headers={"Range": header})

    assert (response.status_code, response["Content-Range"]) == (416, "bytes */10")


@pytest.mark.parametrize("header", ["bytes=0-1,4-5", "frames=0-1"])
def test_unsupported_range_returns_the_whole_video(client, download_url, header):
    response = client.get(download_url, headers={"Range": header})

    assert (response.status_code, read_blocks(response)) == (200, [CONTENT])


def test_file_name_cannot_add_a_path_or_a_header(client, user):
    upload = upload_video(user, file_name='../a"b\r\n.mp4')

    response = client.get(build_download_url(upload.id))

    assert response["Content-Disposition"] == r'attachment; filename=".._a\"b__.mp4"'


def test_signature_is_refused_for_another_video(client, user):
    upload, other_upload = upload_video(user), upload_video(user)

    altered_url = build_download_url(upload.id).replace(str(upload.id), str(other_upload.id))

    assert client.get(altered_url).status_code == 403


def test_download_url_expires(client, download_url, monkeypatch):
    later_time = time.time() + DOWNLOAD_URL_LIFETIME.total_seconds() + 1
    monkeypatch.setattr(time, "time", lambda: later_time)

    assert client.get(download_url).status_code == 403


def test_replacing_the_service_token_revokes_download_urls(client, download_url, settings):
    settings.ANALYSIS_SERVICE_TOKEN = "replacement"

    assert client.get(download_url).status_code == 403
