import pytest

from watchpost.accounts.tests.factories import UserFactory
from watchpost.uploads.tests.helpers import get_error, store_parts


def test_status_lists_the_stored_parts_in_ascending_order(api_client, upload):
    store_parts(upload, 3, 1)

    body = api_client.get(f"/uploads/{upload.id}").json()

    assert (body["state"], body["partsDone"]) == ("uploading", [1, 3])


def test_last_part_completes_the_upload(api_client, upload):
    store_parts(upload, 1, 2, 3)

    assert api_client.get(f"/uploads/{upload.id}").json()["state"] == "completed"


def test_completing_a_completed_upload_succeeds(api_client, upload):
    store_parts(upload, 1, 2, 3)

    response = api_client.post(f"/uploads/{upload.id}/complete")

    assert (response.status_code, response.json()) == (200, {"state": "completed"})


def test_completion_is_refused_while_parts_are_missing(api_client, upload):
    store_parts(upload, 1, 3)

    assert get_error(api_client.post(f"/uploads/{upload.id}/complete")) == (409, "parts_missing")


def test_aborted_upload_is_not_found(api_client, upload):
    assert api_client.delete(f"/uploads/{upload.id}").status_code == 204
    assert api_client.get(f"/uploads/{upload.id}").status_code == 404


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("DELETE", ""), ("POST", "/complete")])
def test_another_users_upload_is_not_found(create_api_client, upload, method, suffix):
    response = create_api_client(UserFactory()).generic(method, f"/uploads/{upload.id}{suffix}")

    assert response.status_code == 404
