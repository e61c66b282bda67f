from django.apps import AppConfig
from django.core import checks

from apps.exercises.checks import check_arabic_trigrams


class ExercisesConfig(AppConfig):
    name = "apps.exercises"

    def ready(self) -> None:
        checks.register(check_arabic_trigrams, checks.Tags.database)
