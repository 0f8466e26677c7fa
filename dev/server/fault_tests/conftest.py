import shutil
from pathlib import Path

import pytest

from fault_tests.support.uploads import create_upload
from local_stack import run_local_stack

LOG_DIRECTORY = Path(__file__).resolve().parents[3] / ".output" / "fault-tests"


@pytest.fixture(scope="session")
def log_directory():
    shutil.rmtree(LOG_DIRECTORY, ignore_errors=True)
    LOG_DIRECTORY.mkdir(parents=True)
    return LOG_DIRECTORY


@pytest.fixture(scope="session")
def file_system_stack(log_directory):
    with run_local_stack(log_directory=log_directory / "file-system") as stack:
        yield stack


@pytest.fixture(scope="session")
def s3_stack(log_directory):
    if not shutil.which("weed"):
        pytest.skip("S3 storage needs SeaweedFS: weed is not on PATH")
    with run_local_stack(
        log_directory=log_directory / "s3", server_count=2, workers_per_queue=2, use_s3=True
    ) as stack:
        yield stack


@pytest.fixture(scope="session")
def stack(file_system_stack):
    """The stack under test. A module overrides this fixture to use another one."""
    return file_system_stack


@pytest.fixture
def site(stack):
    """A site with one member, who has an iOS and an Android device."""
    return stack.create_site(member_count=1, devices_per_member=2)


@pytest.fixture
def member(site):
    return site.members[0]


@pytest.fixture
def upload(stack, member):
    return create_upload(stack.url, member)
