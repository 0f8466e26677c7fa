"""Creates a separate site for each test."""

import secrets
from dataclasses import dataclass
from datetime import timedelta

from django.conf import settings
from django.db import transaction
from django.utils import timezone

from watchpost.accounts.models import AuthSession, User
from watchpost.accounts.tokens import issue_tokens
from watchpost.sites.models import Membership, Site
from watchpost.sites.services import create_source
from watchpost_dev.credentials import PASSWORD
from watchpost_dev.seed import OPERATOR_NAMES, SITE_NAME, SOURCE_NAME
from watchpost_dev.users import create_confirmed_user

OFFLINE_DURATION = timedelta(minutes=20)


@dataclass(frozen=True)
class SignedInMember:
    user: User
    access_token: str
    refresh_token: str
    password: str = PASSWORD


@dataclass(frozen=True)
class IsolatedSite:
    source_token: str
    analysis_service_token: str
    members: list[SignedInMember]


@transaction.atomic
def create_isolated_site(
    *, member_count: int, source_kind: str, is_source_offline: bool
) -> IsolatedSite:
    site = Site.objects.create(name=SITE_NAME)
    source, source_token = create_source(site=site, name=SOURCE_NAME, kind=source_kind)
    if is_source_offline:
        source.last_heartbeat_at = source.last_seen_at = timezone.now() - OFFLINE_DURATION
        source.save()
    members = [_create_member(site, index) for index in range(member_count)]
    return IsolatedSite(source_token, settings.ANALYSIS_SERVICE_TOKEN, members)


def _create_member(site: Site, index: int) -> SignedInMember:
    name = OPERATOR_NAMES[index] if index < len(OPERATOR_NAMES) else f"Operator {index + 1}"
    user = create_confirmed_user(email=f"operator-{secrets.token_hex(4)}@example.com", name=name)
    Membership.objects.create(site=site, user=user)
    tokens = issue_tokens(AuthSession.objects.create(user=user))
    return SignedInMember(user, tokens.access_token, tokens.refresh_token)
