"""Every route against every caller that it must refuse or isolate from other tenants."""

import re

import pytest
from channels.db import database_sync_to_async
from django.apps import apps
from django.contrib.admindocs.views import extract_views_from_urlpatterns, simplify_regex
from django.urls import resolve

from config.tests import access_rules as rules
from config.tests.routes import ROUTES
from config.tests.tenants import CredentialKind, create_tenant
from config.urls import urlpatterns
from watchpost.accounts.services import sign_out
from watchpost.inbox.models import Message
from watchpost.inbox.tests.socket_client import SocketClient

SESSION_KINDS = (
    CredentialKind.ACCESS_TOKEN,
    CredentialKind.REFRESH_TOKEN,
    CredentialKind.UPLOAD_TOKEN,
)
PROTECTED_ROUTES = [route for route in ROUTES if route.rule != rules.PUBLIC]
OWN_DATA_ROUTES = [
    route for route in ROUTES if route.rule in (rules.ANY_USER, rules.ANY_SESSION, rules.ANY_SOURCE)
]
VIEWS_BY_PATH = {
    simplify_regex(pattern): view
    for view, pattern, *_ in extract_views_from_urlpatterns(urlpatterns)
}


def get_view_methods(view):
    if not hasattr(view, "view_class"):
        return {"GET", "POST"}
    return set(view.view_class().allowed_methods) - {"HEAD", "OPTIONS"}


def read_all_rows():
    return [(model, row) for model in apps.get_models() for row in model.objects.values()]


def test_every_route_is_listed(tenant):
    listed_handlers = {
        (route.method, resolve(route.build_url(tenant, "").partition("?")[0]).func)
        for route in ROUTES
    }

    unlisted_routes = [
        f"{method} {path}"
        for path, view in VIEWS_BY_PATH.items()
        if not path.startswith("/admin/")
        for method in get_view_methods(view)
        if (method, view) not in listed_handlers
    ]

    assert unlisted_routes == []


@pytest.mark.parametrize(
    ("route", "kind"),
    [(route, kind) for route in ROUTES for kind in route.rule.accepted_kinds],
    ids=str,
)
def test_route_accepts_its_credential(route, kind, tenant):
    response = route.send_request(tenant, tenant.credentials[kind])

    assert response.status_code in (200, 201, 204)


@pytest.mark.parametrize("route", PROTECTED_ROUTES, ids=str)
def test_route_refuses_every_other_caller(route, tenant, subtests):
    rule = route.rule

    with subtests.test("anonymous"):
        assert route.send_request(tenant, "").status_code == rule.refusal_status

    for kind in sorted(set(CredentialKind) - set(rule.accepted_kinds)):
        with subtests.test(f"wrong kind: {kind}"):
            response = route.send_request(tenant, tenant.credentials[kind])
            assert response.status_code == rule.refusal_status

    if rule.other_tenant_status:
        with subtests.test("another tenant"):
            response = route.send_request(tenant, route.get_credential(create_tenant()))
            assert response.status_code == rule.other_tenant_status

    sign_out(tenant.session)
    for kind in sorted(set(SESSION_KINDS) & set(rule.accepted_kinds)):
        with subtests.test(f"revoked session: {kind}"):
            response = route.send_request(tenant, tenant.credentials[kind])
            assert response.status_code == rule.refusal_status


@pytest.mark.parametrize("route", OWN_DATA_ROUTES, ids=str)
def test_another_user_or_source_changes_nothing_of_the_tenant(route, tenant):
    original_rows = read_all_rows()

    route.send_request(tenant, route.get_credential(create_tenant()))

    current_rows = read_all_rows()
    assert [row for row in original_rows if row not in current_rows] == []
    assert Message.objects.filter(user=tenant.session.user).count() == 1


@pytest.mark.parametrize(
    "route", [route for route in OWN_DATA_ROUTES if route.method == "GET"], ids=str
)
def test_another_user_reads_nothing_of_the_tenant(route, tenant):
    response = route.send_request(tenant, route.get_credential(create_tenant()))

    assert [value for value in tenant.parameters.values() if f'"{value}"' in response.text] == []


@pytest.mark.parametrize("is_logged_in", [False, True])
def test_every_admin_page_redirects_a_user_who_is_not_staff(client, user, is_logged_in):
    if is_logged_in:
        client.force_login(user)
    # The app index matches an app label only; the other parameters match any value.
    paths = [re.sub("<.+?>", "1", path.replace("<app_label>", "sites")) for path in VIEWS_BY_PATH]

    served_paths = [
        path for path in paths if path.startswith("/admin/") and client.get(path).status_code != 302
    ]

    assert served_paths == ["/admin/login/"]


async def get_socket_close_code(access_token):
    socket = SocketClient()
    await socket.connect()
    await socket.send_frame(type="authenticate", accessToken=access_token)
    close_code = await socket.receive_close_code()
    await socket.disconnect()
    return close_code


@pytest.mark.django_db(transaction=True)
async def test_socket_refuses_each_wrong_kind_of_credential(tenant):
    wrong_kinds = set(CredentialKind) - {CredentialKind.ACCESS_TOKEN}

    codes = {kind: await get_socket_close_code(tenant.credentials[kind]) for kind in wrong_kinds}

    assert codes == dict.fromkeys(wrong_kinds, 4401)


@pytest.mark.django_db(transaction=True)
async def test_socket_refuses_a_revoked_session(tenant):
    await database_sync_to_async(sign_out)(tenant.session)

    assert await get_socket_close_code(tenant.credentials[CredentialKind.ACCESS_TOKEN]) == 4401
