from django.apps import AppConfig
from django.core import checks
from django.utils.translation import gettext_lazy as _


class PushConfig(AppConfig):
    name = "watchpost.push"
    verbose_name = _("Push notifications")

    def ready(self) -> None:
        # Both modules import models, which are not loaded when this module is imported.
        from watchpost.push import receivers  # noqa: F401 (the import connects them)
        from watchpost.push.checks import check_push_backends

        checks.register(check_push_backends, "push", deploy=True)
