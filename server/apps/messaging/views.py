from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework import generics, status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.accounts.authentication import get_request_user
from apps.accounts.permissions import IsTherapist
from apps.common.pagination import CursorPagination
from apps.common.views import validate_body
from apps.messaging.inbox import NEWEST_FIRST, select_last_messages
from apps.messaging.models import Message
from apps.messaging.serializers import (
    MessageCreateSerializer,
    MessageNewEventSerializer,
    MessageSerializer,
    ReadReceiptSerializer,
    ThreadSerializer,
    UnreadCountSerializer,
)
from apps.messaging.services import get_or_create_message, mark_messages_read
from apps.patients.lookups import get_visible_patient
from apps.realtime.events import Event, emit_event


class MessagePagination(CursorPagination):
    ordering = NEWEST_FIRST


class MessageListView(generics.ListAPIView[Message]):
    """The messages of the patient's thread, newest first."""

    serializer_class = MessageSerializer
    pagination_class = MessagePagination
    filter_backends = []

    def get_queryset(self) -> QuerySet[Message]:
        patient = get_visible_patient(self.request, self.kwargs["pk"])
        return Message.objects.filter(thread_patient=patient).select_related("attachment")

    @extend_schema(request=MessageCreateSerializer, responses={200: MessageSerializer})
    def post(self, request: Request, pk: UUID) -> Response:
        """Send a message. A retry with the same `id` responds with the stored message."""
        patient = get_visible_patient(request, pk)
        fields = validate_body(MessageCreateSerializer, request)
        message = get_or_create_message(
            message_id=fields["id"],
            patient_id=patient.id,
            sender=get_request_user(request),
            body=fields["body"],
            attachment_key=fields.get("attachment_key"),
        )
        # The view emits this event because the attachment's absolute URL needs the request.
        payload = MessageNewEventSerializer(message, context={"request": request}).data
        # A retry repeats it: the first attempt may have died between its commit and its event.
        emit_event(Event.MESSAGE_NEW, payload, user_ids=patient.get_participant_ids())
        return Response(payload["message"])


class MessageReadView(APIView):
    @extend_schema(request=ReadReceiptSerializer, responses={204: None})
    def post(self, request: Request, pk: UUID) -> Response:
        """Mark the other side's messages as read, up to and including `lastMessageId`."""
        mark_messages_read(
            patient=get_visible_patient(request, pk),
            reader=get_request_user(request),
            **validate_body(ReadReceiptSerializer, request),
        )
        return Response(status=status.HTTP_204_NO_CONTENT)


class ThreadListView(generics.ListAPIView[Message]):
    """The therapist's threads that have a message, latest message first."""

    permission_classes = [IsTherapist]
    serializer_class = ThreadSerializer
    pagination_class = MessagePagination
    filter_backends = []

    def get_queryset(self) -> QuerySet[Message]:
        return select_last_messages(get_request_user(self.request))


class UnreadCountView(APIView):
    @extend_schema(responses=UnreadCountSerializer)
    def get(self, request: Request) -> Response:
        """Count the caller's unread messages in all threads."""
        user = get_request_user(request)
        unread_count = Message.objects.filter_by_viewer(user).filter_unread(user).count()
        return Response(UnreadCountSerializer({"unread_count": unread_count}).data)
