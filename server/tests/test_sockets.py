from datetime import timedelta
from uuid import uuid4

import pytest
from rest_framework_simplejwt.tokens import AccessToken

from apps.accounts.tests.factories import PASSWORD
from apps.accounts.tests.helpers import build_auth_header
from apps.accounts.tokens import issue_tokens
from apps.patients.tests.factories import JoinedPatientFactory
from tests.socket_client import SERVER_DISCONNECT


def build_auth(user):
    return {"token": issue_tokens(user)["access"]}


def send_message(http_client, patient, body):
    http_client.post(
        f"/patients/{patient.id}/messages",
        json={"id": str(uuid4()), "body": body},
        headers=build_auth_header(issue_tokens(patient.therapist)),
    ).raise_for_status()


def test_valid_token_connects(connect_socket, therapist):
    assert connect_socket(build_auth(therapist)).handshake_result == ("connect", None)


@pytest.mark.parametrize("auth", [None, {"token": 7}, {"token": "invalid"}])
def test_invalid_token_is_refused(connect_socket, auth):
    assert connect_socket(auth).handshake_result == ("connect_error", {"message": "token_invalid"})


def test_archived_patient_is_refused(connect_socket):
    socket = connect_socket(build_auth(JoinedPatientFactory(status="archived").user))

    assert socket.handshake_result == ("connect_error", {"message": "access_ended"})


def test_socket_receives_only_own_events(connect_socket, http_client):
    patient = JoinedPatientFactory()
    socket = connect_socket(build_auth(patient.user))

    send_message(http_client, JoinedPatientFactory(), "For another patient")
    send_message(http_client, patient, "Hello")

    name, payload = socket.receive_event()
    assert (name, payload["patientId"]) == ("message:new", str(patient.id))


def test_socket_is_disconnected_at_token_expiry(connect_socket, therapist):
    token = AccessToken(issue_tokens(therapist)["access"])
    token.set_exp(lifetime=timedelta(seconds=4))

    socket = connect_socket({"token": str(token)})

    assert socket.receive_event() == SERVER_DISCONNECT


def test_sign_out_disconnects_own_socket(connect_socket, http_client, therapist):
    tokens = issue_tokens(therapist)
    socket = connect_socket({"token": tokens["access"]})

    http_client.post("/auth/signout", json=tokens)

    assert socket.receive_event() == SERVER_DISCONNECT


def test_sign_out_keeps_socket_of_other_device(connect_socket, http_client):
    patient = JoinedPatientFactory()
    socket = connect_socket(build_auth(patient.user))

    http_client.post("/auth/signout", json=issue_tokens(patient.user))
    send_message(http_client, patient, "Hello")

    assert socket.receive_event()[0] == "message:new"


def test_password_change_disconnects_sockets(connect_socket, http_client):
    credentials = {"email": "sam@example.com", "password": PASSWORD}
    tokens = http_client.post("/auth/signup", json=credentials).json()
    socket = connect_socket({"token": tokens["access"]})

    http_client.post(
        "/me/password",
        json={"currentPassword": PASSWORD, "newPassword": "flexible-hip-77"},
        headers=build_auth_header(tokens),
    )

    assert socket.receive_event() == SERVER_DISCONNECT


def test_socket_is_disconnected_after_redis_restart(connect_socket, redis_process, therapist):
    socket = connect_socket(build_auth(therapist))

    redis_process.stop()
    redis_process.start()

    assert socket.receive_event() == SERVER_DISCONNECT


def test_events_resume_after_redis_restart(connect_socket, http_client, redis_process):
    patient = JoinedPatientFactory()
    previous_socket = connect_socket(build_auth(patient.user))
    redis_process.stop()
    redis_process.start()
    previous_socket.receive_event()
    socket = connect_socket(build_auth(patient.user))

    send_message(http_client, patient, "Hello")

    assert socket.receive_event()[0] == "message:new"
