from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from watchpost.accounts.authentication import get_request_user
from watchpost.sites.models import Site
from watchpost.sites.serializers import SiteSerializer


class SiteListView(APIView):
    @extend_schema(operation_id="list_sites", responses=SiteSerializer(many=True))
    def get(self, request: Request) -> Response:
        """List the user's sites with their cameras and offline sources.

        A source is offline when it has ever sent a heartbeat and has been silent for 5 minutes.
        """
        sites = Site.objects.filter(memberships__user=get_request_user(request))
        return Response(SiteSerializer(sites.prefetch_related("sources__cameras"), many=True).data)
