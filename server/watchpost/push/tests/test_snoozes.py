from datetime import datetime, timedelta

import pytest
from django.utils import timezone

from watchpost.push.models import CameraSnooze
from watchpost.push.tests.factories import DeviceFactory
from watchpost.sites.tests.factories import CameraFactory, MembershipFactory


def snooze_camera(client, camera, duration_minutes=30):
    return client.put(f"/snoozes/{camera.id}", {"durationMinutes": duration_minutes})


@pytest.mark.parametrize("duration_minutes", [30, 120, 480])
def test_snooze_ends_after_its_duration(api_client, camera, duration_minutes):
    requested_at = timezone.now()

    response = snooze_camera(api_client, camera, duration_minutes)

    ends_at = datetime.fromisoformat(response.json()["endsAt"])
    assert requested_at <= ends_at - timedelta(minutes=duration_minutes) <= timezone.now()


def test_other_duration_is_rejected(api_client, camera):
    assert snooze_camera(api_client, camera, 45).status_code == 400


def test_camera_of_another_site_is_not_found(api_client, site):
    assert snooze_camera(api_client, CameraFactory()).status_code == 404


def test_second_snooze_replaces_the_first(api_client, camera):
    snooze_camera(api_client, camera, 480)

    ends_at = snooze_camera(api_client, camera, 30).json()["endsAt"]

    assert api_client.get("/snoozes").json() == [
        {"cameraId": str(camera.id), "cameraName": "Construction yard", "endsAt": ends_at}
    ]


def test_list_omits_ended_snoozes(api_client, camera):
    snooze_camera(api_client, camera)
    CameraSnooze.objects.update(ends_at=timezone.now())

    assert api_client.get("/snoozes").json() == []


def test_removed_member_loses_the_sites_snoozes(api_client, user, camera):
    snooze_camera(api_client, camera)

    user.memberships.all().delete()

    assert api_client.get("/snoozes").json() == []


def test_list_omits_the_snooze_of_another_member(api_client, create_api_client, site, camera):
    snooze_camera(create_api_client(MembershipFactory(site=site).user), camera)

    assert api_client.get("/snoozes").json() == []


def test_ending_a_snooze_keeps_that_of_another_member(api_client, create_api_client, site, camera):
    colleague_client = create_api_client(MembershipFactory(site=site).user)
    snooze = snooze_camera(colleague_client, camera).json()

    api_client.delete(f"/snoozes/{camera.id}")

    assert colleague_client.get("/snoozes").json() == [snooze]


def test_ending_a_missing_snooze_succeeds(api_client, camera):
    assert api_client.delete(f"/snoozes/{camera.id}").status_code == 204


@pytest.mark.parametrize(
    ("severity", "expected_count"), [("critical", 1), ("warning", 0), ("info", 0)]
)
def test_snoozed_camera_pushes_only_critical_events(
    backend, api_client, device, camera, publish_event, severity, expected_count
):
    snooze_camera(api_client, camera)

    publish_event(camera=camera, severity=severity)

    assert len(backend.notifications) == expected_count


def test_other_cameras_are_still_pushed(backend, api_client, device, camera, publish_event):
    snooze_camera(api_client, camera)

    publish_event(camera=CameraFactory(source=camera.source))

    assert len(backend.notifications) == 1


def test_other_members_are_still_notified(backend, api_client, site, camera, publish_event):
    DeviceFactory(session__user=MembershipFactory(site=site).user)
    snooze_camera(api_client, camera)

    publish_event(camera=camera)

    assert len(backend.notifications) == 1


def test_pushes_resume_at_the_end_time(backend, api_client, device, camera, publish_event):
    snooze_camera(api_client, camera)
    CameraSnooze.objects.update(ends_at=timezone.now())

    publish_event(camera=camera)

    assert len(backend.notifications) == 1


def test_pushes_resume_when_the_user_ends_the_snooze(
    backend, api_client, device, camera, publish_event
):
    snooze_camera(api_client, camera)
    api_client.delete(f"/snoozes/{camera.id}")

    publish_event(camera=camera)

    assert len(backend.notifications) == 1
