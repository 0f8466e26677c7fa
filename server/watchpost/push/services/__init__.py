from watchpost.push.notices import send_test_push
from watchpost.push.services.deliveries import create_deliveries
from watchpost.push.services.devices import register_device
from watchpost.push.services.preferences import get_preferences, update_preferences
from watchpost.push.services.snoozes import end_snooze, get_active_snoozes, snooze_camera

__all__ = [
    "create_deliveries",
    "end_snooze",
    "get_active_snoozes",
    "get_preferences",
    "register_device",
    "send_test_push",
    "snooze_camera",
    "update_preferences",
]
