import pytest

from watchpost.uploads.tests.helpers import start_upload, upload_video

RESULT = {"analysisJobId": "job-1", "webUrl": "https://analysis.example.com/jobs/1"}


def post_result(client, upload, **fields):
    return client.post(f"/analysis/uploads/{upload.id}/results", {**RESULT, **fields})


def test_result_reaches_the_owners_inbox(website_client, api_client, user):
    post_result(website_client, upload_video(user, file_name="gate.mp4"))

    [message] = api_client.get("/messages").json()["results"]

    expected_fields = {**RESULT, "type": "analysis_done", "sourceName": "gate.mp4"}
    assert expected_fields.items() <= message.items()


def test_repeated_job_id_creates_no_second_message(website_client, user):
    upload = upload_video(user)

    responses = [post_result(website_client, upload) for _ in range(2)]

    assert [response.status_code for response in responses] == [201, 200]
    assert user.messages.count() == 1


def test_each_job_of_a_video_creates_a_message(website_client, user):
    upload = upload_video(user)

    post_result(website_client, upload, analysisJobId="job-1")
    post_result(website_client, upload, analysisJobId="job-2")

    assert user.messages.count() == 2


@pytest.mark.parametrize("web_url", ["javascript:alert(1)", "ftp://example.com/1", "/jobs/1"])
def test_web_url_must_be_http_or_https(website_client, user, web_url):
    assert post_result(website_client, upload_video(user), webUrl=web_url).status_code == 400


def test_web_url_can_name_an_intranet_host(website_client, user):
    response = post_result(website_client, upload_video(user), webUrl="http://analysis:8080/jobs/1")

    assert response.status_code == 201


def test_incomplete_upload_accepts_no_result(website_client, user):
    assert post_result(website_client, start_upload(user)).status_code == 404
