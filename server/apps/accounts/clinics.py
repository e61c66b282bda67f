"""Clinic membership. Each change locks the clinic row, so a clinic always keeps an admin."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from apps.accounts.errors import AlreadyInClinicError, InvalidClinicCodeError, LastAdminError
from apps.accounts.hashing import compute_keyed_hash
from apps.accounts.models import Clinic, ClinicInvite, TherapistProfile, User
from apps.common.codes import generate_code

INVITE_LIFETIME = timedelta(days=14)
MEMBERSHIP_FIELDS = ["clinic", "is_clinic_admin", "clinic_joined_at"]


@dataclass(frozen=True)
class IssuedClinicInvite:
    code: str
    expires_at: datetime


@transaction.atomic
def create_clinic(*, profile: TherapistProfile, name: str) -> Clinic:
    _check_has_no_clinic(profile)
    clinic = Clinic.objects.create(name=name, created_by=profile.user)
    _save_membership(profile, clinic, is_admin=True)
    return clinic


def create_clinic_invite(*, clinic: Clinic, created_by: User) -> IssuedClinicInvite:
    code = generate_code()
    invite = clinic.invites.create(
        created_by=created_by,
        code_hash=compute_keyed_hash(code),
        expires_at=timezone.now() + INVITE_LIFETIME,
    )
    return IssuedClinicInvite(code=code, expires_at=invite.expires_at)


@transaction.atomic
def join_clinic(*, profile: TherapistProfile, code: str) -> Clinic:
    _check_has_no_clinic(profile)
    invites = ClinicInvite.objects.filter(
        code_hash=compute_keyed_hash(code), expires_at__gt=timezone.now()
    )
    clinic = _lock_clinic(invites.values_list("clinic_id", flat=True).first())
    deleted_count, _ = invites.delete()
    if clinic is None or deleted_count == 0:
        raise InvalidClinicCodeError
    _save_membership(profile, clinic, is_admin=False)
    return clinic


@transaction.atomic
def set_clinic_admin(*, profile: TherapistProfile, is_admin: bool) -> None:
    _lock_clinic(profile.clinic_id)
    members = TherapistProfile.objects.filter(clinic=profile.clinic)
    members.filter(id=profile.id).update(is_clinic_admin=is_admin)
    if not members.filter(is_clinic_admin=True).exists():
        raise LastAdminError
    if not is_admin:
        _delete_issued_invites(profile)
    profile.refresh_from_db(fields=MEMBERSHIP_FIELDS)


@transaction.atomic
def end_clinic_membership(*, user: User) -> None:
    """Remove `user` from their clinic, if they have one.

    A clinic without members is deleted. In one without an admin, the longest-serving member
    becomes admin.
    """
    profile = user.get_profile()
    if profile is None or (clinic := _lock_clinic(profile.clinic_id)) is None:
        return
    _save_membership(profile, None, is_admin=False)
    _delete_issued_invites(profile)

    successor = clinic.therapist_profiles.order_by("-is_clinic_admin", "clinic_joined_at").first()
    if successor is None:
        clinic.delete()
    elif not successor.is_clinic_admin:
        set_clinic_admin(profile=successor, is_admin=True)


def _lock_clinic(clinic_id: UUID | None) -> Clinic | None:
    if clinic_id is None:
        return None
    return Clinic.objects.select_for_update(no_key=True).filter(id=clinic_id).first()


def _check_has_no_clinic(profile: TherapistProfile) -> None:
    if TherapistProfile.objects.select_for_update().get(id=profile.id).clinic_id is not None:
        raise AlreadyInClinicError


def _save_membership(profile: TherapistProfile, clinic: Clinic | None, *, is_admin: bool) -> None:
    profile.clinic = clinic
    profile.is_clinic_admin = is_admin
    profile.clinic_joined_at = timezone.now() if clinic else None
    profile.save(update_fields=MEMBERSHIP_FIELDS)


def _delete_issued_invites(profile: TherapistProfile) -> None:
    """A former admin must not be able to admit anyone, themselves included."""
    ClinicInvite.objects.filter(created_by=profile.user_id).delete()
