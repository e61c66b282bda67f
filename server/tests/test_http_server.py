from collections import Counter
from concurrent.futures import ThreadPoolExecutor

import pytest
from django.db import connection

from apps.accounts.tests.factories import PASSWORD
from apps.accounts.tests.helpers import build_auth_header
from apps.accounts.tokens import issue_tokens
from apps.common.tasks import send_due_emails
from tests.processes import create_api_process, wait_until

CREDENTIALS = {"email": "sam@example.com", "password": PASSWORD}
JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.fixture
def redis_outage(redis_process):
    redis_process.stop()
    yield
    redis_process.start()


@pytest.fixture
def second_api_process(api_environment, tmp_path):
    with create_api_process(tmp_path, api_environment) as process:
        yield process


@pytest.fixture
def failing_patient_insert(transactional_db):
    """Make PostgreSQL refuse each new patient, with an error that quotes the row."""
    with connection.cursor() as cursor:
        cursor.execute("ALTER TABLE patients_patient ADD CONSTRAINT refusal CHECK (false)")
        yield
        cursor.execute("ALTER TABLE patients_patient DROP CONSTRAINT refusal")


def terminate_server_connections():
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "
            "WHERE datname = current_database() AND pid <> pg_backend_pid()"
        )
    connection.pool.check()


@pytest.mark.parametrize(("byte_count", "expected_status"), [(1_048_576, 204), (1_048_577, 413)])
def test_json_body_limit(http_client, byte_count, expected_status):
    body = b'{"refresh": "token"}'.ljust(byte_count)

    response = http_client.post("/auth/signout", content=body, headers=JSON_HEADERS)

    assert response.status_code == expected_status


def test_oversized_chunked_body_gets_error_that_names_limit(http_client):
    chunks = iter([b" " * 600_000, b" " * 600_000])

    response = http_client.post("/auth/signout", content=chunks, headers=JSON_HEADERS)

    assert response.json() == {
        "code": "body_too_large",
        "message": "The request body exceeds the limit of 1 MB.",
    }


def test_attempt_limit_holds_across_workers_with_forged_addresses(
    http_client, api_process, second_api_process
):
    addresses = [api_process.address, second_api_process.address]

    def get_sign_in_status(index):
        url = f"http://{addresses[index % 2]}/auth/signin"
        headers = {"X-Forwarded-For": f"203.0.113.{index}"}
        return http_client.post(url, json=CREDENTIALS, headers=headers).status_code

    with ThreadPoolExecutor(max_workers=8) as executor:
        status_counts = Counter(executor.map(get_sign_in_status, range(14)))

    assert status_counts == {401: 10, 429: 4}


def test_access_log_omits_query_string(http_client, api_process):
    http_client.get("/patient-summaries?q=Samira")

    wait_until(lambda: "GET /patient-summaries" in api_process.log_path.read_text())
    assert "Samira" not in api_process.log_path.read_text()


def test_server_error_is_logged_without_patient_content(
    http_client, api_process, therapist, failing_patient_insert
):
    body = {"name": "Samira", "dob": "1985-03-14"}

    http_client.post("/patients", json=body, headers=build_auth_header(issue_tokens(therapist)))

    log = api_process.log_path.read_text()
    assert ("IntegrityError caused by CheckViolation" in log, "Samira" in log) == (True, False)


def test_terminated_database_connections_fail_only_one_request(http_client):
    http_client.get("/health")
    terminate_server_connections()

    first_response = http_client.get("/health")
    second_response = http_client.get("/health")

    assert (first_response.status_code, second_response.status_code) == (503, 200)


def test_failed_publish_does_not_fail_request(http_client, redis_outage, therapist):
    assert http_client.post("/auth/signout", json=issue_tokens(therapist)).status_code == 204


def test_email_queued_during_redis_outage_is_sent_later(http_client, redis_outage, mailoutbox):
    http_client.post("/auth/signup", json=CREDENTIALS).raise_for_status()

    send_due_emails()

    assert mailoutbox[0].to == ["sam@example.com"]
