from django.urls import path

from apps.programs.views import programs, recent_dosages, templates

urlpatterns = [
    path("programs", programs.ProgramListView.as_view()),
    path("programs/<uuid:pk>", programs.ProgramDetailView.as_view()),
    path("programs/<uuid:pk>/assign", programs.ProgramAssignView.as_view()),
    path("programs/<uuid:pk>/revisions", programs.ProgramRevisionListView.as_view()),
    path("recent-dosages", recent_dosages.RecentDosageListView.as_view()),
    path("templates", templates.TemplateListView.as_view()),
    path("templates/<uuid:pk>", templates.TemplateDetailView.as_view()),
    path("templates/<uuid:pk>/share", templates.TemplateShareView.as_view()),
]
