import errno
from unittest.mock import patch

from watchpost.uploads.tests.helpers import VIDEO, get_error, put_part, read_video, store_parts


def simulate_full_disk():
    return patch("os.fsync", side_effect=OSError(errno.ENOSPC, "No space left on device"))


def test_part_is_not_acknowledged_on_a_full_disk(api_client, upload):
    api_client.raise_request_exception = False

    with simulate_full_disk():
        response = put_part(api_client, upload, 1)

    assert get_error(response) == (507, "insufficient_storage")
    assert upload.get_stored_part_numbers() == []


def test_upload_resumes_once_the_disk_has_space(api_client, upload):
    api_client.raise_request_exception = False
    store_parts(upload, 1)
    with simulate_full_disk():
        put_part(api_client, upload, 2)

    store_parts(upload, 2, 3)

    assert read_video(upload) == VIDEO
