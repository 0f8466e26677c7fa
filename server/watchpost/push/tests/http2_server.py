"""A loopback HTTP/2 server over TLS, on which the fake gateways run."""

import asyncio
import json
import ssl
from dataclasses import dataclass, field

from h2.config import H2Configuration
from h2.connection import H2Connection
from h2.events import DataReceived, RequestReceived, StreamEnded

# A handler returns this instead of a Response to end the connection.
GOAWAY = object()


@dataclass
class Request:
    headers: dict
    content: bytes = b""

    @property
    def body(self):
        return json.loads(self.content)


@dataclass
class Response:
    status_code: int
    body: dict | str = ""
    headers: dict = field(default_factory=dict)


class Http2Server:
    """Responds to each stream with `await handle_request(request)`."""

    def __init__(self, handle_request):
        self.handle_request = handle_request
        self.transports = []

    async def start(self, certificate):
        ssl_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
        ssl_context.set_alpn_protocols(["h2"])
        certificate.configure_cert(ssl_context)
        self._listener = await asyncio.get_running_loop().create_server(
            lambda: Http2Protocol(self), "127.0.0.1", 0, ssl=ssl_context
        )
        self.url = f"https://127.0.0.1:{self._listener.sockets[0].getsockname()[1]}"

    async def close_connections(self):
        for transport in self.transports:
            transport.abort()

    async def stop(self):
        self._listener.close()
        await self.close_connections()


class Http2Protocol(asyncio.Protocol):
    def __init__(self, server):
        self._server = server
        self._connection = H2Connection(H2Configuration(client_side=False, header_encoding="utf-8"))
        self._requests = {}
        self._tasks = []

    def connection_made(self, transport):
        self._transport = transport
        self._server.transports.append(transport)
        self._connection.initiate_connection()
        self._flush_frames()

    def connection_lost(self, exc):
        for task in self._tasks:
            task.cancel()

    def data_received(self, data):
        for event in self._connection.receive_data(data):
            if isinstance(event, RequestReceived):
                self._requests[event.stream_id] = Request(dict(event.headers))
            elif isinstance(event, DataReceived):
                self._requests[event.stream_id].content += event.data
                self._connection.acknowledge_received_data(
                    event.flow_controlled_length, event.stream_id
                )
            elif isinstance(event, StreamEnded):
                self._tasks.append(asyncio.create_task(self._send_response(event.stream_id)))
        self._flush_frames()

    async def _send_response(self, stream_id):
        response = await self._server.handle_request(self._requests.pop(stream_id))
        if response is GOAWAY:
            self._connection.close_connection()
            self._flush_frames()
            self._transport.close()
            return
        text = response.body if isinstance(response.body, str) else json.dumps(response.body)
        headers = {":status": str(response.status_code), **response.headers}
        self._connection.send_headers(stream_id, list(headers.items()))
        self._connection.send_data(stream_id, text.encode(), end_stream=True)
        self._flush_frames()

    def _flush_frames(self):
        self._transport.write(self._connection.data_to_send())
