from typing import Self

from django.db import models

from apps.accounts.models import User
from apps.exercises.models import Exercise
from apps.programs.models.dosage import Dosage


class RecentDosageQuerySet(models.QuerySet["RecentDosage"]):
    def filter_by_viewer(self, user: User) -> Self:
        return self.filter(therapist=user)


class RecentDosage(Dosage):
    """The dosage that a therapist last entered for an exercise. It holds no side."""

    therapist = models.ForeignKey(User, models.CASCADE, related_name="+", db_index=False)
    exercise = models.ForeignKey(Exercise, models.CASCADE, related_name="+")
    updated_at = models.DateTimeField(auto_now=True)

    objects = RecentDosageQuerySet.as_manager()

    class Meta:
        constraints = [
            *Dosage.Meta.constraints,
            models.UniqueConstraint(
                name="one_recent_dosage_per_exercise", fields=["therapist", "exercise"]
            ),
        ]
