from typing import Self

from django.db import models
from django.db.models import Q
from django.utils import timezone

from apps.accounts.models import User
from apps.common.limits import MAX_TEXT_LENGTH
from apps.common.models import BaseModel
from apps.media.models import MediaFile
from apps.patients.models import Patient


class MessageQuerySet(models.QuerySet["Message"]):
    def filter_by_viewer(self, user: User) -> Self:
        if user.is_therapist:
            return self.filter(thread_patient__therapist=user)
        return self.filter(thread_patient__user=user)

    def filter_unread(self, reader: User) -> Self:
        """Of messages in threads of `reader`, select those that `reader` has yet to read."""
        return self.filter(read_at=None).exclude(sender=reader)


class Message(BaseModel):
    """A stored message. The pending and failed states exist only in the sender's outbox."""

    thread_patient = models.ForeignKey(
        Patient, models.CASCADE, related_name="messages", db_index=False
    )
    sender = models.ForeignKey(User, models.CASCADE, related_name="+")
    body = models.CharField(max_length=MAX_TEXT_LENGTH, blank=True)
    attachment = models.ForeignKey(
        MediaFile, models.RESTRICT, null=True, related_name="messages", db_index=False
    )
    # The server's time, so that a thread's order is independent of device clocks.
    sent_at = models.DateTimeField(default=timezone.now)
    read_at = models.DateTimeField(null=True)
    # Whether the recipient has been emailed about this message.
    is_notified = models.BooleanField(default=False)

    objects = MessageQuerySet.as_manager()

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="message_has_content", condition=~Q(body="") | Q(attachment__isnull=False)
            ),
        ]
        indexes = [
            models.Index(name="message_thread_order", fields=["thread_patient", "sent_at", "id"]),
            models.Index(
                name="message_unread",
                fields=["thread_patient", "sender"],
                condition=Q(read_at=None),
            ),
            models.Index(
                name="message_attachment",
                fields=["attachment"],
                condition=Q(attachment__isnull=False),
            ),
        ]
