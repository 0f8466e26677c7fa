import pytest

from fault_tests.support.alerts import SampleEvent, download_image_size, list_messages, post_event
from fault_tests.support.http import get_error
from fault_tests.support.small_disk import fill_disk, find_mount_error, mount_small_disk
from fault_tests.support.storage import list_stored_names
from fault_tests.support.uploads import PART_SIZE_BYTES, VIDEO_SHA256, download_video_sha256
from local_stack import run_local_stack


@pytest.fixture(scope="module")
def stack(log_directory, tmp_path_factory):
    """A stack without workers, so that only the test changes the disk's free space."""
    mount_point = tmp_path_factory.mktemp("small-disk")
    if mount_error := find_mount_error(mount_point):
        pytest.skip(f"Mounting a small disk needs Linux with user namespaces: {mount_error}")
    with (
        mount_small_disk(mount_point, log_directory / "small-disk.log") as media_root,
        run_local_stack(
            log_directory=log_directory / "full-disk",
            workers_per_queue=0,
            extra_environment={"MEDIA_ROOT": str(media_root)},
        ) as stack,
    ):
        yield stack


def test_part_is_refused_with_a_clear_error(stack, upload):
    with fill_disk(stack.media_root, free_bytes=PART_SIZE_BYTES // 2):
        response = upload.put_part(1)

    assert get_error(response) == (507, "insufficient_storage")
    assert upload.get_status()["partsDone"] == []


def test_upload_resumes_once_the_disk_has_space(stack, upload):
    upload.store_parts(1)
    with fill_disk(stack.media_root, free_bytes=PART_SIZE_BYTES // 2):
        assert upload.put_part(2).is_error

    upload.resume_transfer()

    assert download_video_sha256(stack, upload) == VIDEO_SHA256


def test_aborted_upload_is_deleted_from_a_full_disk(stack, upload):
    upload.store_parts(1)

    with fill_disk(stack.media_root):
        upload.delete()
        stack.call_function("watchpost.uploads.tasks.clean_up_uploads")

    assert list_stored_names(stack, containing=upload.id) == []


def test_event_is_delivered_with_a_warning_about_its_image(stack, site, member):
    with fill_disk(stack.media_root):
        response = post_event(stack.url, site, SampleEvent())

    assert response.json()["warnings"] == ["images[0] was dropped: The file could not be stored."]
    assert len(list_messages(stack.url, member)) == 1


def test_dropped_image_leaves_no_file(stack, site):
    earlier_names = list_stored_names(stack, containing=".jpeg")

    with fill_disk(stack.media_root):
        post_event(stack.url, site, SampleEvent()).raise_for_status()

    assert list_stored_names(stack, containing=".jpeg") == earlier_names


def test_image_is_served_although_its_rendition_cannot_be_stored(stack, site, member):
    event = SampleEvent()
    post_event(stack.url, site, event)
    [message] = list_messages(stack.url, member)

    with fill_disk(stack.media_root):
        assert download_image_size(message["images"][0]["url"]) == event.image_size
