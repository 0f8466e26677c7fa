from django.apps import AppConfig
from django.utils.translation import gettext_lazy as _


class EventsConfig(AppConfig):
    name = "watchpost.events"
    verbose_name = _("Events")

    def ready(self) -> None:
        from watchpost.events import receivers  # noqa: F401 (the import connects the receivers)
