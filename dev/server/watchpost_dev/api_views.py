"""The JSON routes that tests, the preview and the simulator page call."""

from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from watchpost.core.serializers import validate_data
from watchpost.core.views import PublicAPIView
from watchpost_dev.isolated_sites import create_isolated_site
from watchpost_dev.mail_backend import list_mails
from watchpost_dev.push_backend import list_pushes
from watchpost_dev.serializers import IsolatedSiteRequestSerializer, IsolatedSiteSerializer


class DevelopmentAPIView(PublicAPIView):
    # Keeps the route out of the OpenAPI file.
    schema = None


class IsolatedSiteView(DevelopmentAPIView):
    def post(self, request: Request) -> Response:
        site = create_isolated_site(**validate_data(IsolatedSiteRequestSerializer, request.data))
        return Response(IsolatedSiteSerializer(site).data, status=status.HTTP_201_CREATED)


class MailListView(DevelopmentAPIView):
    def get(self, request: Request) -> Response:
        return Response(list_mails(request.query_params.get("to", "")))


class PushListView(DevelopmentAPIView):
    def get(self, request: Request) -> Response:
        return Response(list_pushes(request.query_params.get("pushToken", "")))
