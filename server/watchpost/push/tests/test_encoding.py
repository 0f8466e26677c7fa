import json

import pytest
from hypothesis import given
from hypothesis import strategies as st

from watchpost.push.backends.apns import build_apns_body
from watchpost.push.backends.encoding import MAX_BODY_BYTES, encode_body
from watchpost.push.backends.fcm import build_fcm_body
from watchpost.push.tests.factories import NotificationFactory

HUNGARIAN_NAME = "Őrzött műszaki főépület északi tűzlépcsője "
IMAGE_URLS = [f"https://watchpost.example/{index}/{'s' * 200}" for index in range(10)]


def encode_apns_body(**fields):
    notification = NotificationFactory(payload__imageUrls=IMAGE_URLS, **fields)
    return json.loads(encode_body(notification, build_apns_body))


@pytest.mark.parametrize("build_body", [build_apns_body, build_fcm_body])
def test_long_hungarian_names_fit_the_limit_with_the_first_image(build_body):
    notification = NotificationFactory(
        title=HUNGARIAN_NAME * 5, body=HUNGARIAN_NAME * 100, payload__imageUrls=IMAGE_URLS
    )

    content = encode_body(notification, build_body)

    assert len(content) <= MAX_BODY_BYTES
    assert IMAGE_URLS[0] in content.decode()


def test_body_within_the_limit_keeps_every_image_url():
    assert encode_apns_body()["body"]["imageUrls"] == IMAGE_URLS


def test_additional_image_urls_are_dropped_before_text():
    body = encode_apns_body(body=HUNGARIAN_NAME * 55)

    assert body["aps"]["alert"]["body"] == HUNGARIAN_NAME * 55
    assert body["body"]["imageUrls"] == IMAGE_URLS[:4]


def test_shortened_text_ends_with_an_ellipsis():
    text = encode_apns_body(body=HUNGARIAN_NAME * 100)["aps"]["alert"]["body"]

    assert text.startswith(HUNGARIAN_NAME)
    assert text.endswith("…")


def test_notification_that_cannot_fit_raises():
    notification = NotificationFactory(payload__imageUrls=["x" * MAX_BODY_BYTES])

    with pytest.raises(ValueError, match="exceeds 4096 bytes"):
        encode_body(notification, build_apns_body)


@pytest.mark.parametrize("build_body", [build_apns_body, build_fcm_body])
@given(title=st.text(), body=st.text(), repeat_count=st.integers(1, 500))
def test_any_text_fits_the_limit(build_body, title, body, repeat_count):
    notification = NotificationFactory(title=title * repeat_count, body=body * repeat_count)

    assert len(encode_body(notification, build_body)) <= MAX_BODY_BYTES
