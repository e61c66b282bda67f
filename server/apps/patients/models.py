from datetime import date
from typing import Self
from uuid import UUID
from zoneinfo import ZoneInfo

from django.db import models
from django.utils import timezone

from apps.accounts.models import User
from apps.common.codes import CODE_LENGTH
from apps.common.languages import Language
from apps.common.limits import MAX_NAME_LENGTH
from apps.common.models import BaseModel


class PatientStatus(models.TextChoices):
    INVITED = "invited"
    ACTIVE = "active"
    ARCHIVED = "archived"


class PatientQuerySet(models.QuerySet["Patient"]):
    def filter_by_viewer(self, user: User) -> Self:
        if user.is_therapist:
            return self.filter(therapist=user)
        return self.filter(user=user)

    def select_users(self) -> Self:
        """Join the users that `get_today` and `get_language` read."""
        return self.select_related("therapist", "user")


class Patient(BaseModel):
    therapist = models.ForeignKey(User, models.CASCADE, related_name="patients")
    user = models.OneToOneField(User, models.CASCADE, null=True, related_name="patient")
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    dob = models.DateField()
    # A contact address, which a family may share. The sign-in email is `user.email`.
    email = models.EmailField(null=True, blank=True)
    phone = models.CharField(max_length=16, null=True, blank=True)
    status = models.CharField(choices=PatientStatus, default=PatientStatus.INVITED)
    invite_language = models.CharField(choices=Language, default=Language.EN)
    # Local dates of the patient, stored so that a later change of time zone moves no past day.
    joined_on = models.DateField(null=True)
    archived_on = models.DateField(null=True)
    archived_at = models.DateTimeField(null=True)
    created_at = models.DateTimeField(default=timezone.now)

    objects = PatientQuerySet.as_manager()

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="patient_status_matches_fields",
                condition=(
                    models.Q(status=PatientStatus.INVITED, user__isnull=True)
                    | models.Q(status=PatientStatus.ACTIVE, user__isnull=False)
                    | models.Q(status=PatientStatus.ARCHIVED)
                ),
            ),
        ]

    def get_time_zone(self) -> ZoneInfo:
        """Return the patient's time zone, or the therapist's until the patient joins."""
        return ZoneInfo((self.user or self.therapist).time_zone)

    def get_today(self) -> date:
        return timezone.localdate(timezone=self.get_time_zone())

    def get_language(self) -> str:
        return self.user.language if self.user else self.invite_language

    def get_latest_invite(self) -> "Invite | None":
        return self.invites.order_by("-created_at").first()

    def get_participant_ids(self) -> list[UUID]:
        """Return the ids of the users who receive this patient's events."""
        return [self.therapist_id, self.user_id] if self.user_id else [self.therapist_id]


class InviteStatus(models.TextChoices):
    PENDING = "pending"
    ACCEPTED = "accepted"
    REVOKED = "revoked"
    EXPIRED = "expired"


class InviteQuerySet(models.QuerySet["Invite"]):
    def filter_redeemable(self) -> Self:
        return self.filter(status=InviteStatus.PENDING, expires_at__gt=timezone.now())


class Invite(BaseModel):
    patient = models.ForeignKey(Patient, models.CASCADE, related_name="invites")
    code = models.CharField(max_length=CODE_LENGTH, unique=True)
    expires_at = models.DateTimeField()
    status = models.CharField(choices=InviteStatus, default=InviteStatus.PENDING)
    created_at = models.DateTimeField(default=timezone.now)

    objects = InviteQuerySet.as_manager()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="one_pending_invite_per_patient",
                fields=["patient"],
                condition=models.Q(status=InviteStatus.PENDING),
            ),
        ]

    def get_current_status(self) -> str:
        """Return `status`, with `expired` derived from `expires_at` instead of stored."""
        if self.status == InviteStatus.PENDING and self.expires_at <= timezone.now():
            return InviteStatus.EXPIRED
        return self.status
