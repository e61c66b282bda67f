import pytest

from apps.accounts.tests.factories import ClinicFactory, TherapistFactory


@pytest.fixture
def clinic(db):
    return ClinicFactory()


@pytest.fixture
def therapist(clinic):
    return TherapistFactory(profile__clinic=clinic)


@pytest.fixture
def clinic_admin(clinic):
    return TherapistFactory(profile__clinic=clinic, profile__is_clinic_admin=True)


@pytest.fixture
def list_names(therapist_client):
    """Return a function that lists the therapist's library with the given query parameters."""

    def request_names(**parameters):
        response = therapist_client.get("/exercises", parameters)
        return [exercise["nameEn"] for exercise in response.json()["results"]]

    return request_names
