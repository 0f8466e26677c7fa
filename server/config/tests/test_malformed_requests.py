"""Headers and paths that openapi.yaml does not describe, so Schemathesis does not vary them."""

import pytest

from config.tests.tenants import CredentialKind

UNKNOWN_CHARSET_PARAMETER = "boundary*=unknown'en'%41"
MULTIPART_BODY = b'--A\r\nContent-Disposition: form-data; name="event"\r\n\r\n{}\r\n--A--\r\n'

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.mark.parametrize(
    "parameters",
    [
        UNKNOWN_CHARSET_PARAMETER,
        "boundary*=A; boundary*0=A",
        "boundary=A; charset=hex",
        "boundary=A; charset=idna",
    ],
)
async def test_undecodable_content_type_is_refused(asgi_client, tenant, parameters):
    headers = {
        "Authorization": f"Bearer {tenant.credentials[CredentialKind.SOURCE_TOKEN]}",
        "Content-Type": f"multipart/form-data; {parameters}",
    }

    response = await asgi_client.post("/events", content=MULTIPART_BODY, headers=headers)

    [error] = response.json()["errors"]
    assert (response.status_code, error["code"]) == (400, "invalid_media_type")


async def test_misspelled_charset_does_not_reject_an_event(asgi_client, tenant):
    headers = {
        "Authorization": f"Bearer {tenant.credentials[CredentialKind.SOURCE_TOKEN]}",
        "Content-Type": "application/json; charset=uft-8",
    }

    response = await asgi_client.post("/events", content='{"type": "running"}', headers=headers)

    assert response.status_code == 201


async def test_undecodable_accept_header_is_refused(asgi_client):
    headers = {"Accept": f"text/html; {UNKNOWN_CHARSET_PARAMETER}"}

    assert (await asgi_client.get("/unknown", headers=headers)).status_code == 400


async def test_message_id_above_64_bits_is_not_found(asgi_client, tenant):
    headers = {"Authorization": f"Bearer {tenant.credentials[CredentialKind.ACCESS_TOKEN]}"}

    assert (await asgi_client.get(f"/messages/{2**64}", headers=headers)).status_code == 404


async def test_part_number_above_64_bits_is_refused(asgi_client, tenant):
    headers = {"Authorization": f"Bearer {tenant.credentials[CredentialKind.UPLOAD_TOKEN]}"}
    path = f"/uploads/{tenant.parameters['upload_id']}/parts/{2**64}"

    assert (await asgi_client.put(path, content=b"0", headers=headers)).status_code == 400
