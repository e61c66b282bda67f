import pytest

from apps.patients.tests.factories import JoinedPatientFactory
from apps.programs.tests.factories import create_active_program, create_draft_program
from apps.programs.tests.requests import post_program


@pytest.fixture
def program_history(therapist, patient):
    create_active_program(patient=patient, title="Archived")
    create_active_program(patient=patient, title="Active")
    create_draft_program(patient=patient, title="Draft")
    create_active_program(patient__therapist=therapist, title="Another patient's")
    create_active_program(title="Another therapist's")


def get_titles(client, **query):
    return [program["title"] for program in client.get("/programs", query).json()["results"]]


@pytest.mark.usefixtures("program_history")
def test_therapist_lists_their_own_programs_latest_first(therapist_client):
    assert get_titles(therapist_client) == ["Another patient's", "Draft", "Active", "Archived"]


@pytest.mark.usefixtures("program_history")
def test_list_is_filtered_by_patient_and_status(therapist_client, patient):
    assert get_titles(therapist_client, patient=patient.id, status="active") == ["Active"]


@pytest.mark.usefixtures("program_history")
def test_patient_lists_only_programs_assigned_to_them(patient_client):
    assert get_titles(patient_client) == ["Active", "Archived"]


def test_malformed_filter_is_a_field_error(therapist_client):
    response = therapist_client.get("/programs", {"patient": "7", "status": "paused"})

    assert response.json()["fields"] == {"patient": ["invalid"], "status": ["invalid_choice"]}


@pytest.mark.parametrize("suffix", ["", "/revisions"])
def test_draft_is_invisible_to_the_patient(patient, patient_client, suffix):
    draft = create_draft_program(patient=patient)

    assert patient_client.get(f"/programs/{draft.id}{suffix}").status_code == 404


@pytest.mark.parametrize("suffix", ["", "/revisions"])
def test_patient_cannot_read_another_patients_program(therapist, patient_client, suffix):
    program = create_active_program(patient__therapist=therapist)

    assert patient_client.get(f"/programs/{program.id}{suffix}").status_code == 404


@pytest.mark.parametrize(
    ("method", "suffix"),
    [("get", ""), ("put", ""), ("delete", ""), ("post", "/assign"), ("get", "/revisions")],
)
def test_therapist_cannot_reach_another_therapists_program(therapist_client, method, suffix):
    program = create_active_program()

    assert therapist_client.generic(method, f"/programs/{program.id}{suffix}").status_code == 404


@pytest.mark.parametrize(("method", "suffix"), [("put", ""), ("delete", ""), ("post", "/assign")])
def test_patient_cannot_change_their_program(patient, patient_client, method, suffix):
    program = create_active_program(patient=patient)

    assert patient_client.generic(method, f"/programs/{program.id}{suffix}").status_code == 403


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("post", "/programs"),
        ("get", "/recent-dosages"),
        ("get", "/templates"),
        ("post", "/templates"),
    ],
)
def test_patient_cannot_use_prescribing_routes(patient_client, method, path):
    assert patient_client.generic(method, path).status_code == 403


def test_another_therapists_patient_in_the_body_is_a_field_error(therapist_client):
    response = post_program(therapist_client, JoinedPatientFactory())

    assert response.json()["fields"] == {"patientId": ["does_not_exist"]}


def test_id_of_another_patients_draft_is_rejected(therapist_client, patient):
    other_draft = create_draft_program(title="Untouched")

    response = post_program(therapist_client, patient, id=other_draft.id)

    other_draft.refresh_from_db()
    assert response.json()["fields"] == {"id": ["unique"]}
    assert other_draft.title == "Untouched"
