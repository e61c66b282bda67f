import pytest

from apps.patients.tests.factories import JoinedPatientFactory


@pytest.fixture
def patient(therapist):
    return JoinedPatientFactory(therapist=therapist)


@pytest.fixture
def patient_client(create_client, patient):
    return create_client(patient.user)
