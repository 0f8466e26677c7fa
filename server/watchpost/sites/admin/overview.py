"""The context of the admin's start page."""

from typing import Any

from django.http import HttpRequest

from watchpost.sites.models import EventSource, Invitation, Membership, Site


def add_overview_context(_request: HttpRequest, context: dict[str, Any]) -> dict[str, Any]:
    """Add the counts and the sources, offline ones first. The template checks permissions."""
    sources = EventSource.objects.select_related("site")
    return {
        **context,
        "site_count": Site.objects.count(),
        "member_count": Membership.objects.count(),
        "invitation_count": Invitation.objects.count(),
        "sources": sorted(sources, key=lambda source: not source.is_offline),
    }
