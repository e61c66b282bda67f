from uuid import UUID

from django.db import IntegrityError, transaction
from django.db.models import Exists, Q
from django.utils import timezone

from apps.accounts.models import User
from apps.common.errors import FieldError
from apps.media.models import MediaFile, MediaKind
from apps.messaging.models import Message
from apps.messaging.serializers import MessageReadEventSerializer
from apps.patients.errors import PatientArchivedError
from apps.patients.locking import lock_patient
from apps.patients.models import Patient, PatientStatus
from apps.realtime.events import Event, emit_event


@transaction.atomic
def get_or_create_message(
    *, message_id: UUID, patient_id: UUID, sender: User, body: str, attachment_key: UUID | None
) -> Message:
    # The lock serializes retries, and makes `sent_at` order equal to commit order in a thread.
    patient = lock_patient(patient_id)
    stored_message = patient.messages.filter(id=message_id, sender=sender).first()
    if stored_message is not None:
        return stored_message
    if patient.status == PatientStatus.ARCHIVED:
        raise PatientArchivedError

    attachment = _get_attachable_image(sender, attachment_key) if attachment_key else None
    try:
        message = patient.messages.create(
            id=message_id, sender=sender, body=body, attachment=attachment
        )
    except IntegrityError as error:
        raise FieldError("id", "unique", "id belongs to another message.") from error
    return message


def mark_messages_read(*, patient: Patient, reader: User, last_message_id: UUID) -> None:
    """Mark the other side's messages as read, up to and including `last_message_id`."""
    last_message = patient.messages.filter(id=last_message_id).first()
    if last_message is None:
        raise FieldError("last_message_id", "does_not_exist", "The thread has no such message.")

    read_at = timezone.now()
    updated_count = (
        Message.objects.filter_unread(reader)
        .filter(thread_patient=patient, sent_at__lte=last_message.sent_at)
        .update(read_at=read_at)
    )
    if updated_count == 0:
        return
    receipt = {
        "patient_id": patient.id,
        "reader_id": reader.id,
        "last_message_id": last_message_id,
        "read_at": read_at,
    }
    payload = MessageReadEventSerializer(receipt).data
    emit_event(Event.MESSAGE_READ, payload, user_ids=patient.get_participant_ids())


def _get_attachable_image(sender: User, key: UUID) -> MediaFile:
    """Return an image that `sender` uploaded or that is attached to a message that they see."""
    visible_messages = Message.objects.filter_by_viewer(sender).filter(attachment=key)
    image = MediaFile.objects.filter(
        Q(owner=sender) | Exists(visible_messages), id=key, kind=MediaKind.IMAGE
    ).first()
    if image is None:
        raise FieldError("attachment_key", "does_not_exist", "No visible image has this key.")
    return image
