"""Postprocessing hooks that complete the schema that drf-spectacular derives from the views."""

from typing import Any

from drf_spectacular.generators import SchemaGenerator
from drf_spectacular.openapi import AutoSchema
from drf_spectacular.plumbing import ResolvedComponent
from rest_framework.serializers import Serializer
from rest_framework.views import APIView

from apps.feedback.serializers import FeedbackSubmittedEventSerializer
from apps.messaging.serializers import MessageNewEventSerializer, MessageReadEventSerializer
from apps.patients.events import PatientUpdatedEventSerializer
from apps.programs.events import ProgramUpdatedEventSerializer
from apps.realtime.events import Event

Schema = dict[str, Any]

EVENT_SERIALIZERS: dict[Event, type[Serializer[Any]]] = {
    Event.PROGRAM_UPDATED: ProgramUpdatedEventSerializer,
    Event.MESSAGE_NEW: MessageNewEventSerializer,
    Event.MESSAGE_READ: MessageReadEventSerializer,
    Event.FEEDBACK_SUBMITTED: FeedbackSubmittedEventSerializer,
    Event.PATIENT_UPDATED: PatientUpdatedEventSerializer,
}

ERROR_SCHEMA = {
    "type": "object",
    "required": ["code", "message"],
    "properties": {
        "code": {"type": "string", "description": "A stable code that the app translates."},
        "message": {"type": "string", "description": "A technical description in English."},
        "fields": {
            "type": "object",
            "description": "Error codes by field path, such as `email` or `items.0.sets`.",
            "additionalProperties": {"type": "array", "items": {"type": "string"}},
        },
    },
}


def add_event_payloads(result: Schema, generator: SchemaGenerator, **kwargs: object) -> Schema:
    """Register each Socket.IO payload as a component, and list them under `x-events`."""
    inspector = AutoSchema()
    inspector.registry = generator.registry
    inspector.view = APIView(request=None)
    inspector.method = "GET"
    result["x-events"] = {
        event.value: inspector.resolve_serializer(serializer_class, "response").ref
        for event, serializer_class in EVENT_SERIALIZERS.items()
    }
    result["components"] = generator.registry.build({})
    return result


def require_response_fields(result: Schema, **kwargs: object) -> Schema:
    """Mark every response field as required: a missing value is null, never absent."""
    for name, schema in result["components"]["schemas"].items():
        if not name.endswith("Request") and "properties" in schema:
            schema["required"] = sorted(schema["properties"])
    return result


def add_error_responses(result: Schema, generator: SchemaGenerator, **kwargs: object) -> Schema:
    component = ResolvedComponent("Error", ResolvedComponent.SCHEMA, ERROR_SCHEMA, "Error")
    generator.registry.register_on_missing(component)
    for path_item in result["paths"].values():
        for operation in path_item.values():
            operation["responses"]["default"] = {
                "description": "Any 4xx or 5xx response.",
                "content": {"application/json": {"schema": component.ref}},
            }
    result["components"] = generator.registry.build({})
    return result
