"""Runs the bridge's threads with paho's network methods mocked, so no broker is needed."""

import threading
from contextlib import closing
from types import SimpleNamespace
from unittest import mock

import pytest
from django.db import OperationalError
from django.db.models.signals import pre_save
from paho.mqtt.client import Client, MQTTMessage
from paho.mqtt.packettypes import PacketTypes
from paho.mqtt.reasoncodes import ReasonCode

from watchpost.core.tests.concurrency import wait_until
from watchpost.events.models import Event
from watchpost.ingest.frigate.bridge import FrigateBridge
from watchpost.ingest.frigate.tests.builders import build_change
from watchpost.sites.models import EventSource

pytestmark = pytest.mark.django_db(transaction=True)

NETWORK_METHODS = ("connect_async", "loop_start", "loop_stop", "disconnect", "subscribe", "ack")


@pytest.fixture
def paho():
    methods = dict.fromkeys(NETWORK_METHODS, mock.DEFAULT)
    with mock.patch.multiple(Client, autospec=True, **methods) as mocks:
        yield SimpleNamespace(**mocks)


@pytest.fixture
def bridge(frigate_connection, paho):
    with closing(FrigateBridge()) as bridge:
        bridge.reload_connections()
        wait_until(lambda: paho.loop_start.called)
        yield bridge


@pytest.fixture
def mqtt_client(bridge, paho):
    return paho.loop_start.call_args.args[0]


@pytest.fixture
def before_event_save():
    """A mock that is called before each event is written; its side_effect injects failures."""
    hook = mock.Mock()

    def call_hook(**kwargs):
        hook()

    pre_save.connect(call_hook, sender=Event)
    yield hook
    pre_save.disconnect(call_hook, sender=Event)


def deliver_connack(client, reason="Success"):
    client.on_connect(client, None, None, ReasonCode(PacketTypes.CONNACK, reason), None)


def deliver_disconnect(client):
    reason_code = ReasonCode(PacketTypes.DISCONNECT, "Unspecified error")
    client.on_disconnect(client, None, None, reason_code, None)


def deliver_new_person(client, topic=b"frigate/events"):
    message = MQTTMessage(mid=7, topic=topic)
    message.qos = 1
    message.payload = build_change("new")
    client.on_message(client, None, message)


def test_topics_are_subscribed_again_after_a_reconnect(mqtt_client, paho):
    deliver_connack(mqtt_client)
    deliver_disconnect(mqtt_client)
    deliver_connack(mqtt_client)

    topics = [("frigate/available", 1), ("frigate/events", 1), ("frigate/tracked_object_update", 1)]
    assert paho.subscribe.call_args_list == [mock.call(mqtt_client, topics)] * 2


def test_message_is_acknowledged_after_its_event_is_committed(mqtt_client, paho):
    deliver_new_person(mqtt_client)

    wait_until(lambda: paho.ack.called)
    assert Event.objects.count() == 1


def test_message_is_retried_after_a_database_outage(mqtt_client, paho, before_event_save):
    before_event_save.side_effect = [OperationalError, None]

    deliver_new_person(mqtt_client)

    wait_until(lambda: paho.ack.called)
    assert Event.objects.count() == 1


def test_stop_during_a_database_outage_leaves_the_message_to_the_broker(
    bridge, mqtt_client, paho, before_event_save
):
    before_event_save.side_effect = OperationalError
    deliver_new_person(mqtt_client)
    wait_until(lambda: before_event_save.called)

    bridge.close()

    paho.ack.assert_not_called()


def test_unexpected_error_does_not_block_later_messages(mqtt_client, paho, before_event_save):
    before_event_save.side_effect = [RuntimeError, None]

    deliver_new_person(mqtt_client)
    deliver_new_person(mqtt_client)

    wait_until(lambda: paho.ack.call_count == 2)
    assert Event.objects.count() == 1


def test_message_under_an_earlier_prefix_is_discarded(mqtt_client, paho):
    deliver_new_person(mqtt_client, topic=b"earlier/events")

    paho.ack.assert_called_once_with(mqtt_client, 7, 1)
    assert not Event.objects.exists()


def test_refused_login_stays_the_recorded_reason(mqtt_client, paho):
    deliver_connack(mqtt_client, "Not authorized")
    deliver_disconnect(mqtt_client)

    # Items are handled in order, so this acknowledgement follows both callbacks.
    deliver_new_person(mqtt_client)
    wait_until(lambda: paho.ack.called)
    assert EventSource.objects.get().last_rejection_reason == (
        "The MQTT broker at broker.example:1883 refused the connection: Not authorized."
    )


def test_unchanged_connection_stays_connected(bridge, paho):
    bridge.reload_connections()

    paho.disconnect.assert_not_called()


def test_changed_connection_is_reconnected(bridge, frigate_connection, paho):
    frigate_connection.mqtt_host = "other-broker.example"
    frigate_connection.save()

    bridge.reload_connections()

    wait_until(lambda: paho.loop_start.call_count == 2)
    assert paho.connect_async.call_args.args[1] == "other-broker.example"


def test_deleted_source_is_disconnected(bridge, source, paho):
    source.delete()

    bridge.reload_connections()

    paho.disconnect.assert_called_once()


def test_stop_request_disconnects_every_source(frigate_connection, paho):
    stop_requested = threading.Event()
    paho.loop_start.side_effect = lambda _client: stop_requested.set()

    FrigateBridge().run(stop_requested)

    paho.disconnect.assert_called_once()
