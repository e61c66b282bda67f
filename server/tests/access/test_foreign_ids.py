"""Valid requests in which one id is replaced by that of another clinic's record."""

import pytest

from apps.programs.tests.requests import build_item
from tests.routes import send_request
from tests.scenario import Scenario


@pytest.fixture
def foreign(db):
    return Scenario()


@pytest.fixture
def send(api_client, scenario):
    return lambda role, route, **fields: send_request(api_client, scenario, role, route, **fields)


@pytest.mark.parametrize(
    ("role", "route", "record"),
    [
        ("owner", "POST /patients", "patient"),
        ("owner", "POST /exercises", "private_exercise"),
        ("owner", "POST /exercises", "builtin_exercise"),
        ("owner", "POST /programs", "draft"),
        ("owner", "POST /templates", "template"),
        ("patient", "POST /feedback", "feedback"),
        ("patient", "POST /patients/{patient}/messages", "message"),
    ],
)
def test_client_id_cannot_replace_foreign_record(send, foreign, role, route, record):
    response = send(role, route, id=getattr(foreign, record).id)

    assert response.json()["fields"] == {"id": ["unique"]}


@pytest.mark.parametrize(
    ("role", "route", "field", "record"),
    [
        ("owner", "POST /programs", "patientId", "patient"),
        ("patient", "POST /feedback", "programId", "program"),
        ("owner", "POST /patients/{patient}/messages", "attachmentKey", "private_image"),
        ("patient", "POST /patients/{patient}/messages", "attachmentKey", "attachment"),
        ("patient", "POST /patients/{patient}/messages/read", "lastMessageId", "message"),
    ],
)
def test_reference_to_foreign_record_is_refused(send, foreign, role, route, field, record):
    response = send(role, route, **{field: getattr(foreign, record).id})

    assert response.json()["fields"] == {field: ["does_not_exist"]}


@pytest.mark.parametrize("route", ["POST /programs", "PUT /programs/{program}", "POST /templates"])
def test_item_with_foreign_exercise_is_refused(send, foreign, route):
    response = send("owner", route, items=[build_item(foreign.shared_exercise)])

    assert response.json()["fields"] == {"items.0.exerciseId": ["does_not_exist"]}


@pytest.mark.parametrize("route", ["POST /exercises", "PATCH /exercises/{private_exercise}"])
def test_exercise_with_foreign_media_is_refused(send, foreign, route):
    response = send("owner", route, mediaKeys=[foreign.private_image.id])

    assert response.json()["fields"] == {"mediaKeys": ["does_not_exist"]}


def test_item_id_of_foreign_program_is_refused(send, foreign):
    items = [build_item(id=foreign.program_item.id)]

    response = send("owner", "PUT /programs/{program}", items=items)

    assert response.json()["fields"] == {"items": ["does_not_exist"]}


def test_program_cannot_move_to_foreign_patient(send, foreign):
    response = send("owner", "PUT /programs/{program}", patientId=foreign.patient.id)

    assert response.json()["fields"] == {"patientId": ["immutable"]}


def test_foreign_item_is_not_counted_as_completed(send, foreign):
    response = send("patient", "POST /feedback", completedItemIds=[foreign.program_item.id])

    assert response.json()["completedItemIds"] == []


def test_foreign_feedback_is_not_marked_as_reviewed(send, foreign):
    send("owner", "POST /patients/{patient}/feedback/review", feedbackIds=[foreign.feedback.id])

    foreign.feedback.refresh_from_db()
    assert foreign.feedback.reviewed_at is None


def test_filter_by_foreign_patient_finds_no_program(send, foreign):
    assert send("owner", "GET /programs", patient=foreign.patient.id).json()["results"] == []
