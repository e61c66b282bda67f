from typing import Self

from django.db import models

from apps.accounts.models import User
from apps.common.limits import MAX_NAME_LENGTH, MAX_TEXT_LENGTH
from apps.common.models import BaseModel
from apps.exercises.models import Exercise
from apps.patients.models import Patient
from apps.programs.models.dosage import Dosage


class ProgramStatus(models.TextChoices):
    DRAFT = "draft"
    ACTIVE = "active"
    ARCHIVED = "archived"


class ProgramQuerySet(models.QuerySet["Program"]):
    def filter_by_viewer(self, user: User) -> Self:
        if user.is_therapist:
            return self.filter(therapist=user)
        return self.filter(patient__user=user).exclude(status=ProgramStatus.DRAFT)


class Program(BaseModel):
    patient = models.ForeignKey(Patient, models.CASCADE, related_name="programs")
    therapist = models.ForeignKey(User, models.CASCADE, related_name="programs")
    title = models.CharField(max_length=MAX_NAME_LENGTH)
    notes = models.CharField(max_length=MAX_TEXT_LENGTH, null=True, blank=True)
    start_date = models.DateField()
    end_date = models.DateField(null=True)
    status = models.CharField(choices=ProgramStatus, default=ProgramStatus.DRAFT)
    version = models.PositiveIntegerField(default=0)
    # Local dates of the patient.
    assigned_on = models.DateField(null=True)
    archived_on = models.DateField(null=True)
    updated_at = models.DateTimeField(auto_now=True)

    objects = ProgramQuerySet.as_manager()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="one_active_program_per_patient",
                fields=["patient"],
                condition=models.Q(status=ProgramStatus.ACTIVE),
            ),
            models.CheckConstraint(
                name="program_end_date_not_before_start_date",
                condition=models.Q(end_date__gte=models.F("start_date")),
            ),
            models.CheckConstraint(
                name="program_version_matches_status",
                condition=(
                    models.Q(status=ProgramStatus.DRAFT, version=0)
                    | models.Q(
                        status__in=[ProgramStatus.ACTIVE, ProgramStatus.ARCHIVED], version__gt=0
                    )
                ),
            ),
        ]


class Side(models.TextChoices):
    LEFT = "left"
    RIGHT = "right"
    BOTH = "both"
    NONE = "none"


class ProgramItem(Dosage):
    program = models.ForeignKey(Program, models.CASCADE, related_name="items")
    exercise = models.ForeignKey(Exercise, models.RESTRICT, related_name="program_items")
    position = models.PositiveSmallIntegerField()
    side = models.CharField(choices=Side)
    note = models.CharField(max_length=MAX_TEXT_LENGTH, null=True, blank=True)

    class Meta(Dosage.Meta):
        ordering = ["position"]
