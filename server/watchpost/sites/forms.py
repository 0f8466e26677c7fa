from django import forms
from django.conf import settings
from django.http import HttpRequest
from django.utils.html import format_html
from django.utils.translation import gettext
from django.utils.translation import gettext_lazy as _

from watchpost.accounts.forms import NewPasswordForm
from watchpost.accounts.models import MAX_NAME_LENGTH, User


class InvitationSignUpForm(NewPasswordForm):
    name = forms.CharField(
        label=_("Name"),
        max_length=MAX_NAME_LENGTH,
        widget=forms.TextInput({"autocomplete": "name"}),
    )
    accepted_terms = forms.BooleanField(
        error_messages={"required": _("Accept the terms to continue.")}
    )

    field_order = ("name", "password", "accepted_terms")

    def __init__(self, request: HttpRequest, user: User) -> None:
        super().__init__(request, user)
        self.fields["accepted_terms"].label = format_html(
            gettext(
                "I accept the <a {terms}>Terms of use</a> and the <a {privacy}>Privacy policy</a>."
            ),
            terms=_build_link_attributes(settings.TERMS_URL),
            privacy=_build_link_attributes(settings.PRIVACY_URL),
        )


def _build_link_attributes(url: str) -> str:
    """Return no attributes for an unconfigured url, which makes the anchor plain text."""
    return format_html('href="{}" target="_blank"', url) if url else ""
