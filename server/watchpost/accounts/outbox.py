"""Sends each pending mail at least once.

An attempt first schedules the next one, and only a successful attempt deletes the row. A lost task,
a killed worker and an SMTP failure therefore all end in a retry.
"""

import logging
from collections.abc import Callable
from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone
from django.utils.module_loading import import_string

from watchpost.accounts.models import PendingMail

logger = logging.getLogger(__name__)

INITIAL_RETRY_DELAY = timedelta(minutes=1)
MAX_ATTEMPT_COUNT = 10

# A module-level function that renders and sends the mail of the object with the given id.
SendMail = Callable[[UUID], None]


def create_pending_mail(send_mail: SendMail, object_id: UUID) -> PendingMail:
    function_path = f"{send_mail.__module__}.{send_mail.__name__}"
    return PendingMail.objects.create(function_path=function_path, object_id=object_id)


def get_due_mail_ids() -> list[int]:
    return list(PendingMail.objects.filter_due().order_by("id").values_list("id", flat=True))


def send_due_mail(mail_id: int) -> None:
    pending_mail = _claim_mail(mail_id)
    if pending_mail is None:
        return
    try:
        send_mail: SendMail = import_string(pending_mail.function_path)
        send_mail(pending_mail.object_id)
    except Exception:
        # Mail backends share no exception class.
        attempt_count = pending_mail.attempt_count
        logger.exception(
            "%s: attempt %d of %d failed", pending_mail, attempt_count, MAX_ATTEMPT_COUNT
        )
        if attempt_count < MAX_ATTEMPT_COUNT:
            return
    pending_mail.delete()


@transaction.atomic
def _claim_mail(mail_id: int) -> PendingMail | None:
    """Schedule the mail's next attempt and return it, unless it is not due or is being claimed."""
    due_mails = PendingMail.objects.filter_due().select_for_update(skip_locked=True)
    pending_mail = due_mails.filter(id=mail_id).first()
    if pending_mail is None:
        return None
    retry_delay = INITIAL_RETRY_DELAY * 2**pending_mail.attempt_count
    pending_mail.next_attempt_at = timezone.now() + retry_delay
    pending_mail.attempt_count += 1
    pending_mail.save()
    return pending_mail
