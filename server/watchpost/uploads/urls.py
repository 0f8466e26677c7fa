from django.urls import path

from watchpost.uploads import views

urlpatterns = [
    path("uploads", views.UploadListView.as_view()),
    path("uploads/<uuid:upload_id>", views.UploadDetailView.as_view()),
    path("uploads/<uuid:upload_id>/parts/<int:part_number>", views.UploadPartView.as_view()),
    path("uploads/<uuid:upload_id>/complete", views.UploadCompletionView.as_view()),
]
