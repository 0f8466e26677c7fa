from django.urls import path

from watchpost.accounts import pages, views

urlpatterns = [
    path("auth/signup", views.SignUpView.as_view()),
    path("auth/signin", views.SignInView.as_view()),
    path("auth/refresh", views.RefreshView.as_view()),
    path("auth/signout", views.SignOutView.as_view()),
    path("auth/password-reset", views.PasswordResetView.as_view()),
    path("account", views.AccountView.as_view()),
    path("confirm-email/<uuid:user_id>", pages.confirm_email, name="confirm-email"),
    path("reset-password/<uuid:user_id>", pages.reset_password, name="reset-password"),
]
