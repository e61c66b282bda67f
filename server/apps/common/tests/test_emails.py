from datetime import timedelta
from unittest.mock import patch

import pytest
from django.utils import timezone

from apps.common.emails import queue_email
from apps.common.models import QueuedEmail
from apps.common.tasks import send_due_emails


def queue_code_email(owner, *, language="en", code="ABCD2345"):
    queue_email(
        owner_id=owner.id,
        recipient="sam@example.com",
        language=language,
        template_name="accounts/password_reset",
        context={"code": code},
    )


def send_during_mail_outage():
    with patch("apps.common.tasks.send_mail", side_effect=ConnectionRefusedError):
        send_due_emails()


def test_email_is_sent_once(therapist, mailoutbox):
    queue_code_email(therapist)

    send_due_emails()
    send_due_emails()

    assert len(mailoutbox) == 1


def test_sent_email_is_not_retained(therapist):
    queue_code_email(therapist)

    send_due_emails()

    assert QueuedEmail.objects.count() == 0


@pytest.mark.parametrize(("elapsed_seconds", "expected_count"), [(0, 0), (30, 1)])
def test_failed_email_is_retried_after_delay(
    therapist, mailoutbox, time_machine, elapsed_seconds, expected_count
):
    queue_code_email(therapist)
    send_during_mail_outage()
    time_machine.move_to(timezone.now() + timedelta(seconds=elapsed_seconds))

    send_due_emails()

    assert len(mailoutbox) == expected_count


def test_email_undeliverable_for_14_days_is_discarded_with_error(therapist, time_machine, caplog):
    queue_code_email(therapist)
    time_machine.move_to(timezone.now() + timedelta(days=15))

    send_during_mail_outage()

    assert (QueuedEmail.objects.count(), caplog.records[-1].levelname) == (0, "ERROR")


def test_plain_text_part_keeps_markup_as_typed(therapist, mailoutbox):
    queue_code_email(therapist, code="<b>slowly</b> & stop")

    send_due_emails()

    assert "<b>slowly</b> & stop" in mailoutbox[0].body


def test_html_part_escapes_markup(therapist, mailoutbox):
    queue_code_email(therapist, code="<b>slowly</b> & stop")

    send_due_emails()

    assert "&lt;b&gt;slowly&lt;/b&gt; &amp; stop" in mailoutbox[0].alternatives[0].content


def test_arabic_email_is_right_to_left(therapist, mailoutbox):
    queue_code_email(therapist, language="ar")

    send_due_emails()

    assert mailoutbox[0].alternatives[0].content.startswith('<div lang="ar" dir="rtl">')
