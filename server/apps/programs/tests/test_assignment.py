from datetime import date

import pytest
import time_machine

from apps.patients.tests.factories import (
    ArchivedPatientFactory,
    JoinedPatientFactory,
    PatientFactory,
)
from apps.programs.tests.factories import create_active_program, create_draft_program


def test_assigning_activates_version_1(therapist_client, patient):
    draft = create_draft_program(patient=patient)

    response = therapist_client.post(f"/programs/{draft.id}/assign")

    assert (response.json()["status"], response.json()["version"]) == ("active", 1)
    assert [revision.version for revision in draft.revisions.all()] == [1]


@time_machine.travel("2027-01-04 12:00Z")
@pytest.mark.parametrize("start_date", [date(2027, 1, 4), date(2027, 2, 1)])
def test_assigning_archives_the_previous_program_at_once(therapist_client, patient, start_date):
    previous_program = create_active_program(patient=patient)
    draft = create_draft_program(patient=patient, start_date=start_date)

    therapist_client.post(f"/programs/{draft.id}/assign")

    previous_program.refresh_from_db()
    assert (previous_program.status, previous_program.archived_on) == ("archived", date(2027, 1, 4))


def test_assigning_leaves_other_patients_programs_active(therapist, therapist_client, patient):
    other_program = create_active_program(patient__therapist=therapist)
    draft = create_draft_program(patient=patient)

    therapist_client.post(f"/programs/{draft.id}/assign")

    other_program.refresh_from_db()
    assert other_program.status == "active"


def test_repeating_the_assignment_changes_nothing(therapist_client, patient, publisher):
    draft = create_draft_program(patient=patient)
    first_response = therapist_client.post(f"/programs/{draft.id}/assign")

    response = therapist_client.post(f"/programs/{draft.id}/assign")

    assert response.json() == first_response.json()
    assert (draft.revisions.count(), len(publisher.events)) == (1, 1)


@time_machine.travel("2027-01-04 20:55Z")
def test_assignment_date_is_the_patients_local_date(therapist, therapist_client):
    patient = JoinedPatientFactory(therapist=therapist, user__time_zone="Asia/Dubai")
    draft = create_draft_program(patient=patient)

    response = therapist_client.post(f"/programs/{draft.id}/assign")

    assert response.json()["assignedOn"] == "2027-01-05"
    assert draft.revisions.get().effective_on == date(2027, 1, 5)


@pytest.mark.parametrize("time_zone", ["America/Los_Angeles", "Asia/Dubai"])
def test_start_date_is_the_same_in_every_time_zone(create_client, time_zone):
    program = create_active_program(start_date=date(2027, 1, 4), patient__user__time_zone=time_zone)

    response = create_client(program.patient.user).get(f"/programs/{program.id}")

    assert response.json()["startDate"] == "2027-01-04"


def test_program_can_be_assigned_before_the_patient_joins(therapist, therapist_client):
    draft = create_draft_program(patient=PatientFactory(therapist=therapist))

    assert therapist_client.post(f"/programs/{draft.id}/assign").json()["status"] == "active"


def test_assigning_notifies_both_sides(therapist, therapist_client, patient, publisher):
    draft = create_draft_program(patient=patient)

    therapist_client.post(f"/programs/{draft.id}/assign")

    [event] = publisher.events
    assert (event.name, event.user_ids) == ("program:updated", {therapist.id, patient.user_id})
    assert event.payload == {
        "patientId": str(patient.id),
        "programId": str(draft.id),
        "status": "active",
        "version": 1,
    }


def test_empty_draft_does_not_replace_the_active_program(therapist_client, patient):
    active_program = create_active_program(patient=patient)
    draft = create_draft_program(patient=patient, item_count=0)

    response = therapist_client.post(f"/programs/{draft.id}/assign")

    active_program.refresh_from_db()
    assert response.json()["fields"] == {"items": ["empty"]}
    assert active_program.status == "active"


def test_archived_program_cannot_be_assigned_again(therapist_client, patient):
    archived_program = create_active_program(patient=patient)
    create_active_program(patient=patient)

    response = therapist_client.post(f"/programs/{archived_program.id}/assign")

    assert (response.status_code, response.json()["code"]) == (409, "program_archived")


def test_draft_of_an_archived_patient_cannot_be_assigned(therapist, therapist_client):
    draft = create_draft_program(patient=ArchivedPatientFactory(therapist=therapist))

    response = therapist_client.post(f"/programs/{draft.id}/assign")

    assert (response.status_code, response.json()["code"]) == (409, "patient_archived")
