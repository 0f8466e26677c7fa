from django.db import transaction
from django.db.models import Model, QuerySet
from django.dispatch import Signal

# Sent with `instance` before its row is locked. Ingestion waits for that lock, so a dependent app
# with many rows deletes them in a receiver, which leaves little for the cascade.
deletion_started = Signal()


@transaction.atomic
def lock_and_delete(instance: Model) -> None:
    """Delete instance after locking its row.

    Without the lock, an event that is being ingested could add a dependent message after the
    cascade has deleted the others, and one of the two transactions would fail.
    """
    deletion_started.send(sender=type(instance), instance=instance)
    QuerySet(type(instance)).select_for_update().filter(pk=instance.pk).first()
    instance.delete()
