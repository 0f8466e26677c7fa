from datetime import timedelta

from django.db.models import F

from watchpost.events.models import Event
from watchpost.sites.models import EventSource


def backdate_last_contact(minutes):
    EventSource.objects.update(last_seen_at=F("last_seen_at") - timedelta(minutes=minutes))


def get_offline_source_names(api_client):
    [site] = api_client.get("/sites").json()
    return [source["name"] for source in site["offlineSources"]]


def test_heartbeat_creates_no_event(source_client):
    response = source_client.post("/events/heartbeat")

    assert response.status_code == 204
    assert not Event.objects.exists()


def test_source_is_offline_five_minutes_after_its_heartbeat(source, source_client, api_client):
    source_client.post("/events/heartbeat")

    backdate_last_contact(minutes=5)

    assert get_offline_source_names(api_client) == [source.name]


def test_event_brings_an_offline_source_back(source_client, api_client):
    source_client.post("/events/heartbeat")
    backdate_last_contact(minutes=5)

    source_client.post("/events", {"type": "running"})

    assert get_offline_source_names(api_client) == []


def test_source_without_heartbeats_is_never_offline(source_client, api_client):
    source_client.post("/events", {"type": "running"})

    backdate_last_contact(minutes=60)

    assert get_offline_source_names(api_client) == []
