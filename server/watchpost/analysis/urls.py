from django.urls import path

from watchpost.analysis import views

urlpatterns = [
    path("analysis/uploads", views.AnalysisUploadListView.as_view()),
    path("analysis/uploads/<uuid:upload_id>", views.AnalysisUploadDetailView.as_view()),
    path("analysis/uploads/<uuid:upload_id>/results", views.AnalysisResultView.as_view()),
    path(
        "analysis/uploads/<uuid:upload_id>/video",
        views.VideoDownloadView.as_view(),
        name="analysis-video",
    ),
]
