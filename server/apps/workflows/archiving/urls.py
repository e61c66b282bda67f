from django.urls import path

from apps.workflows.archiving.views import PatientArchiveView, PatientRestoreView

urlpatterns = [
    path("patients/<uuid:pk>/archive", PatientArchiveView.as_view()),
    path("patients/<uuid:pk>/restore", PatientRestoreView.as_view()),
]
