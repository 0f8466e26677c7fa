import pytest
from pytest_django.asserts import assertContains

from watchpost.uploads.tests.helpers import upload_video


@pytest.mark.parametrize("page", ["", "{id}/change/"], ids=["list", "detail"])
def test_page_shows_the_size_of_a_video(admin_client, user, page):
    upload = upload_video(user, bytes(100))

    response = admin_client.get(f"/admin/uploads/upload/{page.format(id=upload.id)}")

    assertContains(response, "100\N{NO-BREAK SPACE}bytes")


def test_deletion_removes_the_video_file(
    admin_client, user, file_system_backend, django_capture_on_commit_callbacks
):
    upload = upload_video(user)

    with django_capture_on_commit_callbacks(execute=True):
        admin_client.post(f"/admin/uploads/upload/{upload.id}/delete/", {"post": "yes"})

    assert file_system_backend() == []
