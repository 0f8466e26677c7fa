from django.db import OperationalError, connection


def fail_query(*args):
    raise OperationalError("connection refused")


def test_config_returns_null_for_an_unset_url(anonymous_client, settings):
    settings.WEBSITE_URL = "https://analysis.example.com"
    settings.TERMS_URL = settings.PRIVACY_URL = ""

    assert anonymous_client.get("/config").json() == {
        "websiteUrl": "https://analysis.example.com",
        "termsUrl": None,
        "privacyUrl": None,
    }


def test_config_ignores_an_invalid_token(anonymous_client):
    response = anonymous_client.get("/config", headers={"Authorization": "Bearer expired"})

    assert response.status_code == 200


def test_health_is_ok(anonymous_client):
    assert anonymous_client.get("/health").json() == {"status": "ok"}


def test_health_is_degraded_without_the_broker(anonymous_client, settings, unresponsive_redis_url):
    settings.CELERY_TASK_ALWAYS_EAGER = False
    settings.CELERY_BROKER_URL = unresponsive_redis_url
    settings.REDIS_TIMEOUT_SECONDS = 0.01

    response = anonymous_client.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "degraded"})


def test_health_is_unavailable_without_the_database(anonymous_client):
    with connection.execute_wrapper(fail_query):
        response = anonymous_client.get("/health")

    assert (response.status_code, response.json()) == (503, {"status": "unavailable"})
