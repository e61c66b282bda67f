"""Who receives each event over a real socket. test_sockets.py covers the refused handshakes."""

import pytest

from apps.accounts.tokens import issue_tokens
from tests.openapi_file import OPENAPI_DOCUMENT
from tests.request_bodies import build_valid_body
from tests.routes import build_path, get_operation
from tests.socket_client import SERVER_DISCONNECT

CONNECTED_ROLES = ["owner", "other_therapist", "clinic_admin", "patient", "other_patient"]

EVENT_MATRIX = [
    ("program:updated", "owner", "PUT /programs/{program}", ["owner", "patient"]),
    ("program:updated", "owner", "POST /programs", ["owner"]),
    ("program:updated", "owner", "PATCH /exercises/{assigned_exercise}", ["owner", "patient"]),
    ("message:new", "patient", "POST /patients/{patient}/messages", ["owner", "patient"]),
    ("message:read", "owner", "POST /patients/{patient}/messages/read", ["owner", "patient"]),
    ("feedback:submitted", "patient", "POST /feedback", ["owner", "patient"]),
    ("patient:updated", "owner", "PATCH /patients/{patient}", ["owner", "patient"]),
]


@pytest.fixture
def list_recipients(connect_socket, http_client, scenario):
    """Connect each role, and return a function that lists the roles that received an event."""
    tokens = {role: issue_tokens(scenario.get_user(role)) for role in CONNECTED_ROLES}
    sockets = {role: connect_socket({"token": tokens[role]["access"]}) for role in CONNECTED_ROLES}

    def receive_event_names(role):
        # The disconnect of a sign-out arrives after every earlier event.
        http_client.post("/auth/signout", json=tokens[role]).raise_for_status()
        return [name for name, _ in iter(sockets[role].receive_event, SERVER_DISCONNECT)]

    return lambda event: [role for role in CONNECTED_ROLES if event in receive_event_names(role)]


def test_matrix_covers_every_event():
    assert {event for event, *_ in EVENT_MATRIX} == set(OPENAPI_DOCUMENT["x-events"])


@pytest.mark.parametrize(("event", "sender", "route", "expected_recipients"), EVENT_MATRIX)
def test_recipients_match_matrix(
    http_client, scenario, list_recipients, event, sender, route, expected_recipients
):
    method, template = route.split()

    http_client.request(
        method,
        build_path(scenario, template),
        json=build_valid_body(scenario, get_operation(route)),
        headers=scenario.build_headers(sender),
    ).raise_for_status()

    assert list_recipients(event) == expected_recipients
