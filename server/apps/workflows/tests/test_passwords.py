from datetime import timedelta

import pytest
from django.utils import timezone

from apps.accounts.tests.factories import PASSWORD, PatientUserFactory
from apps.accounts.tests.helpers import extract_code, get_me, post_sign_in, repeat_post
from apps.accounts.tokens import issue_tokens

NEW_PASSWORD = "flexible-hip-77"
REQUEST_PATH = "/auth/password-reset"
CONFIRM_PATH = "/auth/password-reset/confirm"
CHANGE_BODY = {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD}
INCORRECT_CHANGE_BODY = {**CHANGE_BODY, "currentPassword": "incorrect"}


@pytest.fixture
def reset_body(api_client, therapist, mailoutbox):
    api_client.post(REQUEST_PATH, {"email": therapist.email})
    return {"email": therapist.email, "code": extract_code(mailoutbox[0]), "password": NEW_PASSWORD}


def test_change_sets_password(api_client, therapist, therapist_client):
    therapist_client.post("/me/password", CHANGE_BODY)

    assert post_sign_in(api_client, therapist.email, NEW_PASSWORD).status_code == 200


def test_change_returns_valid_tokens(api_client, therapist_client):
    tokens = therapist_client.post("/me/password", CHANGE_BODY).json()

    assert get_me(api_client, tokens).status_code == 200


def test_change_revokes_other_sessions(api_client, therapist, therapist_client):
    other_tokens = issue_tokens(therapist)

    therapist_client.post("/me/password", CHANGE_BODY)

    assert get_me(api_client, other_tokens).status_code == 401


def test_change_requires_current_password(therapist_client):
    response = therapist_client.post("/me/password", INCORRECT_CHANGE_BODY)

    assert (response.status_code, response.json()["code"]) == (400, "password_incorrect")


def test_current_password_attempts_are_limited(therapist_client):
    repeat_post(therapist_client, "/me/password", INCORRECT_CHANGE_BODY, count=10)

    assert therapist_client.post("/me/password", CHANGE_BODY).status_code == 429


def test_change_revokes_reset_code(api_client, therapist_client, reset_body):
    therapist_client.post("/me/password", CHANGE_BODY)

    assert api_client.post(CONFIRM_PATH, reset_body).json()["code"] == "code_invalid"


def test_reset_sets_password(api_client, therapist, reset_body):
    api_client.post(CONFIRM_PATH, reset_body)

    assert post_sign_in(api_client, therapist.email, NEW_PASSWORD).status_code == 200


def test_reset_confirms_email(api_client, reset_body):
    tokens = api_client.post(CONFIRM_PATH, reset_body).json()

    assert get_me(api_client, tokens).json()["isEmailConfirmed"] is True


def test_reset_revokes_sessions(api_client, therapist_client, reset_body):
    api_client.post(CONFIRM_PATH, reset_body)

    assert therapist_client.get("/me").status_code == 401


def test_reset_code_is_single_use(api_client, reset_body):
    api_client.post(CONFIRM_PATH, reset_body)

    assert api_client.post(CONFIRM_PATH, reset_body).json()["code"] == "code_invalid"


def test_reset_code_expires_after_30_minutes(api_client, reset_body, time_machine):
    time_machine.move_to(timezone.now() + timedelta(minutes=30))

    assert api_client.post(CONFIRM_PATH, reset_body).json()["code"] == "code_invalid"


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_reset_code_allows_five_attempts(api_client, reset_body, failure_count, expected_status):
    repeat_post(api_client, CONFIRM_PATH, {**reset_body, "code": "00000000"}, count=failure_count)

    assert api_client.post(CONFIRM_PATH, reset_body).status_code == expected_status


def test_field_error_does_not_consume_reset_code(api_client, reset_body):
    api_client.post(CONFIRM_PATH, {**reset_body, "password": "short"})

    assert api_client.post(CONFIRM_PATH, reset_body).status_code == 200


def test_reset_code_of_previous_address_is_refused(api_client, therapist_client, reset_body):
    therapist_client.put("/me/email", {"email": "new@example.com", "password": PASSWORD})

    response = api_client.post(CONFIRM_PATH, {**reset_body, "email": "new@example.com"})

    assert response.json()["code"] == "code_invalid"


def test_reset_request_does_not_reveal_unknown_email(api_client):
    assert api_client.post(REQUEST_PATH, {"email": "unknown@example.com"}).status_code == 204


@pytest.mark.parametrize(("is_confirmed", "expected_email_count"), [(True, 1), (False, 0)])
def test_patient_reset_requires_confirmed_email(
    api_client, mailoutbox, is_confirmed, expected_email_count
):
    PatientUserFactory(email="sam@example.com", is_email_confirmed=is_confirmed)

    api_client.post(REQUEST_PATH, {"email": "sam@example.com"})

    assert len(mailoutbox) == expected_email_count


def test_reset_emails_are_limited(api_client, therapist, mailoutbox):
    repeat_post(api_client, REQUEST_PATH, {"email": therapist.email}, count=6)

    assert len(mailoutbox) == 5
