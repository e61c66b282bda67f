from typing import Any

from rest_framework import serializers

from apps.common.fields import NameField
from apps.common.limits import MAX_PROGRAM_ITEM_COUNT
from apps.exercises.serializers import ExerciseSerializer
from apps.programs.models import ProgramTemplate, TemplateSide
from apps.programs.serializers.dosage import ExerciseDosageSerializer, ItemContainerSerializer


class TemplateItemCreateSerializer(ExerciseDosageSerializer):
    side = serializers.ChoiceField(TemplateSide.choices)


class TemplateItemSerializer(TemplateItemCreateSerializer):
    id = serializers.UUIDField()
    exercise = ExerciseSerializer()


class TemplateSerializer(serializers.Serializer[ProgramTemplate]):
    id = serializers.UUIDField()
    title = serializers.CharField()
    owner_id = serializers.UUIDField()
    owner_name = serializers.CharField(source="owner.display_name")
    clinic_shared = serializers.BooleanField(source="is_shared")
    updated_at = serializers.DateTimeField()
    items = TemplateItemSerializer(many=True)


class TemplateUpdateSerializer(serializers.Serializer[None]):
    title = NameField(required=False)


class TemplateCreateSerializer(ItemContainerSerializer):
    id = serializers.UUIDField(required=False)
    title = NameField()
    items = serializers.ListSerializer[Any](
        child=TemplateItemCreateSerializer(), allow_empty=False, max_length=MAX_PROGRAM_ITEM_COUNT
    )


class TemplateShareSerializer(serializers.Serializer[None]):
    share_exercises = serializers.BooleanField()
