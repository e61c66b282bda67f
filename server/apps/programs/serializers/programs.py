from typing import Any

from django.db.models import QuerySet
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from apps.accounts.authentication import get_request_user
from apps.common.errors import FieldError
from apps.common.fields import NameField, OptionalTextField
from apps.common.limits import MAX_PROGRAM_ITEM_COUNT
from apps.exercises.serializers import ExerciseSerializer
from apps.patients.models import Patient
from apps.programs.models import Program, ProgramStatus, Side
from apps.programs.serializers.dosage import ExerciseDosageSerializer, ItemContainerSerializer


class ProgramItemSerializer(ExerciseDosageSerializer):
    id = serializers.UUIDField()
    program_id = serializers.UUIDField()
    position = serializers.IntegerField()
    side = serializers.ChoiceField(Side.choices)
    note = serializers.CharField(allow_null=True)
    exercise = ExerciseSerializer()


class ProgramSerializer(serializers.Serializer[Program]):
    id = serializers.UUIDField()
    patient_id = serializers.UUIDField()
    therapist_id = serializers.UUIDField()
    title = serializers.CharField()
    notes = serializers.CharField(allow_null=True)
    start_date = serializers.DateField()
    end_date = serializers.DateField(allow_null=True)
    status = serializers.ChoiceField(ProgramStatus.choices)
    version = serializers.IntegerField()
    assigned_on = serializers.DateField(allow_null=True)
    archived_on = serializers.DateField(allow_null=True)
    updated_at = serializers.DateTimeField()
    items = ProgramItemSerializer(many=True)


class ProgramItemCreateSerializer(ExerciseDosageSerializer):
    side = serializers.ChoiceField(Side.choices)
    note = OptionalTextField()


class ProgramItemUpdateSerializer(ProgramItemCreateSerializer):
    id = serializers.UUIDField(required=False, help_text="Absent for a new item.")


class ProgramContentSerializer(ItemContainerSerializer):
    title = NameField()
    notes = OptionalTextField()
    start_date = serializers.DateField()
    end_date = serializers.DateField(required=False, allow_null=True)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs.get("end_date") and attrs["end_date"] < attrs["start_date"]:
            raise FieldError("end_date", "before_start_date", "Must not be before startDate.")
        return attrs


@extend_schema_field(OpenApiTypes.UUID)
class VisiblePatientField(serializers.PrimaryKeyRelatedField[Patient]):
    default_error_messages = {"does_not_exist": "Patient not found."}

    def get_queryset(self) -> QuerySet[Patient]:
        return Patient.objects.filter_by_viewer(get_request_user(self.context["request"]))


class ProgramCreateSerializer(ProgramContentSerializer):
    id = serializers.UUIDField(required=False)
    patient_id = VisiblePatientField(source="patient", pk_field=serializers.UUIDField())
    items = serializers.ListSerializer[Any](
        child=ProgramItemCreateSerializer(), max_length=MAX_PROGRAM_ITEM_COUNT
    )


class ProgramUpdateSerializer(ProgramContentSerializer):
    patient_id = serializers.UUIDField(required=False, help_text="Cannot be changed.")
    version = serializers.IntegerField(min_value=0)
    items = serializers.ListSerializer[Any](
        child=ProgramItemUpdateSerializer(), max_length=MAX_PROGRAM_ITEM_COUNT
    )

    def validate_items(self, items: list[dict[str, Any]]) -> list[dict[str, Any]]:
        item_ids = [item["id"] for item in items if "id" in item]
        if len(set(item_ids)) < len(item_ids):
            raise serializers.ValidationError("Two items have the same id.", code="unique")
        return super().validate_items(items)
