from typing import TypedDict

from django.contrib.postgres.fields import ArrayField
from django.db import models

from apps.common.models import BaseModel

DOSAGE_FIELDS = ("sets", "reps", "hold_sec", "per_day", "days_of_week")

# Inclusive bounds.
SETS_RANGE = (1, 20)
REPS_RANGE = (1, 100)
HOLD_SEC_RANGE = (0, 300)
PER_DAY_RANGE = (1, 6)
DAY_OF_WEEK_RANGE = (0, 6)

# 0 is Sunday.
DAYS_OF_WEEK = [0, 1, 2, 3, 4, 5, 6]


class DosageValues(TypedDict):
    sets: int
    reps: int
    hold_sec: int
    per_day: int
    days_of_week: list[int]


class Dosage(BaseModel):
    """The fields that program items, template items and recent dosages share."""

    sets = models.SmallIntegerField()
    reps = models.SmallIntegerField()
    hold_sec = models.SmallIntegerField()
    per_day = models.SmallIntegerField()
    days_of_week = ArrayField(models.SmallIntegerField())

    class Meta:
        abstract = True
        constraints = [
            models.CheckConstraint(
                name="%(class)s_sets_range", condition=models.Q(sets__range=SETS_RANGE)
            ),
            models.CheckConstraint(
                name="%(class)s_reps_range", condition=models.Q(reps__range=REPS_RANGE)
            ),
            models.CheckConstraint(
                name="%(class)s_hold_sec_range", condition=models.Q(hold_sec__range=HOLD_SEC_RANGE)
            ),
            models.CheckConstraint(
                name="%(class)s_per_day_range", condition=models.Q(per_day__range=PER_DAY_RANGE)
            ),
            models.CheckConstraint(
                name="%(class)s_days_of_week_valid",
                condition=models.Q(
                    days_of_week__len__gt=0, days_of_week__contained_by=DAYS_OF_WEEK
                ),
            ),
        ]

    def get_dosage_values(self) -> DosageValues:
        return {
            "sets": self.sets,
            "reps": self.reps,
            "hold_sec": self.hold_sec,
            "per_day": self.per_day,
            "days_of_week": self.days_of_week,
        }
