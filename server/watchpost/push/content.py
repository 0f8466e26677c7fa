"""What a notification says and shows, for all of its recipients."""

import logging
from collections.abc import Callable
from dataclasses import dataclass, field
from functools import partial
from urllib.parse import urljoin

from django.conf import settings
from django.db import OperationalError
from django.templatetags.static import static
from django.utils import translation
from django.utils.translation import gettext

from watchpost.accounts.models import Language
from watchpost.events.models import Event
from watchpost.events.renditions import Rendition
from watchpost.events.services import ensure_rendition
from watchpost.events.signing import build_image_url
from watchpost.events.texts import get_event_body, get_event_title

logger = logging.getLogger(__name__)

TEST_IMAGE_PATH = "push/test-notification.jpg"


@dataclass(frozen=True, kw_only=True)
class Content:
    title_by_language: dict[str, str]
    body_by_language: dict[str, str]
    event_type: str | None = None
    image_urls: list[str] = field(default_factory=list)
    thread_id: str = "notices"


def build_event_content(event: Event) -> Content:
    return Content(
        title_by_language=_translate_text(partial(get_event_title, event)),
        body_by_language=_translate_text(partial(_get_push_body, event)),
        event_type=event.type,
        image_urls=_prepare_image_urls(event),
        thread_id=str(event.camera_id or event.type),
    )


def build_expiry_content() -> Content:
    return Content(
        title_by_language=_translate_text(lambda: gettext("Your alerts will stop soon")),
        body_by_language=_translate_text(
            lambda: gettext("Open Watchpost now to stay signed in and keep receiving alerts.")
        ),
    )


def build_test_content() -> Content:
    return Content(
        title_by_language=_translate_text(lambda: gettext("Test notification")),
        body_by_language=_translate_text(
            lambda: gettext("Alerts reach this phone. If you see a picture, camera images do too.")
        ),
        image_urls=[urljoin(settings.PUBLIC_BASE_URL, static(TEST_IMAGE_PATH))],
    )


def _translate_text(get_text: Callable[[], str]) -> dict[str, str]:
    text_by_language = {}
    for language in Language.values:
        with translation.override(language):
            text_by_language[language] = get_text()
    return text_by_language


def _get_push_body(event: Event) -> str:
    """Start with the camera and zone, because a collapsed notification shows one line."""
    location = " · ".join(filter(None, [event.camera_label, event.zone_name]))
    return "\n".join(filter(None, [location, get_event_body(event)]))


def _prepare_image_urls(event: Event) -> list[str]:
    """Return the preview URLs, with the first one rendered: Android waits 5 seconds for it."""
    images = list(event.images.all())
    if not images:
        return []
    try:
        ensure_rendition(image=images[0], rendition=Rendition.PREVIEW)
    except OperationalError as error:
        # The image is intact, so its URL renders it on demand.
        logger.warning("The preview of event_id=%s was not recorded: %s", event.id, error)
    except Exception:
        # Whatever the decoder or the storage raises, the alert's text must be sent.
        logger.exception("event_id=%s is pushed without an image", event.id)
        return []
    return [build_image_url(image.id, Rendition.PREVIEW) for image in images]
