from uuid import UUID

from celery import shared_task

from watchpost.events import services


@shared_task
def render_event_images(event_id: str) -> None:
    services.ensure_event_renditions(event_id=UUID(event_id))


@shared_task
def delete_expired_events() -> None:
    services.delete_expired_events()
