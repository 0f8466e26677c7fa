"""The production processes, with a database, Redis, storage and push gateway of their own."""

import json
import os
import secrets
import subprocess
import sys
import tempfile
from collections.abc import Iterator, Mapping
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from pathlib import Path

from local_stack.database import create_temporary_database
from local_stack.process_factory import (
    SERVER_DIRECTORY,
    THREAD_COUNT_BY_QUEUE,
    ProcessFactory,
    create_redis,
)
from local_stack.processes import LOOPBACK_HOST, Process, find_free_port
from local_stack.push_gateway import PushGateway, serve_push_gateway
from local_stack.seaweedfs import run_seaweedfs
from local_stack.sites import Member, Site


@dataclass(frozen=True, repr=False)
class LocalStack:
    environment: dict[str, str]
    gateway: PushGateway
    redis: Process
    servers: list[Process]
    workers_by_queue: dict[str, list[Process]]
    beat: Process

    @property
    def url(self) -> str:
        return self.servers[0].url

    @property
    def database_url(self) -> str:
        return self.environment["DATABASE_URL"]

    @property
    def media_root(self) -> Path:
        return Path(self.environment["MEDIA_ROOT"])

    @property
    def workers(self) -> list[Process]:
        return [worker for workers in self.workers_by_queue.values() for worker in workers]

    def run_management_command(self, *arguments: str) -> str:
        """Run manage.py with the stack's settings and return its standard output."""
        return subprocess.check_output(  # noqa: S603 (the arguments are fixed in the source)
            [sys.executable, "manage.py", *arguments],
            cwd=SERVER_DIRECTORY,
            env=self.environment,
            text=True,
        )

    def call_function(self, dotted_path: str, **arguments: str | float) -> str:
        """Call a function in a new process that has Django set up; return its standard output."""
        module_name = dotted_path.rpartition(".")[0]
        code = f"import {module_name}; {dotted_path}(**{arguments!r})"
        return self.run_management_command("shell", "--no-imports", "--command", code)

    def create_site(
        self, *, member_count: int = 1, devices_per_member: int = 1, source_kind: str = "generic"
    ) -> Site:
        """Create a site with one event source and signed-in members."""
        output = self.call_function(
            "local_stack.site_creation.create_and_print_site",
            member_count=member_count,
            devices_per_member=devices_per_member,
            source_kind=source_kind,
        )
        site = json.loads(output)
        members = [Member(**member) for member in site["members"]]
        return Site(site["id"], site["source_token"], members)


@contextmanager
def run_local_stack(
    *,
    log_directory: Path,
    server_count: int = 1,
    workers_per_queue: int = 1,
    use_s3: bool = False,
    extra_environment: Mapping[str, str] | None = None,
) -> Iterator[LocalStack]:
    """Yield a running stack. Afterwards only the files in log_directory remain.

    With workers_per_queue=0, beat is not started either.
    """
    log_directory.mkdir(parents=True, exist_ok=True)
    with ExitStack() as resources:
        directory = Path(resources.enter_context(tempfile.TemporaryDirectory(prefix="watchpost-")))
        redis = resources.enter_context(create_redis(directory, log_directory))
        gateway = PushGateway()
        server_ports = [find_free_port() for _ in range(server_count)]
        environment = {
            **_build_base_environment(directory),
            **resources.enter_context(serve_push_gateway(gateway, directory)),
            "DATABASE_URL": resources.enter_context(create_temporary_database()),
            "REDIS_URL": f"redis://{LOOPBACK_HOST}:{redis.port}/0",
            "PUBLIC_BASE_URL": f"http://{LOOPBACK_HOST}:{server_ports[0]}",
            **(extra_environment or {}),
        }
        if use_s3:
            seaweedfs = run_seaweedfs(directory / "s3", log_directory / "seaweedfs.log")
            environment |= resources.enter_context(seaweedfs)

        factory = ProcessFactory(environment, log_directory)
        stack = LocalStack(
            environment=environment,
            gateway=gateway,
            redis=redis,
            servers=[factory.create_server(index, port) for index, port in enumerate(server_ports)],
            workers_by_queue={
                name: [factory.create_worker(name, index) for index in range(workers_per_queue)]
                for name in THREAD_COUNT_BY_QUEUE
            },
            beat=factory.create_beat(directory / "beat-schedule"),
        )
        stack.run_management_command("migrate", "--skip-checks")
        processes = [*stack.servers, *stack.workers, stack.beat] if stack.workers else stack.servers
        for process in processes:
            resources.callback(process.kill)
            process.spawn()
        for process in processes:
            process.wait_until_ready()
        yield stack


def _build_base_environment(directory: Path) -> dict[str, str]:
    # Other variables are not inherited, because they may name a real bucket or push gateway.
    inherited = {
        name: value
        for name, value in os.environ.items()
        if name in ("PATH", "HOME") or name.startswith("PG")
    }
    return {
        **inherited,
        "DJANGO_SETTINGS_MODULE": "config.settings.production",
        "PYTHONPATH": str(Path(__file__).resolve().parents[1]),
        "PYTHONUNBUFFERED": "1",
        "TMPDIR": str(directory),
        "SECRET_KEY": secrets.token_hex(32),
        "ANALYSIS_SERVICE_TOKEN": secrets.token_hex(32),
        "EMAIL_URL": "consolemail://",
        "MEDIA_ROOT": str(directory / "media"),
    }
