from uuid import UUID

from django.http import HttpResponse
from django.utils.cache import patch_cache_control
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.exceptions import NotFound
from rest_framework.request import Request

from watchpost.core.views import PublicAPIView
from watchpost.events.models import EventImage
from watchpost.events.renditions import Rendition
from watchpost.events.services import read_rendition
from watchpost.events.signing import DAY_SECONDS, verify_image_url


class ImageView(PublicAPIView):
    @extend_schema(
        operation_id="get_image",
        parameters=[
            OpenApiParameter("rendition", location="path", enum=[*map(str, Rendition)]),
            OpenApiParameter("expires", int, required=True),
            OpenApiParameter("signature", required=True),
        ],
        responses={(200, "image/jpeg"): OpenApiTypes.BINARY},
    )
    def get(self, request: Request, image_id: UUID, rendition: str) -> HttpResponse:
        """Return an image. Messages and pushes carry the complete, signed URLs."""
        verify_image_url(
            path=request.path,
            expires=request.query_params.get("expires", ""),
            signature=request.query_params.get("signature", ""),
        )
        try:
            jpeg = read_rendition(image_id=image_id, rendition=Rendition(rendition))
        except (EventImage.DoesNotExist, FileNotFoundError) as error:
            raise NotFound from error
        response = HttpResponse(jpeg, content_type="image/jpeg")
        patch_cache_control(response, private=True, max_age=DAY_SECONDS, immutable=True)
        return response
