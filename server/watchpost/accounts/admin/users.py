from typing import Any

from django import forms
from django.contrib import admin
from django.contrib.auth.admin import GroupAdmin as BaseGroupAdmin
from django.contrib.auth.models import Group
from django.db.models import ManyToManyField, QuerySet
from django.http import HttpRequest
from django.utils.translation import gettext_lazy as _
from unfold.admin import ModelAdmin
from unfold.widgets import UnfoldAdminCheckboxSelectMultipleWidget

from watchpost.accounts import services
from watchpost.accounts.admin.base import CascadingDeleteAdmin
from watchpost.accounts.models import User


class UserChangeForm(forms.ModelForm[User]):
    class Meta:
        labels = {"is_superuser": _("All permissions")}

    def clean_is_staff(self) -> bool:
        is_staff: bool = self.cleaned_data["is_staff"]
        # Anyone can sign up with a colleague's address.
        if is_staff and not self.instance.is_email_confirmed:
            raise forms.ValidationError(_("An administrator needs a confirmed address."))
        return is_staff


class UserAdmin(CascadingDeleteAdmin):
    """Accounts come from sign-up and invitations, and only their owners set their passwords."""

    form = UserChangeForm
    list_display = ("email", "name", "is_email_confirmed", "is_active", "is_staff", "created_at")
    list_filter = ("is_active", "is_staff")
    search_fields = ("email", "name")
    ordering = ("email",)
    actions = ("sign_out_users",)
    fieldsets = (
        (None, {"fields": ("email", "name", "locale", "is_active")}),
        (_("Permissions"), {"fields": ("is_staff", "is_superuser", "groups")}),
        (_("Dates"), {"fields": ("created_at", "email_confirmed_at", "terms_accepted_at")}),
    )
    readonly_fields = ("email", "created_at", "email_confirmed_at", "terms_accepted_at")
    formfield_overrides = {ManyToManyField: {"widget": UnfoldAdminCheckboxSelectMultipleWidget}}
    deletion_notice = _("The account's messages, devices, preferences and videos")

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def get_readonly_fields(self, request: HttpRequest, obj: User | None = None) -> tuple[str, ...]:
        if not request.user.is_superuser:
            # Otherwise the permission to change users would grant every other permission.
            return (*self.readonly_fields, "is_staff", "is_superuser", "groups")
        if not Group.objects.exists():
            return (*self.readonly_fields, "groups")
        return self.readonly_fields

    def save_model(self, request: HttpRequest, obj: User, form: Any, change: bool) -> None:
        super().save_model(request, obj, form, change)
        if not obj.is_active:
            services.revoke_sessions(obj)

    @admin.display(description=_("address confirmed"), boolean=True, ordering="email_confirmed_at")
    def is_email_confirmed(self, user: User) -> bool:
        return user.is_email_confirmed

    @admin.action(description=_("Sign out of the app on all devices"), permissions=["change"])
    def sign_out_users(self, request: HttpRequest, users: QuerySet[User]) -> None:
        for user in users:
            services.revoke_sessions(user)
        self.message_user(request, _("The selected users are signed out."), "success")


class GroupAdmin(BaseGroupAdmin, ModelAdmin):
    """Django's group administration with Unfold's widgets."""
