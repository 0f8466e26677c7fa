from contextlib import closing

import pytest

from watchpost.ingest.frigate.client import FrigateClient, SnapshotError
from watchpost.ingest.inputs import MAX_IMAGE_SIZE_BYTES


def test_whole_frame_is_requested_without_overlays(frigate_client, fake_frigate):
    snapshot = frigate_client.fetch_snapshot("a1")

    assert (snapshot.width, snapshot.height) == (640, 360)
    assert fake_frigate.requested_paths == [
        "/api/events/a1/snapshot.jpg?bbox=0&crop=0&height=0&timestamp=0"
    ]


def test_one_login_serves_several_snapshots(frigate_client, fake_frigate):
    fake_frigate.required_token = "first"

    frigate_client.fetch_snapshot("a1")
    frigate_client.fetch_snapshot("a2")

    assert fake_frigate.requested_paths.count("/api/login") == 1


def test_expired_token_is_renewed(frigate_client, fake_frigate):
    fake_frigate.required_token = "first"
    frigate_client.fetch_snapshot("a1")
    fake_frigate.required_token = "second"

    assert frigate_client.fetch_snapshot("a2").content == fake_frigate.snapshot_content


def test_wrong_password_is_reported(frigate_connection, fake_frigate):
    fake_frigate.required_token = "first"
    frigate_connection.api_password = "wrong"

    with (
        closing(FrigateClient(frigate_connection)) as client,
        pytest.raises(SnapshotError, match="login was refused"),
    ):
        client.fetch_snapshot("a1")


def test_redirect_is_not_followed(frigate_client, fake_frigate):
    fake_frigate.snapshot_status = 302
    fake_frigate.snapshot_headers = {"Location": f"{fake_frigate.url}/other"}

    with pytest.raises(SnapshotError, match="HTTP 302"):
        frigate_client.fetch_snapshot("a1")

    assert "/other" not in fake_frigate.requested_paths


def test_response_that_is_no_image_is_refused(frigate_client, fake_frigate):
    fake_frigate.snapshot_content = b"<html>"

    with pytest.raises(SnapshotError, match="JPEG"):
        frigate_client.fetch_snapshot("a1")


def test_oversize_response_is_refused(frigate_client, fake_frigate):
    fake_frigate.snapshot_content = bytes(MAX_IMAGE_SIZE_BYTES + 1)

    with pytest.raises(SnapshotError, match="exceeds the limit"):
        frigate_client.fetch_snapshot("a1")


def test_protocol_failure_is_reported(frigate_client, fake_frigate):
    fake_frigate.snapshot_headers = {"Content-Encoding": "gzip"}

    with pytest.raises(SnapshotError, match="DecodingError"):
        frigate_client.fetch_snapshot("a1")


def test_timeout_pauses_further_requests(frigate_connection, fake_frigate):
    fake_frigate.shutdown()

    with closing(FrigateClient(frigate_connection, timeout_seconds=0.01)) as client:
        with pytest.raises(SnapshotError, match="The request timed out"):
            client.fetch_snapshot("a1")
        with pytest.raises(SnapshotError, match="was not requested"):
            client.fetch_snapshot("a2")
