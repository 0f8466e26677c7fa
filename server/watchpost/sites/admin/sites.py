from django.contrib import admin
from django.db.models import Model, QuerySet
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.urls import reverse
from django.utils.html import format_html
from django.utils.translation import gettext_lazy as _
from unfold.admin import TabularInline
from unfold.decorators import action

from watchpost.accounts.admin.base import CascadingDeleteAdmin
from watchpost.core.admin import ReadOnlyAdminMixin
from watchpost.sites.models import EventSource, Invitation, Membership, Site


def _format_link(route_name: str, instance: Model, text: str) -> str:
    url = reverse(route_name, args=[instance.pk])
    return format_html('<a class="text-link" href="{}">{}</a>', url, text)


class ReadOnlyInline(ReadOnlyAdminMixin, TabularInline):
    """Lists a site's related rows. The first column links to each row's own page."""

    hide_title = True
    per_page = 20


class MembershipInline(ReadOnlyInline):
    model = Membership
    fields = readonly_fields = ("get_link", "user", "created_at")
    ordering = ("user__name", "id")

    @admin.display(description=_("name"))
    def get_link(self, membership: Membership) -> str:
        return _format_link("admin:sites_membership_change", membership, membership.user.name)


class InvitationInline(ReadOnlyInline):
    model = Invitation
    fields = readonly_fields = ("get_link", "sent_at", "expires_at")
    ordering = ("email",)

    @admin.display(description=_("e-mail address"))
    def get_link(self, invitation: Invitation) -> str:
        return _format_link("admin:sites_invitation_change", invitation, invitation.email)


class EventSourceInline(ReadOnlyInline):
    model = EventSource
    fields = readonly_fields = ("get_link", "kind", "last_seen_at")

    @admin.display(description=_("name"))
    def get_link(self, source: EventSource) -> str:
        return _format_link("admin:sites_eventsource_change", source, source.name)


class SiteAdmin(CascadingDeleteAdmin):
    list_display = ("name", "get_member_count", "get_source_count", "time_zone", "get_retention")
    search_fields = ("name",)
    ordering = ("name",)
    actions_detail = ("invite_member", "add_source")
    deletion_notice = _(
        "The site's memberships, invitations, event sources, cameras, events and images"
    )

    def get_queryset(self, request: HttpRequest) -> QuerySet[Site]:
        sites: QuerySet[Site] = super().get_queryset(request)
        return sites.prefetch_related("memberships", "sources")

    def get_inlines(self, request: HttpRequest, obj: Site | None) -> list[type[TabularInline]]:
        """Return only the inlines that have rows."""
        inlines = (MembershipInline, InvitationInline, EventSourceInline)
        return [inline for inline in inlines if inline.model.objects.filter(site=obj).exists()]

    def has_invite_permission(self, request: HttpRequest, object_id: str | None = None) -> bool:
        return request.user.has_perm("sites.add_invitation")

    def has_add_source_permission(self, request: HttpRequest, object_id: str | None = None) -> bool:
        return request.user.has_perm("sites.add_eventsource")

    @admin.display(description=_("members"))
    def get_member_count(self, site: Site) -> int:
        return site.memberships.count()

    @admin.display(description=_("event sources"))
    def get_source_count(self, site: Site) -> int:
        return site.sources.count()

    @admin.display(description=_("retention in days"), ordering="retention_days")
    def get_retention(self, site: Site) -> str:
        return str(site.retention_days or _("Unlimited"))

    @action(description=_("Invite a member"), icon="mail", permissions=["invite"])
    def invite_member(self, request: HttpRequest, object_id: str) -> HttpResponse:
        return redirect(reverse("admin:sites_invitation_add", query={"site": object_id}))

    @action(description=_("Add an event source"), icon="hub", permissions=["add_source"])
    def add_source(self, request: HttpRequest, object_id: str) -> HttpResponse:
        return redirect(reverse("admin:sites_eventsource_add", query={"site": object_id}))
