"""Pins the gateways' request bodies to payload_contract.json, which the app's tests parse."""

import json
from pathlib import Path

from djangorestframework_camel_case.util import underscoreize

from watchpost.push.dispatch import dispatch_notification
from watchpost.push.serializers import PushPayloadSerializer
from watchpost.push.tests.factories import NotificationFactory

CONTRACT = json.loads(Path(__file__).with_name("payload_contract.json").read_text("utf-8"))


def test_apns_body_matches_the_contract(apns_gateway):
    dispatch_notification("ios", NotificationFactory(payload=CONTRACT["payload"])).result()

    assert apns_gateway.requests[0].body == CONTRACT["apns"]


def test_fcm_body_matches_the_contract(fcm_gateway):
    dispatch_notification("android", NotificationFactory(payload=CONTRACT["payload"])).result()

    assert fcm_gateway.requests[0].body == CONTRACT["fcm"]


def test_event_payload_has_the_fields_of_the_contract_and_the_openapi_file(
    backend, device, publish_event
):
    publish_event()

    payload = backend.notifications[0].payload
    assert payload.keys() == CONTRACT["payload"].keys()
    assert set(underscoreize(payload)) == set(PushPayloadSerializer().fields)
