import time_machine

from apps.exercises.tests.factories import ExerciseFactory
from apps.programs.tests.factories import create_active_program
from apps.programs.tests.requests import build_item, build_stored_item, put_program


def get_revisions(client, program):
    return client.get(f"/programs/{program.id}/revisions").json()["results"]


def test_revisions_are_listed_newest_first(therapist_client, patient):
    program = create_active_program(patient=patient, title="Week 1")
    put_program(therapist_client, program, title="Week 2")

    revisions = get_revisions(therapist_client, program)

    assert [(revision["version"], revision["title"]) for revision in revisions] == [
        (2, "Week 2"),
        (1, "Week 1"),
    ]


def test_editing_leaves_the_earlier_revision_unchanged(therapist_client, patient):
    program = create_active_program(patient=patient, item_count=2)
    [original_revision] = get_revisions(therapist_client, program)
    items = [build_stored_item(program.items.first(), daysOfWeek=[1, 3, 5])]

    put_program(therapist_client, program, startDate="2027-02-01", items=items)

    assert get_revisions(therapist_client, program)[1] == original_revision


def test_patient_reads_items_with_exercise_names(therapist_client, patient, patient_client):
    program = create_active_program(patient=patient)
    exercise = ExerciseFactory(name_en="Heel slide", name_ar="انزلاق الكعب")
    item = build_item(exercise, holdSec=5, daysOfWeek=[1, 3, 5], side="left", note="Slowly")
    put_program(therapist_client, program, items=[item])

    revisions = get_revisions(patient_client, program)

    assert revisions[0]["items"] == [
        {
            "id": str(program.items.get().id),
            "exerciseId": str(exercise.id),
            "nameEn": "Heel slide",
            "nameAr": "انزلاق الكعب",
            "sets": 3,
            "reps": 10,
            "holdSec": 5,
            "perDay": 1,
            "daysOfWeek": [1, 3, 5],
            "side": "left",
            "note": "Slowly",
        }
    ]


def test_revision_can_hold_one_exercise_twice(therapist_client, patient):
    program = create_active_program(patient=patient)
    exercise = ExerciseFactory()
    items = [build_item(exercise, side="left"), build_item(exercise, side="right")]

    put_program(therapist_client, program, items=items)

    revision = get_revisions(therapist_client, program)[0]
    assert [item["side"] for item in revision["items"]] == ["left", "right"]


@time_machine.travel("2027-01-04 20:55Z")
def test_later_change_of_time_zone_does_not_move_a_revision(create_client):
    program = create_active_program(patient__user__time_zone="Asia/Dubai")
    patient_client = create_client(program.patient.user)

    patient_client.patch("/me", {"timeZone": "America/Los_Angeles"})

    assert get_revisions(patient_client, program)[0]["effectiveOn"] == "2027-01-05"
