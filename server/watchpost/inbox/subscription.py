"""The database side of one authenticated WebSocket connection."""

from watchpost.accounts.models import AuthSession
from watchpost.accounts.tokens import get_session_for_access_token
from watchpost.inbox.models import Message
from watchpost.inbox.publishing import get_group_name
from watchpost.inbox.services import get_latest_message_id


class Subscription:
    def __init__(self, *, access_token: str, language: str | None) -> None:
        """Load the token's session, or raise AuthenticationFailed."""
        session = get_session_for_access_token(access_token)
        self.user = session.user
        self.language = language or self.user.get_language()
        site_ids = self.user.memberships.values_list("site_id", flat=True)
        self.group_names = [*map(get_group_name, (session.id, self.user.id, *site_ids))]
        self.sent_message_ids: set[int] = set()
        self._session_id = session.id
        self._checked_message_id = get_latest_message_id(user=self.user) or 0

    def is_session_active(self) -> bool:
        return AuthSession.objects.filter_active().filter(id=self._session_id).exists()

    def detect_missed_messages(self) -> bool:
        """Return whether a message that arrived since the previous call was not sent."""
        new_messages = Message.objects.filter(user=self.user, id__gt=self._checked_message_id)
        new_ids = set(new_messages.values_list("id", flat=True))
        sent_ids, self.sent_message_ids = self.sent_message_ids, set()
        self._checked_message_id = max(new_ids, default=self._checked_message_id)
        return not new_ids <= sent_ids
