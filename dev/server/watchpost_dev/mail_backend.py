"""The mailbox that receives all mail of a development server."""

from collections.abc import Sequence
from typing import Any

from django.core.mail import EmailMessage
from django.core.mail.backends.base import BaseEmailBackend
from django.utils import timezone

from watchpost_dev.journal import Journal

MAIL_JOURNAL = Journal("mails")


class MailboxBackend(BaseEmailBackend):
    def send_messages(self, email_messages: Sequence[EmailMessage]) -> int:
        for message in email_messages:
            MAIL_JOURNAL.append_record(
                {
                    "to": [address.lower() for address in message.to],
                    "subject": str(message.subject),
                    "text": str(message.body),
                    "html": _get_html(message),
                    "sent_at": timezone.now().isoformat(),
                }
            )
        return len(email_messages)


def list_mails(recipient: str = "") -> list[dict[str, Any]]:
    """Return the mails to recipient, or all mails if it is empty, oldest first."""
    address = recipient.strip().lower()
    return [mail for mail in MAIL_JOURNAL.read_records() if not address or address in mail["to"]]


def _get_html(message: EmailMessage) -> str:
    alternatives = getattr(message, "alternatives", [])
    return next((content for content, mime_type in alternatives if mime_type == "text/html"), "")
