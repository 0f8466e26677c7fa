from datetime import timedelta

import pytest
from django.urls import reverse
from django.utils import timezone
from pytest_django.asserts import assertContains, assertNotContains, assertRedirects

from watchpost.accounts.tests.factories import UserFactory
from watchpost.accounts.tests.mailbox import get_latest_link
from watchpost.sites.models import Site
from watchpost.sites.tests.factories import (
    EventSourceFactory,
    InvitationFactory,
    MembershipFactory,
    SiteFactory,
)


@pytest.fixture
def post_admin_form(admin_client, django_capture_on_commit_callbacks):
    def post_and_send_mail(route_name, **form_data):
        with django_capture_on_commit_callbacks(execute=True):
            return admin_client.post(reverse(f"admin:{route_name}"), form_data)

    return post_and_send_mail


@pytest.fixture
def post_invitation(post_admin_form):
    return lambda site, email: post_admin_form(
        "sites_invitation_add", site=site.id, email=email, language="en"
    )


def test_new_site_has_unlimited_retention(post_admin_form):
    post_admin_form("sites_site_add", name="Depot", time_zone="Europe/Budapest")

    assert Site.objects.get().retention_days is None


@pytest.mark.parametrize("change", [{"time_zone": "Budapest"}, {"retention_days": 0}])
def test_invalid_site_is_refused(post_admin_form, change):
    response = post_admin_form("sites_site_add", **{"name": "Depot", "time_zone": "UTC"} | change)

    assert set(response.context["adminform"].form.errors) == set(change)


def test_site_page_lists_members_invitations_and_sources(admin_client):
    site = SiteFactory()
    expected_texts = [
        MembershipFactory(site=site).user.email,
        InvitationFactory(site=site).email,
        EventSourceFactory(site=site).name,
    ]

    response = admin_client.get(reverse("admin:sites_site_change", args=[site.id]))

    for text in expected_texts:
        assertContains(response, text)


@pytest.mark.parametrize(
    ("action", "model"), [("invite_member", "invitation"), ("add_source", "eventsource")]
)
def test_site_action_opens_a_form_with_the_site_selected(admin_client, action, model):
    site = SiteFactory()

    response = admin_client.get(reverse(f"admin:sites_site_{action}", args=[site.id]))

    assertRedirects(response, f"/admin/sites/{model}/add/?site={site.id}")


def test_invitation_is_mailed_to_the_normalized_address(post_invitation, mailoutbox):
    post_invitation(SiteFactory(), " Night.Shift@Example.com ")

    assert [message.to for message in mailoutbox] == [["night.shift@example.com"]]


def test_member_cannot_be_invited(post_invitation):
    membership = MembershipFactory()

    assertContains(post_invitation(membership.site, membership.user.email), "already a member")


def test_address_cannot_be_invited_twice(post_invitation):
    invitation = InvitationFactory()

    assertContains(post_invitation(invitation.site, invitation.email.upper()), "already invited")


def test_resending_renews_an_expired_invitation(post_admin_form, client):
    invitation = InvitationFactory(sent_at=timezone.now(), expires_at=timezone.now())

    post_admin_form(
        "sites_invitation_changelist", action="resend_invitations", _selected_action=invitation.id
    )

    assertContains(client.get(get_latest_link()), "Accept invitation")


def test_invitation_list_reports_unsent_mail(admin_client):
    InvitationFactory(sent_at=None)

    assertContains(admin_client.get(reverse("admin:sites_invitation_changelist")), "Not sent yet")


def test_invitation_page_offers_deletion(admin_client):
    url = reverse("admin:sites_invitation_change", args=[InvitationFactory().id])

    assertContains(admin_client.get(url), "/delete/")


def test_member_cannot_be_added_without_an_invitation(admin_client):
    assert admin_client.get(reverse("admin:sites_membership_add")).status_code == 403


def test_overview_marks_an_offline_source(admin_client):
    contact_time = timezone.now() - timedelta(hours=1)
    EventSourceFactory(last_heartbeat_at=contact_time, last_seen_at=contact_time)

    assertContains(admin_client.get("/admin/"), "Offline")


def test_overview_omits_sources_without_the_view_permission(client, db):
    source = EventSourceFactory()
    client.force_login(UserFactory(is_staff=True))

    assertNotContains(client.get("/admin/"), source.name)
