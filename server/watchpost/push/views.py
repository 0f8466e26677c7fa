from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from watchpost.accounts.authentication import get_request_session, get_request_user
from watchpost.core.serializers import validate_data
from watchpost.push import services
from watchpost.push.models import Device
from watchpost.push.serializers import (
    DeviceRequestSerializer,
    DeviceSerializer,
    PreferencesSerializer,
    SnoozeRequestSerializer,
    SnoozeSerializer,
    TestPushResultSerializer,
)
from watchpost.sites.models import Membership


class DeviceListView(APIView):
    @extend_schema(
        operation_id="register_device",
        request=DeviceRequestSerializer,
        responses={200: DeviceSerializer, 201: DeviceSerializer},
    )
    def post(self, request: Request) -> Response:
        """Register this session's push token. A token belongs to its latest session only."""
        fields = validate_data(DeviceRequestSerializer, request.data)
        device, created = services.register_device(session=get_request_session(request), **fields)
        return Response(
            DeviceSerializer(device).data,
            status=status.HTTP_201_CREATED if created else status.HTTP_200_OK,
        )


class TestPushView(APIView):
    @extend_schema(operation_id="send_test_push", request=None, responses=TestPushResultSerializer)
    def post(self, request: Request, device_id: UUID) -> Response:
        """Send a notification with an image to the device and report the gateway's response."""
        device = get_object_or_404(Device, id=device_id, session__user=get_request_user(request))
        delivery = services.send_test_push(device=device)
        return Response(TestPushResultSerializer(delivery).data)


class PreferencesView(APIView):
    @extend_schema(operation_id="get_preferences", responses=PreferencesSerializer)
    def get(self, request: Request) -> Response:
        """Return the master switch and one switch per event type."""
        preferences = services.get_preferences(user=get_request_user(request))
        return Response(PreferencesSerializer(preferences).data)

    @extend_schema(
        operation_id="update_preferences",
        request=PreferencesSerializer,
        responses=PreferencesSerializer,
    )
    def put(self, request: Request) -> Response:
        """Choose which events are pushed. Every event still reaches the inbox."""
        fields = validate_data(PreferencesSerializer, request.data)
        preferences = services.update_preferences(user=get_request_user(request), **fields)
        return Response(PreferencesSerializer(preferences).data)


class SnoozeListView(APIView):
    @extend_schema(operation_id="list_snoozes", responses=SnoozeSerializer(many=True))
    def get(self, request: Request) -> Response:
        """Return the user's active snoozes, by end time."""
        snoozes = services.get_active_snoozes(user=get_request_user(request))
        return Response(SnoozeSerializer(snoozes, many=True).data)


class SnoozeView(APIView):
    @extend_schema(
        operation_id="snooze_camera", request=SnoozeRequestSerializer, responses=SnoozeSerializer
    )
    def put(self, request: Request, camera_id: UUID) -> Response:
        """Push only the camera's critical events to this user for the given duration."""
        membership = self.get_membership(camera_id)
        fields = validate_data(SnoozeRequestSerializer, request.data)
        snooze = services.snooze_camera(membership=membership, camera_id=camera_id, **fields)
        return Response(SnoozeSerializer(snooze).data)

    @extend_schema(operation_id="end_snooze", responses={204: None})
    def delete(self, request: Request, camera_id: UUID) -> Response:
        """End the camera's snooze, if it has one."""
        services.end_snooze(membership=self.get_membership(camera_id), camera_id=camera_id)
        return Response(status=status.HTTP_204_NO_CONTENT)

    def get_membership(self, camera_id: UUID) -> Membership:
        """Return the user's membership of the camera's site, or raise Http404."""
        return get_object_or_404(
            Membership, user=get_request_user(self.request), site__sources__cameras=camera_id
        )
