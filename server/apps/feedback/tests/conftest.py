from datetime import UTC, datetime
from uuid import uuid4

import pytest

from apps.patients.tests.factories import JoinedPatientFactory
from apps.programs.tests.factories import create_active_program


@pytest.fixture
def patient(db):
    return JoinedPatientFactory(user__time_zone="Asia/Dubai")


@pytest.fixture
def therapist(patient):
    return patient.therapist


@pytest.fixture
def program(patient, time_machine):
    """Four daily items, assigned on Monday 4 January. The clock is left on Friday 8 January."""
    time_machine.move_to(datetime(2027, 1, 4, 6, tzinfo=UTC))
    active_program = create_active_program(patient=patient, item_count=4)
    time_machine.move_to(datetime(2027, 1, 8, 16, tzinfo=UTC), tick=False)
    return active_program


@pytest.fixture
def item_ids(program):
    return [str(item.id) for item in program.items.all()]


@pytest.fixture
def build_body(program, item_ids):
    def build(**overrides):
        return {
            "id": str(uuid4()),
            "programId": str(program.id),
            "programVersion": 1,
            "date": "2027-01-08",
            "completedItemIds": item_ids[:3],
            "pain": 2,
            "difficulty": 3,
            "submittedAt": "2027-01-08T18:00:00+04:00",
        } | overrides

    return build


@pytest.fixture
def post_feedback(patient_client, build_body):
    return lambda **overrides: patient_client.post("/feedback", build_body(**overrides))
