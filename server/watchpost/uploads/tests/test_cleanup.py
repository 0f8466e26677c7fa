from datetime import timedelta
from uuid import uuid4

from django.utils import timezone

from watchpost.uploads.models import PendingDeletion, Upload, UploadState
from watchpost.uploads.services import delete_upload
from watchpost.uploads.tasks import clean_up_uploads
from watchpost.uploads.tests.helpers import store_parts, upload_video


def set_idle_time(**duration):
    Upload.objects.update(last_activity_at=timezone.now() - timedelta(**duration))


def test_upload_idle_for_seven_days_is_deleted_with_its_files(
    upload, file_system_backend, django_capture_on_commit_callbacks
):
    store_parts(upload, 1, 2)
    set_idle_time(days=7, minutes=1)

    with django_capture_on_commit_callbacks(execute=True):
        clean_up_uploads()

    assert not Upload.objects.exists()
    assert file_system_backend() == []


def test_upload_idle_for_less_than_seven_days_is_kept(upload):
    set_idle_time(days=6, hours=23)

    clean_up_uploads()

    assert Upload.objects.get() == upload


def test_part_resets_the_idle_time(upload):
    set_idle_time(days=8)
    store_parts(upload, 1)

    clean_up_uploads()

    assert Upload.objects.get() == upload


def test_completed_video_does_not_expire(user):
    upload = upload_video(user)
    set_idle_time(days=365)

    clean_up_uploads()

    assert Upload.objects.get() == upload


def test_interrupted_completion_is_finished_instead_of_aborted(user):
    upload_video(user)
    Upload.objects.update(state=UploadState.UPLOADING)
    set_idle_time(days=8)

    clean_up_uploads()

    assert Upload.objects.get().state == UploadState.COMPLETED


def test_files_are_deleted_after_their_task_was_lost(
    upload, file_system_backend, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=False):
        delete_upload(upload_id=upload.id)

    clean_up_uploads()

    assert file_system_backend() == []
    assert not PendingDeletion.objects.exists()


def test_failing_deletion_does_not_block_the_others(media_root, db):
    failing_deletion = PendingDeletion.objects.create(upload_id=uuid4())
    (media_root / "videos" / str(failing_deletion.upload_id)).mkdir(parents=True)
    PendingDeletion.objects.create(upload_id=uuid4())

    clean_up_uploads()

    assert PendingDeletion.objects.get() == failing_deletion
