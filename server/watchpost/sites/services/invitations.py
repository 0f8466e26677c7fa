"""Membership, which is granted only to someone who opens a link mailed to the invited address."""

from django.db import transaction
from django.utils import timezone

from watchpost.accounts.models import User
from watchpost.accounts.services import reset_password
from watchpost.accounts.tasks import enqueue_mail
from watchpost.sites.mail import send_invitation_mail
from watchpost.sites.models import Invitation, Membership, get_invitation_expiry
from watchpost.sites.signals import account_claimed


@transaction.atomic
def send_invitation(invitation: Invitation) -> None:
    """Save a new or pending invitation with a full lifetime, and mail its link."""
    invitation.sent_at = None
    invitation.expires_at = get_invitation_expiry()
    invitation.save()
    enqueue_mail(send_invitation_mail, invitation.id)


@transaction.atomic
def accept_invitation(invitation: Invitation) -> None:
    """Add the confirmed account with the invited address to the site."""
    user = User.objects.get(email=invitation.email, email_confirmed_at__isnull=False)
    Membership.objects.get_or_create(site=invitation.site, user=user)
    invitation.delete()


@transaction.atomic
def accept_invitation_with_sign_up(
    invitation: Invitation, *, name: str, password: str, client_address: str
) -> None:
    """Accept for an address that has no account, or an unconfirmed one.

    Anyone could have created the unconfirmed account, so it loses its password and its sessions.
    """
    profile = {
        "name": name,
        "terms_accepted_at": timezone.now(),
        "client_language": invitation.language,
    }
    user, _ = User.objects.update_or_create(email=invitation.email, defaults=profile)
    reset_password(user=user, password=password, client_address=client_address)
    account_claimed.send(User, user=user)
    accept_invitation(invitation)
