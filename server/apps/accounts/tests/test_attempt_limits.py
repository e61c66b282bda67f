from datetime import timedelta

import pytest
from django.utils import timezone

from apps.accounts.tests.factories import PASSWORD, PatientUserFactory
from apps.accounts.tests.helpers import post_sign_in, repeat_post

RESET_PATH = "/auth/password-reset/confirm"
RESET_BODY = {"email": "sam@example.com", "code": "AAAAAAAA", "password": "new-password-7"}


def fail_sign_ins(client, emails, **request_options):
    for email in emails:
        post_sign_in(client, email, "incorrect", **request_options)


def build_emails(count):
    return [f"unknown{index}@example.com" for index in range(count)]


@pytest.mark.parametrize(("failure_count", "expected_status"), [(9, 200), (10, 429)])
def test_sign_in_limit_per_account(api_client, therapist, failure_count, expected_status):
    fail_sign_ins(api_client, [therapist.email] * failure_count)

    assert post_sign_in(api_client, therapist.email).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(99, 200), (100, 429)])
def test_sign_in_limit_per_address(api_client, therapist, failure_count, expected_status):
    fail_sign_ins(api_client, build_emails(failure_count))

    assert post_sign_in(api_client, therapist.email).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(19, 400), (20, 429)])
def test_code_limit_per_address(api_client, failure_count, expected_status):
    repeat_post(api_client, RESET_PATH, RESET_BODY, count=failure_count)

    assert api_client.post(RESET_PATH, RESET_BODY).status_code == expected_status


def test_email_and_username_share_one_limit(api_client):
    PatientUserFactory(username="ABCD2345", email="sam@example.com")
    fail_sign_ins(api_client, ["sam@example.com"] * 10)

    response = api_client.post("/auth/signin", {"username": "ABCD2345", "password": PASSWORD})

    assert response.status_code == 429


def test_refusal_names_the_limit(api_client, therapist):
    fail_sign_ins(api_client, [therapist.email] * 10)

    error = post_sign_in(api_client, therapist.email).json()

    assert error["code"] == "too_many_attempts"
    assert error["message"].startswith("The limit is 10 attempts in 15 minutes.")


def test_limit_ends_after_15_minutes(api_client, therapist, time_machine):
    fail_sign_ins(api_client, [therapist.email] * 10)
    time_machine.move_to(timezone.now() + timedelta(minutes=15))

    assert post_sign_in(api_client, therapist.email).status_code == 200


def test_failures_from_another_address_do_not_lock_account(api_client, therapist):
    fail_sign_ins(api_client, [therapist.email] * 10, REMOTE_ADDR="203.0.113.7")

    assert post_sign_in(api_client, therapist.email).status_code == 200


def test_forwarded_header_is_ignored_without_trusted_proxy(api_client, therapist):
    fail_sign_ins(api_client, [therapist.email] * 10)

    response = post_sign_in(api_client, therapist.email, HTTP_X_FORWARDED_FOR="203.0.113.7")

    assert response.status_code == 429


@pytest.mark.parametrize(
    ("header", "expected_status"), [("203.0.113.8, 203.0.113.7", 429), ("203.0.113.8", 200)]
)
def test_only_address_appended_by_trusted_proxy_counts(
    api_client, therapist, settings, header, expected_status
):
    settings.REST_FRAMEWORK = {**settings.REST_FRAMEWORK, "NUM_PROXIES": 1}
    fail_sign_ins(api_client, [therapist.email] * 10, HTTP_X_FORWARDED_FOR="203.0.113.7")

    response = post_sign_in(api_client, therapist.email, HTTP_X_FORWARDED_FOR=header)

    assert response.status_code == expected_status
