from typing import Any
from uuid import UUID

from rest_framework import serializers
from rest_framework.exceptions import ErrorDetail

from apps.accounts.authentication import get_request_user
from apps.accounts.models import User
from apps.exercises.models import Exercise
from apps.programs.models.dosage import (
    DAY_OF_WEEK_RANGE,
    DAYS_OF_WEEK,
    HOLD_SEC_RANGE,
    PER_DAY_RANGE,
    REPS_RANGE,
    SETS_RANGE,
)


def build_range_field(minimum: int, maximum: int) -> serializers.IntegerField:
    return serializers.IntegerField(min_value=minimum, max_value=maximum)


class DaysOfWeekField(serializers.ListField):
    """A sorted list of distinct days."""

    child = build_range_field(*DAY_OF_WEEK_RANGE)

    def __init__(self) -> None:
        super().__init__(min_length=1, max_length=len(DAYS_OF_WEEK), help_text="0 is Sunday.")

    def to_internal_value(self, data: Any) -> list[int]:
        # ListField checks `max_length` only after it has validated every element.
        if isinstance(data, list) and len(data) > len(DAYS_OF_WEEK):
            self.fail("max_length", max_length=len(DAYS_OF_WEEK))
        return sorted(set(super().to_internal_value(data)))


class ExerciseDosageSerializer(serializers.Serializer[Any]):
    exercise_id = serializers.UUIDField()
    sets = build_range_field(*SETS_RANGE)
    reps = build_range_field(*REPS_RANGE)
    hold_sec = build_range_field(*HOLD_SEC_RANGE)
    per_day = build_range_field(*PER_DAY_RANGE)
    days_of_week = DaysOfWeekField()


class ItemContainerSerializer(serializers.Serializer[None]):
    def validate_items(self, items: list[dict[str, Any]]) -> list[dict[str, Any]]:
        """Check all exercises together, where a related field would run one query per item."""
        invisible_ids = _find_invisible_exercise_ids(
            get_request_user(self.context["request"]), {item["exercise_id"] for item in items}
        )
        errors = {
            str(index): {"exercise_id": [ErrorDetail("Exercise not found.", "does_not_exist")]}
            for index, item in enumerate(items)
            if item["exercise_id"] in invisible_ids
        }
        if errors:
            raise serializers.ValidationError(errors)
        return items


def _find_invisible_exercise_ids(therapist: User, exercise_ids: set[UUID]) -> set[UUID]:
    # The library query usually finds every id, and is much cheaper than `filter_by_viewer`.
    library = Exercise.objects.filter_library(therapist).filter(id__in=exercise_ids)
    remaining_ids = exercise_ids - set(library.values_list("id", flat=True))
    if not remaining_ids:
        return remaining_ids
    used_exercises = Exercise.objects.filter_by_viewer(therapist).filter(id__in=remaining_ids)
    return remaining_ids - set(used_exercises.values_list("id", flat=True))
