from datetime import timedelta

import pytest
from django.utils import timezone

from apps.accounts.models import User
from apps.accounts.tests.factories import ClinicFactory, TherapistFactory
from apps.accounts.tests.helpers import build_auth_header, post_refresh
from apps.accounts.tokens import issue_tokens
from apps.patients.tests.factories import JoinedPatientFactory


def test_therapist_representation(create_client):
    therapist = TherapistFactory(email="layla@example.com")

    assert create_client(therapist).get("/me").json() == {
        "id": str(therapist.id),
        "role": "therapist",
        "displayName": "Layla Haddad",
        "email": "layla@example.com",
        "isEmailConfirmed": False,
        "username": None,
        "language": "en",
        "timeZone": "UTC",
        "messageEmailsEnabled": True,
        "isProviderLookupAvailable": True,
        "patientId": None,
        "patientStatus": None,
        "therapist": None,
        "profile": {
            "profession": "Physiotherapist",
            "providerId": None,
            "providerVerified": False,
            "clinic": None,
            "isClinicAdmin": False,
            "painThreshold": 7,
            "missedDaysThreshold": 3,
        },
    }


def test_patient_sees_own_patient_id(create_client):
    patient = JoinedPatientFactory()

    assert create_client(patient.user).get("/me").json()["patientId"] == str(patient.id)


def test_patient_sees_therapist_summary(create_client):
    patient = JoinedPatientFactory(therapist=TherapistFactory(profile__clinic=ClinicFactory()))

    assert create_client(patient.user).get("/me").json()["therapist"] == {
        "displayName": "Layla Haddad",
        "profession": "Physiotherapist",
        "clinicName": "Harbour Physio",
    }


def test_archived_patient_can_read_own_status(create_client):
    client = create_client(JoinedPatientFactory(status="archived").user)

    assert client.get("/me").json()["patientStatus"] == "archived"


@pytest.mark.parametrize("path", ["/programs", "/clinic"])
def test_archived_patient_is_refused_elsewhere(create_client, path):
    response = create_client(JoinedPatientFactory(status="archived").user).get(path)

    assert (response.status_code, response.json()["code"]) == (403, "access_ended")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("displayName", "ليلى حداد"),
        ("language", "ar"),
        ("timeZone", "Asia/Calcutta"),
        ("messageEmailsEnabled", False),
    ],
)
def test_setting_is_saved(therapist_client, field, value):
    therapist_client.patch("/me", {field: value})

    assert therapist_client.get("/me").json()[field] == value


@pytest.mark.parametrize("field", ["painThreshold", "missedDaysThreshold"])
def test_threshold_is_saved(therapist_client, field):
    therapist_client.patch("/me", {field: 5})

    assert therapist_client.get("/me").json()["profile"][field] == 5


def test_pain_threshold_above_scale_is_refused(therapist_client):
    response = therapist_client.patch("/me", {"painThreshold": 11})

    assert response.json()["fields"] == {"painThreshold": ["max_value"]}


def test_patient_cannot_set_threshold(create_client):
    client = create_client(JoinedPatientFactory().user)

    assert client.patch("/me", {"painThreshold": 5}).status_code == 403


def test_role_is_not_writable(create_client):
    client = create_client(JoinedPatientFactory().user)

    assert client.patch("/me", {"role": "therapist"}).json()["role"] == "patient"


def test_deletion_after_recent_sign_in_removes_user(therapist_client):
    response = therapist_client.delete("/me")

    assert (response.status_code, User.objects.count()) == (204, 0)


def test_refresh_does_not_count_as_recent_sign_in(api_client, therapist, time_machine):
    tokens = issue_tokens(therapist)
    time_machine.move_to(timezone.now() + timedelta(minutes=5, seconds=1))
    new_tokens = post_refresh(api_client, tokens).json()

    response = api_client.delete("/me", headers=build_auth_header(new_tokens))

    assert (response.status_code, response.json()["code"]) == (403, "recent_sign_in_required")
