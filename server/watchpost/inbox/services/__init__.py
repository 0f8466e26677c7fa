from watchpost.inbox.publishing import publish_event_updated
from watchpost.inbox.services.counts import (
    get_latest_message_id,
    get_message_summary,
    get_unread_counts,
)
from watchpost.inbox.services.messages import create_messages, mark_all_read, set_read_state
from watchpost.inbox.services.resolutions import reopen_event, resolve_event

__all__ = [
    "create_messages",
    "get_latest_message_id",
    "get_message_summary",
    "get_unread_counts",
    "mark_all_read",
    "publish_event_updated",
    "reopen_event",
    "resolve_event",
    "set_read_state",
]
