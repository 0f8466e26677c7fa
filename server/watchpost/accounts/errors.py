from rest_framework import status
from rest_framework.exceptions import APIException

from watchpost.core.errors import ConflictError


class InvalidCredentialsError(APIException):
    status_code = status.HTTP_401_UNAUTHORIZED
    default_code = "invalid_credentials"
    default_detail = "email and password match no active account."


class EmailInUseError(ConflictError):
    default_code = "email_in_use"
    default_detail = "An account with this email already exists."
