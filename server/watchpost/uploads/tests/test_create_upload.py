import pytest

from watchpost.accounts.tests.factories import UserFactory
from watchpost.uploads.models import Upload
from watchpost.uploads.tests.helpers import get_error, start_upload, upload_video

REQUEST = {"fileName": "gate.mp4", "sizeBytes": 100, "durationSec": 12, "mimeType": "video/mp4"}


def post_upload(client, **fields):
    return client.post("/uploads", {**REQUEST, **fields})


def test_response_describes_the_parts(api_client, settings):
    settings.UPLOAD_PART_SIZE_BYTES = 40

    response = post_upload(api_client, sizeBytes=81)

    assert response.status_code == 201
    assert (response.json()["partSize"], response.json()["partCount"]) == (40, 3)


@pytest.mark.parametrize(
    "fields",
    [
        {"sizeBytes": 5_368_709_120},
        {"durationSec": 86_400},
        {"durationSec": 0.4},
        {"durationSec": None},
        {"mimeType": "video/x-matroska"},
    ],
)
def test_video_within_the_limits_is_accepted(api_client, fields):
    assert post_upload(api_client, **fields).status_code == 201


@pytest.mark.parametrize(
    ("fields", "code"),
    [
        ({"sizeBytes": 5_368_709_121}, "size_limit_exceeded"),
        ({"sizeBytes": 0}, "min_value"),
        ({"durationSec": 86_401}, "duration_limit_exceeded"),
        ({"durationSec": "NaN"}, "invalid"),
        ({"mimeType": "image/jpeg"}, "unsupported_mime_type"),
        ({"mimeType": "video/mp4\r\nX-Header: 1"}, "unsupported_mime_type"),
    ],
)
def test_video_beyond_a_limit_is_refused_with_its_code(api_client, fields, code):
    assert get_error(post_upload(api_client, **fields)) == (400, code)
    assert not Upload.objects.exists()


def test_mime_type_is_stored_without_case_and_parameters(api_client):
    post_upload(api_client, mimeType='Video/MP4; codecs="avc1"')

    assert Upload.objects.get().mime_type == "video/mp4"


def test_file_name_is_not_used_as_a_path(user, tmp_path):
    upload = upload_video(user, file_name="../../outside.mp4")

    assert [path.name for path in tmp_path.rglob("*") if path.is_file()] == [str(upload.id)]


def test_repeated_client_upload_id_returns_the_same_upload(api_client):
    first_response = post_upload(api_client, clientUploadId="local-1")
    second_response = post_upload(api_client, clientUploadId="local-1")

    assert second_response.json()["remoteUploadId"] == first_response.json()["remoteUploadId"]


def test_client_upload_id_of_a_video_with_another_size_is_a_conflict(api_client):
    post_upload(api_client, clientUploadId="local-1", sizeBytes=100)

    response = post_upload(api_client, clientUploadId="local-1", sizeBytes=200)

    assert get_error(response) == (409, "conflict")


def test_client_upload_id_is_scoped_to_its_user(api_client):
    other_upload = start_upload(UserFactory(), client_upload_id="local-1")

    response = post_upload(api_client, clientUploadId="local-1")

    assert response.json()["remoteUploadId"] != str(other_upload.id)


def test_uploads_without_a_client_upload_id_are_distinct(api_client):
    post_upload(api_client)
    post_upload(api_client)

    assert Upload.objects.count() == 2
