from rest_framework import serializers

from apps.programs.models import Program, ProgramStatus
from apps.realtime.events import Event, emit_event


class ProgramUpdatedEventSerializer(serializers.Serializer[Program]):
    patient_id = serializers.UUIDField()
    program_id = serializers.UUIDField(source="id")
    status = serializers.ChoiceField(ProgramStatus.choices)
    version = serializers.IntegerField()


def emit_program_updated(program: Program) -> None:
    """Notify the therapist, and also the patient unless `program` is a draft."""
    is_draft = program.status == ProgramStatus.DRAFT
    emit_event(
        Event.PROGRAM_UPDATED,
        ProgramUpdatedEventSerializer(program).data,
        user_ids=[program.therapist_id] if is_draft else program.patient.get_participant_ids(),
    )
