from django.urls import path

from apps.workflows.account_deletion.views import DeletionSummaryView

urlpatterns = [path("me/deletion-summary", DeletionSummaryView.as_view())]
