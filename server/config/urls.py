from django.contrib import admin
from django.urls import include, path

urlpatterns = [
    path("", include("watchpost.core.urls")),
    path("", include("watchpost.accounts.urls")),
    path("", include("watchpost.sites.urls")),
    path("", include("watchpost.events.urls")),
    path("", include("watchpost.inbox.urls")),
    path("", include("watchpost.push.urls")),
    path("", include("watchpost.ingest.urls")),
    path("", include("watchpost.uploads.urls")),
    path("", include("watchpost.analysis.urls")),
    path("admin/", admin.site.urls),
]

handler404 = "watchpost.core.views.handle_unknown_path"
