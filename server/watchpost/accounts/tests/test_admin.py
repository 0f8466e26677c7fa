import pytest
from django.contrib import admin
from django.contrib.auth.models import Permission
from django.core.management import call_command
from django.urls import reverse
from pytest_django.asserts import assertContains, assertNotContains, assertRedirects

from watchpost.accounts.models import User
from watchpost.accounts.tests.factories import PASSWORD, UserFactory

pytestmark = pytest.mark.django_db


def post_login(client, email, password=PASSWORD):
    return client.post("/admin/login/?next=/admin/", {"username": email, "password": password})


def post_user_change(client, user, **fields):
    form_data = {"name": user.name, "locale": user.locale, "is_active": True} | fields
    return client.post(reverse("admin:accounts_user_change", args=[user.id]), form_data)


@pytest.fixture
def user_manager_client(client):
    """A client of an administrator whose only permission is to change users."""
    manager = UserFactory(is_staff=True)
    manager.user_permissions.add(Permission.objects.get(codename="change_user"))
    client.force_login(manager)
    return client


def test_created_superuser_can_log_in_with_any_letter_case(client, monkeypatch):
    monkeypatch.setenv("DJANGO_SUPERUSER_PASSWORD", PASSWORD)
    call_command("createsuperuser", interactive=False, email="Admin@example.com", name="Admin")

    assertRedirects(post_login(client, "ADMIN@example.com"), "/admin/")


def test_login_is_throttled_after_10_failures(client):
    administrator = UserFactory(administrator=True)
    for _ in range(10):
        post_login(client, administrator.email, "wrong-password")

    assertContains(post_login(client, administrator.email), "Too many attempts")


def test_login_with_an_empty_form_names_the_missing_fields(client):
    assertContains(post_login(client, "", ""), "This field is required.", count=2)


def test_sidebar_links_to_every_registered_model(admin_client):
    response = admin_client.get("/admin/")

    for app in admin.site.get_app_list(response.wsgi_request):
        for model in app["models"]:
            assertContains(response, f'href="{model["admin_url"]}"')


@pytest.mark.parametrize("page", ["accounts/user/", "auth/group/", "auth/group/add/"])
def test_page_renders(admin_client, page):
    assert admin_client.get(f"/admin/{page}").status_code == 200


def test_sidebar_omits_models_without_permission(user_manager_client):
    response = user_manager_client.get("/admin/")

    assertContains(response, "/admin/accounts/user/")
    assertNotContains(response, "/admin/sites/")


def test_only_a_superuser_can_grant_permissions(user_manager_client, user):
    post_user_change(user_manager_client, user, name="Renamed", is_superuser=True)

    user.refresh_from_db()
    assert (user.name, user.is_superuser) == ("Renamed", False)


def test_unconfirmed_account_cannot_become_an_administrator(admin_client):
    response = post_user_change(admin_client, UserFactory(unconfirmed=True), is_staff=True)

    assertContains(response, "An administrator needs a confirmed address.")


def test_deactivating_a_user_revokes_the_sessions(admin_client, user, auth_session):
    post_user_change(admin_client, user, is_active=False)

    assert not user.auth_sessions.exists()


def test_sign_out_action_revokes_the_sessions(admin_client, user, auth_session):
    form_data = {"action": "sign_out_users", "_selected_action": [user.id]}

    admin_client.post(reverse("admin:accounts_user_changelist"), form_data)

    assert not user.auth_sessions.exists()


def test_administrator_can_delete_an_account(admin_client, user, auth_session):
    admin_client.post(reverse("admin:accounts_user_delete", args=[user.id]), {"post": "yes"})

    assert not User.objects.filter(id=user.id).exists()
