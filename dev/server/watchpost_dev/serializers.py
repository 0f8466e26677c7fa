from typing import Any

from rest_framework import serializers

from watchpost.accounts.serializers import AuthResponseSerializer
from watchpost.sites.models import SourceKind

MAX_MEMBER_COUNT = 1000


class IsolatedSiteRequestSerializer(serializers.Serializer[Any]):
    member_count = serializers.IntegerField(min_value=0, max_value=MAX_MEMBER_COUNT, default=1)
    source_kind = serializers.ChoiceField(SourceKind.choices, default=SourceKind.GENERIC)
    is_source_offline = serializers.BooleanField(default=False)


class SignedInMemberSerializer(AuthResponseSerializer):
    email = serializers.EmailField(source="user.email")
    name = serializers.CharField(source="user.name")
    password = serializers.CharField()


class IsolatedSiteSerializer(serializers.Serializer[Any]):
    source_token = serializers.CharField()
    analysis_service_token = serializers.CharField()
    members = SignedInMemberSerializer(many=True)
