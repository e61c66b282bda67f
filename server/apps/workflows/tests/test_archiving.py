from datetime import date

import pytest
import time_machine

from apps.patients.tests.factories import (
    ArchivedPatientFactory,
    InviteFactory,
    JoinedPatientFactory,
)
from apps.patients.tests.requests import post_redemption
from apps.programs.tests.factories import create_active_program


@pytest.fixture
def patient(therapist):
    return JoinedPatientFactory(therapist=therapist, user__time_zone="Asia/Dubai")


@time_machine.travel("2027-01-04 20:55Z")
def test_archiving_stores_the_patients_local_date(therapist_client, patient):
    response = therapist_client.post(f"/patients/{patient.id}/archive")

    assert (response.json()["status"], response.json()["archivedOn"]) == ("archived", "2027-01-05")


@time_machine.travel("2027-01-04 20:55Z")
def test_archiving_moves_the_active_program_to_history(therapist_client, patient):
    create_active_program(patient=patient)

    therapist_client.post(f"/patients/{patient.id}/archive")

    [program] = therapist_client.get("/programs", {"patient": patient.id}).json()["results"]
    assert (program["status"], program["archivedOn"]) == ("archived", "2027-01-05")


def test_archiving_revokes_the_pending_code(api_client, therapist, therapist_client):
    invite = InviteFactory(patient__therapist=therapist)

    therapist_client.post(f"/patients/{invite.patient_id}/archive")

    assert post_redemption(api_client, code=invite.code).json()["code"] == "invite_invalid"


def test_archiving_notifies_and_disconnects_the_patient(therapist_client, patient, publisher):
    therapist_client.post(f"/patients/{patient.id}/archive")

    [event] = publisher.events
    assert event.name == "patient:updated"
    assert event.user_ids == {patient.therapist_id, patient.user_id}
    assert publisher.disconnected_user_ids == [patient.user_id]


def test_archived_patient_gets_access_ended(create_client, therapist_client, patient):
    patient_client = create_client(patient.user)
    therapist_client.post(f"/patients/{patient.id}/archive")

    response = patient_client.get("/programs")

    assert (response.status_code, response.json()["code"]) == (403, "access_ended")


def test_archived_patient_stays_signed_in(create_client, therapist_client, patient):
    patient_client = create_client(patient.user)

    therapist_client.post(f"/patients/{patient.id}/archive")

    assert patient_client.get("/me").json()["patientStatus"] == "archived"


def test_archiving_again_keeps_the_first_date(therapist, therapist_client):
    patient = ArchivedPatientFactory(therapist=therapist, archived_on=date(2026, 6, 1))

    response = therapist_client.post(f"/patients/{patient.id}/archive")

    assert response.json()["archivedOn"] == "2026-06-01"


@pytest.mark.parametrize(("fields", "expected"), [({}, "active"), ({"user": None}, "invited")])
def test_restoring_returns_to_the_earlier_status(therapist, therapist_client, fields, expected):
    patient = ArchivedPatientFactory(therapist=therapist, **fields)

    response = therapist_client.post(f"/patients/{patient.id}/restore")

    assert (response.json()["status"], response.json()["archivedOn"]) == (expected, None)


def test_restored_patient_reads_their_program_as_history(create_client, therapist_client, patient):
    program = create_active_program(patient=patient)
    therapist_client.post(f"/patients/{patient.id}/archive")

    therapist_client.post(f"/patients/{patient.id}/restore")

    assert create_client(patient.user).get(f"/programs/{program.id}").json()["status"] == "archived"


def test_restoring_emits_an_event(therapist, therapist_client, publisher):
    patient = ArchivedPatientFactory(therapist=therapist)

    therapist_client.post(f"/patients/{patient.id}/restore")

    assert [event.name for event in publisher.events] == ["patient:updated"]


@pytest.mark.parametrize("action", ["archive", "restore"])
def test_another_therapists_patient_is_not_found(therapist_client, action):
    response = therapist_client.post(f"/patients/{JoinedPatientFactory().id}/{action}")

    assert response.status_code == 404


@pytest.mark.parametrize("action", ["archive", "restore"])
def test_patient_cannot_change_their_own_status(create_client, patient, action):
    assert create_client(patient.user).post(f"/patients/{patient.id}/{action}").status_code == 403
