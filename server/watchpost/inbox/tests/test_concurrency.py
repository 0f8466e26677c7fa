"""Each test holds one transaction open while a second one runs in another thread."""

from concurrent.futures import ThreadPoolExecutor, wait

import pytest
from django.db import connection, transaction

from watchpost.core.errors import ConflictError
from watchpost.events.tests.factories import EventFactory
from watchpost.inbox.services import create_messages, resolve_event
from watchpost.inbox.tests.factories import MessageFactory
from watchpost.sites.tests.factories import MembershipFactory

POLL_INTERVAL_SECONDS = 0.01

pytestmark = pytest.mark.django_db(transaction=True)


def is_blocking_another_transaction():
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT 1 FROM pg_locks "
            "WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
        )
        return cursor.fetchone() is not None


def run_until_blocked(function, **arguments):
    """Call function in a thread, and return its future once it waits for a lock or is done."""

    def call_function():
        try:
            return function(**arguments)
        finally:
            connection.close()

    future = ThreadPoolExecutor(max_workers=1).submit(call_function)
    while not (future.done() or is_blocking_another_transaction()):
        wait([future], timeout=POLL_INTERVAL_SECONDS)
    return future


def test_greater_message_id_cannot_commit_before_a_smaller_one(user):
    site_event = EventFactory(site=MembershipFactory(user=user).site)
    analysis_event = EventFactory(analysis_done=True, user=user)

    with transaction.atomic():
        [first_message] = create_messages(event=site_event)
        future = run_until_blocked(create_messages, event=analysis_event)
        visible_messages = list(user.messages.all())

    assert visible_messages == [first_message]
    assert future.result()[0].id > first_message.id


def test_event_reaches_the_other_members_during_a_removal():
    event = EventFactory()
    removed_membership, kept_membership = MembershipFactory.create_batch(2, site=event.site)

    with transaction.atomic():
        removed_membership.delete()
        future = run_until_blocked(create_messages, event=event)

    assert [message.membership for message in future.result()] == [kept_membership]


def test_first_of_two_simultaneous_resolutions_succeeds(user):
    event = MessageFactory(user=user).event
    colleague = MessageFactory(event=event).user
    arguments = {"event": event, "outcome": "resolved", "note": ""}

    with transaction.atomic():
        resolve_event(user=user, **arguments)
        future = run_until_blocked(resolve_event, user=colleague, **arguments)

    assert isinstance(future.exception(), ConflictError)
