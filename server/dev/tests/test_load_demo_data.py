from datetime import UTC, datetime
from io import StringIO

import pytest
from django.core.management import CommandError, call_command

from apps.accounts.models import User
from apps.exercises.library_sync import get_builtin_exercise_id
from apps.exercises.tests.factories import ExerciseFactory
from apps.patients.models import Patient

EXERCISE_IDS = [
    "band-external-rotation",
    "bird-dog",
    "cat-cow",
    "clamshell",
    "glute-bridge",
    "neck-side-bend",
    "seated-knee-extension",
    "sit-to-stand",
    "standing-hip-abduction",
    "straight-leg-raise",
    "wall-calf-stretch",
    "wrist-extension",
]


def load_demo_data():
    output = StringIO()
    call_command("load_demo_data", stdout=output)
    return output.getvalue()


@pytest.fixture
def library(db, time_machine):
    time_machine.move_to(datetime(2027, 1, 8, 6, tzinfo=UTC))
    return [ExerciseFactory(id=get_builtin_exercise_id(entry_id)) for entry_id in EXERCISE_IDS]


def test_empty_library_is_reported(db):
    with pytest.raises(CommandError, match="Run load_exercises first"):
        load_demo_data()


def test_second_run_adds_no_patients(library):
    load_demo_data()

    load_demo_data()

    assert Patient.objects.count() == 12


def test_printed_login_signs_in(library, api_client):
    output = load_demo_data()

    response = api_client.post(
        "/auth/signin", {"email": "noura@muruna.test", "password": "muruna-demo-2027"}
    )

    assert "noura@muruna.test" in output
    assert "muruna-demo-2027" in output
    assert response.status_code == 200


def test_admin_has_patients_in_every_state(library, create_client):
    load_demo_data()
    client = create_client(User.objects.get(email="maryam@muruna.test"))

    counts = client.get("/patient-summaries").json()["counts"]

    assert counts == {"all": 9, "toReview": 3, "invited": 1, "archived": 1}
