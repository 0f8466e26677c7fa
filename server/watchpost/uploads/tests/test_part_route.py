import hashlib

import pytest

from watchpost.accounts.tests.factories import UserFactory
from watchpost.uploads.tests.helpers import PARTS, get_error, put_part, store_parts

CHECKSUM = hashlib.sha256(PARTS[1]).hexdigest()


def test_etag_is_the_checksum_of_the_part(api_client, upload):
    response = put_part(api_client, upload, 1)

    assert (response.status_code, response["ETag"]) == (200, f'"{CHECKSUM}"')


@pytest.mark.parametrize("checksum", [CHECKSUM, CHECKSUM.upper()])
def test_matching_checksum_is_accepted_in_either_case(api_client, upload, checksum):
    assert put_part(api_client, upload, 1, x_checksum_sha256=checksum).status_code == 200


def test_part_with_a_wrong_checksum_is_not_stored(api_client, upload):
    response = put_part(api_client, upload, 2, x_checksum_sha256=CHECKSUM)

    assert get_error(response) == (400, "checksum_mismatch")
    assert upload.get_stored_part_numbers() == []


@pytest.mark.parametrize("content", [b"", PARTS[1][:-1], PARTS[1] + b"x"], ids=len)
def test_part_with_a_wrong_length_is_not_stored(api_client, upload, content):
    assert get_error(put_part(api_client, upload, 1, content)) == (400, "invalid_part_size")
    assert upload.get_stored_part_numbers() == []


@pytest.mark.parametrize("part_number", [0, 4, 10**30])
def test_part_number_out_of_range_is_refused(api_client, upload, part_number):
    response = put_part(api_client, upload, part_number, PARTS[1])

    assert get_error(response) == (400, "invalid_part_number")


def test_different_bytes_for_a_stored_part_are_a_conflict(api_client, upload):
    store_parts(upload, 1)

    assert get_error(put_part(api_client, upload, 1, PARTS[2])) == (409, "part_conflict")


@pytest.mark.parametrize("content_type", ["video/mp4", "application/x-www-form-urlencoded"])
def test_body_is_raw_bytes_whatever_its_content_type(api_client, upload, content_type):
    response = api_client.put(f"/uploads/{upload.id}/parts/1", PARTS[1], content_type=content_type)

    assert response["ETag"] == f'"{CHECKSUM}"'


def test_part_of_another_users_upload_is_not_found(create_api_client, upload):
    assert put_part(create_api_client(UserFactory()), upload, 1).status_code == 404
