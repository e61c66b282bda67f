import logging
from datetime import timedelta

from celery import shared_task
from django.core.mail import send_mail
from django.db import transaction
from django.utils import timezone
from django.utils.html import linebreaks

from apps.common.languages import Language
from apps.common.models import QueuedEmail

logger = logging.getLogger(__name__)

RETRY_DELAY_INCREMENT = timedelta(seconds=30)
# An invite code, the longest-lived content of any email, has expired by then.
MAX_EMAIL_AGE = timedelta(days=14)


@shared_task
def send_due_emails() -> None:
    """Send every due email. Row locks keep concurrent workers from sending one twice."""
    due_emails = QueuedEmail.objects.filter(next_attempt_at__lte=timezone.now())
    while True:
        with transaction.atomic():
            email = due_emails.select_for_update(skip_locked=True).order_by("created_at").first()
            if email is None:
                return
            _attempt_delivery(email)


def _attempt_delivery(email: QueuedEmail) -> None:
    try:
        send_mail(
            subject=email.subject,
            message=email.body,
            html_message=_render_html(email),
            from_email=None,
            recipient_list=[email.recipient],
        )
    except (OSError, ValueError):
        logger.warning("Delivery of email %s failed", email.id, exc_info=True)
        _schedule_retry(email)
    else:
        email.delete()


def _schedule_retry(email: QueuedEmail) -> None:
    if timezone.now() - email.created_at > MAX_EMAIL_AGE:
        logger.error("Discarding email %s: undeliverable for %s", email.id, MAX_EMAIL_AGE)
        email.delete()
        return
    email.attempt_count += 1
    email.next_attempt_at = timezone.now() + RETRY_DELAY_INCREMENT * email.attempt_count
    email.save(update_fields=["attempt_count", "next_attempt_at"])


def _render_html(email: QueuedEmail) -> str:
    """Return the escaped body with a text direction, which plain text cannot declare."""
    direction = "rtl" if email.language == Language.AR else "ltr"
    paragraphs = linebreaks(email.body, autoescape=True)
    return f'<div lang="{email.language}" dir="{direction}">{paragraphs}</div>'
