import pytest

from watchpost.events.tests.factories import EventFactory
from watchpost.inbox.services import create_messages
from watchpost.sites.tests.factories import MembershipFactory

pytestmark = pytest.mark.django_db


def test_only_members_of_the_site_get_a_message():
    event = EventFactory()
    memberships = MembershipFactory.create_batch(2, site=event.site)
    MembershipFactory()

    messages = create_messages(event=event)

    assert {message.user for message in messages} == {member.user for member in memberships}


def test_message_belongs_to_the_membership_of_the_events_site(user):
    _, membership, _ = MembershipFactory.create_batch(3, user=user)

    [message] = create_messages(event=EventFactory(site=membership.site))

    assert message.membership == membership


def test_only_the_owner_gets_an_analysis_result(user):
    event = EventFactory(analysis_done=True)

    assert [message.user for message in create_messages(event=event)] == [event.user]


@pytest.mark.parametrize("member_count", [1, 10])
def test_query_count_is_constant(
    member_count, django_assert_num_queries, django_capture_on_commit_callbacks
):
    event = EventFactory()
    MembershipFactory.create_batch(member_count, site=event.site)

    with django_assert_num_queries(3), django_capture_on_commit_callbacks(execute=True):
        create_messages(event=event)
