from django.db import transaction
from django.utils import timezone

from apps.patients.events import emit_patient_updated
from apps.patients.invites import mark_pending_invite_revoked
from apps.patients.locking import lock_patient
from apps.patients.models import Patient, PatientStatus
from apps.programs.services import archive_active_program
from apps.realtime.events import disconnect_user


@transaction.atomic
def archive_patient(*, patient: Patient) -> Patient:
    """End the patient's access and keep their history. An archived patient is left unchanged."""
    patient = lock_patient(patient.id)
    if patient.status == PatientStatus.ARCHIVED:
        return patient

    patient.status = PatientStatus.ARCHIVED
    patient.archived_at = timezone.now()
    patient.archived_on = patient.get_today()
    patient.save(update_fields=["status", "archived_at", "archived_on"])
    archive_active_program(patient)
    mark_pending_invite_revoked(patient)

    # The event precedes the disconnect, so that the patient's open app learns the reason.
    emit_patient_updated(patient)
    if patient.user_id is not None:
        disconnect_user(patient.user_id)
    return patient


@transaction.atomic
def restore_patient(*, patient: Patient) -> Patient:
    """Return the patient to `active` or `invited`. Programs and codes are not reactivated."""
    patient = lock_patient(patient.id)
    if patient.status != PatientStatus.ARCHIVED:
        return patient

    patient.status = PatientStatus.ACTIVE if patient.user_id else PatientStatus.INVITED
    patient.archived_at = None
    patient.archived_on = None
    patient.save(update_fields=["status", "archived_at", "archived_on"])
    emit_patient_updated(patient)
    return patient
