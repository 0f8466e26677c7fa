import pytest


@pytest.fixture(autouse=True)
def _use_development_settings(settings, tmp_path):
    settings.ROOT_URLCONF = "watchpost_dev.urls"
    settings.EMAIL_BACKEND = "watchpost_dev.mail_backend.MailboxBackend"
    settings.MEDIA_ROOT = tmp_path
