from django.urls import path

from apps.exercises import views

# `exercises/<id>` is in `apps.workflows.exercise_editing`, since an edit reaches programs.
urlpatterns = [
    path("exercises", views.ExerciseListView.as_view()),
    path("exercises/<uuid:pk>/favorite", views.FavoriteExerciseView.as_view()),
    path("exercises/<uuid:pk>/share", views.ExerciseShareView.as_view()),
    path("exercise-catalog", views.ExerciseCatalogView.as_view()),
    path("favorite-exercises", views.FavoriteExerciseListView.as_view()),
]
