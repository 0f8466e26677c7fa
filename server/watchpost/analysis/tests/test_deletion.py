from watchpost.uploads.tests.helpers import start_upload, upload_video


def test_deletion_removes_the_video(
    website_client, user, media_root, django_capture_on_commit_callbacks
):
    upload = upload_video(user)

    with django_capture_on_commit_callbacks(execute=True):
        response = website_client.delete(f"/analysis/uploads/{upload.id}")

    assert response.status_code == 204
    assert list(media_root.glob("videos/*")) == []


def test_website_cannot_abort_an_upload_in_progress(website_client, user):
    assert website_client.delete(f"/analysis/uploads/{start_upload(user).id}").status_code == 404
