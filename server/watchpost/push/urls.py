from django.urls import path

from watchpost.push import views

urlpatterns = [
    path("devices", views.DeviceListView.as_view()),
    path("devices/<uuid:device_id>/test-push", views.TestPushView.as_view()),
    path("preferences", views.PreferencesView.as_view()),
    path("snoozes", views.SnoozeListView.as_view()),
    path("snoozes/<uuid:camera_id>", views.SnoozeView.as_view()),
]
