from typing import Self

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import F, Q

from apps.accounts.models import User
from apps.common.limits import MAX_TEXT_LENGTH
from apps.common.models import BaseModel
from apps.patients.models import Patient
from apps.programs.models import ProgramRevision

MIN_PAIN = 0
MAX_PAIN = 10
MIN_DIFFICULTY = 1
MAX_DIFFICULTY = 5


class DailyFeedbackQuerySet(models.QuerySet["DailyFeedback"]):
    def filter_by_viewer(self, user: User) -> Self:
        if user.is_therapist:
            return self.filter(patient__therapist=user)
        return self.filter(patient__user=user)

    def select_program_version(self) -> Self:
        """Join the revision without its large columns."""
        return self.select_related("revision").defer("revision__items", "revision__notes")


class DailyFeedback(BaseModel):
    """A patient's entry for one local date. `id` is the client's id of its latest submission."""

    patient = models.ForeignKey(
        Patient, models.CASCADE, related_name="feedback_entries", db_index=False
    )
    revision = models.ForeignKey(ProgramRevision, models.CASCADE, related_name="+")
    date = models.DateField()
    completed_item_ids = ArrayField(models.UUIDField())
    # The score against `revision`, which is immutable. Stored so that lists need not load items.
    scheduled_count = models.PositiveSmallIntegerField()
    completed_count = models.PositiveSmallIntegerField()
    pain = models.SmallIntegerField()
    difficulty = models.SmallIntegerField()
    comment = models.CharField(max_length=MAX_TEXT_LENGTH, null=True)
    # The device's time.
    submitted_at = models.DateTimeField()
    # When the therapist opened the entry.
    reviewed_at = models.DateTimeField(null=True)

    objects = DailyFeedbackQuerySet.as_manager()

    class Meta:
        constraints = [
            models.UniqueConstraint(name="one_feedback_per_date", fields=["patient", "date"]),
            models.CheckConstraint(
                name="feedback_pain_range", condition=Q(pain__range=(MIN_PAIN, MAX_PAIN))
            ),
            models.CheckConstraint(
                name="feedback_difficulty_range",
                condition=Q(difficulty__range=(MIN_DIFFICULTY, MAX_DIFFICULTY)),
            ),
            models.CheckConstraint(
                name="feedback_completed_count_range",
                condition=Q(completed_count__lte=F("scheduled_count")),
            ),
        ]
        indexes = [
            models.Index(
                name="feedback_unreviewed_pain",
                fields=["patient", "pain"],
                include=["date"],
                condition=Q(reviewed_at=None),
            ),
        ]
