from django.utils import timezone

from watchpost.accounts.tasks import mail_task
from watchpost.sites import mail
from watchpost.sites.models import Invitation


@mail_task
def send_invitation_mail(invitation_id: str) -> None:
    unsent_invitations = Invitation.objects.filter(id=invitation_id, sent_at=None)
    if invitation := unsent_invitations.first():
        mail.send_invitation_mail(invitation)
        unsent_invitations.update(sent_at=timezone.now())
