from watchpost.accounts.tests.factories import UserFactory
from watchpost.inbox.models import Message
from watchpost.ingest.services import ingest_analysis_result
from watchpost.push.models import PushDelivery
from watchpost.push.tests.factories import DeviceFactory


def ingest_job(user):
    return ingest_analysis_result(
        user=user, file_name="yard.mp4", analysis_job_id="job-1", web_url="https://example.com/1"
    )


def test_owner_receives_a_message_that_names_the_video(user, api_client):
    ingest_job(user)

    [message] = api_client.get("/messages").json()["results"]
    assert message["type"] == "analysis_done"
    assert message["sourceName"] == "yard.mp4"
    assert message["webUrl"] == "https://example.com/1"


def test_owners_device_gets_a_push_delivery(user):
    device = DeviceFactory(session__user=user)

    ingest_job(user)

    assert PushDelivery.objects.get().device == device


def test_repeated_job_id_creates_nothing(user):
    ingest_job(user)

    assert not ingest_job(user).created
    assert Message.objects.count() == 1


def test_job_ids_are_scoped_to_their_user(user):
    ingest_job(user)

    assert ingest_job(UserFactory()).created
