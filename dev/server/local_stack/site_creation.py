"""Creates a site's rows. Runs inside `manage.py shell`, with the stack's settings."""

import itertools
import json
import secrets
import sys
from collections.abc import Iterable
from dataclasses import asdict

from django.db import transaction

from local_stack import sites
from watchpost.accounts.models import AuthSession, User
from watchpost.push.models import Device, DevicePlatform
from watchpost.sites.services import find_source_by_token
from watchpost_dev.isolated_sites import create_isolated_site


@transaction.atomic
def create_and_print_site(*, member_count: int, devices_per_member: int, source_kind: str) -> None:
    """Write the new site to standard output, as the JSON of a sites.Site."""
    isolated_site = create_isolated_site(
        member_count=member_count, source_kind=source_kind, is_source_offline=False
    )
    platforms = itertools.cycle(DevicePlatform)
    members = [
        sites.Member(
            user_id=str(member.user.id),
            email=member.user.email,
            password=member.password,
            access_token=member.access_token,
            push_tokens=_create_devices(
                member.user, itertools.islice(platforms, devices_per_member)
            ),
        )
        for member in isolated_site.members
    ]
    source = find_source_by_token(isolated_site.source_token)
    assert source is not None
    site = sites.Site(str(source.site_id), isolated_site.source_token, members)
    json.dump(asdict(site), sys.stdout)


def _create_devices(user: User, platforms: Iterable[DevicePlatform]) -> list[str]:
    """Create a signed-in device per entry of platforms and return the push tokens."""
    return [
        Device.objects.create(
            session=AuthSession.objects.create(user=user),
            push_token=secrets.token_hex(32),
            platform=platform,
        ).push_token
        for platform in platforms
    ]
