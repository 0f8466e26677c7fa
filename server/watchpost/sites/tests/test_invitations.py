import pytest
from django.utils import timezone
from pytest_django.asserts import assertContains, assertNotContains

from watchpost.accounts.models import User
from watchpost.accounts.tests.factories import UserFactory
from watchpost.accounts.tests.mailbox import get_latest_html, get_latest_link
from watchpost.accounts.tests.requests import post_sign_in, post_sign_up
from watchpost.sites.mail import send_invitation_mail
from watchpost.sites.models import Invitation, Membership
from watchpost.sites.services import send_invitation
from watchpost.sites.tests.factories import InvitationFactory

pytestmark = pytest.mark.django_db

EMAIL = "invitee@example.com"
SIGN_UP_FORM = {"name": "Night Operator", "password": "amber-compass-93", "accepted_terms": "on"}


@pytest.fixture
def invite_member(django_capture_on_commit_callbacks):
    def send_and_get_link(email=EMAIL, **fields):
        with django_capture_on_commit_callbacks(execute=True):
            send_invitation(InvitationFactory(email=email, **fields))
        return get_latest_link()

    return send_and_get_link


def get_member_emails():
    return list(Membership.objects.values_list("user__email", flat=True))


def test_mail_to_a_new_address_is_in_the_language_of_the_invitation(invite_member, mailoutbox):
    invite_member(language="de", site__name="Depot")

    assert mailoutbox[0].subject == "Einladung zu Depot auf Watchpost"


def test_mail_to_an_account_is_in_the_language_of_the_account(invite_member, mailoutbox):
    invite_member(UserFactory(locale="hu").email, language="de", site__name="Depot")

    assert mailoutbox[0].subject == "Watchpost-meghívó: Depot"


def test_site_name_stays_text_in_the_mail(invite_member, mailoutbox):
    invite_member(site__name="<b>R&D</b>\nBcc: x")

    assert mailoutbox[0].subject == "Join <b>R&D</b> Bcc: x on Watchpost"
    assert "<b>R&D</b>" in mailoutbox[0].body
    assert "<b>" not in get_latest_html()


def test_site_name_stays_text_in_the_page(client, invite_member):
    assertNotContains(client.get(invite_member(site__name="<b>R&D</b>")), "<b>")


def test_repeated_attempt_sends_no_second_mail(invite_member, mailoutbox):
    invite_member()

    send_invitation_mail(Invitation.objects.get().id)

    assert len(mailoutbox) == 1


def test_signing_up_with_an_invited_address_grants_no_membership(invite_member):
    invite_member()

    post_sign_up(email=EMAIL)

    assert get_member_emails() == []


def test_opening_the_link_grants_no_membership(client, invite_member, user):
    client.get(invite_member(user.email))

    assert get_member_emails() == []


def test_new_address_becomes_a_member_that_can_sign_in(client, invite_member):
    client.post(invite_member(), SIGN_UP_FORM)

    assert get_member_emails() == [EMAIL]
    assert post_sign_in(EMAIL, SIGN_UP_FORM["password"]).json()["user"]["name"] == "Night Operator"


def test_acceptance_records_the_consent_time(client, invite_member):
    client.post(invite_member(), SIGN_UP_FORM)

    assert User.objects.get().terms_accepted_at is not None


@pytest.mark.parametrize(
    ("change", "expected_error"),
    [
        ({"accepted_terms": ""}, "Accept the terms to continue."),
        ({"name": " "}, "This field is required."),
        ({"password": "nightoperator"}, "The password is too similar to the name."),
    ],
)
def test_invalid_form_creates_no_account(client, invite_member, change, expected_error):
    response = client.post(invite_member(), SIGN_UP_FORM | change)

    assertContains(response, expected_error)
    assert not User.objects.exists()


def test_confirmed_account_joins_and_stays_signed_in(client, invite_member, user, api_client):
    client.post(invite_member(user.email, site__name="Depot"))

    assert [site["name"] for site in api_client.get("/sites").json()] == ["Depot"]


def test_confirmed_account_keeps_its_password(client, invite_member, user):
    client.post(invite_member(user.email), SIGN_UP_FORM)

    assert post_sign_in(user.email).status_code == 200


def test_unconfirmed_account_cannot_join_without_a_new_password(client, invite_member):
    client.post(invite_member(UserFactory(unconfirmed=True).email))

    assert get_member_emails() == []


def test_unconfirmed_account_loses_its_old_password(client, invite_member):
    user = UserFactory(unconfirmed=True)

    client.post(invite_member(user.email), SIGN_UP_FORM)

    assert get_member_emails() == [user.email]
    assert post_sign_in(user.email).status_code == 401


def test_unconfirmed_account_loses_its_sessions(client, invite_member, create_api_client):
    user = UserFactory(unconfirmed=True)
    api_client = create_api_client(user)

    client.post(invite_member(user.email), SIGN_UP_FORM)

    assert api_client.get("/sites").status_code == 401


def test_inactive_account_cannot_join(client, invite_member):
    response = client.post(invite_member(UserFactory(is_active=False).email))

    assertContains(response, "deactivated", status_code=404)


def test_link_works_once(client, invite_member, user):
    link = invite_member(user.email)
    client.post(link)

    assert client.post(link).status_code == 404


def test_expired_link_is_refused(client, invite_member):
    link = invite_member()
    Invitation.objects.update(expires_at=timezone.now())

    assert client.post(link, SIGN_UP_FORM).status_code == 404


def test_invitation_id_without_the_token_is_refused(client):
    assert client.post(f"/invitations/{InvitationFactory().id}", SIGN_UP_FORM).status_code == 404
