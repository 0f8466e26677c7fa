import pytest

from watchpost.accounts.tests.requests import get_errors


def test_account_requires_authentication(anonymous_client):
    assert anonymous_client.get("/account").status_code == 401


def test_account_has_the_public_fields_only(api_client):
    account = api_client.get("/account").json()

    assert set(account) == {"id", "email", "name", "locale", "theme", "createdAt"}


@pytest.mark.parametrize("change", [{"name": "Éjszakai őr"}, {"locale": "hu"}, {"theme": "dark"}])
def test_patch_changes_only_the_given_field(api_client, change):
    original_account = api_client.get("/account").json()

    api_client.patch("/account", change)

    assert api_client.get("/account").json() == original_account | change


def test_patch_cannot_change_the_address(api_client, user):
    response = api_client.patch("/account", {"email": "other@example.com"})

    assert response.json()["email"] == user.email


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [("name", " ", "blank"), ("locale", "fr", "invalid_choice"), ("theme", None, "null")],
)
def test_patch_names_the_invalid_field(api_client, field, value, expected_code):
    response = api_client.patch("/account", {field: value})

    assert get_errors(response) == [(field, expected_code)]
