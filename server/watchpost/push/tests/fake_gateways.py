"""Fake APNs and FCM gateways that check authentication and payload as their vendors document."""

import asyncio
import json
import time
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from urllib.parse import parse_qs

import jwt

from watchpost.push.tests.http2_server import Http2Server, Response

APNS_KEY_ID = "KEY1234567"
APNS_TEAM_ID = "TEAM123456"
APNS_TOPIC = "app.watchpost"
FCM_PROJECT_ID = "watchpost-test"
FCM_CLIENT_EMAIL = "push@watchpost-test.example"
# The gateways never respond to a request that contains this token.
UNRESPONSIVE_TOKEN = "unresponsive-token"


def build_apns_error(status_code, reason):
    return Response(status_code, {"reason": reason})


def build_fcm_error(status_code, status, error_code=None, headers=None):
    detail_type = "type.googleapis.com/google.firebase.fcm.v1.FcmError"
    details = [{"@type": detail_type, "errorCode": error_code}] if error_code else []
    error = {"code": status_code, "message": "Refused.", "status": status, "details": details}
    return Response(status_code, {"error": error}, headers or {})


class FakeGateway:
    def __init__(self):
        self.server = Http2Server(self._handle_request)
        self.requests = []
        # Returned in order to valid requests, after which each valid request succeeds.
        self.scripted_responses = []
        self.delay_seconds = 0

    async def _handle_request(self, request):
        self.requests.append(request)
        if UNRESPONSIVE_TOKEN in request.headers[":path"] + request.content.decode():
            await asyncio.Event().wait()
        await asyncio.sleep(self.delay_seconds)
        if error_response := self.validate_request(request):
            return error_response
        return self.scripted_responses.pop(0) if self.scripted_responses else Response(200)


class FakeApnsGateway(FakeGateway):
    def __init__(self, public_key):
        super().__init__()
        self.public_key = jwt.Key.load(public_key, "ES256")

    def validate_request(self, request):
        token = request.headers["authorization"].removeprefix("bearer ")
        try:
            claims = jwt.decode(token, self.public_key, issuer=APNS_TEAM_ID)
        except jwt.InvalidTokenError:
            return build_apns_error(403, "InvalidProviderToken")
        if jwt.get_unverified_header(token)["kid"] != APNS_KEY_ID:
            return build_apns_error(403, "InvalidProviderToken")
        if time.time() - claims["iat"] > 3600:
            return build_apns_error(403, "ExpiredProviderToken")
        if request.headers["apns-topic"] != APNS_TOPIC:
            return build_apns_error(400, "DeviceTokenNotForTopic")
        if len(request.headers["apns-collapse-id"]) > 64:
            return build_apns_error(400, "BadCollapseId")
        if len(request.content) > 4096:
            return build_apns_error(413, "PayloadTooLarge")
        return None


class FakeFcmGateway(FakeGateway):
    def __init__(self, oauth_server):
        super().__init__()
        self.oauth_server = oauth_server

    def validate_request(self, request):
        token = request.headers["authorization"].removeprefix("Bearer ")
        if token not in self.oauth_server.valid_tokens:
            return build_fcm_error(401, "UNAUTHENTICATED")
        if request.headers[":path"] != f"/v1/projects/{FCM_PROJECT_ID}/messages:send":
            return build_fcm_error(404, "NOT_FOUND")
        data_values = request.body["message"]["data"].values()
        if len(request.content) > 4096 or not all(isinstance(value, str) for value in data_values):
            return build_fcm_error(400, "INVALID_ARGUMENT", "INVALID_ARGUMENT")
        return None


class FakeOAuthServer(ThreadingHTTPServer):
    """Exchanges a service account's signed assertion for an access token."""

    def __init__(self, public_key):
        super().__init__(("127.0.0.1", 0), OAuthHandler)
        self.url = f"http://127.0.0.1:{self.server_port}/token"
        self.public_key = jwt.Key.load(public_key, "RS256")
        self.valid_tokens = set()
        self.request_count = 0
        self.is_key_revoked = False

    def exchange_assertion(self, assertion):
        self.request_count += 1
        claims = jwt.decode(
            assertion,
            self.public_key,
            issuer=FCM_CLIENT_EMAIL,
            audience="https://oauth2.googleapis.com/token",
        )
        if self.is_key_revoked or not claims["scope"].endswith("/auth/firebase.messaging"):
            return 400, {"error": "invalid_grant", "error_description": "Invalid JWT Signature."}
        access_token = f"access-token-{self.request_count}"
        self.valid_tokens.add(access_token)
        return 200, {"access_token": access_token, "expires_in": 3600, "token_type": "Bearer"}


class OAuthHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        form = parse_qs(self.rfile.read(int(self.headers["content-length"])).decode())
        status_code, body = self.server.exchange_assertion(form["assertion"][0])
        self.send_response(status_code)
        self.end_headers()
        self.wfile.write(json.dumps(body).encode())

    def log_request(self, code="-", size="-"):
        """Keep the access log out of standard error."""
