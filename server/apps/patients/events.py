from rest_framework import serializers

from apps.patients.models import Patient
from apps.realtime.events import Event, emit_event


class PatientUpdatedEventSerializer(serializers.Serializer[Patient]):
    """The patient was created, edited, archived, restored or deleted, or their invite changed."""

    patient_id = serializers.UUIDField(source="id")


def emit_patient_updated(patient: Patient) -> None:
    payload = PatientUpdatedEventSerializer(patient).data
    emit_event(Event.PATIENT_UPDATED, payload, user_ids=patient.get_participant_ids())
