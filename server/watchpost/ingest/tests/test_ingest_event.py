from datetime import UTC, datetime, timedelta

import pytest
from django.db import OperationalError, connection
from django.test.utils import CaptureQueriesContext
from django.utils import timezone

from watchpost.events.models import Event, EventType, Severity
from watchpost.inbox.models import Message
from watchpost.ingest.inputs import EventInput
from watchpost.ingest.models import SeverityOverride
from watchpost.ingest.services import ingest_event
from watchpost.push.models import PushDelivery
from watchpost.push.tests.factories import DeviceFactory
from watchpost.sites.tests.factories import EventSourceFactory, MembershipFactory


def ingest_fields(source, **fields):
    event_input = EventInput(**{"type": EventType.RUNNING, **fields})
    return ingest_event(source=source, event_input=event_input)


def add_members_with_devices(site, member_count):
    for membership in MembershipFactory.create_batch(member_count, site=site):
        DeviceFactory(session__user=membership.user)


def test_only_members_of_the_site_receive_a_message(source, user):
    MembershipFactory()

    result = ingest_fields(source)

    assert result.recipient_count == 1
    assert Message.objects.get().user == user


def test_a_members_device_gets_a_push_delivery(source, user):
    device = DeviceFactory(session__user=user)

    ingest_fields(source)

    assert PushDelivery.objects.get().device == device


def test_event_is_stored_when_the_site_has_no_members(db):
    result = ingest_fields(EventSourceFactory())

    assert (result.created, result.recipient_count) == (True, 0)


def test_query_count_does_not_grow_with_recipients(source, django_assert_num_queries):
    add_members_with_devices(source.site, 1)
    with CaptureQueriesContext(connection) as baseline_queries:
        ingest_fields(source)
    add_members_with_devices(source.site, 30)

    with django_assert_num_queries(len(baseline_queries)):
        result = ingest_fields(source)

    assert result.recipient_count == 32


def test_repeated_external_id_returns_the_first_event(source):
    first_result = ingest_fields(source, external_id="a-1")

    second_result = ingest_fields(source, external_id="a-1")

    assert (second_result.event, second_result.created) == (first_result.event, False)
    assert Message.objects.count() == 1


@pytest.mark.django_db(transaction=True)
def test_retry_of_an_interrupted_event_is_pushed(source, user):
    def fail_delivery_insert(execute, sql, *arguments):
        if sql.startswith('INSERT INTO "push_pushdelivery"'):
            raise OperationalError("server closed the connection unexpectedly")
        return execute(sql, *arguments)

    DeviceFactory(session__user=user)
    with connection.execute_wrapper(fail_delivery_insert), pytest.raises(OperationalError):
        ingest_fields(source, external_id="a-1")

    ingest_fields(source, external_id="a-1")

    assert PushDelivery.objects.count() == 1


def test_external_ids_are_scoped_to_their_source(source):
    ingest_fields(source, external_id="a-1")

    assert ingest_fields(EventSourceFactory(site=source.site), external_id="a-1").created


def test_events_without_external_id_are_never_merged(source):
    ingest_fields(source)
    ingest_fields(source)

    assert Event.objects.count() == 2


def test_event_records_a_contact_without_starting_offline_monitoring(source):
    ingest_fields(source)

    source.refresh_from_db()
    assert source.last_seen_at is not None
    assert source.last_heartbeat_at is None


@pytest.mark.parametrize(
    ("event_type", "expected_severity"),
    [
        ("no_helmet", "critical"),
        ("person_down", "critical"),
        ("zone_enter", "warning"),
        ("zone_dwell", "warning"),
        ("unattended_object", "warning"),
        ("running", "warning"),
        ("hand_raised", "warning"),
        ("unusual_pose", "warning"),
        ("person_detected", "info"),
        ("zone_exit", "info"),
        ("report_ready", "info"),
        ("analysis_done", "info"),
    ],
)
def test_severity_defaults_by_type(source, event_type, expected_severity):
    assert ingest_fields(source, type=EventType(event_type)).event.severity == expected_severity


def test_override_replaces_the_default_severity(source):
    SeverityOverride.objects.create(source=source, event_type="running", severity="critical")

    assert ingest_fields(source).event.severity == "critical"


def test_stated_severity_takes_precedence_over_an_override(source):
    SeverityOverride.objects.create(source=source, event_type="running", severity="critical")

    assert ingest_fields(source, severity=Severity.INFO).event.severity == "info"


def test_override_does_not_apply_to_another_source(source):
    SeverityOverride.objects.create(source=source, event_type="running", severity="critical")

    assert ingest_fields(EventSourceFactory(site=source.site)).event.severity == "warning"


def test_naive_time_is_in_the_time_zone_of_the_site(source):
    result = ingest_fields(source, occurred_at=datetime.fromisoformat("2025-07-01T12:00"))

    assert result.event.occurred_at == datetime(2025, 7, 1, 10, tzinfo=UTC)


def test_missing_time_becomes_the_time_of_receipt(source):
    event = ingest_fields(source).event

    assert event.occurred_at == event.received_at


def test_future_time_becomes_the_time_of_receipt(source):
    event = ingest_fields(source, occurred_at=timezone.now() + timedelta(hours=1)).event

    assert event.occurred_at == event.received_at


def test_time_of_an_unset_clock_is_dropped_with_a_warning(source):
    result = ingest_fields(source, occurred_at=datetime(1970, 1, 1, tzinfo=UTC))

    assert result.event.occurred_at == result.event.received_at
    assert result.warnings == ("occurredAt was dropped: It is before the year 2000.",)
