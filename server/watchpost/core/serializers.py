from typing import Any

from rest_framework import serializers

from watchpost.core.health import HealthStatus

ERROR_TYPES = ("validation_error", "client_error", "server_error")


def validate_data(serializer_class: type[serializers.Serializer[Any]], data: Any) -> dict[str, Any]:
    """Return the validated fields of data, or raise ValidationError."""
    serializer = serializer_class(data=data)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)


class ErrorDetailSerializer(serializers.Serializer[Any]):
    code = serializers.CharField(help_text="Stable identifier for programs.")
    detail = serializers.CharField(help_text="Explanation for developers.")
    attr = serializers.CharField(allow_null=True, help_text="The invalid request field, if any.")


class ErrorResponseSerializer(serializers.Serializer[Any]):
    type = serializers.ChoiceField(ERROR_TYPES)
    # The metaclass moves declared fields out of the class, so Serializer.errors stays intact.
    errors = ErrorDetailSerializer(many=True)  # type: ignore[assignment]


class AppConfigSerializer(serializers.Serializer[Any]):
    website_url = serializers.URLField(allow_null=True)
    terms_url = serializers.URLField(allow_null=True)
    privacy_url = serializers.URLField(allow_null=True)


class HealthSerializer(serializers.Serializer[Any]):
    status = serializers.ChoiceField(HealthStatus.choices)
