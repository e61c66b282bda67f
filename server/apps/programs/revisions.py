from collections.abc import Sequence

from apps.common.errors import FieldError
from apps.programs.models import (
    Program,
    ProgramItem,
    ProgramRevision,
    RevisionExercise,
    RevisionItem,
)


def create_revision(program: Program, items: Sequence[ProgramItem]) -> None:
    """Store the current version of `program` under the patient's local date."""
    if not items:
        raise FieldError("items", "empty", "An assigned program needs at least 1 item.")
    revision = ProgramRevision.objects.create(
        program=program,
        patient=program.patient,
        version=program.version,
        effective_on=program.patient.get_today(),
        title=program.title,
        notes=program.notes,
        start_date=program.start_date,
        end_date=program.end_date,
        items=[_build_revision_item(item) for item in items],
    )
    RevisionExercise.objects.bulk_create(
        RevisionExercise(revision=revision, exercise_id=exercise_id)
        for exercise_id in {item.exercise_id for item in items}
    )


def _build_revision_item(item: ProgramItem) -> RevisionItem:
    return {
        **item.get_dosage_values(),
        "id": str(item.id),
        "exercise_id": str(item.exercise_id),
        "side": item.side,
        "note": item.note,
    }
