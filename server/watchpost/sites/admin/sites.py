from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.urls import reverse
from django.utils.translation import gettext_lazy as _
from unfold.admin import TabularInline
from unfold.decorators import action

from watchpost.accounts.admin.base import CascadingDeleteAdmin
from watchpost.sites.models import EventSource, Invitation, Membership, Site


class ReadOnlyInline(TabularInline):
    """Lists a site's related rows, each with a link to its own page."""

    can_delete = False
    show_change_link = True
    per_page = 20

    def has_add_permission(self, request: HttpRequest, obj: Site | None) -> bool:
        return False

    def has_change_permission(self, request: HttpRequest, obj: Site | None = None) -> bool:
        return False


class MembershipInline(ReadOnlyInline):
    model = Membership
    fields = ("user", "created_at")
    ordering = ("user__email",)


class InvitationInline(ReadOnlyInline):
    model = Invitation
    fields = ("email", "sent_at", "expires_at")
    ordering = ("email",)


class EventSourceInline(ReadOnlyInline):
    model = EventSource
    fields = ("name", "kind", "last_seen_at")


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
        return [MembershipInline, InvitationInline, EventSourceInline] if obj else []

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
