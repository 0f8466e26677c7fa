"""The behavior that every storage backend must have. Each test runs on each backend."""

from contextlib import suppress
from functools import partial

import pytest
from django.db import connection
from django.http import Http404

from watchpost.core.tests.concurrency import run_concurrently
from watchpost.uploads.errors import PartChecksumError, PartConflictError, PartSizeError
from watchpost.uploads.models import Upload, UploadState
from watchpost.uploads.services import complete_upload, delete_upload, store_part
from watchpost.uploads.storage import get_multipart_storage
from watchpost.uploads.tests.helpers import (
    PART_SIZE,
    PARTS,
    VIDEO,
    interleave_action,
    read_video,
    start_upload,
    store_parts,
    upload_video,
)

pytestmark = [pytest.mark.django_db(transaction=True), pytest.mark.usefixtures("list_stored_names")]

CORRUPT_PART = bytes(PART_SIZE)


def test_parts_in_any_order_form_the_video(upload):
    store_parts(upload, 3, 1, 2)

    assert read_video(upload) == VIDEO


def test_byte_range_can_span_parts(user):
    blocks = get_multipart_storage().read_video(upload_video(user), range(60, 130))

    assert b"".join(blocks) == VIDEO[60:130]


def test_completion_leaves_only_the_video(user, list_stored_names):
    upload = upload_video(user)

    assert list_stored_names() == [f"videos/{upload.id}"]


def test_retry_replaces_a_truncated_part(upload):
    with pytest.raises(PartSizeError):
        store_part(upload=upload, part_number=1, blocks=[CORRUPT_PART[:10]])

    store_parts(upload, 1, 2, 3)

    assert read_video(upload) == VIDEO


def test_retry_replaces_a_part_that_failed_its_checksum(upload):
    with pytest.raises(PartChecksumError):
        store_part(upload=upload, part_number=1, blocks=[CORRUPT_PART], expected_sha256="0" * 64)

    store_parts(upload, 1, 2, 3)

    assert read_video(upload) == VIDEO


def test_oversize_part_does_not_overwrite_the_next_part(upload):
    store_parts(upload, 2)
    with pytest.raises(PartSizeError):
        store_part(upload=upload, part_number=1, blocks=[PARTS[1], CORRUPT_PART])

    store_parts(upload, 1, 3)

    assert read_video(upload) == VIDEO


def test_acknowledged_part_is_not_overwritten(upload):
    store_parts(upload, 1)
    with pytest.raises(PartConflictError):
        store_part(upload=upload, part_number=1, blocks=[CORRUPT_PART])

    store_parts(upload, 2, 3)

    assert read_video(upload) == VIDEO


def test_repeated_part_does_not_wait_for_a_stalled_request(upload):
    stalled_blocks = interleave_action(PARTS[1], partial(store_parts, upload, 1))

    store_part(upload=upload, part_number=1, blocks=stalled_blocks)
    store_parts(upload, 2, 3)

    assert read_video(upload) == VIDEO


@pytest.mark.parametrize("part_numbers", [(1,), (1, 2, 3)], ids=["part", "completed video"])
def test_request_in_flight_does_not_overwrite_acknowledged_bytes(upload, part_numbers):
    stalled_blocks = interleave_action(CORRUPT_PART, partial(store_parts, upload, *part_numbers))
    with pytest.raises(PartConflictError):
        store_part(upload=upload, part_number=1, blocks=stalled_blocks)

    store_parts(upload, 2, 3)

    assert read_video(upload) == VIDEO


def test_failed_repetition_does_not_corrupt_the_request_in_flight(upload):
    def send_truncated_part():
        with suppress(PartSizeError):
            store_part(upload=upload, part_number=1, blocks=[CORRUPT_PART[:-1]])

    blocks = interleave_action(PARTS[1], send_truncated_part)
    store_part(upload=upload, part_number=1, blocks=blocks)
    store_parts(upload, 2, 3)

    assert read_video(upload) == VIDEO


def test_request_in_flight_succeeds_after_the_upload_completed(upload):
    stalled_blocks = interleave_action(PARTS[1], partial(store_parts, upload, 1, 2, 3))

    store_part(upload=upload, part_number=1, blocks=stalled_blocks)

    assert read_video(upload) == VIDEO


def test_concurrent_parts_complete_the_upload(upload):
    run_concurrently([partial(store_parts, upload, number) for number in PARTS])

    assert read_video(upload) == VIDEO


def test_concurrent_creations_with_one_client_upload_id_share_storage(user, list_stored_names):
    uploads = run_concurrently([partial(start_upload, user, client_upload_id="local-1")] * 4)

    assert len({upload.multipart_id for upload in uploads}) == 1
    assert len(list_stored_names()) == 1


def test_no_database_connection_is_held_while_the_body_arrives(upload):
    held_connections = []
    blocks = interleave_action(PARTS[1], lambda: held_connections.append(connection.connection))

    store_part(upload=upload, part_number=1, blocks=blocks)

    assert held_connections == [None]


def test_part_can_be_repeated_after_a_crash_before_its_acknowledgement(upload):
    store_parts(upload, 1)
    upload.parts.update(is_stored=False)

    store_parts(upload, 1, 2, 3)

    assert read_video(upload) == VIDEO


def test_completion_can_be_repeated_after_a_crash_before_its_commit(user):
    upload = upload_video(user)
    Upload.objects.update(state=UploadState.UPLOADING)

    assert complete_upload(upload_id=upload.id).state == UploadState.COMPLETED
    assert read_video(upload) == VIDEO


def test_upload_that_storage_lost_is_treated_as_expired(upload):
    get_multipart_storage().delete_upload(upload.id)

    with pytest.raises(Http404):
        store_parts(upload, 1)
    assert not Upload.objects.exists()


def test_abort_during_a_part_leaves_nothing(upload, list_stored_names):
    blocks = interleave_action(PARTS[1], partial(delete_upload, upload_id=upload.id))

    with pytest.raises(Http404):
        store_part(upload=upload, part_number=1, blocks=blocks)
    assert list_stored_names() == []


def test_account_deletion_removes_videos_and_parts(api_client, user, list_stored_names):
    upload_video(user)
    store_parts(start_upload(user), 1)

    api_client.delete("/account")

    assert list_stored_names() == []
