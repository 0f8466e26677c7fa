"""The page that the invitation mail links to."""

from uuid import UUID

from django.http import HttpRequest, HttpResponse
from django.utils import translation
from django.utils.translation import gettext as _
from django.views.decorators.cache import never_cache
from django.views.decorators.debug import sensitive_post_parameters

from watchpost.accounts.forms import LinkPageForm
from watchpost.accounts.links import has_valid_signature
from watchpost.accounts.rendering import (
    render_form_page,
    render_invalid_link_page,
    render_success_page,
)
from watchpost.accounts.throttling import get_client_address
from watchpost.sites import services
from watchpost.sites.forms import InvitationSignUpForm
from watchpost.sites.models import Invitation


@never_cache
@sensitive_post_parameters("password")
def accept_invitation(request: HttpRequest, invitation_id: UUID) -> HttpResponse:
    invitation = Invitation.objects.filter(id=invitation_id).first()
    is_signed = has_valid_signature(request, "accept-invitation", invitation_id)
    if invitation is None or invitation.is_expired or not is_signed:
        return render_invalid_link_page(
            request,
            description=_(
                "If you have already accepted the invitation, sign in to the Watchpost app. "
                "Otherwise, ask your site's administrator for a new one."
            ),
        )

    invitee = invitation.get_invitee()
    with translation.override(invitee.get_language()):
        if not invitee.is_active:
            return render_invalid_link_page(
                request,
                description=_("Your account is deactivated. Contact your site's administrator."),
            )
        if invitee.is_email_confirmed:
            return _handle_acceptance(LinkPageForm(request, invitee), invitation)
        return _handle_sign_up(InvitationSignUpForm(request, invitee), invitation)


def _handle_acceptance(form: LinkPageForm, invitation: Invitation) -> HttpResponse:
    if not form.is_valid():
        return _render_invitation(
            form, invitation, _("You will receive this site's camera alerts in the Watchpost app.")
        )
    services.accept_invitation(invitation)
    return _render_welcome(
        form.request, invitation, _("New alerts now appear in your Inbox in the Watchpost app.")
    )


def _handle_sign_up(form: InvitationSignUpForm, invitation: Invitation) -> HttpResponse:
    if not form.is_valid():
        existing_account_note = _(
            "This address already has an unconfirmed account. "
            "Accepting replaces its password and signs it out on all devices."
        )
        return _render_invitation(
            form,
            invitation,
            _("Set up your account to receive this site's camera alerts."),
            note=existing_account_note if form.user.password else "",
        )
    services.accept_invitation_with_sign_up(
        invitation,
        name=form.cleaned_data["name"],
        password=form.cleaned_data["password"],
        client_address=get_client_address(form.request),
    )
    return _render_welcome(
        form.request,
        invitation,
        _("Open the Watchpost app on your phone and sign in with your new password."),
    )


def _render_invitation(
    form: LinkPageForm, invitation: Invitation, description: str, note: str = ""
) -> HttpResponse:
    return render_form_page(
        form,
        title=_("Join %(site)s") % {"site": invitation.site.name},
        description=description,
        submit_label=_("Accept invitation"),
        note=note,
    )


def _render_welcome(request: HttpRequest, invitation: Invitation, description: str) -> HttpResponse:
    title = _("You have joined %(site)s") % {"site": invitation.site.name}
    return render_success_page(request, title=title, description=description)
