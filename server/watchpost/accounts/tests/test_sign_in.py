import pytest
from django.contrib.auth.backends import ModelBackend

from watchpost.accounts.services import reset_password
from watchpost.accounts.tests.factories import UserFactory
from watchpost.accounts.tests.requests import get_account, get_errors, post_sign_in

pytestmark = pytest.mark.django_db


def test_sign_in_returns_an_access_token_of_the_user(user):
    response = post_sign_in(user.email)

    assert get_account(response.json()["accessToken"]).json()["id"] == str(user.id)


def test_sign_in_ignores_case_and_spaces_in_the_address(user):
    assert post_sign_in(f" {user.email.upper()} ").status_code == 200


def test_sign_in_ignores_an_invalid_authorization_header(user):
    response = post_sign_in(user.email, headers={"Authorization": "Bearer expired"})

    assert response.status_code == 200


def test_wrong_password_is_invalid_credentials(user):
    response = post_sign_in(user.email, "wrong-password")

    assert response.status_code == 401
    assert get_errors(response) == [(None, "invalid_credentials")]


def test_unknown_address_gets_the_same_error_as_a_wrong_password(user):
    wrong_password_response = post_sign_in(user.email, "wrong-password")

    assert post_sign_in("unknown@example.com").json() == wrong_password_response.json()


def test_sign_in_that_overlaps_a_password_reset_fails(user, monkeypatch):
    authenticate = ModelBackend.authenticate

    def authenticate_then_reset(*args, **kwargs):
        authenticated_user = authenticate(*args, **kwargs)
        reset_password(user=user, password="amber-compass-93", client_address="192.0.2.7")
        return authenticated_user

    monkeypatch.setattr(ModelBackend, "authenticate", authenticate_then_reset)

    assert post_sign_in(user.email).status_code == 401


def test_inactive_user_cannot_sign_in():
    user = UserFactory(is_active=False)

    assert post_sign_in(user.email).status_code == 401
