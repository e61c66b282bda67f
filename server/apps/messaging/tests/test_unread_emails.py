from datetime import timedelta

import pytest
from django.utils import timezone

from apps.accounts.models import User
from apps.messaging.models import Message
from apps.messaging.tasks import send_unread_message_emails
from apps.messaging.tests.factories import MessageFactory
from apps.patients.tests.factories import JoinedPatientFactory
from apps.workflows.archiving.services import archive_patient


@pytest.fixture
def patient(db, frozen_clock):
    return JoinedPatientFactory(
        user__email="patient@example.com",
        user__is_email_confirmed=True,
        user__language="ar",
        therapist__email="therapist@example.com",
        therapist__is_email_confirmed=True,
    )


@pytest.fixture
def run_job(frozen_clock, mailoutbox, django_capture_on_commit_callbacks):
    """Runs the job after a delay, and returns the recipients of that run."""

    def run(delay_minutes=30):
        mailoutbox.clear()
        frozen_clock.shift(timedelta(minutes=delay_minutes))
        with django_capture_on_commit_callbacks(execute=True):
            send_unread_message_emails()
        return [email.to[0] for email in mailoutbox]

    return run


@pytest.mark.parametrize(("delay_minutes", "expected"), [(29, []), (30, ["therapist@example.com"])])
def test_email_is_sent_after_30_minutes(patient, run_job, delay_minutes, expected):
    MessageFactory(thread_patient=patient)

    assert run_job(delay_minutes) == expected


def test_patient_is_emailed_about_a_therapist_message(patient, run_job):
    MessageFactory(thread_patient=patient, from_therapist=True)

    assert run_job() == ["patient@example.com"]


def test_email_is_in_the_recipient_language(patient, run_job, mailoutbox):
    MessageFactory(thread_patient=patient, from_therapist=True)

    run_job()

    assert mailoutbox[0].subject == "لديك رسائل غير مقروءة في مرونة"


def test_email_has_no_content_or_names(patient, run_job, mailoutbox):
    MessageFactory(thread_patient=patient, body="My knee is swollen")

    run_job()

    assert mailoutbox[0].body == (
        "You have unread messages. Open Muruna to read them and reply.\n\n"
        "You can turn these emails off in the app's Settings."
    )


def test_read_message_causes_no_email(patient, run_job):
    MessageFactory(thread_patient=patient, read_at=timezone.now())

    assert run_job() == []


def test_email_is_not_repeated_while_the_thread_stays_unread(patient, run_job):
    MessageFactory(thread_patient=patient)
    run_job()
    MessageFactory(thread_patient=patient)

    assert run_job() == []


def test_email_is_sent_again_after_the_thread_was_read(patient, run_job):
    MessageFactory(thread_patient=patient)
    run_job()
    Message.objects.update(read_at=timezone.now())
    MessageFactory(thread_patient=patient)

    assert run_job() == ["therapist@example.com"]


def test_threads_that_are_due_together_share_one_email(patient, run_job):
    MessageFactory.create_batch(3, thread_patient__therapist=patient.therapist)

    assert run_job() == ["therapist@example.com"]


@pytest.mark.parametrize("field", ["is_email_confirmed", "message_emails_enabled"])
def test_unconfirmed_or_disabled_address_gets_no_email(patient, run_job, field):
    User.objects.update(**{field: False})
    MessageFactory(thread_patient=patient)

    assert run_job() == []


def test_archived_patient_gets_no_email(patient, run_job):
    MessageFactory(thread_patient=patient, from_therapist=True)
    archive_patient(patient=patient)

    assert run_job() == []
