import os
import subprocess
import sys

import pytest
from django.conf import settings

REQUIRED_ENVIRONMENT = {
    "SECRET_KEY": "abcdefghij" * 5,
    "DATABASE_URL": "postgres:///watchpost",
    "REDIS_URL": "redis://127.0.0.1/0",
    "PUBLIC_BASE_URL": "https://watchpost.example.com",
}


def run_deployment_check(**overrides):
    return subprocess.run(
        [
            sys.executable,
            "manage.py",
            "check",
            "--deploy",
            "--tag=security",
            "--fail-level=WARNING",
        ],
        cwd=settings.BASE_DIR,
        env={"PATH": os.environ["PATH"], **REQUIRED_ENVIRONMENT, **overrides},
        capture_output=True,
        text=True,
        check=False,
    )


def test_required_variables_suffice_for_the_security_checks():
    result = run_deployment_check()

    assert (result.returncode, result.stderr) == (0, "")


def test_start_is_refused_with_the_names_of_all_missing_variables():
    result = run_deployment_check(**dict.fromkeys(REQUIRED_ENVIRONMENT, ""))

    assert "SECRET_KEY, DATABASE_URL, REDIS_URL, PUBLIC_BASE_URL" in result.stderr


def test_short_secret_key_is_refused():
    assert "at least 50 characters" in run_deployment_check(SECRET_KEY="changeme").stderr


@pytest.mark.parametrize("url", ["http://watchpost.example.com", "https://example.com/watchpost"])
def test_public_base_url_must_be_an_https_origin(url):
    assert "expected https://host[:port]" in run_deployment_check(PUBLIC_BASE_URL=url).stderr
