"""Child processes that can be killed and restarted, and that never outlive this process."""

import os
import random
import signal
import socket
import subprocess
from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager
from dataclasses import dataclass, field
from pathlib import Path
from typing import Self

from local_stack.waiting import wait_until

LOOPBACK_HOST = "127.0.0.1"

# Standard input is a pipe that closes when the parent exits, even by SIGKILL. The subshell then
# kills the whole process group.
_EXIT_WITH_PARENT_SCRIPT = 'exec 3<&0; (read _ <&3; kill -KILL 0) & exec "$@" </dev/null'

# Below the ephemeral range, where an outgoing connection could take a stopped service's port.
_PORT_RANGE = range(20_000, 32_000)
_candidate_ports = iter(random.SystemRandom().sample(_PORT_RANGE, len(_PORT_RANGE)))


def find_free_port() -> int:
    """Return a free loopback port that no earlier call has returned."""
    return next(port for port in _candidate_ports if not _is_port_in_use(port))


def _is_port_in_use(port: int) -> bool:
    with socket.socket() as probe:
        # Ignores connections in TIME_WAIT, and lets a service bind the port during the probe.
        probe.setsockopt(socket.SOL_SOCKET, socket.SO_REUSEADDR, 1)
        try:
            probe.bind((LOOPBACK_HOST, port))
        except OSError:
            return True
    return False


@dataclass(kw_only=True)
class Process:
    """A command in its own process group. As a context manager, it is started and then killed.

    It is ready once it has logged ready_text and, if port is set, listens on it.
    """

    command: Sequence[str]
    log_path: Path
    ready_text: str = ""
    port: int | None = None
    environment: Mapping[str, str] | None = None
    working_directory: Path | None = None
    _popen: subprocess.Popen[bytes] | None = field(default=None, init=False)
    _log_start_offset: int = field(default=0, init=False)

    def __enter__(self) -> Self:
        try:
            self.start()
        except BaseException:
            self.kill()
            raise
        return self

    def __exit__(self, *exception_info: object) -> None:
        self.kill()

    @property
    def pid(self) -> int:
        assert self._popen is not None, f"{self.log_path.stem} is not running"
        return self._popen.pid

    @property
    def is_running(self) -> bool:
        return self._popen is not None and self._popen.poll() is None

    @property
    def url(self) -> str:
        return f"http://{LOOPBACK_HOST}:{self.port}"

    def start(self) -> None:
        self.spawn()
        self.wait_until_ready()

    def spawn(self) -> None:
        """Start the command without waiting until it is ready."""
        assert self._popen is None, f"{self.log_path.stem} is already started"
        with self.log_path.open("ab") as log_file:
            self._log_start_offset = log_file.tell()
            self._popen = subprocess.Popen(  # noqa: S603 (the commands are fixed in the source)
                ["/bin/sh", "-c", _EXIT_WITH_PARENT_SCRIPT, "sh", *self.command],
                stdin=subprocess.PIPE,
                stdout=log_file,
                stderr=subprocess.STDOUT,
                env=self.environment,
                cwd=self.working_directory,
                start_new_session=True,
            )

    def wait_until_ready(self) -> None:
        wait_until(self._is_ready, f"the process with log_path={self.log_path} is ready")

    def kill(self) -> None:
        """Send SIGKILL to the process and its children, if it is running."""
        if self._popen is None:
            return
        os.killpg(self.pid, signal.SIGKILL)
        self._popen.communicate()
        self._popen = None
        if port := self.port:
            wait_until(lambda: not _is_port_in_use(port), f"port={port} is released")

    def kill_and_restart(self) -> None:
        self.kill()
        self.start()

    @contextmanager
    def keep_stopped(self) -> Iterator[None]:
        """Kill the process, and start it again after the block."""
        self.kill()
        try:
            yield
        finally:
            self.start()

    @contextmanager
    def keep_suspended(self) -> Iterator[None]:
        """Suspend the process, but not its children. Its connections stay open and unanswered."""
        os.kill(self.pid, signal.SIGSTOP)
        try:
            yield
        finally:
            os.kill(self.pid, signal.SIGCONT)

    def read_log(self) -> str:
        """Return the output since the last start."""
        return self.log_path.read_bytes()[self._log_start_offset :].decode(errors="replace")

    def _is_ready(self) -> bool:
        if not self.is_running:
            raise RuntimeError(f"{self.log_path.stem} exited during startup:\n{self.read_log()}")
        is_listening = self.port is None or _is_port_in_use(self.port)
        return is_listening and self.ready_text in self.read_log()
