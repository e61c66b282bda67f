from datetime import UTC, datetime

import pytest

from apps.patients.tests.factories import JoinedPatientFactory


@pytest.fixture
def frozen_clock(time_machine):
    time_machine.move_to(datetime(2027, 1, 8, 9, tzinfo=UTC), tick=False)
    return time_machine


@pytest.fixture
def patient(therapist):
    return JoinedPatientFactory(therapist=therapist)


@pytest.fixture
def patient_client(create_client, patient):
    return create_client(patient.user)


@pytest.fixture
def thread_url(patient):
    return f"/patients/{patient.id}/messages"
