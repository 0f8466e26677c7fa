from urllib.parse import urljoin
from uuid import UUID

from django.conf import settings
from django.contrib.auth.tokens import default_token_generator
from django.core.mail import send_mail
from django.template.loader import render_to_string
from django.utils import translation
from django.utils.translation import gettext as _

from watchpost.accounts.links import build_link, build_signed_link
from watchpost.accounts.models import User


def send_action_mail(
    *, recipient: str, subject: str, paragraph: str, action_label: str, action_url: str, note: str
) -> None:
    """Send a text and HTML mail with one link, in the active language.

    All arguments are plain text; the HTML template escapes them.
    """
    single_line_subject = " ".join(subject.split())
    context = {
        "subject": single_line_subject,
        "paragraph": paragraph,
        "action_label": action_label,
        "action_url": action_url,
        "note": note,
        # The name without a content hash stays valid after later deployments.
        "logo_url": urljoin(settings.PUBLIC_BASE_URL, f"{settings.STATIC_URL}accounts/logo.png"),
    }
    send_mail(
        subject=single_line_subject,
        message=render_to_string("accounts/mail/action.txt", context),
        html_message=render_to_string("accounts/mail/action.html", context),
        from_email=None,
        recipient_list=[recipient],
    )


# These mails omit user.name: anyone can sign up with another person's address and any name.


def send_confirmation_mail(user_id: UUID) -> None:
    user = User.objects.filter(id=user_id, email_confirmed_at=None).first()
    if user is None:
        return
    with translation.override(user.get_language()):
        send_action_mail(
            recipient=user.email,
            subject=_("Confirm your e-mail address"),
            paragraph=_("Welcome to Watchpost. Please confirm that this address is yours."),
            action_label=_("Confirm address"),
            action_url=build_signed_link("confirm-email", user.id),
            note=_("If you did not create a Watchpost account, you can ignore this e-mail."),
        )


def send_password_reset_mail(user_id: UUID) -> None:
    user = User.objects.filter(id=user_id).first()
    if user is None:
        return
    token = default_token_generator.make_token(user)
    with translation.override(user.get_language()):
        send_action_mail(
            recipient=user.email,
            subject=_("Reset your Watchpost password"),
            paragraph=_(
                "We received a request to reset your password. "
                "The link works once and expires in one hour."
            ),
            action_label=_("Choose a new password"),
            action_url=build_link("reset-password", user.id, token),
            note=_(
                "If you did not ask for this, you can ignore this e-mail. "
                "Your password stays the same."
            ),
        )
