"""Django REST framework and the OpenAPI file."""

import environ

_env = environ.Env()

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": [
        "watchpost.accounts.authentication.SessionJWTAuthentication"
    ],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["watchpost.core.parsers.JSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["djangorestframework_camel_case.render.CamelCaseJSONRenderer"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "watchpost.core.negotiation.FirstRendererNegotiation",
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_SCHEMA_CLASS": "watchpost.core.schema.AutoSchema",
    "EXCEPTION_HANDLER": "drf_standardized_errors.handler.exception_handler",
    # With 0, X-Forwarded-For is ignored, so a client cannot choose its own address.
    "NUM_PROXIES": _env.int("NUM_PROXIES", default=0),
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
    # An error can quote a lone surrogate from the request, which UTF-8 cannot encode.
    "UNICODE_JSON": False,
}

# base64Data is base64_data, not base_64_data.
JSON_CAMEL_CASE = {"JSON_UNDERSCOREIZE": {"no_underscore_before_number": True}}

DRF_STANDARDIZED_ERRORS = {"EXCEPTION_FORMATTER_CLASS": "watchpost.core.errors.ErrorFormatter"}

SPECTACULAR_SETTINGS = {
    "TITLE": "Watchpost API",
    "DESCRIPTION": "Camera alerts and video uploads. docs/api.md describes the conventions.",
    "OAS_VERSION": "3.1.0",
    "VERSION": "1.0.0",
    "SCHEMA_PATH_PREFIX": "/",
    "CAMELIZE_NAMES": True,
    "ENUM_SUFFIX": "",
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_NAME_OVERRIDES": {
        "ApnsEnvironment": "watchpost.push.models.ApnsEnvironment",
        "DevicePlatform": "watchpost.push.models.DevicePlatform",
        "ErrorType": "watchpost.core.serializers.ERROR_TYPES",
        "EventType": "watchpost.events.models.EventType",
        "HealthStatus": "watchpost.core.health.HealthStatus",
        "Language": "watchpost.accounts.models.Language",
        "RemoteUploadState": "watchpost.uploads.models.UploadState",
        "ReportKind": "watchpost.events.models.ReportKind",
        "ResolutionOutcome": "watchpost.inbox.models.ResolutionOutcome",
        "Severity": "watchpost.events.models.Severity",
        "SnoozeDuration": "watchpost.push.models.SnoozeDuration",
        "UserLocale": "watchpost.accounts.models.UserLocale",
        "UserTheme": "watchpost.accounts.models.UserTheme",
    },
    "DEFAULT_GENERATOR_CLASS": "config.schema.SchemaGenerator",
    "POSTPROCESSING_HOOKS": [
        "drf_spectacular.hooks.postprocess_schema_enums",
        "drf_spectacular.contrib.djangorestframework_camel_case.camelize_serializer_fields",
    ],
}
