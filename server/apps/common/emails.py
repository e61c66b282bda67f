from collections.abc import Mapping
from uuid import UUID

from django.db import transaction
from django.template.loader import render_to_string

from apps.common.models import QueuedEmail
from apps.common.tasks import send_due_emails


def queue_email(
    *,
    owner_id: UUID,
    recipient: str,
    language: str,
    template_name: str,
    context: Mapping[str, object],
) -> None:
    """Store an email in the current transaction; a worker sends it after the commit.

    The template is `<template_name>.<language>.txt`, and its first line is the subject.
    Deleting the user `owner_id` discards the email if it is still unsent.
    """
    subject, _, body = render_to_string(f"{template_name}.{language}.txt", context).partition("\n")
    QueuedEmail.objects.create(
        owner_id=owner_id,
        recipient=recipient,
        language=language,
        subject=" ".join(subject.split()),
        body=body.strip(),
    )
    # If the broker is unreachable, the periodic run of the same task sends the email.
    transaction.on_commit(lambda: send_due_emails.apply_async(retry=False), robust=True)
