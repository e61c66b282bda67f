from typing import Any

from rest_framework import serializers

from apps.common.errors import FieldError
from apps.common.fields import TextField
from apps.media.paths import Rendition
from apps.media.signing import build_media_url
from apps.messaging.models import Message
from apps.patients.models import PatientStatus


class MessageCreateSerializer(serializers.Serializer[None]):
    id = serializers.UUIDField()
    body = TextField(allow_blank=True)
    attachment_key = serializers.UUIDField(required=False, allow_null=True)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if not attrs["body"] and attrs.get("attachment_key") is None:
            raise FieldError("body", "blank", "body may be blank only with an attachmentKey.")
        return attrs


class MessageSerializer(serializers.Serializer[Message]):
    id = serializers.UUIDField()
    thread_patient_id = serializers.UUIDField()
    sender_id = serializers.UUIDField()
    body = serializers.CharField()
    attachment_key = serializers.UUIDField(source="attachment_id", allow_null=True)
    attachment_url = serializers.SerializerMethodField()
    attachment_width = serializers.SerializerMethodField()
    attachment_height = serializers.SerializerMethodField()
    sent_at = serializers.DateTimeField()
    read_at = serializers.DateTimeField(allow_null=True)

    def get_attachment_url(self, message: Message) -> str | None:
        if message.attachment_id is None:
            return None
        return build_media_url(self.context["request"], message.attachment_id, Rendition.IMAGE)

    def get_attachment_width(self, message: Message) -> int | None:
        return message.attachment.width if message.attachment else None

    def get_attachment_height(self, message: Message) -> int | None:
        return message.attachment.height if message.attachment else None


class ReadReceiptSerializer(serializers.Serializer[None]):
    last_message_id = serializers.UUIDField()


class ThreadSerializer(serializers.Serializer[Message]):
    patient_id = serializers.UUIDField(source="thread_patient_id")
    patient_name = serializers.CharField(source="thread_patient.name")
    patient_status = serializers.ChoiceField(PatientStatus.choices, source="thread_patient.status")
    last_message = MessageSerializer(source="*")
    unread_count = serializers.IntegerField()


class UnreadCountSerializer(serializers.Serializer[dict[str, int]]):
    unread_count = serializers.IntegerField()


class MessageNewEventSerializer(serializers.Serializer[Message]):
    patient_id = serializers.UUIDField(source="thread_patient_id")
    message = MessageSerializer(source="*")


class MessageReadEventSerializer(serializers.Serializer[dict[str, object]]):
    """`readerId` has read the other side's messages up to and including `lastMessageId`."""

    patient_id = serializers.UUIDField()
    reader_id = serializers.UUIDField()
    last_message_id = serializers.UUIDField()
    read_at = serializers.DateTimeField()
