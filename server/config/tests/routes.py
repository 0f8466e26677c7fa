"""A valid request for every route outside /admin/. A new route must be listed here."""

import json
from dataclasses import dataclass

from django.test import Client

from config.tests import access_rules as rules
from watchpost.accounts.tests.factories import PASSWORD
from watchpost.ingest.hikvision.tests.builders import build_document
from watchpost.uploads.tests.helpers import VIDEO


@dataclass(frozen=True)
class Route:
    """The placeholders in url and body name Tenant.parameters, or the request's credential."""

    method: str
    url: str
    rule: rules.AccessRule
    body: dict | bytes = b""

    def __str__(self):
        return f"{self.method} {self.url.partition('?')[0]}"

    def get_credential(self, tenant):
        """Return a credential of tenant that the route accepts."""
        kinds = self.rule.accepted_kinds
        return tenant.credentials[kinds[0]] if kinds else ""

    def build_url(self, tenant, credential):
        return _fill_placeholders(self.url, tenant, credential)

    def build_body(self, tenant, credential):
        if isinstance(self.body, bytes):
            return self.body
        return {
            name: _fill_placeholders(value, tenant, credential) for name, value in self.body.items()
        }

    def build_headers(self, credential):
        is_bearer_token = "{credential}" not in f"{self.url}{self.body}"
        return {"Authorization": f"Bearer {credential}"} if credential and is_bearer_token else {}

    def send_request(self, tenant, credential):
        """Request the resources of tenant. An empty credential makes the request anonymous."""
        body = self.build_body(tenant, credential)
        return Client(raise_request_exception=False).generic(
            self.method,
            self.build_url(tenant, credential),
            data=body if isinstance(body, bytes) else json.dumps(body),
            content_type="application/json",
            headers=self.build_headers(credential),
        )


def _fill_placeholders(value, tenant, credential):
    if not isinstance(value, str):
        return value
    # A route does not match an empty path segment.
    return value.format(**tenant.parameters, credential=credential or "none")


_SIGN_UP = {"name": "New", "email": "new@example.com", "password": PASSWORD, "acceptedTerms": True}
_UPLOAD = {"fileName": "gate.mp4", "sizeBytes": 1, "mimeType": "video/mp4"}
_ANALYSIS_RESULT = {"analysisJobId": "1", "webUrl": "https://analysis.example.com/jobs/1"}

API_ROUTES = [
    Route("GET", "/config", rules.PUBLIC),
    Route("GET", "/health", rules.PUBLIC),
    Route("POST", "/auth/signup", rules.PUBLIC, _SIGN_UP),
    Route("POST", "/auth/signin", rules.PUBLIC, {"email": "{email}", "password": PASSWORD}),
    Route("POST", "/auth/password-reset", rules.PUBLIC, {"email": "{email}"}),
    Route("POST", "/auth/refresh", rules.ANY_SESSION, {"refreshToken": "{credential}"}),
    Route("POST", "/auth/signout", rules.ANY_USER),
    Route("GET", "/account", rules.ANY_USER),
    Route("PATCH", "/account", rules.ANY_USER, {"name": "Night Operator"}),
    Route("DELETE", "/account", rules.ANY_USER),
    Route("GET", "/sites", rules.ANY_USER),
    Route("GET", "/messages", rules.ANY_USER),
    Route("GET", "/messages/summary", rules.ANY_USER),
    Route("POST", "/messages/read-all", rules.ANY_USER, {"maxMessageId": "{message_id}"}),
    Route("GET", "/messages/{message_id}", rules.OWNER),
    Route("POST", "/messages/{message_id}/read", rules.OWNER),
    Route("POST", "/messages/{message_id}/unread", rules.OWNER),
    Route("POST", "/messages/{message_id}/resolution", rules.OWNER, {"outcome": "resolved"}),
    Route("DELETE", "/messages/{message_id}/resolution", rules.OWNER),
    Route(
        "GET",
        "/images/{image_id}/{rendition}.jpg?expires={expires}&signature={credential}",
        rules.IMAGE_URL,
    ),
    Route("POST", "/devices", rules.ANY_USER, {"pushToken": "a1b2c3", "platform": "ios"}),
    Route("POST", "/devices/{device_id}/test-push", rules.OWNER),
    Route("GET", "/preferences", rules.ANY_USER),
    Route("PUT", "/preferences", rules.ANY_USER, {"pushEnabled": False, "types": []}),
    Route("GET", "/snoozes", rules.ANY_USER),
    Route("PUT", "/snoozes/{camera_id}", rules.OWNER, {"durationMinutes": 120}),
    Route("DELETE", "/snoozes/{camera_id}", rules.OWNER),
    Route("POST", "/events", rules.ANY_SOURCE, {"type": "no_helmet"}),
    Route("POST", "/events/heartbeat", rules.ANY_SOURCE),
    Route("POST", "/hik/{credential}", rules.ANY_SOURCE, build_document()),
    Route("POST", "/uploads", rules.ANY_USER, _UPLOAD),
    Route("GET", "/uploads/{upload_id}", rules.OWNER),
    Route("DELETE", "/uploads/{upload_id}", rules.OWNER),
    Route("PUT", "/uploads/{upload_id}/parts/{part_number}", rules.UPLOADER, VIDEO),
    Route("POST", "/uploads/{video_id}/complete", rules.OWNER),
    Route("GET", "/analysis/uploads", rules.ANALYSIS_WEBSITE),
    Route("DELETE", "/analysis/uploads/{video_id}", rules.ANALYSIS_WEBSITE),
    Route("POST", "/analysis/uploads/{video_id}/results", rules.ANALYSIS_WEBSITE, _ANALYSIS_RESULT),
    Route("GET", "/analysis/uploads/{video_id}/video?signature={credential}", rules.VIDEO_URL),
]

PAGE_ROUTES = [
    Route(method, url, rule)
    for method in ("GET", "POST")
    for url, rule in (
        ("/confirm-email/{user_id}?token={credential}", rules.CONFIRMATION_LINK),
        ("/reset-password/{user_id}?token={credential}", rules.RESET_LINK),
        ("/invitations/{invitation_id}?token={credential}", rules.INVITATION_LINK),
    )
]

ROUTES = API_ROUTES + PAGE_ROUTES
