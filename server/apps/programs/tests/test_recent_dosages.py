from apps.exercises.tests.factories import ExerciseFactory
from apps.patients.tests.factories import PatientFactory
from apps.programs.tests.factories import create_active_program
from apps.programs.tests.requests import build_item, build_stored_item, post_program, put_program


def get_recent_reps(client):
    return [dosage["reps"] for dosage in client.get("/recent-dosages").json()["results"]]


def test_recent_dosage_has_no_side_or_note(therapist_client, patient):
    exercise = ExerciseFactory()
    item = build_item(exercise, holdSec=5, daysOfWeek=[1, 3], side="left", note="Slowly")
    post_program(therapist_client, patient, items=[item])

    response = therapist_client.get("/recent-dosages")

    assert response.json()["results"] == [
        {
            "exerciseId": str(exercise.id),
            "sets": 3,
            "reps": 10,
            "holdSec": 5,
            "perDay": 1,
            "daysOfWeek": [1, 3],
        }
    ]


def test_each_exercise_appears_once_with_its_latest_dosage(therapist_client, patient):
    squat, bridge = ExerciseFactory.create_batch(2)
    post_program(therapist_client, patient, items=[build_item(squat, reps=5)])
    post_program(therapist_client, patient, items=[build_item(bridge, reps=8)])

    post_program(therapist_client, patient, items=[build_item(squat, reps=12)])

    assert get_recent_reps(therapist_client) == [12, 8]


def test_editing_an_item_updates_its_recent_dosage(therapist_client, patient):
    program = create_active_program(patient=patient)

    put_program(therapist_client, program, items=[build_stored_item(program.items.get(), reps=15)])

    assert get_recent_reps(therapist_client) == [15]


def test_saving_an_unchanged_item_keeps_a_newer_dosage(therapist_client, patient):
    program = create_active_program(patient=patient)
    exercise = program.items.get().exercise
    post_program(therapist_client, patient, items=[build_item(exercise, reps=15)])

    put_program(therapist_client, program, title="Renamed")

    assert get_recent_reps(therapist_client) == [15]


def test_another_therapists_dosages_are_not_listed(create_client, therapist_client):
    other_patient = PatientFactory()

    post_program(create_client(other_patient.therapist), other_patient, items=[build_item()])

    assert get_recent_reps(therapist_client) == []
