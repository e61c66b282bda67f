from django.urls import path

from apps.reports.export.views import DataExportView
from apps.reports.patient_summaries.views import PatientSummaryListView

urlpatterns = [
    path("me/export", DataExportView.as_view()),
    path("patient-summaries", PatientSummaryListView.as_view()),
]
