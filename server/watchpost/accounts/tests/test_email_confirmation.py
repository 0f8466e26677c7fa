import pytest
from pytest_django.asserts import assertContains

from watchpost.accounts.models import User
from watchpost.accounts.tests.factories import PASSWORD, UserFactory
from watchpost.accounts.tests.mailbox import get_latest_html, get_latest_link
from watchpost.accounts.tests.requests import NEW_EMAIL, post_sign_up

pytestmark = pytest.mark.django_db


@pytest.fixture
def link(django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks(execute=True):
        post_sign_up()
    return get_latest_link()


def get_new_user():
    return User.objects.get(email=NEW_EMAIL)


def test_mail_goes_to_the_new_address(link, mailoutbox):
    assert [message.to for message in mailoutbox] == [[NEW_EMAIL]]


def test_html_part_has_the_same_link_as_the_text_part(link):
    assert f'href="{link}"' in get_latest_html()


def test_mail_is_in_the_language_of_the_sign_up(django_capture_on_commit_callbacks, mailoutbox):
    with django_capture_on_commit_callbacks(execute=True):
        post_sign_up(headers={"Accept-Language": "de-AT"})

    assert mailoutbox[0].subject == "Bestätigen Sie Ihre E-Mail-Adresse"


def test_opening_the_link_does_not_confirm(client, link):
    client.get(link)

    assert not get_new_user().is_email_confirmed


def test_submitting_the_password_confirms(client, link):
    client.post(link, {"password": PASSWORD})

    assert get_new_user().is_email_confirmed


def test_recipient_cannot_confirm_without_the_password(client, link):
    response = client.post(link, {"password": "wrong-password"})

    assertContains(response, "Wrong password")
    assert not get_new_user().is_email_confirmed


def test_password_attempts_are_throttled(client, link, settings):
    settings.THROTTLE_LIMITS = settings.THROTTLE_LIMITS | {"sign_in_account": 1}
    client.post(link, {"password": "wrong-password"})

    assertContains(client.post(link, {"password": PASSWORD}), "Too many attempts")


def test_used_link_shows_the_confirmation_again(client, link):
    client.post(link, {"password": PASSWORD})

    assertContains(client.get(link), "Address confirmed")


def test_token_is_not_valid_for_another_user(client, link):
    other_user = UserFactory(unconfirmed=True)

    response = client.get(link.replace(str(get_new_user().id), str(other_user.id)))

    assertContains(response, "This link no longer works", status_code=404)
