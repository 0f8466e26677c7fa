from django.urls import path

from watchpost.inbox import views

urlpatterns = [
    path("messages", views.MessageListView.as_view()),
    path("messages/summary", views.MessageSummaryView.as_view()),
    path("messages/read-all", views.ReadAllView.as_view()),
    path("messages/<int:message_id>", views.MessageView.as_view()),
    path("messages/<int:message_id>/read", views.ReadView.as_view()),
    path("messages/<int:message_id>/unread", views.UnreadView.as_view()),
    path("messages/<int:message_id>/resolution", views.ResolutionView.as_view()),
]
