from types import SimpleNamespace

import pytest
from asgiref.sync import async_to_sync
from django.core.mail import send_mail
from rest_framework.test import APIClient

from watchpost_dev.push_backend import FakePushBackend

pytestmark = pytest.mark.django_db


def create_site(member_count):
    return APIClient().post("/dev/sites", {"memberCount": member_count}).json()


def send_push(push_token, title):
    notification = SimpleNamespace(push_token=push_token, title=title, body="", payload={})
    async_to_sync(FakePushBackend().send)(notification)


def test_event_reaches_only_the_members_of_its_isolated_site():
    create_site(member_count=1)
    site = create_site(member_count=3)

    source_client = APIClient(headers={"Authorization": f"Bearer {site['sourceToken']}"})

    assert source_client.post("/events", {"type": "running"}).json()["recipientCount"] == 3


def test_member_of_an_isolated_site_can_sign_in():
    [member] = create_site(member_count=1)["members"]

    login = {"email": member["email"], "password": member["password"]}

    assert APIClient().post("/auth/signin", login).json()["user"] == member["user"]


def test_mailbox_lists_one_recipients_mails_oldest_first(client):
    send_mail("First", "", None, ["operator@example.com"])
    send_mail("Other", "", None, ["customer@example.com"])
    send_mail("Second", "", None, ["operator@example.com"])

    mails = client.get("/dev/mails", {"to": "Operator@example.com"}).json()

    assert [mail["subject"] for mail in mails] == ["First", "Second"]


def test_gateway_lists_one_tokens_pushes_oldest_first(client):
    send_push("token-1", "First")
    send_push("token-2", "Other")
    send_push("token-1", "Second")

    pushes = client.get("/dev/pushes", {"pushToken": "token-1"}).json()

    assert [push["title"] for push in pushes] == ["First", "Second"]
