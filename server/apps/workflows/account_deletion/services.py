from uuid import UUID

from django.db import transaction
from django.utils import timezone

from apps.accounts.attempt_limits import delete_email_attempts
from apps.accounts.clinics import end_clinic_membership
from apps.accounts.models import User
from apps.common.models import QueuedEmail
from apps.exercises.choices import ExerciseSource
from apps.exercises.models import Exercise
from apps.media.models import MediaFile
from apps.patients.events import emit_patient_updated
from apps.patients.models import Patient
from apps.realtime.events import disconnect_user
from apps.workflows.media_cleanup.services import delete_unreferenced_media


@transaction.atomic
def delete_account(*, user: User) -> None:
    """Delete the rows and files of `user`; for a therapist, also those of all their patients."""
    # The lock keeps a patient from joining or writing while their record is deleted.
    patients = list(Patient.objects.filter_by_viewer(user).select_for_update())
    user_ids = {user.id} | {patient.user_id for patient in patients if patient.user_id}
    media_keys = _get_media_keys(user_ids, patients)

    for patient in patients:
        emit_patient_updated(patient)
    for user_id in user_ids:
        disconnect_user(user_id)
    delete_email_attempts(user_ids)

    if user.is_therapist:
        end_clinic_membership(user=user)
        user.exercises.update(owner=None, clinic=None, is_hidden=True, updated_at=timezone.now())
    else:
        _discard_unsent_invite_emails(user.patient)
    User.objects.filter(id__in=user_ids).delete()
    media_keys |= _delete_unused_ownerless_exercises()
    delete_unreferenced_media(keys=media_keys)


def _get_media_keys(user_ids: set[UUID], patients: list[Patient]) -> set[UUID]:
    """Return the keys of the users' uploads and of all attachments in the patients' threads."""
    uploads = MediaFile.objects.filter(owner__in=user_ids)
    attachments = MediaFile.objects.filter(messages__thread_patient__in=patients)
    return {*uploads.values_list("id", flat=True), *attachments.values_list("id", flat=True)}


def _discard_unsent_invite_emails(patient: Patient) -> None:
    """An invite email names the patient but belongs to the therapist, so no cascade reaches it."""
    for invite in patient.invites.all():
        QueuedEmail.objects.filter(owner=patient.therapist_id, body__contains=invite.code).delete()


def _delete_unused_ownerless_exercises() -> set[UUID]:
    """Delete the exercises of deleted accounts that nothing uses, and return their media keys."""
    exercises = Exercise.objects.filter(
        source=ExerciseSource.CUSTOM,
        owner=None,
        program_items=None,
        program_revisions=None,
        template_items=None,
    )
    media_keys = {key for keys in exercises.values_list("media_keys", flat=True) for key in keys}
    exercises.delete()
    return media_keys
