from django.utils.translation import get_language_from_request
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from watchpost.accounts import serializers, services
from watchpost.accounts.authentication import (
    SessionJWTAuthentication,
    get_request_session,
    get_request_user,
)
from watchpost.accounts.throttling import get_client_address
from watchpost.core.serializers import validate_data
from watchpost.core.views import PublicAPIView


def _get_client(request: Request) -> services.Client:
    return services.Client(
        address=get_client_address(request), language=get_language_from_request(request)
    )


class SignUpView(PublicAPIView):
    @extend_schema(
        operation_id="sign_up",
        request=serializers.SignUpRequestSerializer,
        responses={201: serializers.AuthResponseSerializer},
    )
    def post(self, request: Request) -> Response:
        """Create an account, sign it in and mail a confirmation link."""
        body = validate_data(serializers.SignUpRequestSerializer, request.data)
        result = services.sign_up(
            name=body["name"],
            email=body["email"],
            password=body["password"],
            client=_get_client(request),
        )
        return Response(serializers.AuthResponseSerializer(result).data, status.HTTP_201_CREATED)


class SignInView(PublicAPIView):
    @extend_schema(
        operation_id="sign_in",
        request=serializers.SignInRequestSerializer,
        responses={200: serializers.AuthResponseSerializer},
    )
    def post(self, request: Request) -> Response:
        """Start a session. The access token lasts 15 minutes."""
        body = validate_data(serializers.SignInRequestSerializer, request.data)
        result = services.sign_in(**body, client=_get_client(request))
        return Response(serializers.AuthResponseSerializer(result).data)


class RefreshView(PublicAPIView):
    def get_authenticate_header(self, request: Request) -> str:
        # Without a WWW-Authenticate value, DRF answers AuthenticationFailed with 403.
        return SessionJWTAuthentication().authenticate_header(request)

    @extend_schema(
        operation_id="refresh_session",
        request=serializers.RefreshRequestSerializer,
        responses={200: serializers.TokenPairSerializer},
    )
    def post(self, request: Request) -> Response:
        """Extend the session to 90 days from now. Repeating the request succeeds."""
        body = validate_data(serializers.RefreshRequestSerializer, request.data)
        tokens = services.refresh_session(**body, client=_get_client(request))
        return Response(serializers.TokenPairSerializer(tokens).data)


class SignOutView(APIView):
    @extend_schema(operation_id="sign_out", request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        """Revoke both tokens, remove the session's device and close its WebSocket."""
        services.sign_out(get_request_session(request))
        return Response(status=status.HTTP_204_NO_CONTENT)


class PasswordResetView(PublicAPIView):
    @extend_schema(
        operation_id="request_password_reset",
        request=serializers.PasswordResetRequestSerializer,
        responses={204: None},
    )
    def post(self, request: Request) -> Response:
        """Mail a password reset link. The response is the same for an unknown address."""
        body = validate_data(serializers.PasswordResetRequestSerializer, request.data)
        services.request_password_reset(**body, client=_get_client(request))
        return Response(status=status.HTTP_204_NO_CONTENT)


class AccountView(APIView):
    @extend_schema(operation_id="get_account", responses=serializers.UserSerializer)
    def get(self, request: Request) -> Response:
        """Return the signed-in user."""
        return Response(serializers.UserSerializer(get_request_user(request)).data)

    @extend_schema(
        operation_id="update_account",
        request=serializers.AccountUpdateSerializer,
        responses=serializers.UserSerializer,
    )
    def patch(self, request: Request) -> Response:
        """Change the given fields and keep the others."""
        user = get_request_user(request)
        body = validate_data(serializers.AccountUpdateSerializer, request.data)
        services.update_account(user, **body)
        return Response(serializers.UserSerializer(user).data)

    @extend_schema(operation_id="delete_account", responses={204: None})
    def delete(self, request: Request) -> Response:
        """Delete the account with its messages, devices, preferences, sessions and videos."""
        services.delete_account(get_request_user(request))
        return Response(status=status.HTTP_204_NO_CONTENT)
