import time
from datetime import timedelta

import pytest

from watchpost.uploads.tests.helpers import put_part, start_upload


@pytest.fixture
def token_client(api_client, anonymous_client, upload):
    upload_token = api_client.get(f"/uploads/{upload.id}").json()["uploadToken"]
    anonymous_client.credentials(HTTP_AUTHORIZATION=f"Bearer {upload_token}")
    return anonymous_client


def test_part_without_a_token_is_refused(anonymous_client, upload):
    assert put_part(anonymous_client, upload, 1).status_code == 401


@pytest.mark.parametrize(
    ("age", "expected_status"),
    [(timedelta(days=6, hours=23), 200), (timedelta(days=7, minutes=1), 401)],
)
def test_token_is_valid_for_seven_days(token_client, upload, monkeypatch, age, expected_status):
    later_time = time.time() + age.total_seconds()
    monkeypatch.setattr(time, "time", lambda: later_time)

    assert put_part(token_client, upload, 1).status_code == expected_status


def test_token_is_refused_for_another_upload_of_the_same_user(token_client, user):
    assert put_part(token_client, start_upload(user), 1).status_code == 401


def test_token_is_refused_outside_the_part_route(token_client, upload):
    assert token_client.delete(f"/uploads/{upload.id}").status_code == 401


def test_sign_out_revokes_the_token(token_client, api_client, upload):
    api_client.post("/auth/signout")

    assert put_part(token_client, upload, 1).status_code == 401
