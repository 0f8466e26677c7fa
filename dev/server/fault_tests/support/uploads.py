"""The upload requests of the app and of the analysis website."""

import hashlib
import random
from collections.abc import Iterator
from contextlib import closing, contextmanager
from dataclasses import dataclass
from http.client import HTTPConnection
from typing import Any

import httpx

from fault_tests.support.http import TIMEOUT_SECONDS, client
from local_stack import LocalStack, Member

PART_SIZE_BYTES = 16 * 1024**2
# More than the sockets buffer, so the server is writing the part by the time these are sent.
PARTIAL_SIZE_BYTES = 12 * 1024**2

_random = random.Random(0)  # noqa: S311 (not a secret)
PARTS = {
    1: _random.randbytes(PART_SIZE_BYTES),
    2: _random.randbytes(PART_SIZE_BYTES),
    3: _random.randbytes(100_000),
}
VIDEO_SHA256 = hashlib.sha256(b"".join(PARTS.values())).hexdigest()


@dataclass(frozen=True)
class PartialRequest:
    connection: HTTPConnection
    remainder: bytes

    def send_remainder(self) -> int:
        """Finish the request and return the response's status code."""
        self.connection.send(self.remainder)
        return self.connection.getresponse().status


@dataclass(frozen=True)
class Upload:
    """An upload of PARTS, with all requests sent to server_url."""

    server_url: str
    member: Member
    id: str

    @property
    def url(self) -> str:
        return f"{self.server_url}/uploads/{self.id}"

    def get_status(self) -> dict[str, Any]:
        response = client.get(self.url, headers=self.member.headers)
        status: dict[str, Any] = response.raise_for_status().json()
        return status

    def put_part(self, part_number: int) -> httpx.Response:
        url = f"{self.url}/parts/{part_number}"
        return client.put(url, content=PARTS[part_number], headers=self.member.headers)

    def store_parts(self, *part_numbers: int) -> None:
        for part_number in part_numbers:
            self.put_part(part_number).raise_for_status()

    @contextmanager
    def start_part(self, part_number: int, content: bytes) -> Iterator[PartialRequest]:
        """Send the first PARTIAL_SIZE_BYTES of content, and disconnect after the block."""
        url = httpx.URL(f"{self.url}/parts/{part_number}")
        headers = {**self.member.headers, "Content-Length": str(len(content))}
        with closing(HTTPConnection(url.host, url.port, timeout=TIMEOUT_SECONDS)) as connection:
            connection.request("PUT", url.path, content[:PARTIAL_SIZE_BYTES], headers)
            yield PartialRequest(connection, content[PARTIAL_SIZE_BYTES:])

    def resume_transfer(self) -> None:
        """Send the parts that the server does not list, and complete the upload."""
        self.store_parts(*sorted(PARTS.keys() - self.get_status()["partsDone"]))
        client.post(f"{self.url}/complete", headers=self.member.headers).raise_for_status()

    def delete(self) -> None:
        client.delete(self.url, headers=self.member.headers).raise_for_status()


def create_upload(server_url: str, member: Member) -> Upload:
    size_bytes = sum(map(len, PARTS.values()))
    fields = {"fileName": "yard.mp4", "mimeType": "video/mp4", "sizeBytes": size_bytes}
    response = client.post(f"{server_url}/uploads", json=fields, headers=member.headers)
    return Upload(server_url, member, response.raise_for_status().json()["remoteUploadId"])


def download_video_sha256(stack: LocalStack, upload: Upload) -> str:
    headers = {"Authorization": f"Bearer {stack.environment['ANALYSIS_SERVICE_TOKEN']}"}
    page = client.get(f"{stack.url}/analysis/uploads", headers=headers).raise_for_status().json()
    [url] = [video["downloadUrl"] for video in page["results"] if video["id"] == upload.id]
    return hashlib.sha256(client.get(url).raise_for_status().content).hexdigest()
