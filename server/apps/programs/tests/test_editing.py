from datetime import date
from uuid import uuid4

import pytest

from apps.patients.tests.factories import PatientFactory
from apps.programs.tests.factories import ProgramItemFactory, create_active_program
from apps.programs.tests.requests import build_item, build_stored_item, put_program


@pytest.fixture
def program(patient):
    return create_active_program(patient=patient, item_count=2)


def test_saving_an_active_program_increments_its_version(therapist_client, program):
    response = put_program(therapist_client, program, title="Knee program, week 2")

    assert (response.json()["title"], response.json()["version"]) == ("Knee program, week 2", 2)


def test_saving_notifies_the_patient(therapist_client, patient, program, publisher):
    put_program(therapist_client, program)

    [event] = publisher.events
    assert (event.name, event.payload["version"]) == ("program:updated", 2)
    assert patient.user_id in event.user_ids


def test_item_ids_survive_reordering_and_dosage_changes(therapist_client, program):
    first_item, second_item = program.items.all()
    items = [build_stored_item(second_item, reps=12), build_stored_item(first_item)]

    response = put_program(therapist_client, program, items=items)

    assert [(item["id"], item["reps"]) for item in response.json()["items"]] == [
        (str(second_item.id), 12),
        (str(first_item.id), 10),
    ]


def test_saving_adds_and_removes_items(therapist_client, program):
    items = [build_stored_item(program.items.last(), note="kept"), build_item(note="added")]

    put_program(therapist_client, program, items=items)

    assert [item.note for item in program.items.all()] == ["kept", "added"]


def test_omitted_optional_fields_are_cleared(therapist_client, patient):
    program = create_active_program(patient=patient, notes="Go slowly", end_date=date(2030, 1, 1))

    response = put_program(therapist_client, program)

    assert (response.json()["notes"], response.json()["endDate"]) == (None, None)


def test_outdated_version_is_refused(therapist_client, program):
    put_program(therapist_client, program, title="Saved first")

    response = put_program(therapist_client, program, title="Saved second")

    program.refresh_from_db()
    assert (response.status_code, response.json()["code"]) == (409, "version_conflict")
    assert (program.title, program.version) == ("Saved first", 2)


def test_archived_program_is_read_only(therapist_client, patient, program):
    create_active_program(patient=patient)

    response = put_program(therapist_client, program)

    assert (response.status_code, response.json()["code"]) == (409, "program_archived")


def test_active_program_cannot_lose_all_items(therapist_client, program):
    response = put_program(therapist_client, program, items=[])

    program.refresh_from_db()
    assert response.json()["fields"] == {"items": ["empty"]}
    assert (program.version, program.items.count()) == (1, 2)


def test_program_cannot_move_to_another_patient(therapist, therapist_client, program):
    other_patient = PatientFactory(therapist=therapist)

    response = put_program(therapist_client, program, patientId=other_patient.id)

    assert response.json()["fields"] == {"patientId": ["immutable"]}


def test_item_id_of_another_program_is_rejected(therapist_client, program):
    items = [build_stored_item(ProgramItemFactory())]

    response = put_program(therapist_client, program, items=items)

    assert response.json()["fields"] == {"items": ["does_not_exist"]}


def test_item_id_without_a_row_becomes_a_new_item(therapist_client, program):
    put_program(therapist_client, program, items=[build_item(id=uuid4(), note="restored")])

    assert [item.note for item in program.items.all()] == ["restored"]


def test_repeated_item_id_is_rejected(therapist_client, program):
    item = build_stored_item(program.items.first())

    response = put_program(therapist_client, program, items=[item, item])

    assert response.json()["fields"] == {"items": ["unique"]}
