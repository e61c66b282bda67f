"""Redeeming an invite code, which creates the patient's account or recovers it."""

from django.db import transaction

from apps.accounts.email_codes import send_confirmation_code
from apps.accounts.models import Role, User
from apps.accounts.users import save_user
from apps.patients.errors import InvalidInviteError
from apps.patients.events import emit_patient_updated
from apps.patients.locking import lock_patient
from apps.patients.models import Invite, InviteStatus, Patient, PatientStatus
from apps.realtime.revocation import revoke_all_sessions


@transaction.atomic
def redeem_invite(
    *,
    code: str,
    password: str,
    email: str | None = None,
    language: str | None = None,
    time_zone: str | None = None,
) -> User:
    """Consume `code` and make it the account's username. Any error leaves `code` pending."""
    patient = _consume_invite(code)

    user = patient.user or _build_user(patient)
    user.username = code
    user.set_password(password)
    user.is_email_confirmed = user.is_email_confirmed and email == user.email
    user.email = email
    user.language = language or user.language
    user.time_zone = time_zone or user.time_zone
    save_user(user)

    if patient.user is None:
        _activate_patient(patient, user)
    else:
        revoke_all_sessions(user)
    send_confirmation_code(user)
    emit_patient_updated(patient)
    return user


def _consume_invite(code: str) -> Patient:
    """Mark the invite as accepted, and return its locked patient."""
    matching_invites = Invite.objects.filter_redeemable().filter(code=code)
    invite = matching_invites.first()
    if invite is None:
        raise InvalidInviteError
    patient = lock_patient(invite.patient_id)
    # Another request may have redeemed or revoked the code while this one waited for the lock.
    updated_row_count = matching_invites.update(status=InviteStatus.ACCEPTED)
    if updated_row_count == 0:
        raise InvalidInviteError
    return patient


def _build_user(patient: Patient) -> User:
    return User(
        role=Role.PATIENT,
        display_name=patient.name,
        language=patient.invite_language,
        time_zone=patient.therapist.time_zone,
    )


def _activate_patient(patient: Patient, user: User) -> None:
    patient.user = user
    patient.status = PatientStatus.ACTIVE
    patient.joined_on = patient.get_today()
    patient.save(update_fields=["user", "status", "joined_on"])
