from django.apps import AppConfig
from django.utils.translation import gettext_lazy as _


class InboxConfig(AppConfig):
    name = "watchpost.inbox"
    verbose_name = _("Inbox")

    def ready(self) -> None:
        from watchpost.inbox import receivers  # noqa: F401 (the import connects the receivers)
