from django.urls import path

from apps.workflows.credentials import views

urlpatterns = [
    path("auth/signout", views.SignOutView.as_view()),
    path("auth/password-reset", views.PasswordResetView.as_view()),
    path("auth/password-reset/confirm", views.PasswordResetConfirmationView.as_view()),
    path("me/password", views.PasswordChangeView.as_view()),
]
