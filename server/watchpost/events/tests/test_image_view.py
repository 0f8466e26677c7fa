from datetime import UTC, datetime, timedelta
from pathlib import Path
from uuid import uuid4

import pytest
from django.utils import timezone

from watchpost.events.imaging import ImageInfo, inspect_image
from watchpost.events.renditions import Rendition
from watchpost.events.services import ensure_rendition
from watchpost.events.signing import build_image_url
from watchpost.events.tests.factories import EventImageFactory

MIDNIGHT = datetime(2027, 1, 9, tzinfo=UTC)
END_OF_DAY = MIDNIGHT + timedelta(hours=23, minutes=59)


@pytest.fixture
def image(db):
    return EventImageFactory()


@pytest.fixture
def set_time(monkeypatch):
    return lambda time: monkeypatch.setattr(timezone, "now", lambda: time)


def test_missing_rendition_is_rendered_on_request(client, image):
    response = client.get(build_image_url(image.id, Rendition.THUMBNAIL))

    assert inspect_image(response.content) == ImageInfo(360, 240, "JPEG")


def test_image_without_any_stored_file_is_not_found(client, image):
    Path(image.original.path).unlink()

    assert client.get(build_image_url(image.id, Rendition.FULL)).status_code == 404


def test_stored_rendition_is_served_without_the_original(client, image):
    ensure_rendition(image=image, rendition=Rendition.FULL)
    Path(image.original.path).unlink()

    assert client.get(build_image_url(image.id, Rendition.FULL)).status_code == 200


def test_rendition_that_the_storage_lost_is_rendered_again(client, image):
    ensure_rendition(image=image, rendition=Rendition.FULL)
    Path(image.full.path).unlink()

    assert client.get(build_image_url(image.id, Rendition.FULL)).status_code == 200


def test_rendition_that_cannot_be_stored_is_still_served(client, image, media_root):
    (media_root / "images").write_text("A file where the storage expects its directory.")

    assert client.get(build_image_url(image.id, Rendition.FULL)).status_code == 200


def test_only_the_client_may_cache_an_image(client, image):
    response = client.get(build_image_url(image.id, Rendition.PREVIEW))

    assert response["Cache-Control"] == "private, max-age=86400, immutable"


@pytest.mark.parametrize(
    ("original", "replacement"),
    [("thumbnail", "full"), ("expires=", "expires=9"), ("signature=", "signature=é"), ("?", "#")],
)
def test_altered_url_is_refused(client, image, original, replacement):
    url = build_image_url(image.id, Rendition.THUMBNAIL).replace(original, replacement)

    response = client.get(url)

    assert (response.status_code, response.json()["errors"][0]["code"]) == (
        403,
        "invalid_signature",
    )


def test_signature_of_another_image_is_refused(client, image):
    other_id = uuid4()
    url = build_image_url(other_id, Rendition.FULL).replace(str(other_id), str(image.id))

    assert client.get(url).status_code == 403


def test_deleted_image_is_not_found(client, image):
    url = build_image_url(image.id, Rendition.FULL)
    image.event.delete()

    assert client.get(url).status_code == 404


def test_url_is_the_same_all_day(image, set_time):
    set_time(MIDNIGHT)
    first_url = build_image_url(image.id, Rendition.FULL)
    set_time(END_OF_DAY)

    assert build_image_url(image.id, Rendition.FULL) == first_url


def test_url_is_valid_for_at_least_24_hours(client, image, set_time):
    set_time(END_OF_DAY)
    url = build_image_url(image.id, Rendition.FULL)
    set_time(END_OF_DAY + timedelta(hours=24))

    assert client.get(url).status_code == 200


def test_url_expires_within_48_hours(client, image, set_time):
    set_time(MIDNIGHT)
    url = build_image_url(image.id, Rendition.FULL)
    set_time(MIDNIGHT + timedelta(hours=48))

    assert client.get(url).json()["errors"][0]["code"] == "url_expired"
