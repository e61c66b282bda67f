from datetime import date
from typing import TypedDict
from uuid import UUID

from django.db import transaction

from apps.accounts.models import User
from apps.common.errors import FieldError
from apps.patients.events import emit_patient_updated
from apps.patients.invites import create_invite
from apps.patients.models import Patient


class PatientFields(TypedDict, total=False):
    name: str
    dob: date
    email: str | None
    phone: str | None
    invite_language: str


@transaction.atomic
def create_patient(*, therapist: User, patient_id: UUID, fields: PatientFields) -> Patient:
    """Create a patient with a pending invite. A retry with `patient_id` only updates `fields`."""
    patient, is_created = Patient.objects.get_or_create(
        id=patient_id,
        defaults={"therapist": therapist, "invite_language": therapist.language, **fields},
    )
    if patient.therapist_id != therapist.id:
        raise FieldError("id", "unique", "Another patient has this id.")
    if not is_created:
        return update_patient(patient=patient, fields=fields)
    create_invite(patient)
    emit_patient_updated(patient)
    return patient


def update_patient(*, patient: Patient, fields: PatientFields) -> Patient:
    for field_name, value in fields.items():
        setattr(patient, field_name, value)
    patient.save(update_fields=list(fields))
    emit_patient_updated(patient)
    return patient
