from django.urls import include, path

urlpatterns = [
    path("", include("apps.workflows.account_deletion.urls")),
    path("", include("apps.workflows.archiving.urls")),
    path("", include("apps.workflows.clinics.urls")),
    path("", include("apps.workflows.credentials.urls")),
    path("", include("apps.workflows.exercise_editing.urls")),
    path("", include("apps.workflows.me.urls")),
]
