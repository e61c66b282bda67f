from django.urls import path

from apps.workflows.exercise_editing.views import ExerciseDetailView, ExerciseUsageView

urlpatterns = [
    path("exercises/<uuid:pk>", ExerciseDetailView.as_view()),
    path("exercises/<uuid:pk>/usage", ExerciseUsageView.as_view()),
]
