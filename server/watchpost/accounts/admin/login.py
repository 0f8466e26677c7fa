from typing import Any

from unfold.forms import AuthenticationForm

from watchpost.accounts.forms import throttle_password_form
from watchpost.accounts.models import User


class ThrottledLoginForm(AuthenticationForm):
    """The admin's login form. It shares its throttle counters with POST /auth/signin."""

    def clean(self) -> dict[str, Any]:
        email = User.objects.normalize_email(self.cleaned_data.get("username"))
        with throttle_password_form(self.request, email):
            cleaned_data: dict[str, Any] = super().clean()
        return cleaned_data
