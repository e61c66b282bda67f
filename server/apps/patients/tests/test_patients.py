from uuid import uuid4

import pytest
import time_machine

from apps.accounts.tests.factories import ClinicFactory, TherapistFactory
from apps.patients.models import Invite, Patient
from apps.patients.tests.factories import InviteFactory, JoinedPatientFactory, PatientFactory


def post_patient(client, **fields):
    return client.post("/patients", {"name": "Sam Test", "dob": "1985-03-14", **fields})


def test_new_patient_is_invited_with_a_pending_code(therapist_client):
    response = post_patient(therapist_client)

    assert response.status_code == 201
    assert response.json()["status"] == "invited"
    assert response.json()["signInId"] is None
    assert response.json()["invite"]["status"] == "pending"


def test_retry_with_the_same_id_creates_no_duplicate(therapist_client, mailoutbox):
    patient_id = uuid4()
    first_response = post_patient(therapist_client, id=patient_id, email="sam@example.com")

    response = post_patient(therapist_client, id=patient_id, email="sam@example.com")

    assert response.json() == first_response.json()
    assert (Patient.objects.count(), Invite.objects.count(), len(mailoutbox)) == (1, 1, 1)


def test_retry_stores_fields_that_were_corrected_meanwhile(therapist_client):
    patient_id = uuid4()
    post_patient(therapist_client, id=patient_id, name="Sam Tset")

    post_patient(therapist_client, id=patient_id, name="Sam Test")

    assert Patient.objects.get().name == "Sam Test"


def test_id_of_another_therapists_patient_is_rejected(therapist_client):
    other_patient = PatientFactory(name="Noor")

    response = post_patient(therapist_client, id=other_patient.id)

    assert response.json()["fields"] == {"id": ["unique"]}
    assert Patient.objects.get().name == "Noor"


@pytest.mark.parametrize(
    ("phone", "expected"),
    [
        ("+971 50 123 4567", "+971501234567"),
        ("(050) 123-4567", "0501234567"),
        ("٠٥٠ ١٢٣ ٤٥٦٧", "0501234567"),
        ("۰۵۰۱۲۳۴۵۶۷", "0501234567"),
        ("\u202a+971\u00a050\u2011123\u20114567\u202c", "+971501234567"),
        (" ", None),
        (None, None),
    ],
)
def test_phone_is_normalized(therapist_client, phone, expected):
    assert post_patient(therapist_client, phone=phone).json()["phone"] == expected


@pytest.mark.parametrize("phone", ["call me", "12345", "1234567890123456", "050+1234567"])
def test_malformed_phone_is_rejected(therapist_client, phone):
    assert post_patient(therapist_client, phone=phone).json()["fields"] == {"phone": ["invalid"]}


def test_email_is_normalized(therapist_client):
    response = post_patient(therapist_client, email=" Sam@Example.COM ")

    assert response.json()["email"] == "sam@example.com"


def test_family_members_can_share_an_email(therapist, therapist_client):
    PatientFactory(therapist=therapist, email="family@example.com")

    assert post_patient(therapist_client, email="family@example.com").status_code == 201


def test_name_at_the_limit_is_accepted(therapist_client):
    assert post_patient(therapist_client, name="س" * 120).status_code == 201


def test_name_past_the_limit_is_rejected(therapist_client):
    response = post_patient(therapist_client, name="س" * 121)

    assert response.json()["fields"] == {"name": ["max_length"]}
    assert "120" in response.json()["message"]


@time_machine.travel("2027-01-04 12:00Z")
@pytest.mark.parametrize(
    ("dob", "code"), [("2027-01-05", "max_value"), ("1899-12-31", "min_value")]
)
def test_impossible_date_of_birth_is_rejected(therapist_client, dob, code):
    assert post_patient(therapist_client, dob=dob).json()["fields"] == {"dob": [code]}


@time_machine.travel("2027-01-04 20:55Z")
def test_today_is_in_the_therapists_time_zone_before_joining(create_client):
    patient = PatientFactory(therapist__time_zone="Asia/Dubai")

    response = create_client(patient.therapist).get(f"/patients/{patient.id}")

    assert response.json()["today"] == "2027-01-05"


@time_machine.travel("2027-01-04 20:55Z")
def test_today_is_in_the_patients_time_zone_after_joining(create_client):
    patient = JoinedPatientFactory(
        therapist__time_zone="Asia/Dubai", user__time_zone="America/Los_Angeles"
    )

    response = create_client(patient.therapist).get(f"/patients/{patient.id}")

    assert response.json()["today"] == "2027-01-04"


def test_language_follows_the_account_after_joining(therapist, therapist_client):
    patient = JoinedPatientFactory(therapist=therapist, invite_language="en", user__language="ar")

    assert therapist_client.get(f"/patients/{patient.id}").json()["language"] == "ar"


def test_patch_changes_only_the_given_fields(therapist, therapist_client):
    patient = PatientFactory(therapist=therapist, email="sam@example.com", phone="0501234567")

    therapist_client.patch(f"/patients/{patient.id}", {"name": "Samir", "phone": ""})

    patient.refresh_from_db()
    assert (patient.name, patient.email, patient.phone) == ("Samir", "sam@example.com", None)


def test_patch_ignores_status_and_therapist(therapist, therapist_client):
    patient = PatientFactory(therapist=therapist)
    body = {"status": "archived", "therapistId": TherapistFactory().id}

    therapist_client.patch(f"/patients/{patient.id}", body)

    patient.refresh_from_db()
    assert (patient.status, patient.therapist) == ("invited", therapist)


def test_patch_notifies_both_sides(therapist, therapist_client, publisher):
    patient = JoinedPatientFactory(therapist=therapist)

    therapist_client.patch(f"/patients/{patient.id}", {"name": "Samir"})

    [event] = publisher.events
    assert (event.name, event.payload) == ("patient:updated", {"patientId": str(patient.id)})
    assert event.user_ids == {therapist.id, patient.user_id}


@pytest.mark.parametrize(
    ("method", "suffix"),
    [
        ("get", ""),
        ("patch", ""),
        ("post", "/invite"),
        ("delete", "/invite"),
        ("post", "/invite/resend"),
    ],
)
def test_clinic_admin_cannot_reach_a_colleagues_patient(create_client, method, suffix):
    clinic = ClinicFactory()
    admin = TherapistFactory(profile__clinic=clinic, profile__is_clinic_admin=True)
    patient = PatientFactory(therapist__profile__clinic=clinic)

    response = create_client(admin).generic(method, f"/patients/{patient.id}{suffix}")

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("method", "suffix"),
    [("patch", ""), ("post", "/invite"), ("delete", "/invite"), ("post", "/invite/resend")],
)
def test_patient_cannot_change_their_own_record(create_client, method, suffix):
    patient = JoinedPatientFactory()

    response = create_client(patient.user).generic(method, f"/patients/{patient.id}{suffix}")

    assert response.status_code == 403


def test_patient_cannot_read_another_patient_of_the_same_therapist(therapist, create_client):
    patient, other_patient = JoinedPatientFactory.create_batch(2, therapist=therapist)

    assert create_client(patient.user).get(f"/patients/{other_patient.id}").status_code == 404


def test_patient_does_not_see_their_recovery_code(create_client):
    patient = JoinedPatientFactory()
    InviteFactory(patient=patient)

    assert create_client(patient.user).get(f"/patients/{patient.id}").json()["invite"] is None


def test_anonymous_read_is_rejected(api_client):
    assert api_client.get(f"/patients/{PatientFactory().id}").status_code == 401
