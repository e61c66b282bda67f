"""Summarizes a therapist's patients with a constant number of queries."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import date, timedelta
from uuid import UUID

from django.db.models import Count, OuterRef, Subquery

from apps.accounts.models import TherapistProfile, User
from apps.feedback import adherence
from apps.feedback.adherence import MISSED_DAYS_LOOKBACK_DAY_COUNT, WEEK_DAY_COUNT, History
from apps.feedback.history import load_feedback_scores, load_revisions
from apps.feedback.models import DailyFeedback
from apps.messaging.models import Message
from apps.patients.models import PatientQuerySet, PatientStatus
from apps.programs.models import Program, ProgramStatus

PROGRAM_END_NOTICE_PERIOD = timedelta(days=3)


@dataclass(frozen=True)
class ActiveProgram:
    id: UUID
    title: str
    start_date: date
    end_date: date | None


@dataclass(frozen=True)
class HighPain:
    pain: int
    date: date


@dataclass(frozen=True)
class PatientSummary:
    id: UUID
    name: str
    status: str
    today: date
    active_program: ActiveProgram | None
    seven_day_adherence: int | None
    unread_count: int
    high_pain: HighPain | None
    missed_day_count: int | None

    @property
    def program_ends_on(self) -> date | None:
        end_date = self.active_program.end_date if self.active_program else None
        if end_date and self.today <= end_date <= self.today + PROGRAM_END_NOTICE_PERIOD:
            return end_date
        return None

    @property
    def needs_review(self) -> bool:
        flags = (self.high_pain, self.missed_day_count, self.program_ends_on, self.unread_count)
        return self.status != PatientStatus.ARCHIVED and any(flags)


def build_patient_summaries(therapist: User, statuses: Collection[str]) -> list[PatientSummary]:
    feedback_dates = DailyFeedback.objects.filter(patient=OuterRef("pk")).values("date")
    patients = (
        therapist.patients.filter(status__in=statuses)
        .select_related("user")
        .only("name", "status", "joined_on", "therapist", "user__time_zone")
        .annotate(last_feedback_date=Subquery(feedback_dates.order_by("-date")[:1]))
    )
    if not patients:
        return []

    # An unsaved profile holds the default thresholds.
    profile = therapist.get_profile() or TherapistProfile()
    histories = _load_histories(patients)
    active_programs = _load_active_programs(therapist)
    high_pains = _load_high_pains(therapist, profile.pain_threshold)
    unread_counts = _load_unread_counts(therapist)

    summaries = []
    for patient in patients:
        today = patient.get_today()
        history = histories[patient.id]
        program = active_programs.get(patient.id)
        missed_day_count = 0
        if program is not None and today <= (program.end_date or date.max):
            # django-stubs loses the annotations of a custom queryset class.
            last_feedback_date = patient.last_feedback_date  # type: ignore[attr-defined]
            missed_day_count = adherence.count_missed_days(history, today, last_feedback_date)
        summaries.append(
            PatientSummary(
                id=patient.id,
                name=patient.name,
                status=patient.status,
                today=today,
                active_program=program,
                seven_day_adherence=adherence.compute_adherence(history, today, WEEK_DAY_COUNT),
                unread_count=unread_counts.get(patient.id, 0),
                high_pain=high_pains.get(patient.id),
                missed_day_count=(
                    missed_day_count if missed_day_count >= profile.missed_days_threshold else None
                ),
            )
        )
    return summaries


def _load_histories(patients: PatientQuerySet) -> dict[UUID, History]:
    # As a subquery, this is planned and run faster than a list of hundreds of ids.
    patient_ids = patients.values_list("id", flat=True)
    earliest_today = min(patient.get_today() for patient in patients)
    week_start = earliest_today - timedelta(weeks=1)
    lookback_start = earliest_today - timedelta(days=MISSED_DAYS_LOOKBACK_DAY_COUNT)
    scores = load_feedback_scores(patient_ids, since=week_start)
    # Missed days count from the last feedback, so a recent entry makes older revisions irrelevant.
    ids_without_scores = [patient.id for patient in patients if patient.id not in scores]
    revisions = load_revisions(patient_ids.exclude(id__in=ids_without_scores), since=week_start)
    revisions |= load_revisions(ids_without_scores, since=lookback_start)
    return {
        patient.id: History(patient.joined_on, revisions[patient.id], scores[patient.id])
        for patient in patients
    }


def _load_active_programs(therapist: User) -> dict[UUID, ActiveProgram]:
    rows = (
        Program.objects.filter_by_viewer(therapist)
        .filter(status=ProgramStatus.ACTIVE)
        .values_list("patient", "id", "title", "start_date", "end_date")
    )
    return {
        patient_id: ActiveProgram(program_id, title, start_date, end_date)
        for patient_id, program_id, title, start_date, end_date in rows
    }


def _load_high_pains(therapist: User, pain_threshold: int) -> dict[UUID, HighPain]:
    """Return each patient's latest unreviewed entry with pain at or above `pain_threshold`."""
    rows = (
        DailyFeedback.objects.filter_by_viewer(therapist)
        .filter(reviewed_at=None, pain__gte=pain_threshold)
        .order_by("patient", "-date")
        .distinct("patient")
        .values_list("patient", "pain", "date")
    )
    return {patient_id: HighPain(pain, day) for patient_id, pain, day in rows}


def _load_unread_counts(therapist: User) -> dict[UUID, int]:
    messages = Message.objects.filter_by_viewer(therapist).filter_unread(therapist)
    return dict(messages.values_list("thread_patient").annotate(count=Count("*")))
