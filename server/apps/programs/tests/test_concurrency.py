from functools import partial

import pytest

from apps.common.tests.concurrency import run_concurrently
from apps.programs.services import ProgramContent, assign_program, update_program
from apps.programs.tests.factories import create_active_program, create_draft_program
from apps.workflows.archiving.services import archive_patient

pytestmark = pytest.mark.django_db(transaction=True)


def test_simultaneous_assignments_leave_one_active_program(patient):
    outcomes = run_concurrently(
        partial(assign_program, program=create_draft_program(patient=patient)),
        partial(assign_program, program=create_draft_program(patient=patient)),
    )

    assert outcomes == ["success", "success"]
    assert sorted(program.status for program in patient.programs.all()) == ["active", "archived"]


def test_simultaneous_assignments_of_one_draft_leave_one_revision(patient):
    draft = create_draft_program(patient=patient)
    assign = partial(assign_program, program=draft)

    outcomes = run_concurrently(assign, assign)

    assert outcomes == ["success", "success"]
    assert draft.revisions.count() == 1


def test_one_of_two_simultaneous_saves_gets_a_version_conflict(patient):
    program = create_active_program(patient=patient)
    item = program.items.get()
    item_fields = {**item.get_dosage_values(), "exercise_id": item.exercise_id, "side": "left"}
    content = ProgramContent(title="Week 2", start_date=program.start_date, items=[item_fields])
    save = partial(update_program, program=program, version=1, content=content)

    assert run_concurrently(save, save) == ["success", "version_conflict"]


def test_assignment_during_archiving_leaves_no_active_program(patient):
    run_concurrently(
        partial(assign_program, program=create_draft_program(patient=patient)),
        partial(archive_patient, patient=patient),
    )

    assert patient.programs.filter(status="active").count() == 0
