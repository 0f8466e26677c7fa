from watchpost.inbox.services import get_unread_counts
from watchpost.inbox.tests.factories import MessageFactory


def test_summary_of_an_empty_inbox_has_no_latest_message(api_client):
    MessageFactory()

    assert api_client.get("/messages/summary").json() == {
        "unreadCount": 0,
        "unreadBySeverity": {"info": 0, "warning": 0, "critical": 0},
        "latestMessageId": None,
    }


def test_summary_counts_unread_messages_by_severity(api_client, user):
    MessageFactory.create_batch(2, user=user, event__severity="critical")
    MessageFactory(user=user, event__severity="info")
    read_message = MessageFactory(user=user, event__severity="warning", read=True)

    assert api_client.get("/messages/summary").json() == {
        "unreadCount": 3,
        "unreadBySeverity": {"info": 1, "warning": 0, "critical": 2},
        "latestMessageId": str(read_message.id),
    }


def test_summary_honors_the_filter(api_client, user):
    MessageFactory(user=user, event__type="running")
    MessageFactory(user=user, event__type="no_helmet")

    assert api_client.get("/messages/summary?type=running").json()["unreadCount"] == 1


def test_unread_counts_include_a_user_without_unread_messages(user):
    MessageFactory.create_batch(2, user=user)
    other_user = MessageFactory(read=True).user

    assert get_unread_counts(user_ids=[user.id, other_user.id]) == {user.id: 2, other_user.id: 0}
