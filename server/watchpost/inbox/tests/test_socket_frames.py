import pytest
from channels.db import database_sync_to_async

from watchpost.events.services import delete_expired_events
from watchpost.events.tests.factories import EventFactory, EventImageFactory
from watchpost.inbox.services import create_messages
from watchpost.inbox.tests.factories import MessageFactory
from watchpost.sites.tests.factories import MembershipFactory

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def event(user):
    return EventFactory(site=MembershipFactory(user=user).site)


@pytest.fixture
def colleague(event):
    return MembershipFactory(site=event.site).user


async def test_created_frame_has_each_members_own_message(
    connect_user, create_api_client, user, colleague, event
):
    await database_sync_to_async(EventImageFactory)(event=event)
    sockets = {member: await connect_user(member) for member in (user, colleague)}

    await database_sync_to_async(create_messages)(event=event)

    for member, socket in sockets.items():
        client = await database_sync_to_async(create_api_client)(member)
        [message] = (await database_sync_to_async(client.get)("/messages")).json()["results"]
        assert await socket.receive_frame() == {"type": "message.created", "message": message}


async def test_each_connection_has_its_own_language(connect_user, user, event):
    sockets = [await connect_user(user, language=language) for language in ("de", "hu")]

    await database_sync_to_async(create_messages)(event=event)

    titles = [(await socket.receive_frame())["message"]["title"] for socket in sockets]
    assert titles == ["Person erkannt", "Személy észlelve"]


async def test_language_defaults_to_that_of_the_account(connect_user, user, event):
    user.locale = "de"
    await database_sync_to_async(user.save)()
    socket = await connect_user(user)

    await database_sync_to_async(create_messages)(event=event)

    assert (await socket.receive_frame())["message"]["title"] == "Person erkannt"


async def test_member_of_another_site_gets_no_frame(connect_user, event, colleague):
    other_membership = await database_sync_to_async(MembershipFactory)()
    socket = await connect_user(other_membership.user)

    await database_sync_to_async(create_messages)(event=event)

    assert await socket.receive_nothing()


async def test_read_change_reaches_the_users_other_device(connect_user, api_client, user, message):
    socket = await connect_user(user)

    await database_sync_to_async(api_client.post)(f"/messages/{message.id}/read")

    frame = await socket.receive_frame()
    assert (frame["type"], frame["message"]["read"]) == ("message.updated", True)


async def test_read_all_asks_for_a_refetch(connect_user, api_client, user, message):
    socket = await connect_user(user)

    await database_sync_to_async(api_client.post)("/messages/read-all")

    assert await socket.receive_frame() == {"type": "messages.changed"}


async def test_resolution_reaches_a_colleague(connect_user, api_client, message, colleague_message):
    socket = await connect_user(colleague_message.user)
    path = f"/messages/{message.id}/resolution"

    await database_sync_to_async(api_client.post)(path, {"outcome": "resolved"})

    assert (await socket.receive_frame())["message"]["resolution"]["userName"] == message.user.name


async def test_new_member_gets_no_update_of_an_earlier_event(
    connect_user, api_client, message, colleague_message
):
    new_membership = await database_sync_to_async(MembershipFactory)(site=message.event.site)
    socket = await connect_user(new_membership.user)
    path = f"/messages/{message.id}/resolution"

    await database_sync_to_async(api_client.post)(path, {"outcome": "resolved"})

    assert await socket.receive_nothing()


async def test_retention_asks_for_a_refetch(connect_user, user):
    await database_sync_to_async(MessageFactory)(
        user=user, event__site__retention_days=1, event__received_at="2020-01-01T00:00:00Z"
    )
    socket = await connect_user(user)

    await database_sync_to_async(delete_expired_events)()

    assert await socket.receive_frame() == {"type": "messages.changed"}


async def test_message_whose_broadcast_was_lost_causes_a_refetch(connect_user, user, settings):
    settings.WEBSOCKET_CHECK_INTERVAL_SECONDS = 0.01
    socket = await connect_user(user)

    await database_sync_to_async(MessageFactory)(user=user)

    assert await socket.receive_frame() == {"type": "messages.changed"}
