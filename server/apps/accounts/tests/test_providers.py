import pytest

from apps.accounts.tests.factories import PatientUserFactory


@pytest.mark.parametrize("provider_id", ["PT-10234", "pt-١٠٢٣٤"])
def test_lookup_returns_name_and_specialty(therapist_client, provider_id):
    response = therapist_client.get(f"/providers/{provider_id}")

    assert response.json() == {"name": "Maya Collins", "specialty": "Sports physiotherapist"}


def test_unknown_provider_is_not_found(therapist_client):
    assert therapist_client.get("/providers/0000").status_code == 404


def test_lookup_is_unavailable_without_directory(therapist_client, settings):
    settings.PROVIDER_DIRECTORY = ""

    assert therapist_client.get("/me").json()["isProviderLookupAvailable"] is False


def test_patient_cannot_look_up_provider(create_client):
    assert create_client(PatientUserFactory()).get("/providers/PT-10234").status_code == 403
