from django.urls import path

from apps.workflows.clinics import views

urlpatterns = [
    path("clinic", views.ClinicView.as_view()),
    path("clinic/invites", views.ClinicInviteView.as_view()),
    path("clinic/join", views.ClinicJoinView.as_view()),
    path("clinic/leave", views.ClinicLeaveView.as_view()),
    path("clinic/therapists/<uuid:pk>", views.ClinicTherapistView.as_view()),
]
