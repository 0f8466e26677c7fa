import logging

import pytest

from watchpost.core.log_redaction import RedactingFormatter

SECRET = "s3cr3t-Value_0123456789"


def format_record(**fields):
    return RedactingFormatter().format(logging.makeLogRecord(fields))


@pytest.mark.parametrize(
    "template",
    [
        "Unauthorized: /hik/{}",
        "GET /reset-password/42?token={} 200",
        "/images/42/full.jpg?expires=1&signature={}",
        "https://bucket.example.com/video?X-Amz-Signature={}&X-Amz-Expires=60",
        "https://bucket.example.com/video?X-Amz-Security-Token={}",
        "Authorization: Bearer {}",
        "Cannot connect to redis://:{}@localhost:6379/0",
    ],
)
def test_only_the_secret_is_replaced(template):
    text = format_record(msg="%s", args=(template.format(SECRET),))

    assert text == template.format("[redacted]")


def test_jwt_is_replaced():
    assert format_record(msg="invalid: eyJhbGc.eyJzaWQ.c2ln-_") == "invalid: [redacted]"


def test_secret_in_a_traceback_is_replaced():
    error = ValueError(f"/hik/{SECRET}")

    text = format_record(msg="failed", exc_info=(ValueError, error, None))

    assert text == "failed\nValueError: /hik/[redacted]"
