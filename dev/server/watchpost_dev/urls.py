from django.urls import include, path
from django.views.generic import RedirectView, TemplateView

from watchpost_dev import api_views, page_views

urlpatterns = [
    path("", include("config.urls")),
    path("", RedirectView.as_view(pattern_name="dev-simulator")),
    path("dev", page_views.show_simulator, name="dev-simulator"),
    path("dev/sites", api_views.IsolatedSiteView.as_view()),
    path("dev/mails", api_views.MailListView.as_view()),
    path("dev/pushes", api_views.PushListView.as_view()),
    path("dev/website", page_views.show_website, name="dev-website"),
    path("dev/website/reports/<slug:report_kind>", page_views.show_report, name="dev-report"),
    path("dev/website/analyses/<slug:job_id>", page_views.show_analysis, name="dev-analysis"),
    path("dev/terms", TemplateView.as_view(template_name="watchpost_dev/terms.html")),
    path("dev/privacy", TemplateView.as_view(template_name="watchpost_dev/privacy.html")),
]
