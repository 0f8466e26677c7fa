"""The commands of the stack's processes, which follow docs/deployment.md."""

import sys
from dataclasses import dataclass
from pathlib import Path

from local_stack.processes import LOOPBACK_HOST, Process, find_free_port

SERVER_DIRECTORY = Path(__file__).resolve().parents[3] / "server"
THREAD_COUNT_BY_QUEUE = {"push": 16, "default": 4}


def create_redis(directory: Path, log_directory: Path) -> Process:
    """Return a Redis server without persistence, so that it is empty after every start."""
    port = find_free_port()
    return Process(
        command=["redis-server", "--bind", LOOPBACK_HOST, "--port", str(port), "--save", ""],
        log_path=log_directory / "redis.log",
        ready_text="Ready to accept connections",
        port=port,
        working_directory=directory,
    )


@dataclass(frozen=True)
class ProcessFactory:
    environment: dict[str, str]
    log_directory: Path

    def create_server(self, index: int, port: int) -> Process:
        options = ["--interface=asginl", f"--host={LOOPBACK_HOST}", f"--port={port}"]
        command = ["granian", *options, "config.asgi:application"]
        return self._create_process(f"server-{index}", command, "Started worker-1", port)

    def create_worker(self, queue_name: str, index: int) -> Process:
        name = f"worker-{queue_name}-{index}"
        command = [
            "celery",
            "--app=config",
            "worker",
            f"--hostname={name}@localhost",
            f"--queues={queue_name}",
            "--pool=threads",
            f"--concurrency={THREAD_COUNT_BY_QUEUE[queue_name]}",
            "--without-gossip",
            "--loglevel=INFO",
        ]
        return self._create_process(name, command, f"{name}@localhost ready.")

    def create_beat(self, schedule_path: Path) -> Process:
        command = [
            "celery",
            "--app=config",
            "beat",
            f"--schedule={schedule_path}",
            "--loglevel=INFO",
        ]
        return self._create_process("beat", command, "beat: Starting...")

    def _create_process(
        self, name: str, module_command: list[str], ready_text: str, port: int | None = None
    ) -> Process:
        return Process(
            command=[sys.executable, "-m", *module_command],
            log_path=self.log_directory / f"{name}.log",
            ready_text=ready_text,
            port=port,
            environment=self.environment,
            working_directory=SERVER_DIRECTORY,
        )
