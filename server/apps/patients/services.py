from datetime import date
from typing import TypedDict
from uuid import UUID

from django.db import transaction

from apps.accounts.models import User
from apps.common.errors import FieldError
from apps.patients.events import emit_patient_updated
from apps.patients.invites import create_invite, mark_pending_invite_revoked
from apps.patients.locking import lock_patient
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


@transaction.atomic
def update_patient(*, patient: Patient, fields: PatientFields) -> Patient:
    """Save `fields`, and replace a pending code that was emailed to the previous address."""
    patient = lock_patient(patient.id)
    previous_email = patient.email
    for field_name, value in fields.items():
        setattr(patient, field_name, value)
    patient.save(update_fields=list(fields))

    # The previous address may be mistyped, and belong to a stranger.
    is_email_replaced = previous_email not in (None, patient.email)
    if is_email_replaced and patient.invites.filter_redeemable().exists():
        mark_pending_invite_revoked(patient)
        create_invite(patient)
    emit_patient_updated(patient)
    return patient
