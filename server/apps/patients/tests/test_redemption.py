from datetime import UTC, date, datetime, timedelta

import pytest
import time_machine
from django.utils import timezone

from apps.accounts.models import User
from apps.accounts.tests.factories import UserFactory
from apps.patients.models import Patient
from apps.patients.tests.factories import InviteFactory
from apps.patients.tests.requests import CODE, NEW_PASSWORD, post_redemption

INVALID_INVITE_BODY = {
    "code": "invite_invalid",
    "message": "The invite code is unknown, expired, revoked or already used.",
}


@pytest.fixture
def invite(db):
    return InviteFactory(code=CODE)


def post_unknown_codes(client, count):
    for index in range(count):
        post_redemption(client, code="ZZZZ9999", headers={"X-Forwarded-For": f"192.0.2.{index}"})


def test_redeeming_activates_the_patient(api_client, invite):
    response = post_redemption(api_client)

    invite.refresh_from_db()
    assert response.status_code == 201
    assert (invite.status, invite.patient.status) == ("accepted", "active")


def test_returned_token_belongs_to_the_patient(api_client, invite):
    access_token = post_redemption(api_client).json()["access"]

    response = api_client.get("/me", headers={"Authorization": f"Bearer {access_token}"})

    assert response.json()["patientId"] == str(invite.patient_id)
    assert (response.json()["role"], response.json()["displayName"]) == ("patient", "Sam Test")


def test_redeemed_code_is_the_sign_in_id(api_client, invite):
    post_redemption(api_client)

    response = api_client.post("/auth/signin", {"username": CODE, "password": NEW_PASSWORD})

    assert response.status_code == 200


def test_patient_can_sign_in_with_the_email_given_on_joining(api_client, invite):
    post_redemption(api_client, email=" Sam@Example.COM ")

    response = api_client.post(
        "/auth/signin", {"email": "sam@example.com", "password": NEW_PASSWORD}
    )

    assert response.status_code == 200


def test_email_given_on_joining_gets_a_confirmation_code(api_client, invite, mailoutbox):
    post_redemption(api_client, email="sam@example.com")

    assert [email.to for email in mailoutbox] == [["sam@example.com"]]


def test_contact_email_does_not_become_the_sign_in_email(api_client):
    InviteFactory(code=CODE, patient__email="family@example.com")

    post_redemption(api_client)

    assert User.objects.get(username=CODE).email is None


@pytest.mark.parametrize(
    "code", ["abcd2345", " ABCD 2345 ", "abcd-2345", "ABCD٢٣٤٥", "\u200eABCD2345\u200f"]
)
def test_code_is_accepted_as_people_type_it(api_client, invite, code):
    assert post_redemption(api_client, code=code).status_code == 201


@pytest.mark.parametrize(
    "invite_fields",
    [
        {"code": "ZZZZ9999"},
        {"code": CODE, "expires_at": datetime(2020, 1, 1, tzinfo=UTC)},
        {"code": CODE, "status": "revoked"},
        {"code": CODE, "status": "accepted"},
    ],
    ids=["unknown", "expired", "revoked", "used"],
)
def test_all_invalid_codes_get_the_same_response(api_client, invite_fields):
    InviteFactory(**invite_fields)

    response = post_redemption(api_client)

    assert (response.status_code, response.json()) == (400, INVALID_INVITE_BODY)


@pytest.mark.parametrize(("seconds_before_expiry", "status_code"), [(1, 201), (0, 400)])
def test_code_is_valid_until_its_expiry(api_client, invite, seconds_before_expiry, status_code):
    now = invite.expires_at - timedelta(seconds=seconds_before_expiry)

    with time_machine.travel(now, tick=False):
        response = post_redemption(api_client)

    assert response.status_code == status_code


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"password": "zq7!"}, {"password": ["password_too_short"]}),
        ({"email": "taken@example.com"}, {"email": ["email_taken"]}),
        ({"timeZone": "Mars/Olympus"}, {"timeZone": ["invalid"]}),
    ],
)
def test_field_error_does_not_consume_the_code(api_client, invite, fields, expected_errors):
    UserFactory(email="taken@example.com")

    response = post_redemption(api_client, **fields)

    invite.refresh_from_db()
    assert response.json()["fields"] == expected_errors
    assert invite.status == "pending"


def test_invalid_code_does_not_reveal_a_registered_email(api_client):
    UserFactory(email="taken@example.com")

    assert post_redemption(api_client, email="taken@example.com").json() == INVALID_INVITE_BODY


@time_machine.travel("2027-01-04 20:55Z")
def test_join_date_is_the_patients_local_date(api_client):
    InviteFactory(code=CODE)

    post_redemption(api_client, timeZone="Asia/Dubai")

    assert Patient.objects.get().joined_on == date(2027, 1, 5)


def test_account_defaults_to_the_invite_language_and_the_therapists_time_zone(api_client):
    InviteFactory(
        code=CODE, patient__invite_language="ar", patient__therapist__time_zone="Asia/Dubai"
    )

    post_redemption(api_client)

    user = User.objects.get(username=CODE)
    assert (user.language, user.time_zone) == ("ar", "Asia/Dubai")


def test_joining_notifies_the_therapist(api_client, invite, publisher):
    post_redemption(api_client)

    [event] = publisher.events
    assert event.name == "patient:updated"
    assert invite.patient.therapist_id in event.user_ids


def test_valid_code_is_accepted_after_19_failures(api_client, invite):
    post_unknown_codes(api_client, 19)

    assert post_redemption(api_client).status_code == 201


def test_valid_code_is_refused_after_20_failures(api_client, invite):
    post_unknown_codes(api_client, 20)

    response = post_redemption(api_client)

    assert (response.status_code, response.json()["code"]) == (429, "too_many_attempts")


def test_attempt_limit_ends_after_15_minutes(api_client, invite):
    post_unknown_codes(api_client, 20)

    with time_machine.travel(timezone.now() + timedelta(minutes=15)):
        response = post_redemption(api_client)

    assert response.status_code == 201
