"""Builds one patient's adherence report."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from uuid import UUID

from apps.exercises.models import Exercise
from apps.feedback import adherence
from apps.feedback.adherence import WEEK_DAY_COUNT, Checklist, History, Score
from apps.feedback.history import load_revisions
from apps.feedback.models import DailyFeedback
from apps.patients.models import Patient
from apps.programs.models import ProgramRevision


@dataclass(frozen=True)
class AdherenceDay:
    date: date
    scheduled_count: int
    completed_count: int
    has_feedback: bool
    percent: int | None
    pain: int | None
    difficulty: int | None
    has_program_change: bool


@dataclass(frozen=True)
class ExerciseCompletion:
    exercise_id: UUID
    name_en: str
    name_ar: str | None
    scheduled_count: int
    completed_count: int


@dataclass(frozen=True)
class AdherenceReport:
    seven_day_adherence: int | None
    period_adherence: int | None
    leading_day: AdherenceDay | None
    days: list[AdherenceDay]
    exercises: list[ExerciseCompletion]


def build_adherence_report(patient: Patient, day_count: int) -> AdherenceReport:
    """Report on the `day_count` days that end today. `day_count` is at least 7."""
    today = patient.get_today()
    # An averaging window that ends yesterday starts one day before the first reported day.
    since = today - timedelta(days=day_count)
    entries = list(patient.feedback_entries.filter(date__range=(since, today)))
    entries_by_date = {entry.date: entry for entry in entries}
    history = History(
        joined_on=patient.joined_on,
        revisions=load_revisions([patient.id], since)[patient.id],
        feedback_scores={
            entry.date: Score(entry.scheduled_count, entry.completed_count) for entry in entries
        },
    )
    checklists = _load_checklists(entries)
    leading_day = None
    if today not in entries_by_date:
        leading_day = _build_day(history, today, since, entries_by_date.get(since))
    return AdherenceReport(
        seven_day_adherence=adherence.compute_adherence(history, today, WEEK_DAY_COUNT),
        period_adherence=adherence.compute_adherence(history, today, day_count),
        leading_day=leading_day,
        days=[
            _build_day(history, today, day, entries_by_date.get(day))
            for day in adherence.list_dates(today, day_count)
        ],
        exercises=_build_exercise_completions(
            adherence.score_exercises(history, checklists, today, day_count)
        ),
    )


def _build_day(
    history: History, today: date, day: date, entry: DailyFeedback | None
) -> AdherenceDay:
    score = adherence.score_day(history, day)
    return AdherenceDay(
        date=day,
        scheduled_count=score.scheduled_count,
        completed_count=score.completed_count,
        has_feedback=entry is not None,
        percent=adherence.compute_daily_adherence(history, today, day),
        pain=entry.pain if entry else None,
        difficulty=entry.difficulty if entry else None,
        has_program_change=any(revision.effective_on == day for revision in history.revisions),
    )


def _load_checklists(entries: Sequence[DailyFeedback]) -> dict[date, Checklist]:
    revisions = ProgramRevision.objects.filter(id__in={entry.revision_id for entry in entries})
    items_by_revision_id = dict(revisions.values_list("id", "items"))
    return {
        entry.date: Checklist(
            items=items_by_revision_id[entry.revision_id],
            completed_item_ids={str(item_id) for item_id in entry.completed_item_ids},
        )
        for entry in entries
    }


def _build_exercise_completions(scores: Mapping[str, Score]) -> list[ExerciseCompletion]:
    exercises = Exercise.objects.only("name_en", "name_ar").in_bulk(scores.keys())
    completions = []
    for exercise_id, score in scores.items():
        exercise = exercises[UUID(exercise_id)]
        completions.append(
            ExerciseCompletion(
                exercise_id=exercise.id,
                name_en=exercise.name_en,
                name_ar=exercise.name_ar,
                scheduled_count=score.scheduled_count,
                completed_count=score.completed_count,
            )
        )
    return completions
