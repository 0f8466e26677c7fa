from django.conf import settings
from django.http import HttpRequest, HttpResponse, JsonResponse
from django.views.defaults import page_not_found
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from watchpost.core.errors import build_client_error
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


def handle_unknown_path(request: HttpRequest, exception: Exception) -> HttpResponse:
    """Answer a browser with a page, and any other client in the API's error format."""
    if request.get_preferred_type(["application/json", "text/html"]) == "text/html":
        return page_not_found(request, exception)
    error = build_client_error(code="not_found", detail="No route matches the path.")
    return JsonResponse(error, status=status.HTTP_404_NOT_FOUND)
