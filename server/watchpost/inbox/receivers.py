"""Keeps messages and open WebSockets in step with changes in the apps below this one."""

from typing import Any
from uuid import UUID

from django.db.models.signals import post_delete, post_save
from django.dispatch import receiver

from watchpost.accounts.deletion import deletion_started
from watchpost.accounts.models import AuthSession, User
from watchpost.events.signals import expired_events_deleted
from watchpost.inbox.publishing import CloseCode, close_connections, publish_messages_changed
from watchpost.sites.models import Membership


@receiver(post_delete, sender=AuthSession)
def close_session_connections(instance: AuthSession, **kwargs: Any) -> None:
    close_connections(owner_id=instance.id, code=CloseCode.UNAUTHENTICATED)


@receiver([post_save, post_delete], sender=Membership)
def close_member_connections(instance: Membership, **kwargs: Any) -> None:
    """Make the member refetch and reconnect; a connection joins its sites' groups only once."""
    publish_messages_changed(owner_id=instance.user_id)
    close_connections(owner_id=instance.user_id, code=CloseCode.MEMBERSHIPS_CHANGED)


@receiver(deletion_started, sender=Membership)
@receiver(deletion_started, sender=User)
def delete_messages(instance: Membership | User, **kwargs: Any) -> None:
    """Do the slow part of a deletion before it locks a row that create_messages needs."""
    # The cascade loads every row. The related manager needs its foreign key among the columns.
    instance.messages.only("user", "membership").delete()


@receiver(expired_events_deleted)
def publish_expired_events(site_id: UUID, **kwargs: Any) -> None:
    publish_messages_changed(owner_id=site_id)
