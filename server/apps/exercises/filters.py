from django.db import models
from django_filters import rest_framework as filters
from drf_spectacular.utils import extend_schema_field

from apps.accounts.authentication import get_request_user
from apps.common.limits import MAX_SEARCH_QUERY_LENGTH
from apps.exercises.choices import BodyRegion, Equipment, ExerciseSource
from apps.exercises.models import ExerciseQuerySet
from apps.exercises.search.query import search_exercises


class SourceFilter(models.TextChoices):
    BUILTIN = "builtin"
    MINE = "mine"
    CLINIC = "clinic"


# django-filter has no type annotations.
class ExerciseFilterSet(filters.FilterSet):  # type: ignore[misc]
    # Applied first. Otherwise a filter that excludes every match would trigger typo correction.
    q = filters.CharFilter(method="filter_query", max_length=MAX_SEARCH_QUERY_LENGTH)
    body_region = filters.MultipleChoiceFilter(choices=BodyRegion.choices, distinct=False)
    equipment = filters.MultipleChoiceFilter(choices=Equipment.choices, method="filter_equipment")
    source = filters.ChoiceFilter(choices=SourceFilter.choices, method="filter_source")
    favorite = filters.BooleanFilter(method="filter_favorite")

    def filter_query(self, exercises: ExerciseQuerySet, name: str, query: str) -> ExerciseQuerySet:
        return search_exercises(exercises, query)

    # The type of one value. The generator would otherwise take the array type of the column.
    @extend_schema_field({"type": "string", "enum": Equipment.values})
    def filter_equipment(
        self, exercises: ExerciseQuerySet, name: str, equipment: list[str]
    ) -> ExerciseQuerySet:
        return exercises.filter(equipment__overlap=equipment)

    def filter_source(
        self, exercises: ExerciseQuerySet, name: str, source: str
    ) -> ExerciseQuerySet:
        if source == SourceFilter.BUILTIN:
            return exercises.filter(source=ExerciseSource.BUILTIN)
        if source == SourceFilter.MINE:
            return exercises.filter(owner=get_request_user(self.request))
        return exercises.exclude(clinic=None)

    def filter_favorite(
        self, exercises: ExerciseQuerySet, name: str, is_favorite_only: bool
    ) -> ExerciseQuerySet:
        if not is_favorite_only:
            return exercises
        return exercises.filter(favorites__therapist=get_request_user(self.request))
