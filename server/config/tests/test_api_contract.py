"""Schemathesis sends valid and invalid requests for openapi.yaml to the ASGI application.

The Hypothesis profile in conftest.py seeds the examples.
"""

import re
from urllib.parse import parse_qsl, urlsplit

import hypothesis
import pytest
import schemathesis
from django.conf import settings
from django.urls import resolve
from djangorestframework_camel_case.util import camelize
from hypothesis import strategies
from schemathesis import GenerationMode, checks

from config.asgi import application
from config.tests.routes import API_ROUTES

EXAMPLE_COUNT = 30
CHECKS = [
    checks.not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_headers_conformance,
    checks.response_schema_conformance,
]
# These take their credential from the body, so a generated request gets 401.
BODY_CREDENTIAL_PATHS = ("/auth/signin", "/auth/refresh")

pytestmark = pytest.mark.django_db(transaction=True)


def load_schema():
    config = schemathesis.Config.from_dict(
        {"base-url": "http://testserver", "generation": {"with-security-parameters": False}}
    )
    schema = schemathesis.openapi.from_path(settings.BASE_DIR / "openapi.yaml", config=config)
    # Requests go to the application in this process, not to the network.
    schema.app = application
    return schema


def remove_parameter_names(label):
    return re.sub(r"{\w+}", "{}", label)


SCHEMA = load_schema()
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]
ROUTES_BY_LABEL = {remove_parameter_names(str(route)): route for route in API_ROUTES}


@pytest.fixture(autouse=True)
def _raise_throttle_limits(settings):
    settings.THROTTLE_LIMITS = dict.fromkeys(settings.THROTTLE_LIMITS, 1_000_000)


def get_route(operation):
    return ROUTES_BY_LABEL[remove_parameter_names(operation.label)]


def build_fixed_parameters(route, tenant):
    """Return the ids and the credential of tenant, as arguments of as_strategy and Case."""
    credential = route.get_credential(tenant)
    url = urlsplit(route.build_url(tenant, credential))
    path_parameters = camelize(resolve(url.path).kwargs)
    return {
        "path_parameters": {name: str(value) for name, value in path_parameters.items()},
        "headers": route.build_headers(credential),
        "query": dict(parse_qsl(url.query)),
    }


def test_every_api_route_is_documented():
    assert {str(get_route(operation)) for operation in OPERATIONS} == set(map(str, API_ROUTES))


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_generated_request_gets_a_documented_response(operation, tenant):
    parameters = build_fixed_parameters(get_route(operation), tenant)
    cases = strategies.one_of(operation.as_strategy(mode, **parameters) for mode in GenerationMode)

    # Schemathesis discards many drafts of an invalid request, which the health checks would report.
    @hypothesis.settings(
        max_examples=EXAMPLE_COUNT, suppress_health_check=list(hypothesis.HealthCheck)
    )
    @hypothesis.given(case=cases)
    def check_response(case):
        response = case.call_and_validate(checks=CHECKS)
        assert response.status_code not in (401, 403, 404) or case.path in BODY_CREDENTIAL_PATHS

    check_response()


@pytest.mark.parametrize(
    "operation_id",
    ["signUp", "signIn", "refreshSession", "createUpload", "putUploadPart", "createAnalysisResult"],
)
def test_success_that_generated_bodies_rarely_reach_is_documented(operation_id, tenant):
    operation = SCHEMA.find_operation_by_id(operation_id)
    route = get_route(operation)
    body = route.build_body(tenant, route.get_credential(tenant))
    case = operation.Case(body=body, **build_fixed_parameters(route, tenant))

    assert case.call_and_validate(checks=CHECKS).status_code in (200, 201)
