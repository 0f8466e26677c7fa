from typing import Any

from django import forms
from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest
from django.utils.translation import get_language, gettext
from django.utils.translation import gettext_lazy as _
from unfold.admin import ModelAdmin
from unfold.decorators import display

from watchpost.accounts.models import User
from watchpost.sites import services
from watchpost.sites.models import Invitation, Membership


class InvitationForm(forms.ModelForm[Invitation]):
    def clean_email(self) -> str:
        email = User.objects.normalize_email(self.cleaned_data["email"])
        site = self.cleaned_data.get("site")
        if Membership.objects.filter(site=site, user__email=email).exists():
            raise forms.ValidationError(_("This person is already a member of the site."))
        if Invitation.objects.filter(site=site, email=email).exists():
            raise forms.ValidationError(
                _("This address is already invited. Send its invitation again from the list.")
            )
        return email


class InvitationAdmin(ModelAdmin):
    form = InvitationForm
    list_display = ("email", "site", "get_status", "sent_at", "expires_at")
    list_filter = ("site",)
    search_fields = ("email", "site__name")
    ordering = ("-created_at",)
    actions = ("resend_invitations",)
    add_fieldsets = ((None, {"fields": ("site", "email", "language")}),)
    fields = ("site", "email", "language", "sent_at", "expires_at")

    def has_change_permission(self, request: HttpRequest, obj: Invitation | None = None) -> bool:
        return False

    def get_changeform_initial_data(self, request: HttpRequest) -> dict[str, Any]:
        return {"language": get_language(), **super().get_changeform_initial_data(request)}

    def save_model(self, request: HttpRequest, obj: Invitation, form: Any, change: bool) -> None:
        services.send_invitation(obj)

    @display(
        description=_("status"), label={"expired": "danger", "unsent": "warning", "sent": "info"}
    )
    def get_status(self, invitation: Invitation) -> tuple[str, str]:
        if invitation.is_expired:
            return "expired", gettext("Expired")
        if invitation.sent_at is None:
            return "unsent", gettext("Not sent yet")
        return "sent", gettext("Awaiting reply")

    @admin.action(description=_("Send again"), permissions=["add"])
    def resend_invitations(self, request: HttpRequest, invitations: QuerySet[Invitation]) -> None:
        for invitation in invitations:
            services.send_invitation(invitation)
        self.message_user(request, _("The selected invitations are being sent again."), "success")
