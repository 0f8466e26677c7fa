from typing import Any

from rest_framework import serializers

from watchpost.accounts.models import Language
from watchpost.events.models import EventType, Severity
from watchpost.push.models import (
    ApnsEnvironment,
    DeliveryStatus,
    Device,
    DevicePlatform,
    PushDelivery,
    SnoozeDuration,
)


class DeviceRequestSerializer(serializers.Serializer[Any]):
    push_token = serializers.RegexField(r"^[!-~]+$", max_length=1024)
    platform = serializers.ChoiceField(DevicePlatform.choices)
    language = serializers.ChoiceField(
        Language.choices, required=False, help_text="Defaults to the account's language."
    )
    apns_environment = serializers.ChoiceField(
        ApnsEnvironment.choices, required=False, help_text="iOS only. Defaults to production."
    )


class DeviceSerializer(serializers.Serializer[Device]):
    id = serializers.UUIDField()
    user_id = serializers.UUIDField(source="session.user_id")
    push_token = serializers.CharField()
    platform = serializers.ChoiceField(DevicePlatform.choices)
    language = serializers.ChoiceField(Language.choices)
    last_seen = serializers.DateTimeField()


class TestPushResultSerializer(serializers.Serializer[PushDelivery]):
    delivered = serializers.SerializerMethodField(help_text="Whether the gateway accepted it.")
    reason = serializers.SerializerMethodField(help_text="The cause of a failure, in English.")

    def get_delivered(self, delivery: PushDelivery) -> bool:
        return delivery.status == DeliveryStatus.SENT

    def get_reason(self, delivery: PushDelivery) -> str | None:
        return delivery.failure_reason or None


class TypePreferenceSerializer(serializers.Serializer[Any]):
    type = serializers.ChoiceField(EventType.choices)
    enabled = serializers.BooleanField()


class PreferencesSerializer(serializers.Serializer[Any]):
    push_enabled = serializers.BooleanField()
    types = TypePreferenceSerializer(
        many=True, help_text="A response has every type. A type that a request omits is unchanged."
    )


class SnoozeRequestSerializer(serializers.Serializer[Any]):
    duration_minutes = serializers.ChoiceField(SnoozeDuration.choices)


class SnoozeSerializer(serializers.Serializer[Any]):
    camera_id = serializers.UUIDField()
    camera_name = serializers.CharField(source="camera.label")
    ends_at = serializers.DateTimeField()


class PushPayloadSerializer(serializers.Serializer[Any]):
    """The data of a notification. A test and a session expiry warning have no message or type."""

    message_id = serializers.CharField(allow_null=True)
    type = serializers.ChoiceField(EventType.choices, allow_null=True)
    severity = serializers.ChoiceField(Severity.choices)
    image_urls = serializers.ListField(child=serializers.URLField())
