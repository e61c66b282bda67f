from django.urls import include, path

urlpatterns = [
    path("", include("apps.common.urls")),
    path("", include("apps.accounts.urls")),
    path("", include("apps.media.urls")),
    path("", include("apps.patients.urls")),
    path("", include("apps.exercises.urls")),
    path("", include("apps.programs.urls")),
    path("", include("apps.feedback.urls")),
    path("", include("apps.messaging.urls")),
    path("", include("apps.reports.urls")),
    path("", include("apps.workflows.urls")),
]

handler400 = "apps.common.error_handlers.handle_bad_request"
handler404 = "apps.common.error_handlers.handle_not_found"
handler500 = "apps.common.error_handlers.handle_server_error"
