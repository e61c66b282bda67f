from datetime import date

import pytest

from apps.accounts.email_codes import send_reset_code
from apps.accounts.tests.factories import PASSWORD
from apps.accounts.tokens import issue_tokens
from apps.patients.tests.factories import InviteFactory, JoinedPatientFactory
from apps.patients.tests.requests import CODE, NEW_PASSWORD, post_redemption

PREVIOUS_CODE = "WXYZ6789"


@pytest.fixture
def patient(db):
    """A patient who has joined, with a confirmed email and a pending recovery code."""
    joined_patient = JoinedPatientFactory(
        joined_on=date(2026, 6, 1),
        user__username=PREVIOUS_CODE,
        user__email="old@example.com",
        user__is_email_confirmed=True,
    )
    InviteFactory(patient=joined_patient, code=CODE)
    return joined_patient


def test_recovery_keeps_the_account_and_its_join_date(api_client, patient):
    user_id = patient.user_id

    response = post_redemption(api_client)

    patient.refresh_from_db()
    assert response.status_code == 201
    assert (patient.user_id, patient.joined_on) == (user_id, date(2026, 6, 1))


@pytest.mark.parametrize(
    ("username", "password", "status_code"),
    [(CODE, NEW_PASSWORD, 200), (CODE, PASSWORD, 401), (PREVIOUS_CODE, NEW_PASSWORD, 401)],
)
def test_recovery_replaces_the_credentials(api_client, patient, username, password, status_code):
    post_redemption(api_client)

    response = api_client.post("/auth/signin", {"username": username, "password": password})

    assert response.status_code == status_code


def test_credentials_work_until_the_recovery_code_is_redeemed(api_client, patient):
    response = api_client.post("/auth/signin", {"username": PREVIOUS_CODE, "password": PASSWORD})

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({}, (None, False)),
        ({"email": "new@example.com"}, ("new@example.com", False)),
        ({"email": "old@example.com"}, ("old@example.com", True)),
    ],
)
def test_recovery_replaces_or_clears_the_email(api_client, patient, fields, expected):
    post_redemption(api_client, **fields)

    patient.refresh_from_db()
    assert (patient.user.email, patient.user.is_email_confirmed) == expected


def test_recovery_revokes_refresh_tokens(api_client, patient):
    refresh_token = issue_tokens(patient.user)["refresh"]

    post_redemption(api_client)

    assert api_client.post("/auth/refresh", {"refresh": refresh_token}).status_code == 401


def test_recovery_returns_valid_tokens(api_client, patient):
    refresh_token = post_redemption(api_client).json()["refresh"]

    assert api_client.post("/auth/refresh", {"refresh": refresh_token}).status_code == 200


def test_recovery_revokes_reset_codes(api_client, patient):
    send_reset_code(patient.user)

    post_redemption(api_client, email="old@example.com")

    assert patient.user.email_codes.count() == 0


def test_recovery_closes_the_accounts_sockets(api_client, patient, publisher):
    post_redemption(api_client)

    assert publisher.disconnected_user_ids == [patient.user_id]
