from rest_framework import serializers

from apps.accounts.models import TherapistProfile, User
from apps.exercises.serializers import ExerciseSerializer
from apps.feedback.serializers import FeedbackSerializer
from apps.messaging.serializers import MessageSerializer
from apps.patients.models import Patient
from apps.programs.serializers.dosage import ExerciseDosageSerializer
from apps.programs.serializers.programs import ProgramSerializer
from apps.programs.serializers.revisions import ProgramRevisionSerializer
from apps.programs.serializers.templates import TemplateSerializer


class ExportedProfileSerializer(serializers.ModelSerializer[TherapistProfile]):
    clinic_name = serializers.CharField(source="clinic.name", allow_null=True)

    class Meta:
        model = TherapistProfile
        fields = [
            "profession",
            "provider_id",
            "provider_verified",
            "clinic_name",
            "is_clinic_admin",
            "pain_threshold",
            "missed_days_threshold",
        ]


class ExportedAccountSerializer(serializers.ModelSerializer[User]):
    profile = ExportedProfileSerializer(source="therapist_profile", allow_null=True)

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
            "created_at",
            "profile",
        ]


class ExportedPatientSerializer(serializers.ModelSerializer[Patient]):
    """A patient without their pending invite code, which is a credential."""

    class Meta:
        model = Patient
        fields = [
            "id",
            "name",
            "dob",
            "email",
            "phone",
            "status",
            "joined_on",
            "archived_on",
            "created_at",
        ]


class ExportedProgramSerializer(ProgramSerializer):
    revisions = ProgramRevisionSerializer(many=True)


class DataExportSerializer(serializers.Serializer[dict[str, object]]):
    exported_at = serializers.DateTimeField()
    account = ExportedAccountSerializer()
    patients = ExportedPatientSerializer(many=True)
    programs = ExportedProgramSerializer(many=True)
    feedback = FeedbackSerializer(many=True)
    messages = MessageSerializer(many=True)
    custom_exercises = ExerciseSerializer(many=True)
    favorite_exercise_ids = serializers.ListField(child=serializers.UUIDField())
    templates = TemplateSerializer(many=True)
    recent_dosages = ExerciseDosageSerializer(many=True)
