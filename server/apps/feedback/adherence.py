"""Adherence rules as pure functions. Every date is a calendar date in the patient's time zone."""

from collections import Counter
from collections.abc import Collection, Iterable, Mapping, Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from math import lcm
from typing import TypedDict

WEEK_DAY_COUNT = 7
# Covers the highest missed-days threshold, 14, for a program with one scheduled day a week.
MISSED_DAYS_LOOKBACK_DAY_COUNT = 100


class Item(TypedDict):
    id: str
    exercise_id: str
    days_of_week: list[int]


@dataclass(frozen=True)
class Revision:
    """A program version. `archived_on` is the date on which its program was archived."""

    effective_on: date
    start_date: date
    end_date: date | None
    archived_on: date | None
    items: Sequence[Item]


@dataclass(frozen=True)
class Score:
    scheduled_count: int
    completed_count: int


@dataclass(frozen=True)
class Checklist:
    """The items of the revision that a feedback entry names, and the ids checked among them."""

    items: Sequence[Item]
    completed_item_ids: Collection[str]


@dataclass(frozen=True)
class History:
    """One patient's records. `revisions` spans all of their programs, oldest first."""

    joined_on: date | None
    revisions: Sequence[Revision]
    feedback_scores: Mapping[date, Score]


def list_dates(last_date: date, day_count: int) -> list[date]:
    """Return `day_count` consecutive dates that end on `last_date`, oldest first."""
    end_ordinal = last_date.toordinal() + 1
    return [date.fromordinal(ordinal) for ordinal in range(end_ordinal - day_count, end_ordinal)]


def list_window_dates(history: History, today: date, day_count: int) -> list[date]:
    """Return the averaging window, which ends today once today has feedback, else yesterday."""
    last_date = today if today in history.feedback_scores else today - timedelta(days=1)
    return list_dates(last_date, day_count)


def filter_items_by_weekday(items: Iterable[Item], day: date) -> list[Item]:
    day_of_week = day.isoweekday() % WEEK_DAY_COUNT  # 0 is Sunday.
    return [item for item in items if day_of_week in item["days_of_week"]]


def find_revision_in_force(revisions: Sequence[Revision], day: date) -> Revision | None:
    """Return the revision in force at the end of `day`."""
    for revision in reversed(revisions):
        if revision.effective_on <= day:
            is_archived = revision.archived_on is not None and revision.archived_on <= day
            return None if is_archived else revision
    return None


def list_due_items(history: History, day: date) -> list[Item]:
    """Return the items that `day` is scored against when it has no feedback."""
    if history.joined_on is None or day < history.joined_on:
        return []
    revision = find_revision_in_force(history.revisions, day)
    if revision is None or not revision.start_date <= day <= (revision.end_date or date.max):
        return []
    return filter_items_by_weekday(revision.items, day)


def score_checklist(checklist: Checklist, day: date) -> Score:
    scheduled_ids = {item["id"] for item in filter_items_by_weekday(checklist.items, day)}
    completed_ids = scheduled_ids.intersection(checklist.completed_item_ids)
    return Score(scheduled_count=len(scheduled_ids), completed_count=len(completed_ids))


def score_day(history: History, day: date) -> Score:
    if day in history.feedback_scores:
        return history.feedback_scores[day]
    return Score(scheduled_count=len(list_due_items(history, day)), completed_count=0)


def compute_mean_percent(scores: Iterable[Score]) -> int | None:
    """Average the ratios of the scheduled days and round once, half up. None if there is none."""
    days = [score for score in scores if score.scheduled_count > 0]
    if not days:
        return None
    # Integers over a common denominator are as exact as `Fraction`, and several times faster.
    multiple = lcm(*(day.scheduled_count for day in days))
    numerator = sum(day.completed_count * multiple // day.scheduled_count for day in days)
    denominator = multiple * len(days)
    return (100 * numerator + denominator // 2) // denominator


def compute_daily_adherence(history: History, today: date, day: date) -> int | None:
    if day == today and day not in history.feedback_scores:
        return None
    return compute_mean_percent([score_day(history, day)])


def compute_adherence(history: History, today: date, day_count: int) -> int | None:
    window_dates = list_window_dates(history, today, day_count)
    return compute_mean_percent(score_day(history, day) for day in window_dates)


def count_missed_days(history: History, today: date, last_feedback_date: date | None) -> int:
    """Count the scheduled days after `last_feedback_date` and before `today`.

    The count covers at most the last `MISSED_DAYS_LOOKBACK_DAY_COUNT` calendar days.
    """
    yesterday = today - timedelta(days=1)
    day_count = MISSED_DAYS_LOOKBACK_DAY_COUNT
    if last_feedback_date is not None:
        day_count = min(day_count, (yesterday - last_feedback_date).days)
    return sum(1 for day in list_dates(yesterday, day_count) if list_due_items(history, day))


def score_exercises(
    history: History, checklists: Mapping[date, Checklist], today: date, day_count: int
) -> dict[str, Score]:
    """Return the totals of the averaging window by exercise id, most recently scheduled first."""
    scheduled_counts: Counter[str] = Counter()
    completed_counts: Counter[str] = Counter()
    for day in reversed(list_window_dates(history, today, day_count)):
        checklist = checklists.get(day) or Checklist(list_due_items(history, day), ())
        for item in filter_items_by_weekday(checklist.items, day):
            scheduled_counts[item["exercise_id"]] += 1
            if item["id"] in checklist.completed_item_ids:
                completed_counts[item["exercise_id"]] += 1
    return {
        exercise_id: Score(scheduled_count, completed_counts[exercise_id])
        for exercise_id, scheduled_count in scheduled_counts.items()
    }
