"""An S3 bucket on a loopback SeaweedFS server."""

import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import TYPE_CHECKING

import boto3
from botocore.config import Config

from local_stack.processes import LOOPBACK_HOST, Process, find_free_port

if TYPE_CHECKING:
    from mypy_boto3_s3 import S3Client


@contextmanager
def run_seaweedfs(directory: Path, log_path: Path) -> Iterator[dict[str, str]]:
    """Yield the environment that makes the server use an empty bucket."""
    s3_port = find_free_port()
    credentials = {
        "AWS_ACCESS_KEY_ID": secrets.token_hex(8),
        "AWS_SECRET_ACCESS_KEY": secrets.token_hex(16),
    }
    directory.mkdir()
    with Process(
        command=_build_command(directory, s3_port),
        log_path=log_path,
        port=s3_port,
        environment={"PATH": os.environ["PATH"], **credentials},
        working_directory=directory,
    ) as process:
        environment = {
            **credentials,
            "S3_BUCKET": "watchpost",
            "S3_ENDPOINT_URL": process.url,
            "S3_REGION": "us-east-1",
        }
        create_s3_client(environment).create_bucket(Bucket=environment["S3_BUCKET"])
        yield environment


def create_s3_client(environment: dict[str, str]) -> "S3Client":
    return boto3.client(
        "s3",
        endpoint_url=environment["S3_ENDPOINT_URL"],
        region_name=environment["S3_REGION"],
        aws_access_key_id=environment["AWS_ACCESS_KEY_ID"],
        aws_secret_access_key=environment["AWS_SECRET_ACCESS_KEY"],
        config=Config(proxies={}),
    )


def _build_command(directory: Path, s3_port: int) -> list[str]:
    return [
        "weed",
        "-logtostderr=true",
        "server",
        f"-dir={directory}",
        f"-ip={LOOPBACK_HOST}",
        f"-ip.bind={LOOPBACK_HOST}",
        "-master.telemetry=false",
        # Skips the leader election.
        "-master.peers=none",
        "-master.volumeSizeLimitMB=1024",
        "-volume.max=32",
        "-s3",
        f"-s3.port={s3_port}",
        "-s3.port.iceberg=0",
        *(f"-{name}.port={find_free_port()}" for name in ("master", "volume", "filer")),
        *(f"-{name}.port.grpc={find_free_port()}" for name in ("master", "volume", "filer", "s3")),
        *(f"-{name}.localSocket={directory / name}.sock" for name in ("filer", "s3")),
    ]
