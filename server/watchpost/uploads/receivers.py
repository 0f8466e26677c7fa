"""Keeps storage consistent with every deletion of an upload, including an account's cascade."""

from typing import Any

from django.db.models.signals import post_delete, pre_delete
from django.dispatch import receiver

from watchpost.core.tasks import enqueue_on_commit
from watchpost.uploads.models import PendingDeletion, Upload
from watchpost.uploads.tasks import delete_upload_files


@receiver(pre_delete, sender=Upload)
def lock_deleted_upload(instance: Upload, **_kwargs: Any) -> None:
    """Keep a request in flight from inserting a part after the cascade has deleted the others."""
    Upload.objects.select_for_update().filter(id=instance.id).first()


@receiver(post_delete, sender=Upload)
def schedule_file_deletion(instance: Upload, **_kwargs: Any) -> None:
    PendingDeletion.objects.get_or_create(upload_id=instance.id)
    enqueue_on_commit(delete_upload_files, str(instance.id))
