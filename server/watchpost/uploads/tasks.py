from uuid import UUID

from celery import shared_task

from watchpost.uploads import services


@shared_task
def delete_upload_files(upload_id: str) -> None:
    services.delete_upload_files(upload_id=UUID(upload_id))


@shared_task
def clean_up_uploads() -> None:
    services.clean_up_uploads()
