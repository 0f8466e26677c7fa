import random

from watchpost.uploads.services import create_upload, store_part
from watchpost.uploads.storage import get_multipart_storage

PART_SIZE = 64
VIDEO = random.Random(0).randbytes(2 * PART_SIZE + 10)
PARTS = {1: VIDEO[:PART_SIZE], 2: VIDEO[PART_SIZE : 2 * PART_SIZE], 3: VIDEO[2 * PART_SIZE :]}


def start_upload(user, **fields):
    defaults = {"file_name": "gate.mp4", "size_bytes": len(VIDEO), "mime_type": "video/mp4"}
    return create_upload(user=user, **{**defaults, **fields})


def store_parts(upload, *part_numbers):
    for part_number in part_numbers:
        store_part(upload=upload, part_number=part_number, blocks=[PARTS[part_number]])


def upload_video(user, content=VIDEO, **fields):
    """Return a completed upload of content."""
    upload = start_upload(user, size_bytes=len(content), **fields)
    for part_number in range(1, upload.part_count + 1):
        offset = upload.get_part_offset(part_number)
        blocks = [content[offset : offset + upload.part_size]]
        store_part(upload=upload, part_number=part_number, blocks=blocks)
    return upload


def read_video(upload):
    return b"".join(get_multipart_storage().read_video(upload, range(upload.size_bytes)))


def put_part(client, upload, part_number, content=None, **headers):
    return client.put(
        f"/uploads/{upload.id}/parts/{part_number}",
        PARTS[part_number] if content is None else content,
        content_type="application/octet-stream",
        headers=headers,
    )


def get_error(response):
    return response.status_code, response.json()["errors"][0]["code"]


def interleave_action(content, action):
    """Yield content in two blocks and call action between them."""
    yield content[: len(content) // 2]
    action()
    yield content[len(content) // 2 :]
