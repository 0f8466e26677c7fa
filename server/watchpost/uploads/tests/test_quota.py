from functools import partial

import pytest

from watchpost.accounts.tests.factories import UserFactory
from watchpost.core.tests.concurrency import run_concurrently
from watchpost.uploads.errors import QuotaExceededError
from watchpost.uploads.services import delete_upload
from watchpost.uploads.tests.helpers import start_upload, upload_video


@pytest.fixture(autouse=True)
def _use_small_quota(settings):
    settings.UPLOAD_QUOTA_BYTES = 100


def test_incomplete_uploads_count_towards_the_quota(user):
    start_upload(user, size_bytes=60)

    with pytest.raises(QuotaExceededError, match="60 of 100 bytes"):
        start_upload(user, size_bytes=41)


def test_completed_videos_count_towards_the_quota(user):
    upload_video(user, bytes(100))

    with pytest.raises(QuotaExceededError):
        start_upload(user, size_bytes=1)


def test_each_user_has_a_separate_quota(user):
    start_upload(UserFactory(), size_bytes=100)

    assert start_upload(user, size_bytes=100).user == user


def test_deletion_releases_the_quota(user):
    delete_upload(upload_id=start_upload(user, size_bytes=100).id)

    assert start_upload(user, size_bytes=100).size_bytes == 100


def test_repeated_creation_is_not_charged_twice(user):
    upload = start_upload(user, size_bytes=100, client_upload_id="local-1")

    assert start_upload(user, size_bytes=100, client_upload_id="local-1") == upload


@pytest.mark.django_db(transaction=True)
def test_concurrent_creations_do_not_exceed_the_quota(user):
    with pytest.raises(QuotaExceededError):
        run_concurrently([partial(start_upload, user, size_bytes=40)] * 6)

    assert user.uploads.count() == 2
