from datetime import UTC, datetime, timedelta
from typing import Any

from django.utils import timezone
from rest_framework import serializers

from apps.common.errors import FieldError
from apps.common.fields import OptionalTextField
from apps.common.limits import MAX_PROGRAM_ITEM_COUNT
from apps.common.pagination import MAX_PAGE_SIZE
from apps.feedback.models import MAX_DIFFICULTY, MAX_PAIN, MIN_DIFFICULTY, MIN_PAIN, DailyFeedback
from apps.feedback.progress import AdherenceDay, AdherenceReport, ExerciseCompletion

MAX_CLOCK_SKEW = timedelta(days=1)
UNIX_EPOCH = datetime(1970, 1, 1, tzinfo=UTC)


class DeviceTimeField(serializers.DateTimeField):
    """A reading of a device's clock. It keeps its UTC offset, so `.date()` is the device's date."""

    default_error_messages = {
        "missing_offset": "Expected a time with its UTC offset.",
        "future_time": "The time is more than one day ahead of the server's clock.",
        "min_value": "The time is before the Unix epoch.",
    }

    def enforce_timezone(self, value: datetime) -> datetime:
        if timezone.is_naive(value):
            self.fail("missing_offset")
        return value

    def to_internal_value(self, value: datetime | str) -> datetime:
        device_time = super().to_internal_value(value)
        if device_time > timezone.now() + MAX_CLOCK_SKEW:
            self.fail("future_time")
        if device_time < UNIX_EPOCH:
            self.fail("min_value")
        return device_time


class FeedbackCreateSerializer(serializers.Serializer[None]):
    id = serializers.UUIDField()
    program_id = serializers.UUIDField()
    program_version = serializers.IntegerField(min_value=1)
    date = serializers.DateField()
    completed_item_ids = serializers.ListField(
        child=serializers.UUIDField(), max_length=MAX_PROGRAM_ITEM_COUNT
    )
    pain = serializers.IntegerField(min_value=MIN_PAIN, max_value=MAX_PAIN)
    difficulty = serializers.IntegerField(min_value=MIN_DIFFICULTY, max_value=MAX_DIFFICULTY)
    comment = OptionalTextField()
    submitted_at = DeviceTimeField(help_text="The device's time, with its UTC offset.")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["date"] > attrs["submitted_at"].date():
            raise FieldError("date", "future_date", "date is later than the date of submittedAt.")
        return attrs


class FeedbackSerializer(serializers.Serializer[DailyFeedback]):
    id = serializers.UUIDField()
    patient_id = serializers.UUIDField()
    program_id = serializers.UUIDField(source="revision.program_id")
    program_version = serializers.IntegerField(source="revision.version")
    date = serializers.DateField()
    completed_item_ids = serializers.ListField(child=serializers.UUIDField())
    scheduled_count = serializers.IntegerField()
    completed_count = serializers.IntegerField()
    pain = serializers.IntegerField()
    difficulty = serializers.IntegerField()
    comment = serializers.CharField(allow_null=True)
    submitted_at = serializers.DateTimeField()
    reviewed_at = serializers.DateTimeField(allow_null=True)


class FeedbackReviewSerializer(serializers.Serializer[None]):
    feedback_ids = serializers.ListField(child=serializers.UUIDField(), max_length=MAX_PAGE_SIZE)


class FeedbackSubmittedEventSerializer(serializers.Serializer[DailyFeedback]):
    patient_id = serializers.UUIDField()
    date = serializers.DateField()


class AdherenceQuerySerializer(serializers.Serializer[None]):
    days = serializers.ChoiceField(choices=[7, 30, 90], default=30)


class AdherenceDaySerializer(serializers.Serializer[AdherenceDay]):
    date = serializers.DateField()
    scheduled_count = serializers.IntegerField()
    completed_count = serializers.IntegerField()
    has_feedback = serializers.BooleanField()
    percent = serializers.IntegerField(
        allow_null=True, help_text="Null for an excluded day, and for today without feedback."
    )
    pain = serializers.IntegerField(allow_null=True)
    difficulty = serializers.IntegerField(allow_null=True)
    has_program_change = serializers.BooleanField(
        help_text="Whether a program was assigned or edited on this date."
    )


class ExerciseCompletionSerializer(serializers.Serializer[ExerciseCompletion]):
    exercise_id = serializers.UUIDField()
    name_en = serializers.CharField()
    name_ar = serializers.CharField(allow_null=True)
    scheduled_count = serializers.IntegerField()
    completed_count = serializers.IntegerField()


class AdherenceSerializer(serializers.Serializer[AdherenceReport]):
    """`days` ends today. The other fields end today once it has feedback, else yesterday."""

    seven_day_adherence = serializers.IntegerField(allow_null=True)
    period_adherence = serializers.IntegerField(allow_null=True)
    leading_day = AdherenceDaySerializer(
        allow_null=True,
        help_text="The day before `days`, on which a period that ends yesterday starts.",
    )
    days = AdherenceDaySerializer(many=True)
    exercises = ExerciseCompletionSerializer(many=True)
