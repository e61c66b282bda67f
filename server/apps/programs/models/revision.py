from django.db import models
from django.utils import timezone

from apps.common.limits import MAX_NAME_LENGTH, MAX_TEXT_LENGTH
from apps.common.models import BaseModel
from apps.exercises.models import Exercise
from apps.patients.models import Patient
from apps.programs.models.dosage import DosageValues
from apps.programs.models.program import Program


class RevisionItem(DosageValues):
    """The JSON snapshot of a `ProgramItem`. `id` is the item's id, which survives edits."""

    id: str
    exercise_id: str
    side: str
    note: str | None


class ProgramRevision(BaseModel):
    """One version of an assigned program. Rows are inserted and never updated."""

    program = models.ForeignKey(Program, models.CASCADE, related_name="revisions", db_index=False)
    # Repeats `program.patient`, so that adherence reads a patient's revisions from one index.
    patient = models.ForeignKey(
        Patient, models.CASCADE, related_name="program_revisions", db_index=False
    )
    version = models.PositiveIntegerField()
    created_at = models.DateTimeField(default=timezone.now)
    # The patient's local date when this version was saved.
    effective_on = models.DateField()
    title = models.CharField(max_length=MAX_NAME_LENGTH)
    notes = models.CharField(max_length=MAX_TEXT_LENGTH, null=True)
    start_date = models.DateField()
    end_date = models.DateField(null=True)
    # A list of `RevisionItem` in position order.
    items = models.JSONField()
    exercises: "models.ManyToManyField[Exercise, RevisionExercise]" = models.ManyToManyField(
        Exercise, through="RevisionExercise", related_name="program_revisions"
    )

    class Meta:
        constraints = [
            models.UniqueConstraint(name="one_revision_per_version", fields=["program", "version"]),
        ]
        indexes = [
            models.Index(name="revision_patient_effective_on", fields=["patient", "effective_on"]),
        ]


class RevisionExercise(BaseModel):
    """The foreign key behind an `exercise_id` in `ProgramRevision.items`."""

    revision = models.ForeignKey(ProgramRevision, models.CASCADE, db_index=False)
    exercise = models.ForeignKey(Exercise, models.RESTRICT)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="unique_exercise_per_revision", fields=["revision", "exercise"]
            ),
        ]
