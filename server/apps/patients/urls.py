from django.urls import path

from apps.patients import views

urlpatterns = [
    path("patients", views.PatientCreateView.as_view()),
    path("patients/<uuid:pk>", views.PatientDetailView.as_view()),
    path("patients/<uuid:pk>/invite", views.InviteView.as_view()),
    path("patients/<uuid:pk>/invite/resend", views.InviteResendView.as_view()),
    path("invites/redeem", views.InviteRedemptionView.as_view()),
]
