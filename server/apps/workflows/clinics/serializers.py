from rest_framework import serializers

from apps.accounts.clinics import IssuedClinicInvite
from apps.accounts.models import Clinic, TherapistProfile
from apps.common.fields import NameField


class ClinicTherapistSerializer(serializers.Serializer[TherapistProfile]):
    id = serializers.UUIDField(source="user_id", read_only=True)
    display_name = serializers.CharField(source="user.display_name", read_only=True)
    profession = serializers.CharField(read_only=True)
    is_clinic_admin = serializers.BooleanField()
    joined_at = serializers.DateTimeField(source="clinic_joined_at", read_only=True)


class ClinicSerializer(serializers.ModelSerializer[Clinic]):
    name = NameField()
    therapists = ClinicTherapistSerializer(source="get_members", many=True, read_only=True)

    class Meta:
        model = Clinic
        fields = ["id", "name", "therapists"]


class ClinicInviteSerializer(serializers.Serializer[IssuedClinicInvite]):
    code = serializers.CharField()
    expires_at = serializers.DateTimeField()
