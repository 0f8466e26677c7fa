import pytest
from django.utils import timezone

from watchpost.accounts.tests.factories import UserFactory
from watchpost.analysis.services import PAGE_SIZE
from watchpost.uploads.models import Upload, UploadState
from watchpost.uploads.tests.helpers import start_upload, upload_video


def get_ids(page):
    return [row["id"] for row in page["results"]]


def test_most_recently_completed_upload_is_first(website_client, user):
    older_upload, newer_upload = upload_video(user), upload_video(user)

    page = website_client.get("/analysis/uploads").json()

    assert get_ids(page) == [str(newer_upload.id), str(older_upload.id)]


def test_row_describes_the_video(website_client, user):
    upload_video(user, b"12345", file_name="Kapu előtt.mov")

    [row] = website_client.get("/analysis/uploads").json()["results"]

    assert (row["userId"], row["fileName"], row["sizeBytes"]) == (str(user.id), "Kapu előtt.mov", 5)


def test_incomplete_upload_is_not_listed(website_client, user):
    start_upload(user)

    assert website_client.get("/analysis/uploads").json() == {"results": [], "nextCursor": None}


def test_user_id_selects_one_users_uploads(website_client, user):
    upload = upload_video(user)
    upload_video(UserFactory())

    page = website_client.get("/analysis/uploads", {"userId": user.id}).json()

    assert get_ids(page) == [str(upload.id)]


def test_empty_parameters_mean_no_filter(website_client, user):
    upload = upload_video(user)

    page = website_client.get("/analysis/uploads?userId=&cursor=").json()

    assert get_ids(page) == [str(upload.id)]


def test_pages_list_each_upload_once_when_timestamps_are_equal(website_client, user):
    fields = {"state": UploadState.COMPLETED, "completed_at": timezone.now()}
    uploads = Upload.objects.bulk_create(
        Upload(user=user, size_bytes=1, part_size=1, **fields) for _ in range(PAGE_SIZE + 5)
    )

    first_page = website_client.get("/analysis/uploads").json()
    last_page = website_client.get("/analysis/uploads", {"cursor": first_page["nextCursor"]}).json()

    listed_ids = get_ids(first_page) + get_ids(last_page)
    assert sorted(listed_ids) == sorted(str(upload.id) for upload in uploads)
    assert last_page["nextCursor"] is None


@pytest.mark.parametrize("name", ["userId", "cursor"])
def test_invalid_parameter_is_named_in_the_error(website_client, name):
    response = website_client.get("/analysis/uploads", {name: "invalid"})

    assert (response.status_code, response.json()["errors"][0]["attr"]) == (400, name)
