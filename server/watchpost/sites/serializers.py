from typing import Any

from rest_framework import serializers

from watchpost.sites.models import Camera, EventSource


class CameraSerializer(serializers.Serializer[Camera]):
    id = serializers.UUIDField()
    name = serializers.CharField(source="label")


class OfflineSourceSerializer(serializers.Serializer[EventSource]):
    id = serializers.UUIDField()
    name = serializers.CharField()
    last_seen_at = serializers.DateTimeField()


class SiteSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    name = serializers.CharField()
    cameras = CameraSerializer(many=True, source="list_cameras")
    offline_sources = OfflineSourceSerializer(many=True, source="list_offline_sources")
