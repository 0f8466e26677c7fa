import httpx
import pytest

from config.asgi import application
from config.tests.tenants import create_tenant


@pytest.fixture
async def asgi_client():
    transport = httpx.ASGITransport(application)
    async with httpx.AsyncClient(transport=transport, base_url="http://testserver") as client:
        yield client


@pytest.fixture
def tenant(db, settings):
    settings.ANALYSIS_SERVICE_TOKEN = "analysis-service-token"
    return create_tenant()
