from unittest.mock import ANY

import pytest

from watchpost.inbox.models import Resolution
from watchpost.inbox.tests.factories import MessageFactory


@pytest.fixture
def colleague_client(colleague_message, create_api_client):
    return create_api_client(colleague_message.user)


def resolve_message(client, message, **fields):
    return client.post(f"/messages/{message.id}/resolution", {"outcome": "resolved", **fields})


def fetch_resolution(client, message):
    return client.get(f"/messages/{message.id}").json()["resolution"]


def count_unhandled(client):
    return len(client.get("/messages?unhandled=true").json()["results"])


def test_colleague_sees_the_resolution(api_client, message, colleague_client, colleague_message):
    resolve_message(api_client, message, outcome="false_alarm", note=" A cat. ")

    assert fetch_resolution(colleague_client, colleague_message) == {
        "outcome": "false_alarm",
        "note": "A cat.",
        "userName": message.user.name,
        "createdAt": ANY,
    }


def test_resolution_leaves_the_colleagues_message_unread(api_client, message, colleague_client):
    resolve_message(api_client, message)

    assert colleague_client.get("/messages/summary").json()["unreadCount"] == 1


def test_handled_event_leaves_the_unhandled_filter(api_client, message, colleague_client):
    resolve_message(api_client, message)

    assert count_unhandled(colleague_client) == 0


def test_second_member_gets_a_conflict(api_client, message, colleague_client, colleague_message):
    resolve_message(api_client, message)

    response = resolve_message(colleague_client, colleague_message)

    assert (response.status_code, response.json()["errors"][0]["code"]) == (409, "already_handled")


def test_repeated_request_returns_the_same_resolution(api_client, message):
    first_response = resolve_message(api_client, message)

    second_response = resolve_message(api_client, message)

    assert (second_response.status_code, second_response.json()) == (200, first_response.json())


def test_user_can_correct_their_own_resolution(api_client, message):
    resolve_message(api_client, message)

    response = resolve_message(api_client, message, outcome="false_alarm")

    assert response.json()["resolution"]["outcome"] == "false_alarm"


def test_colleague_can_reopen_the_event(api_client, message, colleague_client, colleague_message):
    resolve_message(api_client, message)

    colleague_client.delete(f"/messages/{colleague_message.id}/resolution")

    assert (fetch_resolution(api_client, message), count_unhandled(api_client)) == (None, 1)


def test_reopening_an_open_event_succeeds(api_client, message):
    assert api_client.delete(f"/messages/{message.id}/resolution").status_code == 204


def test_earlier_resolution_is_kept_as_history(api_client, message):
    resolve_message(api_client, message, note="first")
    api_client.delete(f"/messages/{message.id}/resolution")

    resolve_message(api_client, message, note="second")

    assert [row.note for row in Resolution.objects.order_by("id")] == ["first", "second"]


def test_account_deletion_anonymizes_the_resolution(
    api_client, message, colleague_client, colleague_message
):
    resolve_message(api_client, message)

    api_client.delete("/account")

    assert fetch_resolution(colleague_client, colleague_message)["userName"] is None


def test_report_cannot_be_handled(api_client, user):
    response = resolve_message(api_client, MessageFactory(user=user, event__type="report_ready"))

    assert (response.status_code, response.json()["errors"][0]["code"]) == (400, "not_resolvable")


@pytest.mark.parametrize(
    ("note", "expected_code"), [("x" * 501, "max_length"), ("a\0b", "null_characters_not_allowed")]
)
def test_invalid_note_is_refused(api_client, message, note, expected_code):
    response = resolve_message(api_client, message, note=note)

    assert response.json()["errors"][0]["code"] == expected_code
