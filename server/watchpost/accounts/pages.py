"""The pages that the confirmation and password reset mails link to."""

from uuid import UUID

from django.contrib.auth.tokens import default_token_generator
from django.http import HttpRequest, HttpResponse
from django.utils import translation
from django.utils.translation import gettext as _
from django.views.decorators.cache import never_cache
from django.views.decorators.debug import sensitive_post_parameters

from watchpost.accounts import services
from watchpost.accounts.forms import ConfirmEmailForm, NewPasswordForm
from watchpost.accounts.links import get_link_token, has_valid_signature
from watchpost.accounts.models import User
from watchpost.accounts.rendering import (
    render_form_page,
    render_invalid_link_page,
    render_success_page,
)
from watchpost.accounts.throttling import get_client_address


@never_cache
@sensitive_post_parameters("password")
def confirm_email(request: HttpRequest, user_id: UUID) -> HttpResponse:
    user = User.objects.filter(id=user_id, is_active=True).first()
    if user is None or not has_valid_signature(request, "confirm-email", user_id):
        return render_invalid_link_page(
            request,
            description=_(
                "It is incomplete, or its account no longer exists. "
                "Open it from the e-mail again, or create an account in the Watchpost app."
            ),
        )

    with translation.override(user.get_language()):
        form = ConfirmEmailForm(request, user)
        if not user.is_email_confirmed and not form.is_valid():
            return render_form_page(
                form,
                title=_("Confirm your e-mail address"),
                description=_("Enter the password that you chose in the app."),
                submit_label=_("Confirm address"),
                note=_("Forgot your password? Resetting it in the app also confirms your address."),
            )
        services.confirm_email(user)
        return render_success_page(
            request,
            title=_("Address confirmed"),
            description=_("You can close this page and return to the Watchpost app."),
        )


@never_cache
@sensitive_post_parameters("password")
def reset_password(request: HttpRequest, user_id: UUID) -> HttpResponse:
    user = User.objects.filter(id=user_id, is_active=True).first()
    if user is None or not default_token_generator.check_token(user, get_link_token(request)):
        return render_invalid_link_page(
            request,
            description=_(
                "It has expired or was already used. "
                "You can ask for a new one on the sign-in screen of the Watchpost app."
            ),
        )

    with translation.override(user.get_language()):
        form = NewPasswordForm(request, user)
        if not form.is_valid():
            return render_form_page(
                form,
                title=_("Choose a new password"),
                description=_("Saving it signs you out on all your devices."),
                submit_label=_("Save password"),
            )
        services.reset_password(
            user=user,
            password=form.cleaned_data["password"],
            client_address=get_client_address(request),
        )
        return render_success_page(
            request,
            title=_("Password changed"),
            description=_(
                "Sign in to the Watchpost app with your new password to keep receiving alerts."
            ),
        )
