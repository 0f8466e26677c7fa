from datetime import timedelta

import pytest
from django.utils import timezone

from watchpost.accounts.models import AuthSession, User
from watchpost.accounts.tasks import delete_expired_sessions
from watchpost.accounts.tests.factories import AuthSessionFactory
from watchpost.accounts.tests.requests import get_account, post_refresh
from watchpost.accounts.tokens import SessionAccessToken, issue_tokens

pytestmark = pytest.mark.django_db


@pytest.fixture
def tokens(auth_session):
    return issue_tokens(auth_session)


def test_access_token_lasts_15_minutes(tokens):
    claims = SessionAccessToken(tokens.access_token)

    assert claims["exp"] - claims["iat"] == pytest.approx(15 * 60, abs=1)


def test_expired_access_token_is_rejected(tokens):
    access_token = SessionAccessToken(tokens.access_token)
    access_token.set_exp(lifetime=timedelta(seconds=-1))

    assert get_account(access_token).status_code == 401


@pytest.mark.parametrize("access_token", ["", "a.b.c", "two words", "tökén"])
def test_malformed_access_token_is_rejected(access_token):
    assert get_account(access_token).status_code == 401


def test_refresh_token_is_not_an_access_token(tokens):
    assert get_account(tokens.refresh_token).status_code == 401


def test_access_token_is_not_a_refresh_token(tokens):
    assert post_refresh(tokens.access_token).status_code == 401


def test_access_token_of_a_deactivated_user_is_rejected(tokens):
    User.objects.update(is_active=False)

    assert get_account(tokens.access_token).status_code == 401


def test_refresh_returns_a_valid_access_token(tokens):
    response = post_refresh(tokens.refresh_token)

    assert get_account(response.json()["accessToken"]).status_code == 200


def test_refresh_can_be_repeated_after_a_lost_response(tokens):
    post_refresh(tokens.refresh_token)

    assert post_refresh(tokens.refresh_token).status_code == 200


def test_refresh_extends_the_session_to_90_days():
    request_time = timezone.now()
    session = AuthSessionFactory(expires_at=request_time + timedelta(days=1))

    post_refresh(issue_tokens(session).refresh_token)

    session.refresh_from_db()
    assert (session.expires_at - request_time).days == 90


def test_expired_session_cannot_be_refreshed():
    session = AuthSessionFactory(expires_at=timezone.now())

    assert post_refresh(issue_tokens(session).refresh_token).status_code == 401


def test_sign_out_revokes_both_tokens(api_client, tokens):
    response = api_client.post("/auth/signout")

    assert response.status_code == 204
    assert get_account(tokens.access_token).status_code == 401
    assert post_refresh(tokens.refresh_token).status_code == 401


def test_sign_out_keeps_the_other_sessions_of_the_user(api_client, user):
    other_session = AuthSessionFactory(user=user)

    api_client.post("/auth/signout")

    assert list(AuthSession.objects.all()) == [other_session]


def test_cleanup_deletes_only_expired_sessions(auth_session):
    AuthSessionFactory(expires_at=timezone.now())

    delete_expired_sessions()

    assert list(AuthSession.objects.all()) == [auth_session]
