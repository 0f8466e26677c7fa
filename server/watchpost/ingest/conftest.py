import pytest
from rest_framework.test import APIClient

from watchpost.ingest.tests.helpers import SOURCE_TOKEN
from watchpost.sites.tests.factories import EventSourceFactory, MembershipFactory


@pytest.fixture
def source(user):
    """A source whose site has `user` as its only member."""
    membership = MembershipFactory(user=user, site__time_zone="Europe/Budapest")
    return EventSourceFactory(site=membership.site, token=SOURCE_TOKEN)


@pytest.fixture
def source_client(source):
    return APIClient(headers={"Authorization": f"Bearer {SOURCE_TOKEN}"})
