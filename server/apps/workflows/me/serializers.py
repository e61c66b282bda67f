from rest_framework import serializers

from apps.accounts import models
from apps.accounts.fields import OptionalProviderIdField
from apps.accounts.models import Clinic, TherapistProfile, User
from apps.accounts.providers import is_provider_lookup_available
from apps.common.fields import NameField, OptionalCodeField, OptionalNameField, TimeZoneField
from apps.common.languages import Language
from apps.patients.models import PatientStatus


class ClinicSummarySerializer(serializers.ModelSerializer[Clinic]):
    class Meta:
        model = Clinic
        fields = ["id", "name"]


class TherapistProfileSerializer(serializers.ModelSerializer[TherapistProfile]):
    clinic = ClinicSummarySerializer(allow_null=True)

    class Meta:
        model = TherapistProfile
        fields = [
            "profession",
            "provider_id",
            "provider_verified",
            "clinic",
            "is_clinic_admin",
            "pain_threshold",
            "missed_days_threshold",
        ]


class TherapistSummarySerializer(serializers.Serializer[User]):
    """What a patient sees of their therapist."""

    display_name = serializers.CharField()
    profession = serializers.SerializerMethodField()
    clinic_name = serializers.CharField(source="get_clinic.name", allow_null=True)

    def get_profession(self, therapist: User) -> str:
        profile = therapist.get_profile()
        return profile.profession if profile else ""


class MeSerializer(serializers.ModelSerializer[User]):
    is_provider_lookup_available = serializers.SerializerMethodField()
    patient_id = serializers.UUIDField(source="patient.id", allow_null=True)
    patient_status = serializers.ChoiceField(
        PatientStatus.choices, source="patient.status", allow_null=True
    )
    therapist = TherapistSummarySerializer(source="patient.therapist", allow_null=True)
    profile = TherapistProfileSerializer(source="therapist_profile", allow_null=True)

    class Meta:
        model = User
        fields = [
            "id",
            "role",
            "display_name",
            "email",
            "is_email_confirmed",
            "username",
            "language",
            "time_zone",
            "message_emails_enabled",
            "is_provider_lookup_available",
            "patient_id",
            "patient_status",
            "therapist",
            "profile",
        ]

    def get_is_provider_lookup_available(self, user: User) -> bool:
        return is_provider_lookup_available()


class MeUpdateSerializer(serializers.Serializer[None]):
    display_name = NameField(required=False)
    language = serializers.ChoiceField(Language.choices, required=False)
    time_zone = TimeZoneField(required=False)
    message_emails_enabled = serializers.BooleanField(required=False)
    pain_threshold = serializers.IntegerField(
        source="profile.pain_threshold",
        required=False,
        min_value=models.MIN_PAIN_THRESHOLD,
        max_value=models.MAX_PAIN_THRESHOLD,
    )
    missed_days_threshold = serializers.IntegerField(
        source="profile.missed_days_threshold",
        required=False,
        min_value=models.MIN_MISSED_DAYS_THRESHOLD,
        max_value=models.MAX_MISSED_DAYS_THRESHOLD,
    )


class ProfileUpdateSerializer(serializers.Serializer[None]):
    display_name = NameField()
    profession = NameField()
    language = serializers.ChoiceField(Language.choices)
    clinic_name = OptionalNameField(
        help_text="Creates a clinic, or renames the one that the therapist is admin of."
    )
    clinic_code = OptionalCodeField(help_text="Joins a clinic. Takes precedence over clinicName.")
    provider_id = OptionalProviderIdField(
        help_text="Absent keeps the current value; null removes it."
    )
