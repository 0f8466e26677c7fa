from typing import Any

from django.contrib.auth.password_validation import validate_password
from django.core.exceptions import ValidationError
from rest_framework import serializers

from watchpost.accounts.models import MAX_NAME_LENGTH, MAX_PASSWORD_LENGTH, User

MAX_EMAIL_LENGTH = 254


class NormalizedEmailField(serializers.EmailField):
    def __init__(self) -> None:
        super().__init__(max_length=MAX_EMAIL_LENGTH)

    def to_internal_value(self, data: Any) -> str:
        return User.objects.normalize_email(super().to_internal_value(data))


class PasswordField(serializers.CharField):
    def __init__(self) -> None:
        super().__init__(max_length=MAX_PASSWORD_LENGTH, trim_whitespace=False)


class UserSerializer(serializers.ModelSerializer[User]):
    class Meta:
        model = User
        fields = ("id", "email", "name", "locale", "theme", "created_at")
        read_only_fields = fields


class AccountUpdateSerializer(serializers.ModelSerializer[User]):
    class Meta:
        model = User
        fields = ("name", "locale", "theme")
        extra_kwargs = {"name": {"required": False}}


class SignUpRequestSerializer(serializers.Serializer[Any]):
    name = serializers.CharField(max_length=MAX_NAME_LENGTH)
    email = NormalizedEmailField()
    password = PasswordField()
    accepted_terms = serializers.BooleanField()

    def validate_accepted_terms(self, accepted_terms: bool) -> bool:
        if not accepted_terms:
            raise ValidationError("acceptedTerms must be true.", code="terms_not_accepted")
        return accepted_terms

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        try:
            validate_password(attrs["password"], User(name=attrs["name"], email=attrs["email"]))
        except ValidationError as error:
            raise ValidationError({"password": error}) from error
        return attrs


class SignInRequestSerializer(serializers.Serializer[Any]):
    email = NormalizedEmailField()
    password = PasswordField()


class RefreshRequestSerializer(serializers.Serializer[Any]):
    refresh_token = serializers.CharField()


class PasswordResetRequestSerializer(serializers.Serializer[Any]):
    email = NormalizedEmailField()


class TokenPairSerializer(serializers.Serializer[Any]):
    access_token = serializers.CharField()
    refresh_token = serializers.CharField()


class AuthResponseSerializer(TokenPairSerializer):
    user = UserSerializer()
