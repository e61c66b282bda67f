"""Schemathesis against every operation. FUZZ_PROFILE=long selects the long run."""

import os

import pytest
import schemathesis
from django.core.handlers.wsgi import WSGIHandler
from django.core.signals import request_finished, request_started
from django.db import close_old_connections

from tests.openapi_file import OPENAPI_DOCUMENT
from tests.request_bodies import build_valid_body
from tests.transactions import roll_back_changes

PROFILES = {
    "short": {
        "generation": {"max-examples": 5, "deterministic": True},
        "phases": {"coverage": {"enabled": False}},
    },
    "long": {"generation": {"max-examples": 50}},
}
CHECKS = {
    "enabled": False,
    "not_a_server_error": {"enabled": True},
    "status_code_conformance": {"enabled": True},
    "content_type_conformance": {"enabled": True},
    "response_schema_conformance": {"enabled": True},
}
# The WSGI transport does not decompress responses.
NO_COMPRESSION = {"Accept-Encoding": "identity"}
# The Scenario record that `{id}` names, by the first segment of the path.
PATH_RECORDS = {
    "clinic": "owner",
    "exercises": "assigned_exercise",
    "patients": "patient",
    "programs": "program",
    "templates": "template",
}

config = schemathesis.Config.from_dict(
    {
        **PROFILES[os.environ.get("FUZZ_PROFILE", "short")],
        "checks": CHECKS,
        "suppress-health-check": ["all"],
    }
)
schema = schemathesis.openapi.from_dict(OPENAPI_DOCUMENT, config=config)


@pytest.fixture
def wsgi_application(db):
    """Like Django's test client, it keeps the connection of the test's transaction open."""
    request_started.disconnect(close_old_connections)
    request_finished.disconnect(close_old_connections)
    yield WSGIHandler()
    request_started.connect(close_old_connections)
    request_finished.connect(close_old_connections)


@pytest.fixture
def validate_case(wsgi_application, scenario):
    """Return a function that sends a case's variants as a clinic admin and as their patient."""
    scenario.owner.therapist_profile.is_clinic_admin = True
    scenario.owner.therapist_profile.save()
    role_headers = [scenario.build_headers(role) | NO_COMPRESSION for role in ("owner", "patient")]

    def validate(case):
        for variant in build_variants(case, scenario):
            for headers in role_headers:
                with roll_back_changes():
                    variant.call_and_validate(app=wsgi_application, headers=headers)

    return validate


def build_variants(case, scenario):
    """Return `case` with real ids, and a valid request for each one of its generated fields."""
    path_parameters = dict(case.path_parameters)
    if "id" in path_parameters:
        record = getattr(scenario, PATH_RECORDS[case.path.split("/")[1]])
        path_parameters["id"] = str(record.id)

    body = replace_exercise_ids(case.body, str(scenario.builtin_exercise.id))
    bodies = [body]
    if isinstance(body, dict) and (valid_body := build_valid_body(scenario, case.operation.label)):
        bodies += [valid_body | {name: value} for name, value in body.items()]
    return [
        case.operation.Case(
            path_parameters=path_parameters, query=case.query, body=body, media_type=case.media_type
        )
        for body in bodies
    ]


def replace_exercise_ids(value, exercise_id):
    if isinstance(value, list):
        return [replace_exercise_ids(element, exercise_id) for element in value]
    if isinstance(value, dict):
        return {
            name: exercise_id if name == "exerciseId" else replace_exercise_ids(child, exercise_id)
            for name, child in value.items()
        }
    return value


@schema.parametrize()
def test_response_is_no_server_error_and_matches_schema(case, validate_case):
    validate_case(case)
