from datetime import timedelta
from uuid import UUID

from celery import shared_task
from django.db import transaction
from django.db.models import Case, Exists, F, OuterRef, When
from django.utils import timezone

from apps.accounts.models import User
from apps.common.emails import queue_email
from apps.messaging.models import Message, MessageQuerySet
from apps.patients.models import PatientStatus

UNREAD_EMAIL_DELAY = timedelta(minutes=30)


@shared_task
def send_unread_message_emails() -> None:
    """Email each user who has an overdue message, once per thread until they read it."""
    recipient_ids = _select_overdue_messages().values(
        recipient_id=Case(
            When(sender=F("thread_patient__therapist"), then="thread_patient__user"),
            default="thread_patient__therapist",
        )
    )
    recipients = User.objects.filter(
        id__in=recipient_ids, is_email_confirmed=True, message_emails_enabled=True
    )
    for recipient_id in recipients.values_list("id", flat=True):
        _notify_recipient(recipient_id)


def _select_overdue_messages() -> MessageQuerySet:
    """Select old unread messages, except in threads left unread since their last email."""
    notified_messages = Message.objects.filter(
        thread_patient=OuterRef("thread_patient"),
        sender=OuterRef("sender"),
        read_at=None,
        is_notified=True,
    )
    return Message.objects.filter(
        ~Exists(notified_messages),
        read_at=None,
        sent_at__lte=timezone.now() - UNREAD_EMAIL_DELAY,
        thread_patient__status=PatientStatus.ACTIVE,
    )


@transaction.atomic
def _notify_recipient(recipient_id: UUID) -> None:
    # The row lock keeps overlapping runs from queueing the email twice.
    recipient = (
        User.objects.select_for_update(no_key=True)
        .filter(id=recipient_id, is_email_confirmed=True)
        .first()
    )
    if recipient is None or recipient.email is None:
        return
    messages = _select_overdue_messages().filter_by_viewer(recipient).filter_unread(recipient)
    if messages.update(is_notified=True) > 0:
        queue_email(
            owner_id=recipient.id,
            recipient=recipient.email,
            language=recipient.language,
            template_name="messaging/unread_messages",
            context={},
        )
