from datetime import timedelta

import pytest
from django.utils import timezone

from watchpost.sites.tests.factories import (
    CameraFactory,
    EventSourceFactory,
    MembershipFactory,
)


@pytest.fixture
def site(user):
    return MembershipFactory(user=user).site


def subtract_minutes(minute_count):
    return timezone.now() - timedelta(minutes=minute_count)


def get_offline_source_ids(api_client):
    [site] = api_client.get("/sites").json()
    return [source["id"] for source in site["offlineSources"]]


def test_list_requires_authentication(anonymous_client):
    assert anonymous_client.get("/sites").status_code == 401


def test_list_has_only_the_sites_of_the_user(api_client, site):
    MembershipFactory()

    assert api_client.get("/sites").json() == [
        {"id": str(site.id), "name": site.name, "cameras": [], "offlineSources": []}
    ]


def test_cameras_of_all_sources_are_sorted_by_display_name(api_client, site):
    gate_camera = CameraFactory(source__site=site, name="Gate")
    dock_camera = CameraFactory(source__site=site, name="ipcam_2", display_name="dock")

    assert api_client.get("/sites").json()[0]["cameras"] == [
        {"id": str(dock_camera.id), "name": "dock"},
        {"id": str(gate_camera.id), "name": "Gate"},
    ]


def test_source_is_offline_5_minutes_after_its_last_heartbeat(api_client, site):
    contact_time = subtract_minutes(5)
    source = EventSourceFactory(
        site=site, last_heartbeat_at=contact_time, last_seen_at=contact_time
    )

    assert get_offline_source_ids(api_client) == [str(source.id)]


def test_any_contact_within_5_minutes_keeps_a_source_online(api_client, site):
    EventSourceFactory(
        site=site, last_heartbeat_at=subtract_minutes(60), last_seen_at=subtract_minutes(4)
    )

    assert get_offline_source_ids(api_client) == []


def test_source_that_never_sent_a_heartbeat_is_not_offline(api_client, site):
    EventSourceFactory(site=site, last_seen_at=subtract_minutes(60))

    assert get_offline_source_ids(api_client) == []


def test_query_count_is_independent_of_the_site_count(api_client, user, django_assert_num_queries):
    for membership in MembershipFactory.create_batch(3, user=user):
        CameraFactory.create_batch(2, source__site=membership.site)

    with django_assert_num_queries(4):
        api_client.get("/sites")
