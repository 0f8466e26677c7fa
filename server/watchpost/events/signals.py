from django.dispatch import Signal

# Sent with site_id, once per site, after its expired events are deleted.
expired_events_deleted = Signal()
