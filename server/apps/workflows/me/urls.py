from django.urls import path

from apps.workflows.me import views

urlpatterns = [
    path("me", views.MeView.as_view()),
    path("me/profile", views.ProfileView.as_view()),
    path("me/email", views.EmailView.as_view()),
    path("me/email/resend", views.EmailResendView.as_view()),
    path("me/email/confirm", views.EmailConfirmationView.as_view()),
]
