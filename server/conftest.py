import pytest
from django.utils import translation
from hypothesis import settings as hypothesis_settings
from rest_framework.test import APIClient

from watchpost.accounts.tests.factories import AuthSessionFactory, UserFactory
from watchpost.accounts.tokens import issue_tokens

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, max_examples=50)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(autouse=True)
def media_root(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"
    return settings.MEDIA_ROOT


@pytest.fixture(autouse=True)
def _reset_language():
    """LocaleMiddleware leaves a request's language active in the test's thread."""
    yield
    translation.deactivate()


@pytest.fixture
def user(db):
    return UserFactory()


@pytest.fixture
def auth_session(user):
    return AuthSessionFactory(user=user)


@pytest.fixture
def anonymous_client(db):
    return APIClient()


@pytest.fixture
def api_client(auth_session):
    """A client that is signed in as `user` through `auth_session`."""
    return _create_session_client(auth_session)


@pytest.fixture
def create_api_client(db):
    """A function that signs a given user in and returns their client."""
    return lambda user: _create_session_client(AuthSessionFactory(user=user))


def _create_session_client(session):
    client = APIClient()
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {issue_tokens(session).access_token}")
    return client
