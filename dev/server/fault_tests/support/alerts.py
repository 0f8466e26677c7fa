"""The HTTP and WebSocket requests of an event source and of the app."""

import io
import json
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from http import HTTPStatus
from typing import Any

import httpx
from PIL import Image
from websockets.sync.client import ClientConnection, connect

from fault_tests.support.http import TIMEOUT_SECONDS, client
from local_stack import Member, PushGateway, Site

Message = dict[str, Any]


@dataclass(frozen=True)
class SampleEvent:
    """An event whose externalId, title and image size are unique to its index."""

    index: int = 0

    @property
    def title(self) -> str:
        return f"Event {self.index}"

    @property
    def image_size(self) -> tuple[int, int]:
        return 160 + self.index % 40, 90 + self.index // 40


def post_event(server_url: str, site: Site, event: SampleEvent) -> httpx.Response:
    image = io.BytesIO()
    Image.new("RGB", event.image_size, "gray").save(image, "JPEG")
    fields = {"type": "no_helmet", "externalId": str(event.index), "title": event.title}
    return client.post(
        f"{server_url}/events",
        headers=site.source_headers,
        data={"event": json.dumps(fields)},
        files={"images": image.getvalue()},
    )


def list_messages(server_url: str, member: Member) -> list[Message]:
    """Return the messages of all pages of the member's Inbox."""
    messages: list[Message] = []
    query = {"limit": "100"}
    while True:
        response = client.get(f"{server_url}/messages", params=query, headers=member.headers)
        page = response.raise_for_status().json()
        messages += page["results"]
        if page["nextCursor"] is None:
            return messages
        query["cursor"] = page["nextCursor"]


def download_image_size(url: str) -> tuple[int, int]:
    """Download and decode an image, and return its size."""
    image = Image.open(io.BytesIO(client.get(url).raise_for_status().content))
    image.load()
    return image.size


def list_accepted_message_ids(gateway: PushGateway, push_token: str) -> list[str]:
    """Return the message id of each push that gateway accepted for push_token."""
    return [
        push.payload["messageId"]
        for push in gateway.pushes
        if push.push_token == push_token and push.status_code == HTTPStatus.OK
    ]


@contextmanager
def connect_websocket(server_url: str, member: Member) -> Iterator[ClientConnection]:
    url = httpx.URL(server_url, scheme="ws", path="/ws")
    with connect(str(url), proxy=None, open_timeout=TIMEOUT_SECONDS) as websocket:
        websocket.send(json.dumps({"type": "authenticate", "accessToken": member.access_token}))
        assert receive_frame(websocket) == {"type": "ready"}
        yield websocket


def receive_frame(websocket: ClientConnection) -> dict[str, Any]:
    frame: dict[str, Any] = json.loads(websocket.recv(TIMEOUT_SECONDS))
    return frame
