from django.urls import path

from watchpost.events.views import ImageView

urlpatterns = [
    path("images/<uuid:image_id>/<slug:rendition>.jpg", ImageView.as_view(), name="image"),
]
