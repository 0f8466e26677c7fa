"""The configured log handler writes no token, password or signature, even at level DEBUG."""

import io
import logging

import boto3
import hpack
import pytest
from django.db import OperationalError, connection, transaction

from config.tests.routes import ROUTES
from watchpost.accounts.tests.factories import PASSWORD


@pytest.fixture
def log_stream(caplog, monkeypatch):
    """The output of the console handler in settings.LOGGING."""
    caplog.set_level(logging.DEBUG)
    [handler] = [handler for handler in logging.root.handlers if handler.name == "console"]
    monkeypatch.setattr(handler, "stream", io.StringIO())
    return handler.stream


def find_secrets(text, tenant):
    return [secret for secret in (PASSWORD, *tenant.credentials.values()) if secret in text]


def request_every_route(tenant, credential_suffix=""):
    for route in ROUTES:
        with transaction.atomic():
            route.send_request(tenant, route.get_credential(tenant) + credential_suffix)
            transaction.set_rollback(True)


def fail_select_statements(execute, sql, *args):
    if sql.startswith("SELECT"):
        raise OperationalError("the connection is closed")
    return execute(sql, *args)


def test_accepted_requests_log_no_secret(tenant, log_stream):
    request_every_route(tenant)

    assert find_secrets(log_stream.getvalue(), tenant) == []


def test_refused_requests_log_no_secret(tenant, log_stream):
    request_every_route(tenant, credential_suffix="x")

    assert "Unauthorized: /hik/" in log_stream.getvalue()
    assert find_secrets(log_stream.getvalue(), tenant) == []


def test_server_errors_log_no_secret(tenant, log_stream):
    with connection.execute_wrapper(fail_select_statements):
        request_every_route(tenant)

    assert "Traceback" in log_stream.getvalue()
    assert find_secrets(log_stream.getvalue(), tenant) == []


def test_s3_client_logs_no_signature(log_stream):
    client = boto3.client("s3", "eu-central-1", aws_access_key_id="id", aws_secret_access_key="key")

    url = client.generate_presigned_url("get_object", {"Bucket": "watchpost", "Key": "video"})

    assert url.partition("X-Amz-Signature=")[2] not in log_stream.getvalue()


def test_http2_client_logs_no_push_token(log_stream):
    hpack.Encoder().encode({":path": "/3/device/a1b2c3"})

    assert "a1b2c3" not in log_stream.getvalue()
