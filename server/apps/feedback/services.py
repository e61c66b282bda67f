from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, date, datetime
from uuid import UUID

from django.db import IntegrityError, transaction
from django.utils import timezone
from rest_framework import status

from apps.common.errors import ApiError, FieldError
from apps.feedback.adherence import Checklist, score_checklist
from apps.feedback.models import DailyFeedback
from apps.feedback.serializers import FeedbackSubmittedEventSerializer
from apps.patients.authentication import AccessEndedError
from apps.patients.locking import lock_patient
from apps.patients.models import Patient
from apps.programs.models import ProgramRevision
from apps.realtime.events import Event, emit_event


class FeedbackClosedError(ApiError):
    status_code = status.HTTP_409_CONFLICT
    default_code = "feedback_closed"
    default_detail = (
        "submittedAt is past the cutoff: the end of date for a replacement, "
        "and the end of the next day for a first entry."
    )


@dataclass(frozen=True)
class Submission:
    """`submitted_at` carries the device's UTC offset."""

    id: UUID
    program_id: UUID
    program_version: int
    date: date
    completed_item_ids: Sequence[UUID]
    pain: int
    difficulty: int
    submitted_at: datetime
    comment: str | None = None


@transaction.atomic
def submit_feedback(*, patient_id: UUID, submission: Submission) -> DailyFeedback:
    """Store `submission` unless it is a retry or outdated, and return the entry for its date."""
    patient = lock_patient(patient_id)
    if patient.archived_at is not None and submission.submitted_at >= patient.archived_at:
        raise AccessEndedError
    entry = _store_submission(patient, submission)

    # A retry repeats the event: the first attempt may have died between its commit and its event.
    payload = FeedbackSubmittedEventSerializer(entry).data
    emit_event(Event.FEEDBACK_SUBMITTED, payload, user_ids=patient.get_participant_ids())
    return entry


def mark_feedback_reviewed(*, patient: Patient, feedback_ids: Sequence[UUID]) -> None:
    """Ids that match none of the patient's entries, such as those of replaced ones, are ignored."""
    entries = patient.feedback_entries.filter(id__in=feedback_ids, reviewed_at=None)
    entries.update(reviewed_at=timezone.now())


def _store_submission(patient: Patient, submission: Submission) -> DailyFeedback:
    revision = _get_revision(patient, submission)

    stored_entry = patient.feedback_entries.filter(date=submission.date).first()
    if stored_entry is not None and _is_superseded(submission, stored_entry):
        return stored_entry

    max_delay_days = 1 if stored_entry is None else 0
    if (submission.submitted_at.date() - submission.date).days > max_delay_days:
        raise FeedbackClosedError

    entry = _build_entry(patient, revision, submission)
    if stored_entry is not None:
        # Checking another item must not raise a pain flag that the therapist has cleared.
        if (entry.pain, entry.comment) == (stored_entry.pain, stored_entry.comment):
            entry.reviewed_at = stored_entry.reviewed_at
        # The replacement has its own id, so a review of the old content cannot mark it.
        stored_entry.delete()
    try:
        entry.save(force_insert=True)
    except IntegrityError as error:
        raise FieldError("id", "unique", "id belongs to another feedback entry.") from error
    return entry


def _get_revision(patient: Patient, submission: Submission) -> ProgramRevision:
    revisions = patient.program_revisions.filter(program=submission.program_id)
    revision = revisions.filter(version=submission.program_version).first()
    if revision is None:
        field = "program_version" if revisions.exists() else "program_id"
        raise FieldError(field, "does_not_exist", "No such program version was assigned.")
    return revision


def _is_superseded(submission: Submission, stored_entry: DailyFeedback) -> bool:
    """With equal times, a new id wins, because a device sends its submissions in order."""
    if submission.id == stored_entry.id:
        return submission.submitted_at <= stored_entry.submitted_at
    return submission.submitted_at < stored_entry.submitted_at


def _build_entry(
    patient: Patient, revision: ProgramRevision, submission: Submission
) -> DailyFeedback:
    checked_ids = {str(item_id) for item_id in submission.completed_item_ids}
    score = score_checklist(Checklist(revision.items, checked_ids), submission.date)
    return DailyFeedback(
        id=submission.id,
        patient=patient,
        revision=revision,
        date=submission.date,
        completed_item_ids=[
            UUID(item["id"]) for item in revision.items if item["id"] in checked_ids
        ],
        scheduled_count=score.scheduled_count,
        completed_count=score.completed_count,
        pain=submission.pain,
        difficulty=submission.difficulty,
        comment=submission.comment,
        submitted_at=submission.submitted_at.astimezone(UTC),
    )
