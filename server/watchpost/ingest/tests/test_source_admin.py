import re
from datetime import timedelta

import pytest
from django.contrib.auth.models import Permission
from django.urls import reverse
from django.utils import timezone

from watchpost.accounts.tests.factories import UserFactory
from watchpost.inbox.models import Message
from watchpost.ingest.source_status import record_rejection
from watchpost.ingest.tests.factories import FrigateConnectionFactory
from watchpost.ingest.tests.helpers import SOURCE_TOKEN
from watchpost.sites.models import EventSource
from watchpost.sites.services import find_source_by_token
from watchpost.sites.tests.factories import CameraFactory, EventSourceFactory, SiteFactory

TOKEN_PATTERN = re.compile(r"(?:Bearer |http://testserver/hik/)([\w-]{22})")


def build_url(view_name, *args):
    return reverse(f"admin:sites_eventsource_{view_name}", args=args)


def build_formset_data(prefix, row=None):
    return {
        f"{prefix}-TOTAL_FORMS": 1 if row else 0,
        f"{prefix}-INITIAL_FORMS": 1 if row and "id" in row else 0,
        **{f"{prefix}-0-{name}": value for name, value in (row or {}).items()},
    }


def add_source(client, kind):
    data = {"site": SiteFactory().id, "name": "Gate", "kind": kind}
    return client.post(build_url("add"), data, follow=True)


def change_source(client, source, **rows):
    data = {"name": source.name}
    for prefix in ("frigate_connection", "cameras", "severity_overrides"):
        data |= build_formset_data(prefix, rows.get(prefix))
    return client.post(build_url("change", source.id), data)


def change_connection(client, connection, **changes):
    field_names = ("id", "mqtt_host", "mqtt_port", "topic_prefix", "api_url")
    row = {name: getattr(connection, name) for name in field_names}
    return change_source(client, connection.source, frigate_connection=row | changes)


@pytest.mark.parametrize("kind", ["generic", "hikvision"])
def test_new_source_shows_a_valid_token(admin_client, kind):
    token = TOKEN_PATTERN.search(add_source(admin_client, kind).text)[1]

    assert find_source_by_token(token) == EventSource.objects.get()


def test_token_is_shown_only_once(admin_client):
    response = add_source(admin_client, "generic")

    assert not TOKEN_PATTERN.search(admin_client.get(response.wsgi_request.path).text)


def test_page_with_a_token_is_not_cached(admin_client):
    assert "no-store" in add_source(admin_client, "generic").headers["Cache-Control"]


def test_rotation_replaces_the_token(admin_client, source):
    response = admin_client.post(build_url("rotate_token", source.id), follow=True)

    assert find_source_by_token(TOKEN_PATTERN.search(response.text)[1]) == source
    assert find_source_by_token(SOURCE_TOKEN) is None


def test_rotation_asks_for_confirmation(admin_client, source):
    response = admin_client.get(build_url("rotate_token", source.id))

    assert "stops working at once" in response.text
    assert find_source_by_token(SOURCE_TOKEN) == source


def test_rotation_requires_the_change_permission(client, source):
    viewer = UserFactory(is_staff=True)
    viewer.user_permissions.add(Permission.objects.get(codename="view_eventsource"))
    client.force_login(viewer)

    assert client.post(build_url("rotate_token", source.id)).status_code == 403


def test_rejection_reason_is_shown_as_text(admin_client, source):
    record_rejection(source, "Unmapped eventType: <b>")

    assert "Unmapped eventType: &lt;b&gt;" in admin_client.get(build_url("change", source.id)).text


@pytest.mark.parametrize(("silent_minutes", "expected_status"), [(1, "Online"), (6, "Offline")])
def test_list_shows_the_status(admin_client, silent_minutes, expected_status):
    contact_time = timezone.now() - timedelta(minutes=silent_minutes)
    EventSourceFactory(last_seen_at=contact_time, last_heartbeat_at=contact_time)

    assert expected_status in admin_client.get(build_url("changelist")).text


def test_list_marks_a_source_that_has_never_connected(admin_client, source):
    assert "No contact yet" in admin_client.get(build_url("changelist")).text


def test_offline_monitoring_can_be_stopped(admin_client):
    contact_time = timezone.now() - timedelta(hours=1)
    source = EventSourceFactory(last_seen_at=contact_time, last_heartbeat_at=contact_time)

    data = {"action": "stop_offline_monitoring", "_selected_action": source.id}
    admin_client.post(build_url("changelist"), data)

    assert not EventSource.objects.get().is_offline


def test_severity_override_applies_to_the_next_event(admin_client, source, source_client):
    override = {"event_type": "person_detected", "severity": "critical"}
    change_source(admin_client, source, severity_overrides=override)

    source_client.post("/events", {"type": "person_detected"})

    assert Message.objects.get().severity == "critical"


def test_display_name_applies_to_earlier_messages(admin_client, source, source_client, api_client):
    source_client.post("/events", {"type": "running", "cameraName": "cam07"})

    camera_row = {"id": source.cameras.get().id, "display_name": "North gate"}
    change_source(admin_client, source, cameras=camera_row)

    assert api_client.get("/messages").json()["results"][0]["cameraName"] == "North gate"


def test_camera_list_names_the_site(admin_client):
    CameraFactory(source__site__name="Riverside depot")

    assert "Riverside depot" in admin_client.get(reverse("admin:sites_camera_changelist")).text


def test_deleting_a_source_keeps_its_messages(admin_client, source, source_client):
    source_client.post("/events", {"type": "running", "cameraName": "Gate"})

    admin_client.post(build_url("delete", source.id), {"post": "yes"})

    assert not EventSource.objects.exists()
    assert Message.objects.get().event.camera_label == "Gate"


def test_frigate_connection_is_added_on_the_page_of_its_source(admin_client):
    source = EventSourceFactory(kind="frigate")
    row = {"mqtt_host": "nvr", "mqtt_port": 1883, "topic_prefix": "a", "api_url": "http://nvr:5000"}

    change_source(admin_client, source, frigate_connection=row)

    assert source.frigate_connection.api_url == "http://nvr:5000"


def test_frigate_passwords_are_not_rendered(admin_client):
    connection = FrigateConnectionFactory(mqtt_password="saved-secret", api_password="saved-secret")

    response = admin_client.get(build_url("change", connection.source_id))

    assert connection.mqtt_host in response.text
    assert "saved-secret" not in response.text


def test_empty_password_field_keeps_the_saved_password(admin_client):
    connection = FrigateConnectionFactory(mqtt_password="old", api_password="old")

    change_connection(admin_client, connection, mqtt_password="", api_password="new")

    connection.refresh_from_db()
    assert (connection.mqtt_password, connection.api_password) == ("old", "new")


@pytest.mark.parametrize(
    ("changes", "expected_error"),
    [
        ({"mqtt_host": "mqtt://broker"}, "without a scheme or a port"),
        ({"mqtt_host": "broker:1883"}, "without a scheme or a port"),
        ({"topic_prefix": "frigate/#"}, "without wildcards"),
        ({"api_url": "frigate:5000"}, "starts with http://"),
        ({"helmet_model": "headgear"}, "both the classifier and its class"),
    ],
)
def test_invalid_frigate_setting_is_explained(admin_client, changes, expected_error):
    response = change_connection(admin_client, FrigateConnectionFactory(), **changes)

    assert expected_error in response.text
