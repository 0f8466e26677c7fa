from django.contrib import admin
from django.http import HttpRequest
from django.utils.translation import gettext_lazy as _

from watchpost.accounts.admin.base import CascadingDeleteAdmin
from watchpost.sites.models import Membership


class MembershipAdmin(CascadingDeleteAdmin):
    """Lists and removes members. Only an accepted invitation adds one."""

    list_display = ("user", "get_name", "site", "created_at")
    list_filter = ("site",)
    search_fields = ("user__email", "user__name", "site__name")
    ordering = ("site__name", "user__email")
    fields = list_display
    deletion_notice = _("The member's messages from this site. The account itself remains.")

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_change_permission(self, request: HttpRequest, obj: Membership | None = None) -> bool:
        return False

    @admin.display(description=_("name"), ordering="user__name")
    def get_name(self, membership: Membership) -> str:
        return membership.user.name
