"""A reconnecting MQTT subscription that another thread reads through a queue."""

import logging
import time
from dataclasses import dataclass, field
from queue import Empty, SimpleQueue
from typing import Any

from django.utils.crypto import salted_hmac
from paho.mqtt.client import Client, MQTTMessage
from paho.mqtt.enums import CallbackAPIVersion
from paho.mqtt.reasoncodes import ReasonCode

from watchpost.ingest.frigate.handler import Topic
from watchpost.ingest.models import FrigateConnection

logger = logging.getLogger(__name__)

QOS_AT_LEAST_ONCE = 1
KEEPALIVE_SECONDS = 30
MAX_RECONNECT_DELAY_SECONDS = 5


@dataclass(frozen=True)
class ReceivedMessage:
    topic: Topic
    mqtt_message: MQTTMessage
    received_at: float = field(default_factory=time.monotonic)


@dataclass(frozen=True)
class ConnectionFailure:
    reason: str


class MqttSubscriber:
    def __init__(self, connection: FrigateConnection) -> None:
        self._connection = connection
        self._topics = {f"{connection.topic_prefix}/{topic}": topic for topic in Topic}
        self._queue: SimpleQueue[ReceivedMessage | ConnectionFailure] = SimpleQueue()
        self._client = _create_client(connection)
        self._client.on_connect = self._on_connect
        self._client.on_connect_fail = self._on_connect_fail
        self._client.on_disconnect = self._on_disconnect
        self._client.on_message = self._on_message
        self._is_connected = False

    def start(self) -> None:
        """Connect in the background, and reconnect after every failure."""
        self._client.connect_async(
            self._connection.mqtt_host, self._connection.mqtt_port, keepalive=KEEPALIVE_SECONDS
        )
        self._client.loop_start()

    def close(self) -> None:
        self._client.disconnect()
        self._client.loop_stop()

    def receive_item(self, *, timeout_seconds: float) -> ReceivedMessage | ConnectionFailure | None:
        try:
            return self._queue.get(timeout=timeout_seconds)
        except Empty:
            return None

    def acknowledge_message(self, message: MQTTMessage) -> None:
        self._client.ack(message.mid, message.qos)

    def _on_connect(
        self, client: Client, userdata: Any, flags: Any, reason_code: ReasonCode, properties: Any
    ) -> None:
        if reason_code.is_failure:
            self._report_failure(f"refused the connection: {reason_code}")
            return
        self._is_connected = True
        logger.info("source_id=%s: connected to %s", self._connection.source_id, self._connection)
        client.subscribe([(topic_name, QOS_AT_LEAST_ONCE) for topic_name in self._topics])

    def _on_connect_fail(self, client: Client, userdata: Any) -> None:
        tls_hint = ", or the TLS handshake failed" if self._connection.mqtt_uses_tls else ""
        self._report_failure(f"is unreachable{tls_hint}")

    def _on_disconnect(
        self, client: Client, userdata: Any, flags: Any, reason_code: ReasonCode, properties: Any
    ) -> None:
        # A refused connection also ends here, and its more specific reason must stay the last one.
        if self._is_connected:
            self._report_failure("closed the connection")
        self._is_connected = False

    def _on_message(self, client: Client, userdata: Any, message: MQTTMessage) -> None:
        topic = self._topics.get(message.topic)
        if topic is None:
            # The persistent session still has the subscriptions of an earlier topic_prefix.
            self.acknowledge_message(message)
        else:
            self._queue.put(ReceivedMessage(topic, message))

    def _report_failure(self, description: str) -> None:
        address = f"{self._connection.mqtt_host}:{self._connection.mqtt_port}"
        self._queue.put(ConnectionFailure(f"The MQTT broker at {address} {description}."))


def _create_client(connection: FrigateConnection) -> Client:
    # A stable client id, a persistent session and acknowledging after the commit make the broker
    # redeliver what a stopped bridge has missed. MQTT guarantees ids of up to 23 characters.
    digest = salted_hmac("frigate-bridge", str(connection.source_id)).hexdigest()
    client = Client(
        CallbackAPIVersion.VERSION2,
        client_id=f"watchpost{digest[:14]}",
        clean_session=False,
        manual_ack=True,
    )
    client.reconnect_delay_set(max_delay=MAX_RECONNECT_DELAY_SECONDS)
    if connection.mqtt_username:
        client.username_pw_set(connection.mqtt_username, connection.mqtt_password)
    if connection.mqtt_uses_tls:
        client.tls_set()
    return client
