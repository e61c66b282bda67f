from rest_framework import serializers

from apps.common.limits import MAX_SEARCH_QUERY_LENGTH
from apps.patients.models import PatientStatus
from apps.reports.patient_summaries.summaries import ActiveProgram, HighPain, PatientSummary


class PatientSummaryQuerySerializer(serializers.Serializer[None]):
    q = serializers.CharField(
        required=False,
        allow_blank=True,
        max_length=MAX_SEARCH_QUERY_LENGTH,
        help_text="Parts of the name. Case, accents and Arabic spelling variants are ignored.",
    )
    status = serializers.ChoiceField(
        PatientStatus.choices, required=False, help_text="If absent, all but archived patients."
    )
    needs_review = serializers.BooleanField(required=False, allow_null=True)


class ActiveProgramSerializer(serializers.Serializer[ActiveProgram]):
    id = serializers.UUIDField()
    title = serializers.CharField()
    start_date = serializers.DateField()
    end_date = serializers.DateField(allow_null=True)


class HighPainSerializer(serializers.Serializer[HighPain]):
    """The latest unreviewed feedback with pain at or above the therapist's threshold."""

    pain = serializers.IntegerField()
    date = serializers.DateField()


class PatientSummarySerializer(serializers.Serializer[PatientSummary]):
    id = serializers.UUIDField()
    name = serializers.CharField()
    status = serializers.ChoiceField(PatientStatus.choices)
    today = serializers.DateField(help_text="The current date in the patient's time zone.")
    active_program = ActiveProgramSerializer(allow_null=True)
    seven_day_adherence = serializers.IntegerField(allow_null=True)
    unread_count = serializers.IntegerField()
    needs_review = serializers.BooleanField()
    high_pain = HighPainSerializer(allow_null=True)
    missed_day_count = serializers.IntegerField(
        allow_null=True,
        help_text="Scheduled days since the last feedback; null below the therapist's threshold.",
    )
    program_ends_on = serializers.DateField(
        allow_null=True, help_text="The active program's end date, if it is within 3 days."
    )


class PatientCountsSerializer(serializers.Serializer[dict[str, int]]):
    """Totals that ignore the query's filters. `all` leaves out archived patients."""

    all = serializers.IntegerField()
    to_review = serializers.IntegerField()
    invited = serializers.IntegerField()
    archived = serializers.IntegerField()


class PatientSummaryPageSerializer(serializers.Serializer[dict[str, object]]):
    results = PatientSummarySerializer(many=True)
    next = serializers.URLField(allow_null=True)
    counts = PatientCountsSerializer()
