from watchpost.accounts.tests.factories import UserFactory
from watchpost.events.models import EventType
from watchpost.push.services.preferences import get_preferences, update_preferences
from watchpost.push.tests.factories import DeviceFactory
from watchpost.sites.services.invitations import accept_invitation_with_sign_up
from watchpost.sites.tests.factories import InvitationFactory, MembershipFactory


def put_preferences(client, push_enabled=True, **enabled_by_type):
    types = [{"type": name, "enabled": enabled} for name, enabled in enabled_by_type.items()]
    return client.put("/preferences", {"pushEnabled": push_enabled, "types": types})


def get_disabled_types(response):
    return [entry["type"] for entry in response.json()["types"] if not entry["enabled"]]


def test_everything_is_enabled_by_default(api_client):
    assert api_client.get("/preferences").json() == {
        "pushEnabled": True,
        "types": [{"type": event_type, "enabled": True} for event_type in EventType.values],
    }


def test_claiming_an_unconfirmed_account_restores_the_defaults(db):
    user = UserFactory(email_confirmed_at=None)
    default_preferences = get_preferences(user=user)
    update_preferences(user=user, push_enabled=False, types=[{"type": "running", "enabled": False}])

    accept_invitation_with_sign_up(
        InvitationFactory(email=user.email),
        name="Day Operator",
        password="a new password",
        client_address="127.0.0.1",
    )

    assert get_preferences(user=user) == default_preferences


def test_update_is_stored(api_client):
    put_preferences(api_client, push_enabled=False, running=False)

    response = api_client.get("/preferences")

    assert response.json()["pushEnabled"] is False
    assert get_disabled_types(response) == ["running"]


def test_omitted_type_keeps_its_value(api_client):
    put_preferences(api_client, running=False, zone_exit=False)

    assert get_disabled_types(put_preferences(api_client, zone_exit=True)) == ["running"]


def test_last_entry_of_a_repeated_type_applies(api_client):
    types = [{"type": "running", "enabled": True}, {"type": "running", "enabled": False}]

    response = api_client.put("/preferences", {"pushEnabled": True, "types": types})

    assert get_disabled_types(response) == ["running"]


def test_unknown_type_is_rejected(api_client):
    assert put_preferences(api_client, flying=False).status_code == 400


def test_disabled_type_reaches_the_inbox_without_a_push(backend, api_client, device, publish_event):
    put_preferences(api_client, running=False)

    event = publish_event(type="running")

    assert backend.notifications == []
    assert event.messages.count() == 1


def test_other_types_are_still_pushed(backend, api_client, device, publish_event):
    put_preferences(api_client, running=False, no_helmet=True)

    publish_event(type="no_helmet")

    assert len(backend.notifications) == 1


def test_master_switch_stops_critical_pushes_too(backend, api_client, device, publish_event):
    put_preferences(api_client, push_enabled=False)

    publish_event(severity="critical")

    assert backend.notifications == []


def test_preferences_do_not_affect_other_members(backend, api_client, site, publish_event):
    DeviceFactory(session__user=MembershipFactory(site=site).user)
    put_preferences(api_client, push_enabled=False, running=False)

    publish_event(type="running")

    assert len(backend.notifications) == 1
