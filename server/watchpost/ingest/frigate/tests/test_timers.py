import pytest

from watchpost.events.models import Event
from watchpost.ingest.frigate.handler import Topic
from watchpost.ingest.frigate.tests.builders import build_change
from watchpost.sites.models import EventSource

ZONE_ENTRY = build_change("new", zones=["ramp"])
UPDATE_IN_ZONE = build_change(zones_before=["ramp"], zones=["ramp"])


def list_dwell_events():
    return list(Event.objects.filter(type="zone_dwell").values_list("zone_name", "dwell_seconds"))


def get_last_heartbeat_at():
    return EventSource.objects.get().last_heartbeat_at


@pytest.mark.parametrize(("now", "expected_events"), [(59, []), (60, [("Ramp", 60)])])
def test_stay_is_reported_at_the_limit_without_another_message(handler, now, expected_events):
    handler.handle_message(Topic.EVENTS, ZONE_ENTRY, now=0)

    handler.run_timers(now=now)

    assert list_dwell_events() == expected_events


def test_stay_is_reported_once(handler):
    handler.handle_message(Topic.EVENTS, ZONE_ENTRY, now=0)
    handler.run_timers(now=60)
    handler.handle_message(Topic.EVENTS, UPDATE_IN_ZONE, now=70)

    handler.run_timers(now=140)

    assert list_dwell_events() == [("Ramp", 60)]


@pytest.mark.parametrize(
    ("topic", "payload"),
    [
        (Topic.EVENTS, build_change(zones_before=["ramp"])),
        (Topic.EVENTS, build_change("end", zones_before=["ramp"], zones=["ramp"])),
        (Topic.AVAILABLE, b"offline"),
    ],
    ids=["zone-left", "track-ended", "frigate-offline"],
)
def test_interrupted_stay_is_not_reported(handler, topic, payload):
    handler.handle_message(Topic.EVENTS, ZONE_ENTRY, now=0)
    handler.handle_message(topic, payload, now=30)

    handler.run_timers(now=60)

    assert list_dwell_events() == []


def test_stay_continues_when_an_update_confirms_it_after_an_outage(handler):
    handler.handle_message(Topic.EVENTS, ZONE_ENTRY, now=0)
    handler.handle_connection_failure("The broker closed the connection.")
    handler.run_timers(now=60)
    handler.handle_message(Topic.EVENTS, UPDATE_IN_ZONE, now=75)

    handler.run_timers(now=75)

    assert list_dwell_events() == [("Ramp", 75)]


def test_track_without_updates_expires(handler, frigate_connection):
    frigate_connection.dwell_limit_seconds = 600
    handler.handle_message(Topic.EVENTS, ZONE_ENTRY, now=0)

    handler.run_timers(now=600)

    assert list_dwell_events() == []


def test_stay_is_not_reported_without_a_limit(handler, frigate_connection):
    frigate_connection.dwell_limit_seconds = None
    handler.handle_message(Topic.EVENTS, ZONE_ENTRY, now=0)

    handler.run_timers(now=200)

    assert list_dwell_events() == []


def test_no_heartbeat_is_sent_before_frigate_is_online(handler):
    handler.run_timers(now=0)

    assert get_last_heartbeat_at() is None


@pytest.mark.parametrize(("now", "is_repeated"), [(59, False), (60, True)])
def test_heartbeat_repeats_every_minute_while_frigate_is_online(handler, now, is_repeated):
    handler.handle_message(Topic.AVAILABLE, b"online", now=0)
    handler.run_timers(now=0)
    first_heartbeat_at = get_last_heartbeat_at()

    handler.run_timers(now=now)

    assert (get_last_heartbeat_at() > first_heartbeat_at) == is_repeated


@pytest.mark.parametrize("availability", [b"offline", b"stopped"])
def test_heartbeats_stop_when_frigate_is_unavailable(handler, availability):
    handler.handle_message(Topic.AVAILABLE, b"online", now=0)
    handler.handle_message(Topic.AVAILABLE, availability, now=1)

    handler.run_timers(now=60)

    assert get_last_heartbeat_at() is None


def test_heartbeats_stop_when_the_broker_is_unavailable(handler):
    handler.handle_message(Topic.AVAILABLE, b"online", now=0)
    handler.handle_connection_failure("The broker closed the connection.")

    handler.run_timers(now=60)

    assert get_last_heartbeat_at() is None
