from django.apps import AppConfig
from django.utils.translation import gettext_lazy as _


class UploadsConfig(AppConfig):
    name = "watchpost.uploads"
    verbose_name = _("Videos")

    def ready(self) -> None:
        from watchpost.uploads import receivers  # noqa: F401 (the import connects the receivers)
