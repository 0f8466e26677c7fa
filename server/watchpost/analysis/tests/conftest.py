import pytest
from rest_framework.test import APIClient

SERVICE_TOKEN = "analysis-service-token"


@pytest.fixture(autouse=True)
def _enable_analysis_routes(settings):
    settings.ANALYSIS_SERVICE_TOKEN = SERVICE_TOKEN


@pytest.fixture
def website_client(db):
    client = APIClient()
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {SERVICE_TOKEN}")
    return client
