from django.urls import path

from watchpost.core import views

urlpatterns = [
    path("config", views.AppConfigView.as_view(), name="config"),
    path("health", views.HealthView.as_view(), name="health"),
]
