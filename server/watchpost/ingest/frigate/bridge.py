"""Runs one worker thread for each Frigate connection in the database."""

import logging
import threading
import time
from contextlib import closing

from django.db import InterfaceError, OperationalError, close_old_connections

from watchpost.ingest.frigate.client import FrigateClient
from watchpost.ingest.frigate.handler import FrigateHandler
from watchpost.ingest.frigate.subscriber import ConnectionFailure, MqttSubscriber, ReceivedMessage
from watchpost.ingest.models import FrigateConnection

logger = logging.getLogger(__name__)

RELOAD_INTERVAL_SECONDS = 5
TIMER_INTERVAL_SECONDS = 0.5
DATABASE_RETRY_DELAY_SECONDS = 1
DATABASE_OUTAGE_ERRORS = (InterfaceError, OperationalError)


class ConnectionWorker(threading.Thread):
    """Handles one connection's messages in order, so a slow Frigate delays no other source."""

    def __init__(self, connection: FrigateConnection) -> None:
        super().__init__(name=f"frigate-{connection.source_id}")
        self.connection = connection
        self._stop_requested = threading.Event()

    def run(self) -> None:
        with (
            closing(FrigateClient(self.connection)) as client,
            closing(MqttSubscriber(self.connection)) as subscriber,
        ):
            handler = FrigateHandler(self.connection, client)
            subscriber.start()
            while not self._stop_requested.is_set():
                item = subscriber.receive_item(timeout_seconds=TIMER_INTERVAL_SECONDS)
                is_finished = self._process_item(handler, item)
                if is_finished and isinstance(item, ReceivedMessage):
                    subscriber.acknowledge_message(item.mqtt_message)

    def stop(self) -> None:
        self._stop_requested.set()
        self.join()

    def _process_item(
        self, handler: FrigateHandler, item: ReceivedMessage | ConnectionFailure | None
    ) -> bool:
        """Retry item during a database outage. Return False when a stop interrupts that."""
        while True:
            try:
                _dispatch_item(handler, item)
                return True
            except DATABASE_OUTAGE_ERRORS as error:
                logger.warning("%s: the database is unavailable: %s", self.name, error)
            except Exception:
                logger.exception("%s: discarding an item that cannot be handled", self.name)
                return True
            finally:
                close_old_connections()
            if self._stop_requested.wait(DATABASE_RETRY_DELAY_SECONDS):
                return False


def _dispatch_item(
    handler: FrigateHandler, item: ReceivedMessage | ConnectionFailure | None
) -> None:
    if isinstance(item, ReceivedMessage):
        # The time of receipt keeps a backlog in the queue from counting as time in a zone.
        handler.handle_message(item.topic, bytes(item.mqtt_message.payload), now=item.received_at)
        handler.run_timers(now=item.received_at)
    elif isinstance(item, ConnectionFailure):
        handler.handle_connection_failure(item.reason)
    else:
        handler.run_timers(now=time.monotonic())


class FrigateBridge:
    def __init__(self) -> None:
        self._workers: dict[int, ConnectionWorker] = {}

    def run(self, stop_requested: threading.Event) -> None:
        """Follow the connections that the admin adds, changes and deletes until stop_requested."""
        with closing(self):
            while not stop_requested.is_set():
                try:
                    self.reload_connections()
                except DATABASE_OUTAGE_ERRORS as error:
                    logger.warning("The Frigate connections were not reloaded: %s", error)
                close_old_connections()
                stop_requested.wait(RELOAD_INTERVAL_SECONDS)

    def reload_connections(self) -> None:
        connections = FrigateConnection.objects.select_related("source__site").in_bulk()
        for connection_id, worker in list(self._workers.items()):
            if not _is_worker_current(worker, connections.get(connection_id)):
                self._workers.pop(connection_id).stop()
        for connection_id in connections.keys() - self._workers.keys():
            self._workers[connection_id] = ConnectionWorker(connections[connection_id])
            self._workers[connection_id].start()

    def close(self) -> None:
        for worker in self._workers.values():
            worker.stop()
        self._workers.clear()


def _is_worker_current(worker: ConnectionWorker, connection: FrigateConnection | None) -> bool:
    return (
        connection is not None
        and connection.updated_at == worker.connection.updated_at
        and worker.is_alive()
    )
