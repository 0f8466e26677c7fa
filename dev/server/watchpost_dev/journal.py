"""Append-only JSON Lines files, which the server and the Celery workers share."""

import fcntl
import json
from collections.abc import Mapping
from dataclasses import dataclass
from pathlib import Path
from typing import Any

from django.conf import settings


@dataclass(frozen=True)
class Journal:
    name: str

    def append_record(self, record: Mapping[str, Any]) -> None:
        self._path.parent.mkdir(parents=True, exist_ok=True)
        with self._path.open("a") as file:
            fcntl.flock(file, fcntl.LOCK_EX)
            file.write(f"{json.dumps(record)}\n")

    def read_records(self) -> list[dict[str, Any]]:
        """Return all records, oldest first."""
        if not self._path.exists():
            return []
        with self._path.open() as file:
            fcntl.flock(file, fcntl.LOCK_SH)
            return [json.loads(line) for line in file]

    @property
    def _path(self) -> Path:
        return Path(settings.MEDIA_ROOT) / "journals" / f"{self.name}.jsonl"
