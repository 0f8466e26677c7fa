import re

import pytest

from watchpost.sites.models import EventSource, SourceKind
from watchpost.sites.services import create_source, find_source_by_token, rotate_source_token
from watchpost.sites.tests.factories import EventSourceFactory, SiteFactory

pytestmark = pytest.mark.django_db


def create_generic_source():
    return create_source(site=SiteFactory(), name="Gate recorder", kind=SourceKind.GENERIC)


def test_token_identifies_its_source():
    source, token = create_generic_source()

    assert find_source_by_token(token) == source


def test_token_has_22_url_safe_characters():
    _, token = create_generic_source()

    assert re.fullmatch(r"[A-Za-z0-9_-]{22}", token)


def test_plaintext_token_is_not_stored():
    _, token = create_generic_source()

    assert token not in str(EventSource.objects.values().get())


def test_rotation_replaces_the_token():
    source = EventSourceFactory(token="old-token")

    new_token = rotate_source_token(source)

    assert find_source_by_token("old-token") is None
    assert find_source_by_token(new_token) == source
