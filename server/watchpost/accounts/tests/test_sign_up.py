import pytest
from django.utils import timezone

from watchpost.accounts.models import User
from watchpost.accounts.tests.requests import get_account, get_errors, post_sign_in, post_sign_up

pytestmark = pytest.mark.django_db


def test_sign_up_returns_a_signed_in_user():
    response = post_sign_up()

    assert response.status_code == 201
    assert get_account(response.json()["accessToken"]).json() == response.json()["user"]


def test_sign_up_records_the_consent_time():
    request_time = timezone.now()

    post_sign_up()

    assert User.objects.get().terms_accepted_at >= request_time


def test_sign_up_leaves_the_address_unconfirmed():
    post_sign_up()

    assert not User.objects.get().is_email_confirmed


def test_sign_up_trims_and_lowercases_the_address():
    response = post_sign_up(email="  Night.Shift@Example.COM ")

    assert response.json()["user"]["email"] == "night.shift@example.com"


def test_sign_up_keeps_spaces_around_the_password():
    post_sign_up(email="spaces@example.com", password=" violet lantern ")

    assert post_sign_in("spaces@example.com", "violet lantern").status_code == 401
    assert post_sign_in("spaces@example.com", " violet lantern ").status_code == 200


def test_sign_up_with_an_address_in_use_is_a_conflict(user):
    response = post_sign_up(email=user.email.upper())

    assert response.status_code == 409
    assert get_errors(response) == [(None, "email_in_use")]


def test_sign_up_ignores_privilege_fields():
    post_sign_up(isStaff=True, isSuperuser=True)

    assert list(User.objects.values_list("is_staff", "is_superuser")) == [(False, False)]


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("password", "xk3-q", "password_too_short"),
        ("password", "password123", "password_too_common"),
        ("password", "90817263544", "password_entirely_numeric"),
        ("password", "customer@example", "password_too_similar"),
        pytest.param("password", "x" * 1025, "max_length", id="long password"),
        ("acceptedTerms", False, "terms_not_accepted"),
        ("email", "customer.example.com", "invalid"),
        ("name", "   ", "blank"),
        ("name", "Null\x00Byte", "null_characters_not_allowed"),
        pytest.param("name", "x" * 151, "max_length", id="long name"),
    ],
)
def test_sign_up_names_the_invalid_field(field, value, expected_code):
    response = post_sign_up(**{field: value})

    assert response.status_code == 400
    assert get_errors(response) == [(field, expected_code)]
