from django.db import transaction
from django.db.models import Model, QuerySet


@transaction.atomic
def lock_and_delete(instance: Model) -> None:
    """Delete instance after locking its row.

    Without the lock, an event that is being ingested could add a dependent message after the
    cascade has deleted the others, and one of the two transactions would fail.
    """
    QuerySet(type(instance)).select_for_update().filter(pk=instance.pk).first()
    instance.delete()
