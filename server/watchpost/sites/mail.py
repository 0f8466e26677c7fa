from uuid import UUID

from django.utils import timezone, translation
from django.utils.translation import gettext as _

from watchpost.accounts.links import build_signed_link
from watchpost.accounts.mail import send_action_mail
from watchpost.sites.models import Invitation


def send_invitation_mail(invitation_id: UUID) -> None:
    """Send the invitation and set its sent_at, unless it is already sent or deleted."""
    unsent_invitations = Invitation.objects.filter(id=invitation_id, sent_at=None)
    invitation = unsent_invitations.first()
    if invitation is None:
        return
    placeholders = {"site": invitation.site.name}
    with translation.override(invitation.get_invitee().get_language()):
        paragraph = _(
            "Accept this invitation to receive camera alerts from %(site)s in the Watchpost app."
        )
        send_action_mail(
            recipient=invitation.email,
            subject=_("Join %(site)s on Watchpost") % placeholders,
            paragraph=paragraph % placeholders,
            action_label=_("Open invitation"),
            action_url=build_signed_link("accept-invitation", invitation.id),
            note=_(
                "The invitation expires in 7 days. "
                "If you were not expecting it, you can ignore this e-mail."
            ),
        )
    unsent_invitations.update(sent_at=timezone.now())
