import pytest

from apps.exercises.models import Exercise
from apps.exercises.services import delete_or_hide_exercise
from apps.exercises.tests.factories import CustomExerciseFactory
from apps.programs.services import assign_program
from apps.programs.tests.factories import (
    ProgramItemFactory,
    TemplateItemFactory,
    create_active_program,
)
from apps.programs.tests.requests import build_item, post_program, post_template, put_program


def assign_exercise(patient, exercise):
    item = ProgramItemFactory(program__patient=patient, exercise=exercise)
    return assign_program(program=item.program)


@pytest.fixture(
    params=[{"is_hidden": True}, {"clinic": None}, {"owner": None, "is_hidden": True}],
    ids=["deleted", "unshared", "ownerless"],
)
def withdrawn_exercise(request, db):
    """A colleague's exercise that is no longer in the therapist's library."""
    return CustomExerciseFactory(name_en="Wall slide", **request.param)


def test_exercise_outside_the_library_cannot_be_added(
    therapist_client, patient, withdrawn_exercise
):
    items = [build_item(), build_item(withdrawn_exercise)]

    response = post_program(therapist_client, patient, items=items)

    assert response.json()["fields"] == {"items.1.exerciseId": ["does_not_exist"]}


def test_exercise_outside_the_library_cannot_enter_a_template(therapist_client, withdrawn_exercise):
    response = post_template(therapist_client, items=[build_item(withdrawn_exercise)])

    assert response.json()["fields"] == {"items.0.exerciseId": ["does_not_exist"]}


def test_patient_still_reads_a_withdrawn_exercise(patient, patient_client, withdrawn_exercise):
    program = assign_exercise(patient, withdrawn_exercise)

    response = patient_client.get(f"/programs/{program.id}")

    assert response.json()["items"][0]["exercise"]["nameEn"] == "Wall slide"


def test_program_with_a_withdrawn_exercise_can_be_saved(
    therapist_client, patient, withdrawn_exercise
):
    program = assign_exercise(patient, withdrawn_exercise)

    assert put_program(therapist_client, program).status_code == 200


def test_archived_program_with_a_withdrawn_exercise_can_be_copied(
    therapist_client, patient, withdrawn_exercise
):
    assign_exercise(patient, withdrawn_exercise)
    create_active_program(patient=patient)

    response = post_program(therapist_client, patient, items=[build_item(withdrawn_exercise)])

    assert response.status_code == 201


def test_template_with_a_withdrawn_exercise_can_start_a_program(
    therapist, therapist_client, patient, withdrawn_exercise
):
    TemplateItemFactory(template__owner=therapist, exercise=withdrawn_exercise)

    response = post_program(therapist_client, patient, items=[build_item(withdrawn_exercise)])

    assert response.status_code == 201


def test_earlier_revision_counts_as_a_use(therapist, therapist_client, patient):
    exercise = CustomExerciseFactory(owner=therapist)
    put_program(therapist_client, assign_exercise(patient, exercise), items=[build_item()])

    delete_or_hide_exercise(exercise=exercise)

    assert Exercise.objects.get(id=exercise.id).is_hidden


def test_template_counts_as_a_use(therapist):
    exercise = CustomExerciseFactory(owner=therapist)
    TemplateItemFactory(template__owner=therapist, exercise=exercise)

    delete_or_hide_exercise(exercise=exercise)

    assert Exercise.objects.get(id=exercise.id).is_hidden
