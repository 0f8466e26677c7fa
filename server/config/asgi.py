import os

from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")
django_application = get_asgi_application()

from config.routing import create_router  # noqa: E402 (imports models, so Django must be set up)

application = create_router(django_application)
