from datetime import timedelta

import pytest
from django.utils import timezone
from django.utils.http import urlsafe_base64_encode

from watchpost.events.tests.factories import EventImageFactory
from watchpost.inbox.tests.factories import MessageFactory, ResolutionFactory
from watchpost.sites.tests.factories import CameraFactory, SiteFactory


def get_ids(*messages):
    return [str(message.id) for message in messages]


def fetch_ids(client, query=""):
    return [message["id"] for message in client.get(f"/messages?{query}").json()["results"]]


def fetch_all_pages(client, query):
    message_ids, cursor = [], ""
    while cursor is not None:
        page = client.get(f"/messages?{query}&cursor={cursor}").json()
        message_ids += [message["id"] for message in page["results"]]
        cursor = page["nextCursor"]
    return message_ids


def test_list_omits_the_messages_of_other_users(api_client):
    MessageFactory()

    assert api_client.get("/messages").json() == {"results": [], "nextCursor": None}


def test_late_arrival_is_ordered_by_its_occurrence(api_client, user):
    recent_message = MessageFactory(user=user)
    late_message = MessageFactory(user=user, event__occurred_at=timezone.now() - timedelta(hours=1))

    assert fetch_ids(api_client) == get_ids(recent_message, late_message)


@pytest.mark.parametrize(
    ("query", "expected_indexes"),
    [
        ("severity=critical", [0]),
        ("severity=critical&severity=info", [3, 2, 0]),
        ("severity=info&severity=info", [3, 2]),
        ("type=running", [2, 1]),
        ("type=running&severity=warning", [1]),
        ("type=zone_exit&type=hand_raised", []),
        ("unread=true", [3, 1, 0]),
        ("unread=true&type=running", [1]),
        ("unhandled=true", [2, 0]),
        ("unread=false&unhandled=false", [3, 2, 1, 0]),
        ("severity=&type=&camera=&unread=&unhandled=&cursor=&limit=", [3, 2, 1, 0]),
    ],
)
def test_filter_selects_matching_messages(api_client, user, query, expected_indexes):
    message_ids = get_ids(
        MessageFactory(user=user, event__type="no_helmet", event__severity="critical"),
        MessageFactory(
            user=user, event__type="running", event__severity="warning", is_unhandled=False
        ),
        MessageFactory(user=user, event__type="running", read=True),
        MessageFactory(user=user, event__type="report_ready"),
    )

    assert fetch_ids(api_client, query) == [message_ids[index] for index in expected_indexes]


def test_camera_filter_accepts_several_cameras(api_client, user):
    first, _, third = (MessageFactory(user=user, event__camera=CameraFactory()) for _ in range(3))

    query = f"camera={first.camera_id}&camera={third.camera_id}"

    assert fetch_ids(api_client, query) == get_ids(third, first)


@pytest.mark.parametrize("query", ["limit=2", "limit=2&severity=info&severity=warning"])
def test_pages_of_equal_timestamps_have_each_message_once(api_client, user, query):
    occurred_at = timezone.now()
    messages = [
        MessageFactory(user=user, event__occurred_at=occurred_at, event__severity=severity)
        for severity in ["info", "warning"] * 3
    ]

    assert fetch_all_pages(api_client, query) == get_ids(*reversed(messages))


def test_arrival_between_pages_repeats_no_message(api_client, user):
    older_message, _ = MessageFactory.create_batch(2, user=user)
    cursor = api_client.get("/messages?limit=1").json()["nextCursor"]
    MessageFactory(user=user)

    assert fetch_ids(api_client, f"cursor={cursor}") == get_ids(older_message)


def test_full_last_page_has_no_cursor(api_client, user):
    MessageFactory.create_batch(2, user=user)

    assert api_client.get("/messages?limit=2").json()["nextCursor"] is None


@pytest.mark.parametrize(("query", "expected_count"), [("", 50), ("limit=1000", 100)])
def test_page_size_is_bounded(api_client, user, query, expected_count):
    MessageFactory.create_batch(101, user=user, event__site=SiteFactory(), event__source=None)

    assert len(fetch_ids(api_client, query)) == expected_count


@pytest.mark.parametrize(
    ("parameter", "value"),
    [
        ("severity", "urgent"),
        ("type", "fire"),
        ("camera", "7"),
        ("unread", "maybe"),
        ("limit", "0"),
        ("cursor", "é"),
        ("cursor", urlsafe_base64_encode(b"0001-01-01T00:00:00+23:00 1")),
    ],
)
def test_invalid_parameter_is_named(api_client, parameter, value):
    response = api_client.get("/messages", {parameter: value})

    assert response.status_code == 400
    assert response.json()["errors"][0]["attr"].startswith(parameter)


@pytest.mark.parametrize("message_count", [1, 10])
def test_query_count_is_constant(api_client, user, message_count, django_assert_num_queries):
    for _ in range(message_count):
        message = MessageFactory(user=user, event__camera=CameraFactory(), is_unhandled=False)
        EventImageFactory(event=message.event)
        ResolutionFactory(event=message.event)

    with django_assert_num_queries(5):
        api_client.get("/messages?severity=info")
