from datetime import timedelta
from uuid import uuid4

from apps.exercises.library_sync import get_builtin_exercise_id
from apps.patients.models import Patient
from apps.programs.items import ProgramItemFields
from apps.programs.models import ProgramStatus
from apps.programs.services import ProgramContent, assign_program, create_program, update_program
from dev.demo.definitions import DemoItem, DemoProgram


def assign_demo_program(patient: Patient, demo: DemoProgram) -> None:
    """Assign `demo` with today as its start date."""
    start_date = patient.get_today()
    end_date = None
    if demo.ends_in_days is not None:
        end_date = start_date + timedelta(days=demo.days_ago + demo.ends_in_days)
    content = ProgramContent(
        title=demo.title,
        notes=demo.notes,
        start_date=start_date,
        end_date=end_date,
        items=[_build_item_fields(item) for item in demo.items],
    )
    assign_program(program=create_program(patient=patient, program_id=uuid4(), content=content))


def add_demo_item(patient: Patient, added_item: DemoItem) -> None:
    """Save the next version of the active program, with `added_item` at its end."""
    program = patient.programs.get(status=ProgramStatus.ACTIVE)
    stored_items: list[ProgramItemFields] = [
        {
            **item.get_dosage_values(),
            "id": item.id,
            "exercise_id": item.exercise_id,
            "side": item.side,
            "note": item.note,
        }
        for item in program.items.all()
    ]
    content = ProgramContent(
        title=program.title,
        notes=program.notes,
        start_date=program.start_date,
        end_date=program.end_date,
        items=[*stored_items, _build_item_fields(added_item)],
    )
    update_program(program=program, version=program.version, content=content)


def _build_item_fields(item: DemoItem) -> ProgramItemFields:
    return {
        "exercise_id": get_builtin_exercise_id(item.exercise),
        "sets": item.sets,
        "reps": item.reps,
        "hold_sec": item.hold_sec,
        "per_day": item.per_day,
        "days_of_week": list(item.days_of_week),
        "side": item.side,
        "note": item.note,
    }
