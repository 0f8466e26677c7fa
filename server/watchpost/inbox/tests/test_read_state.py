import pytest

from watchpost.inbox.models import Message
from watchpost.inbox.tests.factories import MessageFactory
from watchpost.sites.tests.factories import CameraFactory


def get_unread_messages():
    return list(Message.objects.filter(read_at=None))


def test_read_leaves_the_message_of_a_colleague_unread(api_client, user):
    message = MessageFactory(user=user)
    colleague_message = MessageFactory(event=message.event)

    api_client.post(f"/messages/{message.id}/read")

    assert get_unread_messages() == [colleague_message]


def test_repeated_read_keeps_the_first_time(api_client, user):
    message = MessageFactory(user=user, read=True)

    response = api_client.post(f"/messages/{message.id}/read")

    assert (response.status_code, Message.objects.get().read_at) == (204, message.read_at)


def test_unread_clears_the_read_time(api_client, user):
    message = MessageFactory(user=user, read=True)

    api_client.post(f"/messages/{message.id}/unread")

    assert get_unread_messages() == [message]


@pytest.mark.parametrize(
    "body", [None, {}, {"severity": [], "type": [], "unread": False, "maxMessageId": None}]
)
def test_read_all_without_a_filter_counts_the_users_unread_messages(api_client, user, body):
    MessageFactory.create_batch(2, user=user)
    MessageFactory(user=user, read=True)
    MessageFactory()

    assert api_client.post("/messages/read-all", body).json() == {"updatedCount": 2}


@pytest.mark.parametrize(
    "body", [{"severity": ["critical"]}, {"type": ["no_helmet"]}, {"unhandled": True}]
)
def test_read_all_honors_the_filter(api_client, user, body):
    MessageFactory(user=user, event__type="no_helmet", event__severity="critical")
    other_message = MessageFactory(user=user, event__type="report_ready")

    api_client.post("/messages/read-all", body)

    assert get_unread_messages() == [other_message]


def test_read_all_honors_the_camera_filter(api_client, user):
    message = MessageFactory(user=user, event__camera=CameraFactory())
    other_message = MessageFactory(user=user, event__camera=CameraFactory())

    api_client.post("/messages/read-all", {"camera": [message.camera_id]})

    assert get_unread_messages() == [other_message]


def test_read_all_skips_messages_above_max_message_id(api_client, user):
    older_message, newer_message = MessageFactory.create_batch(2, user=user)

    api_client.post("/messages/read-all", {"maxMessageId": str(older_message.id)})

    assert get_unread_messages() == [newer_message]


def test_read_all_with_max_message_id_zero_marks_nothing(api_client, user):
    message = MessageFactory(user=user)

    api_client.post("/messages/read-all", {"maxMessageId": "0"})

    assert get_unread_messages() == [message]


@pytest.mark.parametrize("body", [{"severity": ["urgent"]}, {"type": {}}, ["info"]])
def test_read_all_with_an_invalid_filter_marks_nothing(api_client, user, body):
    message = MessageFactory(user=user)

    response = api_client.post("/messages/read-all", body)

    assert (response.status_code, get_unread_messages()) == (400, [message])
