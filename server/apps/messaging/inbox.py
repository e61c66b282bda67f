from django.db.models import Count, OuterRef, QuerySet, Subquery
from django.db.models.functions import Coalesce

from apps.accounts.models import User
from apps.messaging.models import Message
from apps.patients.models import Patient

NEWEST_FIRST = ("-sent_at", "-id")


def select_last_messages(viewer: User) -> QuerySet[Message]:
    """Select the last message of each thread of `viewer`, with the thread's `unread_count`."""
    thread_messages = Message.objects.filter(thread_patient=OuterRef("pk")).order_by(*NEWEST_FIRST)
    last_message_ids = Patient.objects.filter_by_viewer(viewer).values(
        last_message_id=Subquery(thread_messages.values("id")[:1])
    )
    unread_counts = (
        Message.objects.filter_unread(viewer)
        .filter(thread_patient=OuterRef("thread_patient"))
        .values("thread_patient")
        .annotate(count=Count("*"))
        .values("count")
    )
    return (
        Message.objects.filter(id__in=last_message_ids)
        .select_related("thread_patient", "attachment")
        .annotate(unread_count=Coalesce(Subquery(unread_counts), 0))
    )
