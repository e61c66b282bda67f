from uuid import uuid4

from apps.exercises.tests.factories import ExerciseFactory
from apps.patients.tests.factories import ArchivedPatientFactory
from apps.programs.models import Program
from apps.programs.tests.factories import create_active_program, create_draft_program
from apps.programs.tests.requests import build_item, build_stored_item, post_program, put_program


def test_new_program_is_a_draft_with_version_0(therapist_client, patient):
    response = post_program(therapist_client, patient)

    assert response.status_code == 201
    assert (response.json()["status"], response.json()["version"]) == ("draft", 0)


def test_array_order_sets_item_positions(therapist_client, patient):
    items = [
        build_item(ExerciseFactory(name_en="Squat")),
        build_item(ExerciseFactory(name_en="Bridge")),
    ]

    first_item, second_item = post_program(therapist_client, patient, items=items).json()["items"]

    assert (first_item["position"], first_item["exercise"]["nameEn"]) == (0, "Squat")
    assert (second_item["position"], second_item["exercise"]["nameEn"]) == (1, "Bridge")


def test_saving_a_draft_keeps_version_0_and_stores_no_revision(therapist_client, patient):
    draft = create_draft_program(patient=patient)

    response = put_program(therapist_client, draft, title="Hip program")

    assert (response.json()["title"], response.json()["version"]) == ("Hip program", 0)
    assert draft.revisions.count() == 0


def test_draft_event_goes_only_to_the_therapist(therapist, therapist_client, patient, publisher):
    post_program(therapist_client, patient)

    assert [event.user_ids for event in publisher.events] == [{therapist.id}]


def test_retry_with_the_same_id_replaces_the_draft(therapist_client, patient):
    program_id = uuid4()
    post_program(therapist_client, patient, id=program_id, items=[build_item(reps=10)])

    post_program(therapist_client, patient, id=program_id, items=[build_item(reps=12)])

    assert [item.reps for item in Program.objects.get().items.all()] == [12]


def test_retry_does_not_overwrite_an_assigned_program(therapist_client, patient):
    program = create_active_program(patient=patient)

    response = post_program(therapist_client, patient, id=program.id)

    assert (response.status_code, response.json()["code"]) == (409, "version_conflict")


def test_copied_items_get_new_ids(therapist_client, patient):
    original_item = create_active_program(patient=patient).items.get()

    response = post_program(therapist_client, patient, items=[build_stored_item(original_item)])

    assert response.json()["items"][0]["id"] != str(original_item.id)
    assert list(original_item.program.items.all()) == [original_item]


def test_archived_patient_gets_no_new_draft(therapist, therapist_client):
    response = post_program(therapist_client, ArchivedPatientFactory(therapist=therapist))

    assert (response.status_code, response.json()["code"]) == (409, "patient_archived")


def test_draft_can_be_deleted(therapist_client, patient, publisher):
    draft = create_draft_program(patient=patient)

    response = therapist_client.delete(f"/programs/{draft.id}")

    assert (response.status_code, Program.objects.count()) == (204, 0)
    assert publisher.events[0].payload["programId"] == str(draft.id)


def test_assigned_program_cannot_be_deleted(therapist_client, patient):
    program = create_active_program(patient=patient)

    response = therapist_client.delete(f"/programs/{program.id}")

    assert (response.status_code, response.json()["code"]) == (409, "program_not_draft")
