import signal
import threading
from typing import Any

from django.core.management.base import BaseCommand

from watchpost.ingest.frigate.bridge import FrigateBridge
from watchpost.ingest.models import FrigateConnection


class Command(BaseCommand):
    help = "Subscribes to the MQTT broker of every Frigate source and ingests its events."

    def handle(self, *args: Any, **options: Any) -> None:
        stop_requested = threading.Event()
        for signal_number in (signal.SIGINT, signal.SIGTERM):
            signal.signal(signal_number, lambda *_: stop_requested.set())
        self.stdout.write(
            f"Frigate sources: {FrigateConnection.objects.count()}. "
            "Changes in the admin apply without a restart."
        )
        FrigateBridge().run(stop_requested)
