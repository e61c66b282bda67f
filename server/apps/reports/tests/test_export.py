import pytest

from apps.exercises.models import FavoriteExercise
from apps.exercises.tests.factories import CustomExerciseFactory
from apps.feedback.tests.factories import DailyFeedbackFactory
from apps.messaging.tests.factories import MessageFactory
from apps.patients.tests.factories import InviteFactory, JoinedPatientFactory
from apps.programs.tests.factories import (
    TemplateItemFactory,
    create_active_program,
    create_draft_program,
)
from apps.workflows.archiving.services import archive_patient


def create_patient_record(name, **patient_fields):
    patient = JoinedPatientFactory(name=name, **patient_fields)
    program = create_active_program(patient=patient, title=name)
    DailyFeedbackFactory(program=program, comment=name)
    MessageFactory(thread_patient=patient, body=name)
    return patient


def list_values(client, section, field):
    return [row[field] for row in client.get("/me/export").json()[section]]


PATIENT_SECTIONS = [
    ("patients", "name"),
    ("programs", "title"),
    ("feedback", "comment"),
    ("messages", "body"),
]


@pytest.fixture
def patient(therapist):
    return create_patient_record("Sam", therapist=therapist)


@pytest.fixture
def patient_client(create_client, patient):
    return create_client(patient.user)


@pytest.mark.parametrize(("section", "field"), PATIENT_SECTIONS)
def test_patient_exports_only_their_own_record(patient_client, therapist, section, field):
    create_patient_record("Omar", therapist=therapist)

    assert list_values(patient_client, section, field) == ["Sam"]


@pytest.mark.parametrize(("section", "field"), PATIENT_SECTIONS)
def test_therapist_exports_only_their_own_patients(therapist_client, patient, section, field):
    create_patient_record("Omar")

    assert list_values(therapist_client, section, field) == ["Sam"]


def test_archived_patient_can_export(patient_client, patient):
    archive_patient(patient=patient)

    assert list_values(patient_client, "feedback", "comment") == ["Sam"]


def test_patient_export_has_no_draft(patient_client, patient):
    create_draft_program(patient=patient, title="Draft")

    assert list_values(patient_client, "programs", "title") == ["Sam"]


def test_program_includes_its_revisions(patient_client):
    [revisions] = list_values(patient_client, "programs", "revisions")

    assert revisions[0]["version"] == 1


def test_export_includes_the_profile(therapist_client):
    account = therapist_client.get("/me/export").json()["account"]

    assert account["profile"]["profession"] == "Physiotherapist"


def test_export_includes_only_own_custom_exercises(therapist_client, therapist):
    CustomExerciseFactory(owner=therapist, name_en="Mine")
    CustomExerciseFactory(name_en="Theirs")

    assert list_values(therapist_client, "customExercises", "nameEn") == ["Mine"]


def test_export_includes_only_own_templates(therapist_client, therapist):
    TemplateItemFactory(template__owner=therapist, template__title="Mine")
    TemplateItemFactory(template__title="Theirs")

    assert list_values(therapist_client, "templates", "title") == ["Mine"]


def test_export_includes_favorites(therapist_client, therapist):
    exercise = CustomExerciseFactory(owner=therapist)
    FavoriteExercise.objects.create(therapist=therapist, exercise=exercise)

    assert therapist_client.get("/me/export").json()["favoriteExerciseIds"] == [str(exercise.id)]


def test_export_has_no_password_hash(therapist_client, therapist):
    assert therapist.password not in therapist_client.get("/me/export").text


def test_export_has_no_pending_invite_code(therapist_client, patient):
    InviteFactory(patient=patient, code="7K3M9QXA")

    assert "7K3M9QXA" not in therapist_client.get("/me/export").text
