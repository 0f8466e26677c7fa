"""A stand-in for the login and snapshot routes of Frigate's HTTP API, on a loopback port."""

import json
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer

from watchpost.events.tests.factories import build_jpeg

CREDENTIALS = {"user": "viewer", "password": "frigate-password"}


class FakeFrigate(ThreadingHTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), RequestHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.requested_paths = []
        self.required_token = None
        self.snapshot_status = 200
        self.snapshot_headers = {}
        self.snapshot_content = build_jpeg((640, 360))


class RequestHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        frigate = self.server
        token = frigate.required_token
        if token and self.headers["Authorization"] != f"Bearer {token}":
            self.write_response(401, {})
            return
        self.write_response(
            frigate.snapshot_status, frigate.snapshot_headers, frigate.snapshot_content
        )

    def do_POST(self):
        credentials = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        if self.path != "/api/login" or credentials != CREDENTIALS:
            self.write_response(401, {})
            return
        cookie = f"frigate_token={self.server.required_token}; HttpOnly; Path=/; Secure"
        self.write_response(200, {"Set-Cookie": cookie})

    def write_response(self, status, headers, content=b""):
        self.send_response(status)
        for name, value in {**headers, "Content-Length": len(content)}.items():
            self.send_header(name, value)
        self.end_headers()
        self.wfile.write(content)

    def log_request(self, *args):
        self.server.requested_paths.append(self.path)
