from concurrent.futures import ThreadPoolExecutor

import httpx
import pytest

from fault_tests.support.database import block_updates, wait_for_blocked_update
from fault_tests.support.storage import list_stored_names
from fault_tests.support.uploads import PARTS, VIDEO_SHA256, download_video_sha256

# The statements of the last part's request that precede and follow the assembly of the video.
BEFORE_ASSEMBLY = {"table": "uploads_uploadpart", "column": "is_stored"}
AFTER_ASSEMBLY = {"table": "uploads_upload", "column": "state"}


@pytest.fixture(scope="module", params=["file_system_stack", "s3_stack"])
def stack(request):
    return request.getfixturevalue(request.param)


@pytest.fixture(scope="module")
def member(stack):
    return stack.create_site().members[0]


def assert_only_intact_video_is_stored(stack, upload):
    assert download_video_sha256(stack, upload) == VIDEO_SHA256
    assert list_stored_names(stack, containing=upload.id) == [f"videos/{upload.id}"]


def kill_server_during_completion(stack, upload, statement):
    upload.store_parts(1, 2)
    with ThreadPoolExecutor() as executor, block_updates(stack, **statement):
        last_request = executor.submit(upload.put_part, 3)
        wait_for_blocked_update(stack)
        stack.servers[0].kill_and_restart()
    assert isinstance(last_request.exception(), httpx.TransportError)
    assert upload.get_status()["state"] == "uploading"


def test_upload_resumes_after_the_server_is_killed_during_a_part(stack, upload):
    upload.store_parts(1)
    with upload.start_part(2, PARTS[2]):
        stack.servers[0].kill_and_restart()
    assert upload.get_status()["partsDone"] == [1]

    upload.resume_transfer()

    assert_only_intact_video_is_stored(stack, upload)


@pytest.mark.parametrize(
    "statement", [BEFORE_ASSEMBLY, AFTER_ASSEMBLY], ids=["before_assembly", "after_assembly"]
)
def test_upload_resumes_after_the_server_is_killed_during_completion(stack, upload, statement):
    kill_server_during_completion(stack, upload, statement)

    upload.resume_transfer()

    assert_only_intact_video_is_stored(stack, upload)


def test_hourly_task_finishes_an_interrupted_completion(stack, upload):
    kill_server_during_completion(stack, upload, AFTER_ASSEMBLY)

    stack.call_function("watchpost.uploads.tasks.clean_up_uploads")

    assert_only_intact_video_is_stored(stack, upload)


def test_upload_resumes_after_a_disconnection_during_a_part(stack, upload):
    with upload.start_part(1, PARTS[1]) as request:
        request.connection.close()

    upload.resume_transfer()

    assert_only_intact_video_is_stored(stack, upload)


def test_part_that_is_sent_twice_at_once_is_acknowledged_twice(stack, upload):
    upload.store_parts(2, 3)

    with (
        upload.start_part(1, PARTS[1]) as first_request,
        upload.start_part(1, PARTS[1]) as second_request,
        ThreadPoolExecutor() as executor,
    ):
        first_status = executor.submit(first_request.send_remainder)
        second_status = executor.submit(second_request.send_remainder)

    assert (first_status.result(), second_status.result()) == (200, 200)
    assert_only_intact_video_is_stored(stack, upload)


def test_stalled_request_with_other_bytes_cannot_alter_an_acknowledged_part(stack, upload):
    with upload.start_part(1, PARTS[2]) as stalled_request:
        upload.store_parts(1)
        assert stalled_request.send_remainder() == 409

    upload.resume_transfer()

    assert_only_intact_video_is_stored(stack, upload)
