import struct
import zlib
from functools import partial

import pytest
from django.db import DataError, OperationalError, connection
from PIL import Image

from watchpost.core.tests.concurrency import run_concurrently
from watchpost.events.models import Event, EventType
from watchpost.events.tests.factories import build_jpeg, encode_image
from watchpost.inbox.models import Message
from watchpost.ingest.inputs import MAX_IMAGE_SIZE_BYTES, EventInput, ImageInput
from watchpost.ingest.services import ingest_event
from watchpost.ingest.tests.helpers import list_stored_originals


def ingest_files(source, contents, **fields):
    images = tuple(
        ImageInput(content=content, field_path=f"images[{index}]")
        for index, content in enumerate(contents)
    )
    event_input = EventInput(type=EventType.NO_HELMET, images=images, **fields)
    return ingest_event(source=source, event_input=event_input)


def build_png_with_declared_size(width, height):
    """Return a one-pixel PNG whose header declares another size."""
    png = encode_image(Image.new("1", (1, 1)), "PNG")
    header_chunk = b"IHDR" + struct.pack(">II", width, height) + png[24:29]
    return png[:12] + header_chunk + struct.pack(">I", zlib.crc32(header_chunk)) + png[33:]


def test_images_keep_their_order(source):
    event = ingest_files(source, [build_jpeg((64, 48)), build_jpeg((32, 24))]).event

    assert [image.width for image in event.images.all()] == [64, 32]


def test_renditions_are_rendered_after_the_commit(source, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks(execute=True):
        event = ingest_files(source, [build_jpeg()]).event
        assert not event.images.get().thumbnail

    assert event.images.get().thumbnail


@pytest.mark.parametrize(
    "content", [b"", b"<html>", build_jpeg()[:1000]], ids=["empty", "text", "truncated"]
)
def test_undecodable_image_is_dropped_and_the_others_are_kept(source, content):
    result = ingest_files(source, [content, build_jpeg()])

    [warning] = result.warnings
    assert warning.startswith("images[0] was dropped")
    assert [image.index for image in result.event.images.all()] == [0]


def test_image_at_the_size_limit_is_kept(source):
    result = ingest_files(source, [build_jpeg().ljust(MAX_IMAGE_SIZE_BYTES, b"\0")])

    assert result.event.images.count() == 1


def test_image_above_the_size_limit_is_dropped(source):
    result = ingest_files(source, [build_jpeg().ljust(MAX_IMAGE_SIZE_BYTES + 1, b"\0")])

    assert result.warnings == ("images[0] was dropped: The file exceeds the limit of 15 MiB.",)


@pytest.mark.parametrize("edge_px", [7_072, 100_000])
def test_decompression_bomb_is_dropped_by_its_header(source, edge_px):
    result = ingest_files(source, [build_png_with_declared_size(edge_px, edge_px)])

    assert result.warnings == (
        "images[0] was dropped: The file exceeds the limit of 50 megapixels.",
    )


def test_surplus_image_is_dropped(source):
    result = ingest_files(source, [build_jpeg((8, 8))] * 11)

    assert result.event.images.count() == 10
    assert result.warnings == ("images[10] was dropped: The limit is 10 images.",)


def test_storage_failure_still_alerts(source, media_root):
    media_root.write_text("A file where the storage expects its directory.")

    result = ingest_files(source, [build_jpeg()])

    assert result.recipient_count == 1
    assert result.warnings == ("images[0] was dropped: The file could not be stored.",)


def test_failed_transaction_leaves_no_file(source, media_root):
    with pytest.raises(DataError):
        ingest_files(source, [build_jpeg()], title="x" * 1000)

    assert list_stored_originals(media_root) == []


@pytest.mark.django_db(transaction=True)
def test_connection_loss_after_the_commit_keeps_the_file(source, monkeypatch):
    commit = connection.commit

    def commit_and_lose_connection():
        commit()
        raise OperationalError("server closed the connection unexpectedly")

    with monkeypatch.context() as patch:
        patch.setattr(connection, "commit", commit_and_lose_connection)
        with pytest.raises(OperationalError):
            ingest_files(source, [build_jpeg()])

    assert Event.objects.get().images.get().original.size == len(build_jpeg())


@pytest.mark.django_db(transaction=True)
def test_concurrent_repeats_create_one_event_and_one_file(source, media_root):
    content = build_jpeg((1920, 1080))

    results = run_concurrently([partial(ingest_files, source, [content], external_id="a-1")] * 6)

    assert sum(result.created for result in results) == 1
    assert {result.event for result in results} == {Event.objects.get()}
    assert Message.objects.count() == 1
    assert len(list_stored_originals(media_root)) == 1
