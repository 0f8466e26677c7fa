from django.conf import settings
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from watchpost.core.health import HealthStatus, get_health_status
from watchpost.core.serializers import AppConfigSerializer, HealthSerializer


class PublicAPIView(APIView):
    """A view that ignores the Authorization header."""

    authentication_classes = ()
    permission_classes = (AllowAny,)


class AppConfigView(PublicAPIView):
    @extend_schema(operation_id="get_config", responses=AppConfigSerializer)
    def get(self, request: Request) -> Response:
        """Return the web addresses that the app links to; null where none is configured."""
        config = {
            "website_url": settings.WEBSITE_URL or None,
            "terms_url": settings.TERMS_URL or None,
            "privacy_url": settings.PRIVACY_URL or None,
        }
        return Response(AppConfigSerializer(config).data)


class HealthView(PublicAPIView):
    @extend_schema(
        operation_id="get_health", responses={200: HealthSerializer, 503: HealthSerializer}
    )
    def get(self, request: Request) -> Response:
        """Return 503 when the database fails, and `degraded` when only the broker does."""
        health_status = get_health_status()
        is_available = health_status != HealthStatus.UNAVAILABLE
        return Response(
            HealthSerializer({"status": health_status}).data,
            status=status.HTTP_200_OK if is_available else status.HTTP_503_SERVICE_UNAVAILABLE,
        )
