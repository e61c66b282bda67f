from pathlib import Path

import pytest

from tests.openapi_file import OPENAPI_DOCUMENT
from tests.routes import get_operation, send_request
from tests.transactions import roll_back_changes


def read_matrix():
    """Return the cells of matrix.txt as `{route: {role: cell}}`."""
    lines = Path(__file__).with_name("matrix.txt").read_text().splitlines()
    header, *rows = [line.split() for line in lines if line and not line.startswith("#")]
    return {
        f"{method} {path}": dict(zip(header[2:], cells, strict=True))
        for method, path, *cells in rows
    }


MATRIX = read_matrix()


def request_cell(client, scenario, role, route):
    with roll_back_changes():
        response = send_request(client, scenario, role, route)
    has_patient_value = any(value in response.text for value in scenario.list_patient_values())
    has_owner_value = any(value in response.text for value in scenario.list_owner_values())
    flags = ("p" if has_patient_value else "") + ("o" if has_owner_value else "")
    return f"{response.status_code}{flags}"


def test_matrix_covers_every_operation():
    operations = {
        f"{method.upper()} {path}"
        for path, methods in OPENAPI_DOCUMENT["paths"].items()
        for method in methods
    }

    assert {get_operation(route) for route in MATRIX} == operations


@pytest.mark.parametrize("route", MATRIX)
def test_responses_match_matrix(api_client, scenario, route):
    row = {role: request_cell(api_client, scenario, role, route) for role in MATRIX[route]}

    assert row == MATRIX[route]
