from typing import Any

from rest_framework import serializers
from rest_framework.exceptions import ErrorDetail

from apps.accounts.authentication import get_request_user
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
    # The base of request bodies with `items`. One query checks the exercises of all items.

    def validate_items(self, items: list[dict[str, Any]]) -> list[dict[str, Any]]:
        visible_ids = set(
            Exercise.objects.filter_by_viewer(get_request_user(self.context["request"]))
            .filter(id__in=[item["exercise_id"] for item in items])
            .values_list("id", flat=True)
        )
        errors = {
            str(index): {"exercise_id": [ErrorDetail("Exercise not found.", "does_not_exist")]}
            for index, item in enumerate(items)
            if item["exercise_id"] not in visible_ids
        }
        if errors:
            raise serializers.ValidationError(errors)
        return items
