from django.urls import path

from watchpost.ingest.generic.views import EventView, HeartbeatView
from watchpost.ingest.hikvision.views import HikvisionView

urlpatterns = [
    path("events", EventView.as_view(), name="events"),
    path("events/heartbeat", HeartbeatView.as_view(), name="events-heartbeat"),
    path("hik/<str:token>", HikvisionView.as_view(), name="hikvision"),
]
