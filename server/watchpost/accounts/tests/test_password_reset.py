import pytest
from django.test import Client
from pytest_django.asserts import assertContains

from watchpost.accounts.tests.factories import UserFactory
from watchpost.accounts.tests.mailbox import get_latest_link
from watchpost.accounts.tests.requests import post_password_reset, post_refresh, post_sign_in
from watchpost.accounts.tokens import issue_tokens

pytestmark = pytest.mark.django_db

NEW_PASSWORD = "amber-compass-93"


@pytest.fixture
def request_reset(django_capture_on_commit_callbacks):
    def post_and_send_mail(email):
        with django_capture_on_commit_callbacks(execute=True):
            return post_password_reset(email)

    return post_and_send_mail


@pytest.fixture
def link(request_reset, user):
    request_reset(user.email)
    return get_latest_link()


def test_unknown_address_gets_204_and_no_mail(request_reset, mailoutbox):
    assert request_reset("unknown@example.com").status_code == 204
    assert mailoutbox == []


def test_inactive_user_gets_no_mail(request_reset, mailoutbox):
    request_reset(UserFactory(is_active=False).email)

    assert mailoutbox == []


def test_mail_is_in_the_chosen_language(request_reset, mailoutbox):
    request_reset(UserFactory(locale="hu", client_language="de").email)

    assert mailoutbox[0].subject == "Watchpost-jelszó visszaállítása"


def test_mail_follows_the_language_of_the_latest_refresh(request_reset, auth_session, mailoutbox):
    post_refresh(issue_tokens(auth_session).refresh_token, headers={"Accept-Language": "de"})

    request_reset(auth_session.user.email)

    assert mailoutbox[0].subject == "Watchpost-Passwort zurücksetzen"


def test_page_is_in_the_language_of_the_user(client, request_reset):
    request_reset(UserFactory(locale="de").email)

    assertContains(client.get(get_latest_link()), "Passwort speichern")


def test_link_stays_valid_after_it_is_opened(client, link):
    client.get(link)

    assertContains(client.get(link), "Choose a new password")


def test_reset_replaces_the_password(client, link, user):
    client.post(link, {"password": NEW_PASSWORD})

    assert post_sign_in(user.email).status_code == 401
    assert post_sign_in(user.email, NEW_PASSWORD).status_code == 200


def test_reset_revokes_all_sessions(client, link, api_client):
    client.post(link, {"password": NEW_PASSWORD})

    assert api_client.get("/account").status_code == 401


def test_reset_confirms_the_address(client, request_reset):
    user = UserFactory(unconfirmed=True)
    request_reset(user.email)

    client.post(get_latest_link(), {"password": NEW_PASSWORD})

    user.refresh_from_db()
    assert user.is_email_confirmed


def test_reset_ends_the_throttling_of_the_account(client, link, user, settings):
    settings.THROTTLE_LIMITS = settings.THROTTLE_LIMITS | {"sign_in_account_at_address": 1}
    post_sign_in(user.email, "wrong-password", address="192.0.2.7")

    client.post(link, {"password": NEW_PASSWORD}, REMOTE_ADDR="192.0.2.7")

    assert post_sign_in(user.email, NEW_PASSWORD, address="192.0.2.7").status_code == 200


def test_weak_password_is_refused_with_the_reason(client, link):
    assertContains(client.post(link, {"password": "password123"}), "This password is too common.")


def test_link_works_once(client, link):
    client.post(link, {"password": NEW_PASSWORD})

    assert client.post(link, {"password": "another-password-5"}).status_code == 404


def test_link_expires(client, link, settings):
    settings.PASSWORD_RESET_TIMEOUT = -1

    assertContains(client.get(link), "This link no longer works", status_code=404)


def test_link_without_its_token_is_refused(client, user):
    assert client.get(f"/reset-password/{user.id}").status_code == 404


def test_submission_without_cookies_explains_the_failure(link):
    response = Client(enforce_csrf_checks=True).post(link, {"password": NEW_PASSWORD})

    assertContains(response, "Allow cookies", status_code=403)
