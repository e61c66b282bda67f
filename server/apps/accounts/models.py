from uuid import UUID

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.db import models
from django.db.models import Q
from django.utils import timezone

from apps.common.languages import Language
from apps.common.limits import MAX_NAME_LENGTH
from apps.common.models import BaseModel

MIN_PAIN_THRESHOLD = 1
MAX_PAIN_THRESHOLD = 10
DEFAULT_PAIN_THRESHOLD = 7
MIN_MISSED_DAYS_THRESHOLD = 1
MAX_MISSED_DAYS_THRESHOLD = 14
DEFAULT_MISSED_DAYS_THRESHOLD = 3


class Role(models.TextChoices):
    THERAPIST = "therapist"
    PATIENT = "patient"


class User(BaseModel, AbstractBaseUser):
    role = models.CharField(max_length=16, choices=Role)
    display_name = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    email = models.EmailField(null=True, blank=True, unique=True)
    is_email_confirmed = models.BooleanField(default=False)
    # A patient's sign-in ID: the invite code that they redeemed last.
    username = models.CharField(max_length=16, null=True, blank=True, unique=True)
    language = models.CharField(max_length=2, choices=Language, default=Language.EN)
    time_zone = models.CharField(max_length=64, default="UTC")
    message_emails_enabled = models.BooleanField(default=True)
    created_at = models.DateTimeField(default=timezone.now)

    objects = BaseUserManager()

    USERNAME_FIELD = "email"

    class Meta:
        constraints = [
            models.CheckConstraint(name="user_role_valid", condition=Q(role__in=Role.values)),
            models.CheckConstraint(
                name="user_has_email_or_username",
                condition=Q(email__isnull=False) | Q(username__isnull=False),
            ),
        ]

    @property
    def is_therapist(self) -> bool:
        return self.role == Role.THERAPIST

    @property
    def is_patient(self) -> bool:
        return self.role == Role.PATIENT

    def get_profile(self) -> "TherapistProfile | None":
        """Return None for a patient, and for a therapist before profile setup."""
        return getattr(self, "therapist_profile", None)

    def get_clinic_id(self) -> UUID | None:
        profile = self.get_profile()
        return profile.clinic_id if profile else None

    def get_clinic(self) -> "Clinic | None":
        profile = self.get_profile()
        return profile.clinic if profile else None


class Clinic(BaseModel):
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    created_by = models.ForeignKey(User, models.SET_NULL, null=True, related_name="+")

    def get_members(self) -> models.QuerySet["TherapistProfile"]:
        """Return the therapists' profiles, the longest-serving first."""
        return self.therapist_profiles.select_related("user").order_by("clinic_joined_at")


class TherapistProfile(BaseModel):
    user = models.OneToOneField(User, models.CASCADE, related_name="therapist_profile")
    profession = models.CharField(max_length=MAX_NAME_LENGTH)
    provider_id = models.CharField(max_length=MAX_NAME_LENGTH, null=True, blank=True)
    provider_verified = models.BooleanField(default=False)
    clinic = models.ForeignKey(
        Clinic, models.PROTECT, null=True, blank=True, related_name="therapist_profiles"
    )
    is_clinic_admin = models.BooleanField(default=False)
    clinic_joined_at = models.DateTimeField(null=True, blank=True)
    pain_threshold = models.PositiveSmallIntegerField(default=DEFAULT_PAIN_THRESHOLD)
    missed_days_threshold = models.PositiveSmallIntegerField(default=DEFAULT_MISSED_DAYS_THRESHOLD)

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="profile_admin_has_clinic",
                condition=Q(is_clinic_admin=False) | Q(clinic__isnull=False),
            ),
            models.CheckConstraint(
                name="profile_pain_threshold_range",
                condition=Q(pain_threshold__range=(MIN_PAIN_THRESHOLD, MAX_PAIN_THRESHOLD)),
            ),
            models.CheckConstraint(
                name="profile_missed_days_threshold_range",
                condition=Q(
                    missed_days_threshold__range=(
                        MIN_MISSED_DAYS_THRESHOLD,
                        MAX_MISSED_DAYS_THRESHOLD,
                    )
                ),
            ),
        ]


class ClinicInvite(BaseModel):
    """A code that admits one colleague. Redeeming it deletes the row."""

    clinic = models.ForeignKey(Clinic, models.CASCADE, related_name="invites")
    created_by = models.ForeignKey(User, models.CASCADE, related_name="+")
    code_hash = models.CharField(max_length=64, unique=True)
    expires_at = models.DateTimeField()


class DeviceSession(BaseModel):
    """One sign-in on one device. Its tokens are valid only while this row exists."""

    user = models.ForeignKey(User, models.CASCADE, related_name="device_sessions")
    authenticated_at = models.DateTimeField(default=timezone.now)
    refreshed_at = models.DateTimeField(default=timezone.now)
    # The generation of the newest refresh token that has been used. Older ones are refused.
    refresh_generation = models.PositiveIntegerField(default=0)


class EmailCodePurpose(models.TextChoices):
    EMAIL_CONFIRMATION = "email_confirmation"
    PASSWORD_RESET = "password_reset"


class EmailCode(BaseModel):
    """The latest code of one purpose that was sent to a user's current address."""

    user = models.ForeignKey(User, models.CASCADE, related_name="email_codes")
    purpose = models.CharField(max_length=32, choices=EmailCodePurpose)
    code_hash = models.CharField(max_length=64)
    expires_at = models.DateTimeField()
    failed_attempt_count = models.PositiveSmallIntegerField(default=0)

    class Meta:
        constraints = [
            models.UniqueConstraint(name="email_code_unique_purpose", fields=["user", "purpose"])
        ]


class Attempt(BaseModel):
    """One event that counts toward an attempt limit."""

    key_hash = models.CharField(max_length=64)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = [models.Index(name="attempt_key_time", fields=["key_hash", "created_at"])]
