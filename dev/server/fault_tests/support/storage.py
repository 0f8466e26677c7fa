"""Lists what a stack's storage holds, to find orphaned files."""

import glob

from local_stack import LocalStack
from local_stack.seaweedfs import create_s3_client


def list_stored_names(stack: LocalStack, *, containing: str) -> list[str]:
    """Return the matching files and directories, or S3 objects and open multipart uploads."""
    names = _list_s3_names(stack) if "S3_BUCKET" in stack.environment else _list_paths(stack)
    return sorted(name for name in names if containing in name)


def _list_paths(stack: LocalStack) -> list[str]:
    # Path.rglob raises when a worker deletes a directory during the traversal.
    return glob.glob("**", root_dir=stack.media_root, recursive=True)  # noqa: PTH207


def _list_s3_names(stack: LocalStack) -> list[str]:
    s3_client = create_s3_client(stack.environment)
    bucket_name = stack.environment["S3_BUCKET"]
    objects = s3_client.list_objects_v2(Bucket=bucket_name).get("Contents", [])
    uploads = s3_client.list_multipart_uploads(Bucket=bucket_name).get("Uploads", [])
    return [
        *(stored_object["Key"] for stored_object in objects),
        *(f"{upload['Key']} (multipart upload)" for upload in uploads),
    ]
