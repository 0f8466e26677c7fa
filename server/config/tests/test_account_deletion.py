"""DELETE /account, whose effects span every app."""

import pytest

from watchpost.accounts.models import AuthSession, User
from watchpost.inbox.models import Message
from watchpost.inbox.tests.factories import MessageFactory
from watchpost.push.models import Device, PushDelivery, PushPreference
from watchpost.push.tests.factories import PushDeliveryFactory
from watchpost.sites.models import Membership
from watchpost.uploads.tests.helpers import start_upload, upload_video


def list_files(directory):
    return [path for path in directory.rglob("*") if path.is_file()]


def test_deletion_revokes_the_access_token(api_client):
    assert api_client.delete("/account").status_code == 204
    assert api_client.get("/account").status_code == 401


@pytest.mark.parametrize(
    "model", [User, AuthSession, Membership, Message, Device, PushDelivery, PushPreference]
)
def test_deletion_removes_the_rows_of_the_user(api_client, auth_session, model):
    PushDeliveryFactory(device__session=auth_session)
    PushPreference.objects.create(user=auth_session.user, type="running", enabled=False)

    api_client.delete("/account")

    assert not model.objects.exists()


@pytest.mark.parametrize("create_upload", [start_upload, upload_video])
def test_deletion_frees_the_storage_of_uploads(
    api_client, user, media_root, django_capture_on_commit_callbacks, create_upload
):
    create_upload(user)
    assert list_files(media_root) != []

    with django_capture_on_commit_callbacks(execute=True):
        api_client.delete("/account")

    assert list_files(media_root) == []


def test_other_members_keep_their_messages(api_client, user):
    other_message = MessageFactory()
    MessageFactory(user=user, event=other_message.event)

    api_client.delete("/account")

    assert list(Message.objects.all()) == [other_message]
