from apps.accounts.tests.factories import ClinicFactory
from apps.exercises.tests.factories import CustomExerciseFactory, ExerciseFactory
from apps.programs.tests.factories import ProgramItemFactory


def test_shared_exercise_joins_a_colleagues_library(create_client, clinic_admin, list_names):
    exercise = CustomExerciseFactory(owner=clinic_admin, name_en="Jar twist")

    create_client(clinic_admin).put(f"/exercises/{exercise.id}/share")

    assert list_names() == ["Jar twist"]


def test_unshared_exercise_leaves_a_colleagues_library(
    create_client, clinic, clinic_admin, list_names
):
    exercise = CustomExerciseFactory(owner=clinic_admin, clinic=clinic)

    create_client(clinic_admin).delete(f"/exercises/{exercise.id}/share")

    assert list_names() == []


def test_exercise_of_another_clinic_is_not_listed(list_names):
    CustomExerciseFactory(clinic=ClinicFactory())

    assert list_names() == []


def test_only_an_admin_shares(therapist, therapist_client):
    exercise = CustomExerciseFactory(owner=therapist)

    assert therapist_client.put(f"/exercises/{exercise.id}/share").status_code == 403


def test_only_an_admin_creates_a_shared_exercise(therapist_client):
    body = {"nameEn": "Jar twist", "bodyRegion": "elbow", "clinicShared": True}

    assert therapist_client.post("/exercises", body).status_code == 403


def test_builtin_exercise_cannot_be_shared(create_client, clinic_admin):
    response = create_client(clinic_admin).put(f"/exercises/{ExerciseFactory().id}/share")

    assert response.status_code == 403


def test_admin_cannot_share_an_exercise_that_is_readable_only_in_a_program(
    create_client, clinic_admin
):
    exercise = CustomExerciseFactory()
    ProgramItemFactory(exercise=exercise, program__patient__therapist=clinic_admin)

    response = create_client(clinic_admin).put(f"/exercises/{exercise.id}/share")

    assert response.status_code == 404


def test_admin_cannot_unshare_an_exercise_of_their_former_clinic(create_client, clinic_admin):
    exercise = CustomExerciseFactory(clinic=ClinicFactory())
    ProgramItemFactory(exercise=exercise, program__patient__therapist=clinic_admin)

    response = create_client(clinic_admin).delete(f"/exercises/{exercise.id}/share")

    assert response.status_code == 403
