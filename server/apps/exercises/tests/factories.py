import factory

from apps.accounts.tests.factories import TherapistFactory
from apps.exercises.choices import BodyRegion, ExerciseSource
from apps.exercises.models import Exercise


class ExerciseFactory(factory.django.DjangoModelFactory):
    """A built-in exercise without media."""

    class Meta:
        model = Exercise

    source = ExerciseSource.BUILTIN
    name_en = factory.Sequence(lambda number: f"Exercise {number}")
    instructions_en = "Sit tall.\nMove slowly."
    body_region = BodyRegion.WHOLE_BODY

    @classmethod
    def _create(cls, model_class, **fields):
        exercise = model_class(**fields)
        exercise.update_search_fields()
        exercise.save()
        return exercise


class CustomExerciseFactory(ExerciseFactory):
    source = ExerciseSource.CUSTOM
    owner = factory.SubFactory(TherapistFactory)
