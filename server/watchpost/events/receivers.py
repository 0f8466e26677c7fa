from typing import Any

from django.db import transaction
from django.db.models.signals import post_delete
from django.dispatch import receiver

from watchpost.events.models import EventImage
from watchpost.events.services import delete_image_files


@receiver(post_delete, sender=EventImage)
def delete_files_of_image(instance: EventImage, **kwargs: Any) -> None:
    transaction.on_commit(lambda: delete_image_files([instance]), robust=True)
