"""A file system that is small enough to fill, mounted without root privileges."""

import shutil
import subprocess
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from local_stack import Process

DISK_SIZE_BYTES = 128 * 1024**2


def find_mount_error(mount_point: Path) -> str | None:
    """Return the reason why this system cannot mount the disk, or None if it can."""
    if shutil.which("unshare") is None:
        return "unshare is not on PATH"
    command = _build_mount_command(mount_point, next_command="true")
    result = subprocess.run(command, capture_output=True, text=True, check=False)  # noqa: S603 (fixed command)
    return None if result.returncode == 0 else result.stderr.strip()


@contextmanager
def mount_small_disk(mount_point: Path, log_path: Path) -> Iterator[Path]:
    """Mount a tmpfs in a child's private namespace, and yield its path for other processes."""
    command = _build_mount_command(mount_point, next_command="echo Mounted && sleep infinity")
    with Process(command=command, log_path=log_path, ready_text="Mounted") as process:
        yield Path(f"/proc/{process.pid}/root{mount_point}")


@contextmanager
def fill_disk(directory: Path, *, free_bytes: int = 0) -> Iterator[None]:
    """Occupy all but free_bytes of a mounted small disk during the block."""
    usage = shutil.disk_usage(directory)
    assert usage.total == DISK_SIZE_BYTES, f"directory={directory} is not on the small disk"
    filler_path = directory / "filler"
    filler_path.write_bytes(bytes(usage.free - free_bytes))
    try:
        yield
    finally:
        filler_path.unlink()


def _build_mount_command(mount_point: Path, *, next_command: str) -> list[str]:
    script = f'mount -t tmpfs -o size={DISK_SIZE_BYTES} tmpfs "$1" && {next_command}'
    return ["unshare", "--map-root-user", "--mount", "sh", "-c", script, "sh", str(mount_point)]
