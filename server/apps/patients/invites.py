"""Issuing, resending and revoking invite codes."""

from datetime import timedelta

from django.db import transaction
from django.utils import timezone

from apps.accounts.attempt_limits import limit_invite_emails
from apps.common.codes import generate_code
from apps.common.emails import queue_email
from apps.patients.errors import InviteNotPendingError, PatientEmailMissingError
from apps.patients.events import emit_patient_updated
from apps.patients.locking import lock_patient, lock_unarchived_patient
from apps.patients.models import Invite, InviteStatus, Patient

INVITE_LIFETIME = timedelta(days=14)


@transaction.atomic
def reissue_invite(*, patient: Patient) -> Invite:
    """Replace the pending code. For a patient who has joined, the new one is a recovery code."""
    patient = lock_unarchived_patient(patient.id)
    mark_pending_invite_revoked(patient)
    emit_patient_updated(patient)
    return create_invite(patient)


@transaction.atomic
def revoke_invite(*, patient: Patient) -> None:
    patient = lock_patient(patient.id)
    mark_pending_invite_revoked(patient)
    emit_patient_updated(patient)


def resend_invite(*, patient: Patient) -> None:
    """Email the pending code again, without extending its expiry."""
    invite = patient.invites.filter_redeemable().first()
    if invite is None:
        raise InviteNotPendingError
    if patient.email is None:
        raise PatientEmailMissingError
    _queue_invite_email(invite, recipient=patient.email)


def create_invite(patient: Patient) -> Invite:
    """Create a pending invite, and email it if the patient has an address."""
    invite = Invite.objects.create(
        patient=patient, code=generate_code(), expires_at=timezone.now() + INVITE_LIFETIME
    )
    if patient.email is not None:
        _queue_invite_email(invite, recipient=patient.email)
    return invite


def mark_pending_invite_revoked(patient: Patient) -> None:
    """The caller must hold the lock of `patient`."""
    patient.invites.filter(status=InviteStatus.PENDING).update(status=InviteStatus.REVOKED)


def _queue_invite_email(invite: Invite, *, recipient: str) -> None:
    patient = invite.patient
    limit_invite_emails(patient.therapist_id)
    queue_email(
        owner_id=patient.therapist_id,
        recipient=recipient,
        language=patient.get_language(),
        template_name="patients/invite",
        context={
            "code": invite.code,
            "expires_on": timezone.localdate(invite.expires_at, patient.get_time_zone()),
            "is_recovery": patient.user_id is not None,
            "join_url": f"muruna://join?code={invite.code}",
            "patient_name": patient.name,
            "therapist_name": patient.therapist.display_name,
        },
    )
