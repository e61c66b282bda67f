from datetime import date
from typing import Any
from zoneinfo import ZoneInfo

from django.utils import timezone
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from apps.accounts.authentication import get_request_user
from apps.accounts.fields import NewPasswordField
from apps.common.fields import CodeField, NameField, OptionalEmailField, TimeZoneField
from apps.common.languages import Language
from apps.patients.fields import OptionalPhoneField
from apps.patients.models import Invite, InviteStatus, Patient, PatientStatus

MIN_DATE_OF_BIRTH = date(1900, 1, 1)


class InviteSerializer(serializers.Serializer[Invite]):
    code = serializers.CharField()
    patient_id = serializers.UUIDField()
    expires_at = serializers.DateTimeField()
    status = serializers.ChoiceField(InviteStatus.choices, source="get_current_status")


class PatientSerializer(serializers.Serializer[Patient]):
    id = serializers.UUIDField()
    therapist_id = serializers.UUIDField()
    user_id = serializers.UUIDField(allow_null=True)
    name = serializers.CharField()
    dob = serializers.DateField()
    email = serializers.CharField(allow_null=True)
    phone = serializers.CharField(allow_null=True)
    status = serializers.ChoiceField(PatientStatus.choices)
    language = serializers.ChoiceField(Language.choices, source="get_language")
    sign_in_id = serializers.CharField(source="user.username", allow_null=True)
    today = serializers.DateField(source="get_today")
    joined_on = serializers.DateField(allow_null=True)
    archived_on = serializers.DateField(allow_null=True)
    created_at = serializers.DateTimeField()
    invite = serializers.SerializerMethodField()

    @extend_schema_field(InviteSerializer(allow_null=True))
    def get_invite(self, patient: Patient) -> dict[str, Any] | None:
        # A recovery code must not reach a lost phone that is still signed in.
        if get_request_user(self.context["request"]).is_patient:
            return None
        invite = patient.get_latest_invite()
        return InviteSerializer(invite).data if invite else None


class PatientUpdateSerializer(serializers.Serializer[None]):
    name = NameField()
    dob = serializers.DateField()
    email = OptionalEmailField()
    phone = OptionalPhoneField()
    language = serializers.ChoiceField(
        Language.choices,
        source="invite_language",
        required=False,
        help_text="Applies until the patient joins. The default is the therapist's language.",
    )

    def validate_dob(self, dob: date) -> date:
        therapist = get_request_user(self.context["request"])
        if dob > timezone.localdate(timezone=ZoneInfo(therapist.time_zone)):
            raise serializers.ValidationError("Must not be in the future.", code="max_value")
        if dob < MIN_DATE_OF_BIRTH:
            raise serializers.ValidationError(
                f"Must not be before {MIN_DATE_OF_BIRTH}.", code="min_value"
            )
        return dob


class PatientCreateSerializer(PatientUpdateSerializer):
    id = serializers.UUIDField(required=False)


class InviteRedemptionSerializer(serializers.Serializer[None]):
    code = CodeField()
    password = NewPasswordField()
    email = OptionalEmailField()
    language = serializers.ChoiceField(Language.choices, required=False)
    time_zone = TimeZoneField(required=False)
