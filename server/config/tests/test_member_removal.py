"""Deletions in the admin that cascade to messages and push deliveries."""

import pytest
from django.urls import reverse

from watchpost.inbox.tests.factories import MessageFactory
from watchpost.push.tests.factories import PushDeliveryFactory


@pytest.fixture
def membership(auth_session):
    """A membership of `user` with one pushed message."""
    return PushDeliveryFactory(device__session=auth_session).message.membership


def confirm_deletion(admin_client, model_name, instance):
    url = reverse(f"admin:sites_{model_name}_delete", args=[instance.id])
    admin_client.post(url, {"post": "yes"})


def list_message_ids(api_client):
    return [message["id"] for message in api_client.get("/messages").json()["results"]]


def test_removed_member_loses_only_the_messages_of_that_site(admin_client, api_client, membership):
    other_site_message = MessageFactory(user=membership.user)

    confirm_deletion(admin_client, "membership", membership)

    assert list_message_ids(api_client) == [str(other_site_message.id)]


def test_members_can_be_removed_from_the_list(admin_client, api_client, membership):
    form_data = {"action": "delete_selected", "_selected_action": membership.id, "post": "yes"}

    admin_client.post(reverse("admin:sites_membership_changelist"), form_data)

    assert list_message_ids(api_client) == []


def test_deleting_a_site_removes_its_messages(admin_client, api_client, membership):
    confirm_deletion(admin_client, "site", membership.site)

    assert list_message_ids(api_client) == []
