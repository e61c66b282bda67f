from typing import Any

from django.db import transaction
from django.db.models import QuerySet

from apps.accounts.models import User
from apps.exercises.models import Exercise
from apps.exercises.services import update_exercise
from apps.programs.events import emit_program_updated
from apps.programs.models import Program, ProgramStatus


def get_active_programs(exercise: Exercise) -> QuerySet[Program]:
    """Return the active programs of all therapists that use `exercise`."""
    return Program.objects.filter(
        status=ProgramStatus.ACTIVE, pk__in=exercise.program_items.values("program")
    )


@transaction.atomic
def edit_exercise(*, exercise: Exercise, editor: User, fields: dict[str, Any]) -> Exercise:
    """Save `fields` and notify both sides of each active program. Program versions stay."""
    exercise = update_exercise(exercise=exercise, editor=editor, fields=fields)
    for program in get_active_programs(exercise).select_related("patient"):
        emit_program_updated(program)
    return exercise
