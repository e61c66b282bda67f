import pytest

from apps.accounts.tests.factories import ClinicFactory, TherapistFactory
from apps.exercises.models import Exercise
from apps.exercises.tests.factories import CustomExerciseFactory, ExerciseFactory
from apps.media.tests.factories import MediaFileFactory
from apps.patients.tests.factories import JoinedPatientFactory
from apps.programs.services import assign_program
from apps.programs.tests.factories import ProgramItemFactory, TemplateItemFactory


@pytest.fixture
def exercise(therapist):
    return CustomExerciseFactory(owner=therapist, name_en="Jar twist", name_ar="فتح البرطمان")


@pytest.fixture
def path(exercise):
    return f"/exercises/{exercise.id}"


def assign_exercise(exercise, patient):
    assign_program(program=ProgramItemFactory(exercise=exercise, program__patient=patient).program)


def test_patient_reads_an_assigned_exercise(create_client, exercise, path, patient):
    assign_exercise(exercise, patient)

    assert create_client(patient.user).get(path).json()["nameEn"] == "Jar twist"


def test_patient_cannot_read_an_exercise_of_a_draft(create_client, exercise, path, patient):
    ProgramItemFactory(exercise=exercise, program__patient=patient)

    assert create_client(patient.user).get(path).status_code == 404


def test_patient_cannot_read_a_builtin_exercise_of_another_patient(create_client, patient):
    exercise = ExerciseFactory()
    assign_exercise(exercise, JoinedPatientFactory())

    assert create_client(patient.user).get(f"/exercises/{exercise.id}").status_code == 404


@pytest.mark.parametrize("method", ["GET", "PATCH", "DELETE"])
def test_private_exercise_is_not_found_for_another_therapist(create_client, path, method):
    assert create_client(TherapistFactory()).generic(method, path).status_code == 404


def test_unshared_exercise_stays_readable_in_a_program(create_client, exercise, path):
    colleague = ProgramItemFactory(exercise=exercise).program.therapist

    assert create_client(colleague).get(path).status_code == 200


def test_unshared_exercise_stays_readable_in_a_shared_template(create_client, exercise, path):
    clinic = ClinicFactory()
    TemplateItemFactory(exercise=exercise, template__clinic=clinic)

    assert create_client(TherapistFactory(profile__clinic=clinic)).get(path).status_code == 200


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_only_the_owner_changes_an_exercise(therapist_client, method):
    assert therapist_client.generic(method, f"/exercises/{ExerciseFactory().id}").status_code == 403


def test_edit_keeps_omitted_fields(therapist_client, path):
    edited = therapist_client.patch(path, {"nameEn": "Lid turn"}).json()

    assert (edited["nameEn"], edited["nameAr"]) == ("Lid turn", "فتح البرطمان")


def test_edited_name_is_searchable(therapist_client, path):
    therapist_client.patch(path, {"nameEn": "Lid turn"})

    assert therapist_client.get("/exercises?q=lid").json()["results"][0]["nameEn"] == "Lid turn"


def test_video_is_removed(therapist_client, therapist):
    video = MediaFileFactory(owner=therapist, kind="video")
    exercise = CustomExerciseFactory(owner=therapist, media_keys=[video.id], media_type="video")

    response = therapist_client.patch(f"/exercises/{exercise.id}", {"mediaKeys": []})

    assert response.json()["videoUrl"] is None


def test_edit_notifies_both_sides_of_an_active_program(
    therapist_client, exercise, path, patient, publisher
):
    assign_exercise(exercise, patient)

    therapist_client.patch(path, {"nameEn": "Lid turn"})

    [event] = publisher.events
    assert event.name == "program:updated"
    assert event.user_ids == {patient.user_id, patient.therapist_id}


def test_usage_counts_active_programs_of_all_therapists(therapist_client, exercise, path, patient):
    assign_exercise(exercise, patient)
    assign_exercise(exercise, JoinedPatientFactory())
    ProgramItemFactory(exercise=exercise, program__patient=patient)

    assert therapist_client.get(f"{path}/usage").json() == {"activeProgramCount": 2}


def test_usage_of_a_builtin_exercise_counts_only_own_programs(therapist_client):
    exercise = ExerciseFactory()
    assign_exercise(exercise, JoinedPatientFactory())

    response = therapist_client.get(f"/exercises/{exercise.id}/usage")

    assert response.json() == {"activeProgramCount": 0}


def test_unused_exercise_is_deleted(therapist_client, path):
    therapist_client.delete(path)

    assert Exercise.objects.count() == 0


@pytest.mark.parametrize("item_factory", [ProgramItemFactory, TemplateItemFactory])
def test_exercise_in_use_is_hidden(therapist_client, exercise, path, item_factory):
    item_factory(exercise=exercise)

    therapist_client.delete(path)

    assert Exercise.objects.get().is_hidden


def test_deleted_exercise_stays_readable_for_its_patient(
    therapist_client, create_client, exercise, path, patient
):
    assign_exercise(exercise, patient)

    therapist_client.delete(path)

    assert create_client(patient.user).get(path).status_code == 200
