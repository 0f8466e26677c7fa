"""Forms of the pages that mailed links open."""

from collections.abc import Iterator
from contextlib import contextmanager

from django import forms
from django.contrib.auth.password_validation import validate_password
from django.core.exceptions import ValidationError
from django.http import HttpRequest
from django.utils.translation import gettext_lazy as _
from rest_framework.exceptions import Throttled

from watchpost.accounts.models import MAX_PASSWORD_LENGTH, User
from watchpost.accounts.throttling import get_client_address, throttle_password_check


@contextmanager
def throttle_password_form(request: HttpRequest, email: str) -> Iterator[None]:
    """Apply the sign-in throttles to a form's password check, and report them as a form error."""
    try:
        with throttle_password_check(client_address=get_client_address(request), email=email):
            yield
    except Throttled as error:
        raise ValidationError(
            _("Too many attempts. Wait 15 minutes and try again."), code="throttled"
        ) from error


class LinkPageForm(forms.Form):
    """Unbound, and so never valid, unless the method is POST: mail scanners send GET requests."""

    def __init__(self, request: HttpRequest, user: User) -> None:
        super().__init__(request.POST if request.method == "POST" else None)
        self.request = request
        self.user = user


class ConfirmEmailForm(LinkPageForm):
    """Requires the password, so that nobody confirms an account that another person created.

    A confirmed account keeps its password and sessions when it accepts an invitation.
    """

    password = forms.CharField(
        label=_("Password"),
        strip=False,
        max_length=MAX_PASSWORD_LENGTH,
        widget=forms.PasswordInput({"autocomplete": "current-password"}),
    )

    def clean_password(self) -> str:
        password: str = self.cleaned_data["password"]
        with throttle_password_form(self.request, self.user.email):
            if not self.user.check_password(password):
                raise ValidationError(_("Wrong password. Try again."), code="invalid_credentials")
        return password


class NewPasswordForm(LinkPageForm):
    password = forms.CharField(
        label=_("New password"),
        help_text=_("At least 8 characters"),
        strip=False,
        max_length=MAX_PASSWORD_LENGTH,
        widget=forms.PasswordInput({"autocomplete": "new-password"}),
    )

    def clean_password(self) -> str:
        password: str = self.cleaned_data["password"]
        name = self.cleaned_data.get("name", self.user.name)
        validate_password(password, User(name=name, email=self.user.email))
        return password
