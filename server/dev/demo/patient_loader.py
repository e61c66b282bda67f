"""Replays a demo patient's history through the real services, with the clock set back."""

from datetime import datetime, time, timedelta
from random import Random
from uuid import UUID, uuid4

import time_machine
from django.utils import timezone

from apps.accounts.models import User
from apps.exercises.library_files import LIBRARY_DIRECTORY
from apps.feedback.adherence import filter_items_by_weekday
from apps.feedback.services import Submission, mark_feedback_reviewed, submit_feedback
from apps.media.services import create_media_file
from apps.patients.models import Patient
from apps.patients.redemption import redeem_invite
from apps.patients.services import create_patient, update_patient
from apps.programs.models import ProgramStatus
from apps.workflows.archiving.services import archive_patient
from dev.demo.clinic import PASSWORD
from dev.demo.definitions import DemoFeedback, DemoMessage, DemoPatient
from dev.demo.program_loader import add_demo_item, assign_demo_program

INVITE_TIME = time(8)
PROGRAM_TIME = time(9)
FEEDBACK_TIME = time(19)
MAX_SKIPPED_COUNT = 3
# Older feedback has been opened by the therapist.
MAX_UNREVIEWED_DAYS_AGO = 1


def load_patient(demo: DemoPatient, therapist: User, now: datetime) -> None:
    """`now` is the current time in the therapist's time zone."""
    with _set_clock(now, demo.invited_days_ago, INVITE_TIME):
        patient = _create_patient(demo, therapist)

    random = Random(demo.name)
    for days_ago in range(demo.invited_days_ago, -1, -1):
        with _set_clock(now, days_ago, PROGRAM_TIME):
            _apply_therapist_changes(demo, patient, days_ago)
        if feedback := _choose_feedback(demo, days_ago, random):
            with _set_clock(now, days_ago, FEEDBACK_TIME):
                _send_feedback(feedback, patient, random)

    for message in demo.messages:
        with _set_clock(now, message.days_ago, message.time_of_day):
            _create_message(message, patient)


def _set_clock(now: datetime, days_ago: int, time_of_day: time) -> time_machine.travel:
    day = now.date() - timedelta(days=days_ago)
    target_time = datetime.combine(day, time_of_day, now.tzinfo)
    return time_machine.travel(min(target_time, now).timestamp(), tick=False)


def _create_patient(demo: DemoPatient, therapist: User) -> Patient:
    patient = create_patient(
        therapist=therapist,
        patient_id=uuid4(),
        fields={"name": demo.name, "dob": demo.dob, "invite_language": demo.language},
    )
    if demo.email is None:
        return patient
    user = redeem_invite(code=patient.invites.get().code, password=PASSWORD)
    # The address is added last, so that no invite or confirmation email is sent.
    User.objects.filter(id=user.id).update(email=demo.email, is_email_confirmed=True)
    patient.refresh_from_db()
    return update_patient(patient=patient, fields={"email": demo.email})


def _apply_therapist_changes(demo: DemoPatient, patient: Patient, days_ago: int) -> None:
    for program in demo.programs:
        if program.days_ago == days_ago:
            assign_demo_program(patient, program)
        if program.edit and program.edit.days_ago == days_ago:
            add_demo_item(patient, program.edit.added_item)
    if demo.archived_days_ago == days_ago:
        archive_patient(patient=patient)


def _choose_feedback(demo: DemoPatient, days_ago: int, random: Random) -> DemoFeedback | None:
    for feedback in demo.feedback:
        if feedback.days_ago == days_ago:
            return feedback
    if days_ago < demo.last_feedback_days_ago or random.random() > demo.completion_probability:
        return None
    remaining_fraction = days_ago / demo.invited_days_ago
    mean_pain = demo.final_pain + (demo.initial_pain - demo.final_pain) * remaining_fraction
    pain = max(0, round(mean_pain + random.uniform(-1, 1)))
    return DemoFeedback(
        days_ago=days_ago,
        pain=pain,
        difficulty=1 + pain // 2,
        skipped_count=sum(
            random.random() > demo.completion_probability for _ in range(MAX_SKIPPED_COUNT)
        ),
    )


def _send_feedback(feedback: DemoFeedback, patient: Patient, random: Random) -> None:
    """Submit `feedback` for today, unless nothing is scheduled."""
    revisions = patient.program_revisions.filter(program__status=ProgramStatus.ACTIVE)
    revision = revisions.order_by("version").last()
    today = patient.get_today()
    if revision is None or not (items := filter_items_by_weekday(revision.items, today)):
        return
    completed_items = random.sample(items, max(0, len(items) - feedback.skipped_count))
    submission = Submission(
        id=uuid4(),
        program_id=revision.program_id,
        program_version=revision.version,
        date=today,
        completed_item_ids=[UUID(item["id"]) for item in completed_items],
        pain=feedback.pain,
        difficulty=feedback.difficulty,
        comment=feedback.comment,
        submitted_at=timezone.localtime(timezone=patient.get_time_zone()),
    )
    submit_feedback(patient_id=patient.id, submission=submission)
    if feedback.days_ago > MAX_UNREVIEWED_DAYS_AGO:
        mark_feedback_reviewed(patient=patient, feedback_ids=[submission.id])


def _create_message(message: DemoMessage, patient: Patient) -> None:
    sender = User.objects.get(id__in=patient.get_participant_ids(), role=message.sender_role)
    attachment = None
    if message.image is not None:
        with (LIBRARY_DIRECTORY / "media" / message.image / "end.webp").open("rb") as image:
            attachment = create_media_file(owner=sender, upload=image)
    patient.messages.create(
        sender=sender,
        body=message.body,
        attachment=attachment,
        read_at=timezone.now() if message.is_read else None,
        is_notified=True,
    )
