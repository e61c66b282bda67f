from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from apps.programs.models import ProgramRevision, Side
from apps.programs.serializers.dosage import ExerciseDosageSerializer


class RevisionItemSerializer(ExerciseDosageSerializer):
    id = serializers.UUIDField()
    side = serializers.ChoiceField(Side.choices)
    note = serializers.CharField(allow_null=True)
    name_en = serializers.CharField()
    name_ar = serializers.CharField(allow_null=True)


class ProgramRevisionSerializer(serializers.Serializer[ProgramRevision]):
    version = serializers.IntegerField()
    effective_on = serializers.DateField()
    created_at = serializers.DateTimeField()
    title = serializers.CharField()
    notes = serializers.CharField(allow_null=True)
    start_date = serializers.DateField()
    end_date = serializers.DateField(allow_null=True)
    items = serializers.SerializerMethodField()

    @extend_schema_field(RevisionItemSerializer(many=True))
    def get_items(self, revision: ProgramRevision) -> list[dict[str, object]]:
        names_by_exercise_id = {
            str(exercise.id): {"name_en": exercise.name_en, "name_ar": exercise.name_ar}
            for exercise in revision.exercises.all()
        }
        return [item | names_by_exercise_id[item["exercise_id"]] for item in revision.items]
