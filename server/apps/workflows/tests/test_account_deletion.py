import pytest
from django.apps import apps

from apps.accounts.email_codes import send_reset_code
from apps.accounts.models import Attempt
from apps.accounts.tests.factories import ClinicFactory, TherapistFactory
from apps.exercises.models import Exercise, FavoriteExercise
from apps.exercises.tests.factories import CustomExerciseFactory, ExerciseFactory
from apps.feedback.tests.factories import DailyFeedbackFactory
from apps.media.services import create_media_file
from apps.media.tests.samples import build_image_upload
from apps.messaging.tests.factories import MessageFactory
from apps.patients.invites import create_invite
from apps.patients.tests.factories import (
    ArchivedPatientFactory,
    JoinedPatientFactory,
    PatientFactory,
)
from apps.programs.services import assign_program
from apps.programs.tests.factories import ProgramItemFactory, TemplateItemFactory
from apps.programs.tests.requests import build_item, post_program, put_program


def get_all_rows():
    return {
        (model._meta.label, row.pk) for model in apps.get_models() for row in model.objects.all()
    }


def get_all_files(media_root):
    return {path for path in media_root.rglob("*") if path.is_file()}


def upload_image(owner):
    return create_media_file(owner=owner, upload=build_image_upload())


def create_exercise_with_image(owner, **fields):
    return CustomExerciseFactory(owner=owner, media_keys=[upload_image(owner).id], **fields)


def create_patient_record(therapist, exercise):
    """Create a patient with an unsent invite email, programs, feedback, messages and uploads."""
    patient = JoinedPatientFactory(therapist=therapist, email="family@example.com")
    create_invite(patient)
    item, _ = ProgramItemFactory.create_batch(2, program__patient=patient, exercise=exercise)
    DailyFeedbackFactory(program=assign_program(program=item.program))
    MessageFactory(thread_patient=patient, attachment=upload_image(patient.user))
    MessageFactory(thread_patient=patient, from_therapist=True, attachment=upload_image(therapist))
    upload_image(patient.user)
    return patient


@pytest.fixture
def clinic(db):
    return ClinicFactory()


@pytest.fixture
def admin(clinic):
    return TherapistFactory(profile__clinic=clinic, profile__is_clinic_admin=True)


@pytest.fixture
def colleague(clinic):
    return TherapistFactory(profile__clinic=clinic)


def test_deleting_a_patient_removes_exactly_their_rows_and_files(
    create_client, therapist, media_root
):
    exercise = create_exercise_with_image(therapist)
    create_patient_record(therapist, exercise)
    other_rows, other_files = get_all_rows(), get_all_files(media_root)
    patient = create_patient_record(therapist, exercise)
    # These rows count the therapist's invite emails.
    other_rows |= {("accounts.Attempt", attempt.pk) for attempt in Attempt.objects.all()}

    create_client(patient.user).delete("/me")

    assert get_all_rows() == other_rows
    assert get_all_files(media_root) == other_files


def test_deleting_a_therapist_removes_exactly_their_rows_and_files(create_client, media_root):
    builtin_exercise = ExerciseFactory()
    create_patient_record(TherapistFactory(), builtin_exercise)
    other_rows, other_files = get_all_rows(), get_all_files(media_root)
    therapist = TherapistFactory(profile__clinic=ClinicFactory(), profile__is_clinic_admin=True)
    client = create_client(therapist)
    exercise = create_exercise_with_image(therapist)
    create_patient_record(therapist, exercise)
    post_program(client, PatientFactory(therapist=therapist), items=[build_item(builtin_exercise)])
    ArchivedPatientFactory(therapist=therapist)
    TemplateItemFactory(template__owner=therapist, exercise=exercise)
    FavoriteExercise.objects.create(therapist=therapist, exercise=builtin_exercise)
    client.post("/clinic/invites")
    send_reset_code(therapist)
    upload_image(therapist)

    client.delete("/me")

    assert get_all_rows() == other_rows
    assert get_all_files(media_root) == other_files


def test_exercise_in_a_colleagues_program_stays_hidden_and_ownerless(
    create_client, clinic, admin, colleague, media_root
):
    exercise = create_exercise_with_image(admin, clinic=clinic)
    ProgramItemFactory(program__patient__therapist=colleague, exercise=exercise)
    exercise_files = get_all_files(media_root)

    create_client(admin).delete("/me")

    exercise.refresh_from_db()
    assert (exercise.is_hidden, exercise.owner, exercise.clinic) == (True, None, None)
    assert get_all_files(media_root) == exercise_files


def test_colleague_can_still_save_a_program_with_the_deleted_owners_exercise(
    create_client, clinic, admin, colleague
):
    exercise = CustomExerciseFactory(owner=admin, clinic=clinic)
    item = ProgramItemFactory(program__patient__therapist=colleague, exercise=exercise)

    create_client(admin).delete("/me")

    assert put_program(create_client(colleague), item.program).status_code == 200


def test_ownerless_exercise_is_deleted_with_the_last_account_that_uses_it(
    create_client, clinic, admin, colleague, media_root
):
    exercise = create_exercise_with_image(admin, clinic=clinic)
    ProgramItemFactory(program__patient__therapist=colleague, exercise=exercise)
    create_client(admin).delete("/me")

    create_client(colleague).delete("/me")

    assert (Exercise.objects.count(), get_all_files(media_root)) == (0, set())


def test_media_of_a_duplicated_exercise_stays_with_the_original(
    create_client, admin, colleague, media_root
):
    original = create_exercise_with_image(admin)
    CustomExerciseFactory(owner=colleague, media_keys=original.media_keys)
    original_files = get_all_files(media_root)

    create_client(colleague).delete("/me")

    assert list(Exercise.objects.all()) == [original]
    assert get_all_files(media_root) == original_files


def test_colleague_succeeds_the_deleted_last_admin(create_client, admin, colleague):
    create_client(admin).delete("/me")

    colleague.refresh_from_db()
    assert colleague.therapist_profile.is_clinic_admin


def test_deleting_a_patient_notifies_the_therapist(create_client, publisher):
    patient = JoinedPatientFactory()

    create_client(patient.user).delete("/me")

    [event] = publisher.events
    assert (event.name, event.payload) == ("patient:updated", {"patientId": str(patient.id)})
    assert patient.therapist_id in event.user_ids


def test_deleting_a_therapist_signs_out_their_patients(
    create_client, therapist, therapist_client, publisher
):
    patient = JoinedPatientFactory(therapist=therapist)
    patient_client = create_client(patient.user)

    therapist_client.delete("/me")

    assert patient_client.get("/me").status_code == 401
    assert set(publisher.disconnected_user_ids) == {therapist.id, patient.user_id}


def test_summary_counts_the_therapists_patients_of_every_status(therapist, therapist_client):
    PatientFactory(therapist=therapist)
    JoinedPatientFactory(therapist=therapist)
    ArchivedPatientFactory(therapist=therapist)
    JoinedPatientFactory()

    assert therapist_client.get("/me/deletion-summary").json() == {"patientCount": 3}


def test_archived_patient_can_read_the_summary(create_client):
    client = create_client(ArchivedPatientFactory().user)

    assert client.get("/me/deletion-summary").json() == {"patientCount": 0}
