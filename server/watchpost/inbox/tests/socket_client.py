import json

from asgiref.testing import ApplicationCommunicator

from config.asgi import application

TIMEOUT_SECONDS = 10


class SocketClient(ApplicationCommunicator):
    """A WebSocket client of the ASGI application. channels.testing would require daphne."""

    def __init__(self, path="/ws"):
        super().__init__(application, {"type": "websocket", "path": path, "headers": []})

    async def connect(self):
        """Return whether the handshake was accepted."""
        await self.send_input({"type": "websocket.connect"})
        return (await self.receive_output(TIMEOUT_SECONDS))["type"] == "websocket.accept"

    async def disconnect(self):
        await self.send_input({"type": "websocket.disconnect", "code": 1000})
        await self.wait(TIMEOUT_SECONDS)

    async def send_text(self, text):
        await self.send_input({"type": "websocket.receive", "text": text})

    async def send_frame(self, **frame):
        await self.send_text(json.dumps(frame))

    async def receive_frame(self):
        return json.loads((await self.receive_output(TIMEOUT_SECONDS))["text"])

    async def receive_close_code(self):
        return (await self.receive_output(TIMEOUT_SECONDS))["code"]
