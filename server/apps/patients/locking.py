from uuid import UUID

from django.shortcuts import get_object_or_404

from apps.patients.errors import PatientArchivedError
from apps.patients.models import Patient, PatientStatus


def lock_patient(patient_id: UUID) -> Patient:
    """Lock and return the row that serializes all writes to a patient's invites and programs."""
    patients = Patient.objects.select_users().select_for_update(of=["self"], no_key=True)
    return get_object_or_404(patients, id=patient_id)


def lock_unarchived_patient(patient_id: UUID) -> Patient:
    patient = lock_patient(patient_id)
    if patient.status == PatientStatus.ARCHIVED:
        raise PatientArchivedError
    return patient
