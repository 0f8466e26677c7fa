from django.contrib import admin

from watchpost.ingest.admin.cameras import CameraAdmin
from watchpost.ingest.admin.sources import EventSourceAdmin
from watchpost.sites.models import Camera, EventSource

admin.site.register(EventSource, EventSourceAdmin)
admin.site.register(Camera, CameraAdmin)
