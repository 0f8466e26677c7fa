import pytest
from hypothesis import example, given
from hypothesis import strategies as st
from rest_framework.exceptions import ParseError

from watchpost.ingest.hikvision.posts import JPEG_SIGNATURE, parse_post
from watchpost.ingest.hikvision.tests.builders import (
    MULTIPART_CONTENT_TYPE,
    build_document,
    build_multipart_body,
)

DOCUMENT_PART = ("application/xml", build_document())


def parse_parts(*parts):
    return parse_post(content_type=MULTIPART_CONTENT_TYPE, body=build_multipart_body(*parts))


def list_image_contents(alert):
    return [image.content for image in alert.events[0].images]


@given(st.binary())
@example(b"\r\r\n\n\x00\x0b\x0c\x1c\x85\r")
def test_image_part_without_a_filename_is_unchanged(data):
    [alert] = parse_parts(DOCUMENT_PART, ("image/jpeg", JPEG_SIGNATURE + data))

    assert list_image_contents(alert) == [JPEG_SIGNATURE + data]


def test_jpeg_is_recognized_under_a_generic_content_type():
    [alert] = parse_parts(DOCUMENT_PART, ("application/octet-stream", JPEG_SIGNATURE))

    assert list_image_contents(alert) == [JPEG_SIGNATURE]


def test_image_can_precede_its_document():
    [alert] = parse_parts(("image/jpeg", b"1"), DOCUMENT_PART)

    assert list_image_contents(alert) == [b"1"]


def test_each_image_belongs_to_the_preceding_document():
    alerts = parse_parts(DOCUMENT_PART, ("image/jpeg", b"1"), DOCUMENT_PART, ("image/jpeg", b"2"))

    assert [list_image_contents(alert) for alert in alerts] == [[b"1"], [b"2"]]


def test_empty_image_part_is_ignored():
    [alert] = parse_parts(DOCUMENT_PART, ("image/jpeg", b""))

    assert list_image_contents(alert) == []


def test_malformed_part_does_not_suppress_another_alert():
    malformed_alert, valid_alert = parse_parts(("application/xml", b"<unclosed>"), DOCUMENT_PART)

    assert "not valid XML" in malformed_alert.rejection_reason
    assert len(valid_alert.events) == 1


def test_bare_line_feeds_and_a_missing_final_delimiter_are_accepted():
    body = b"--boundary\nContent-Type: application/xml\n\n" + build_document()

    [alert] = parse_post(content_type='multipart/mixed; boundary="boundary"', body=body)

    assert len(alert.events) == 1


def test_content_type_without_a_boundary_is_refused():
    with pytest.raises(ParseError, match="no boundary"):
        parse_post(content_type="multipart/form-data", body=build_multipart_body(DOCUMENT_PART))


def test_body_without_a_document_is_refused():
    with pytest.raises(ParseError, match="no XML or JSON part"):
        parse_parts(("image/jpeg", b"1"))


def test_part_count_is_limited():
    with pytest.raises(ParseError, match="more than 100 parts"):
        parse_parts(*[DOCUMENT_PART] * 101)
