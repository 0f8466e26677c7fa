from django.urls import path

from watchpost.sites import pages, views

urlpatterns = [
    path("sites", views.SiteListView.as_view()),
    path("invitations/<uuid:invitation_id>", pages.accept_invitation, name="accept-invitation"),
]
