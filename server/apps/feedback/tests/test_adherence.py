from datetime import date

import pytest

from apps.feedback.adherence import (
    Checklist,
    History,
    Revision,
    Score,
    compute_adherence,
    compute_daily_adherence,
    compute_mean_percent,
    count_missed_days,
    score_checklist,
    score_day,
    score_exercises,
)

MONDAY = date(2027, 1, 4)
TUESDAY = date(2027, 1, 5)
WEDNESDAY = date(2027, 1, 6)
THURSDAY = date(2027, 1, 7)
FRIDAY = date(2027, 1, 8)
SATURDAY = date(2027, 1, 9)
SUNDAY = date(2027, 1, 10)
NEXT_MONDAY = date(2027, 1, 11)
EVERY_DAY = [0, 1, 2, 3, 4, 5, 6]
MON_WED_FRI = [1, 3, 5]


def build_items(item_ids="abcd", days_of_week=EVERY_DAY):
    return [
        {"id": item_id, "exercise_id": f"exercise-{item_id}", "days_of_week": days_of_week}
        for item_id in item_ids
    ]


def build_revision(**overrides):
    defaults = {
        "effective_on": MONDAY,
        "start_date": MONDAY,
        "end_date": None,
        "archived_on": None,
        "items": build_items(),
    }
    return Revision(**defaults | overrides)


def build_history(*revisions, joined_on=MONDAY, scores=None):
    return History(joined_on=joined_on, revisions=revisions, feedback_scores=scores or {})


def test_week_with_an_edit_and_a_missed_day_is_75_percent():
    history = build_history(
        build_revision(),
        build_revision(effective_on=WEDNESDAY, items=build_items("abcdef")),
        scores={
            MONDAY: Score(4, 4),
            TUESDAY: Score(4, 3),
            WEDNESDAY: Score(4, 4),
            THURSDAY: Score(6, 6),
        },
    )

    assert compute_adherence(history, SATURDAY, 7) == 75


def test_repeated_item_id_counts_once():
    assert score_checklist(Checklist(build_items(), ["a", "a"]), MONDAY) == Score(4, 1)


def test_unknown_item_id_does_not_count():
    assert score_checklist(Checklist(build_items(), ["z"]), MONDAY) == Score(4, 0)


def test_item_of_another_weekday_does_not_count():
    items = build_items("a") + build_items("b", MON_WED_FRI)

    assert score_checklist(Checklist(items, ["b"]), TUESDAY) == Score(1, 0)


@pytest.mark.parametrize(("day_of_week", "day"), [(0, SUNDAY), (1, MONDAY), (6, SATURDAY)])
def test_days_of_week_start_at_sunday(day_of_week, day):
    checklist = Checklist(build_items("a", [day_of_week]), ["a"])

    assert score_checklist(checklist, day) == Score(1, 1)


def test_scheduled_day_without_feedback_is_zero():
    assert compute_daily_adherence(build_history(build_revision()), FRIDAY, TUESDAY) == 0


def test_day_without_feedback_uses_the_last_revision_of_that_day():
    history = build_history(build_revision(), build_revision(items=build_items("ab")))

    assert score_day(history, MONDAY) == Score(2, 0)


@pytest.mark.parametrize(
    "revision_fields",
    [
        pytest.param({"effective_on": WEDNESDAY}, id="before-assignment"),
        pytest.param({"start_date": WEDNESDAY}, id="before-start-date"),
        pytest.param({"end_date": MONDAY}, id="after-end-date"),
        pytest.param({"archived_on": MONDAY}, id="after-archiving"),
        pytest.param({"archived_on": TUESDAY}, id="archived-during-the-day"),
        pytest.param({"items": build_items("a", MON_WED_FRI)}, id="rest-day"),
    ],
)
def test_unscheduled_day_is_excluded(revision_fields):
    history = build_history(build_revision(**revision_fields))

    assert compute_daily_adherence(history, FRIDAY, TUESDAY) is None


def test_end_date_is_scheduled():
    assert score_day(build_history(build_revision(end_date=TUESDAY)), TUESDAY) == Score(4, 0)


@pytest.mark.parametrize("joined_on", [None, WEDNESDAY])
def test_day_before_joining_is_excluded(joined_on):
    history = build_history(build_revision(), joined_on=joined_on)

    assert compute_daily_adherence(history, FRIDAY, TUESDAY) is None


def test_gap_before_a_replacement_starts_is_excluded():
    history = build_history(
        build_revision(archived_on=TUESDAY),
        build_revision(effective_on=TUESDAY, start_date=FRIDAY),
    )

    assert compute_daily_adherence(history, SATURDAY, WEDNESDAY) is None


def test_feedback_without_scheduled_items_excludes_the_day():
    history = build_history(build_revision(), scores={MONDAY: Score(4, 4), TUESDAY: Score(0, 0)})

    assert compute_adherence(history, WEDNESDAY, 7) == 100


def test_making_items_daily_keeps_a_perfect_past_week():
    history = build_history(
        build_revision(items=build_items("a", MON_WED_FRI)),
        build_revision(effective_on=NEXT_MONDAY, items=build_items("a")),
        scores={MONDAY: Score(1, 1), WEDNESDAY: Score(1, 1), FRIDAY: Score(1, 1)},
    )

    assert compute_adherence(history, NEXT_MONDAY, 7) == 100


def test_replacing_a_program_keeps_its_past_days():
    history = build_history(
        build_revision(archived_on=WEDNESDAY),
        build_revision(effective_on=WEDNESDAY, items=build_items("xy")),
    )

    assert score_day(history, TUESDAY) == Score(4, 0)


def test_today_has_no_value_without_feedback():
    assert compute_daily_adherence(build_history(build_revision()), MONDAY, MONDAY) is None


def test_window_ends_yesterday_until_today_has_feedback():
    history = build_history(build_revision(), scores={MONDAY: Score(4, 4)})

    assert compute_adherence(history, NEXT_MONDAY, 7) == 14


def test_window_ends_today_once_today_has_feedback():
    scores = {MONDAY: Score(4, 4), NEXT_MONDAY: Score(4, 2)}

    assert compute_adherence(build_history(build_revision(), scores=scores), NEXT_MONDAY, 7) == 7


def test_window_without_scheduled_days_has_no_value():
    assert compute_adherence(build_history(), FRIDAY, 7) is None


def test_mean_weighs_days_equally():
    assert compute_mean_percent([Score(1, 1), Score(9, 0)]) == 50


@pytest.mark.parametrize(("score", "expected"), [(Score(8, 1), 13), (Score(40, 23), 58)])
def test_mean_rounds_half_up(score, expected):
    assert compute_mean_percent([score]) == expected


def test_mean_rounds_once():
    assert compute_mean_percent([Score(8, 1), Score(8, 0)]) == 6


@pytest.mark.parametrize(
    ("last_feedback_date", "expected"), [(None, 4), (MONDAY, 3), (THURSDAY, 0), (FRIDAY, 0)]
)
def test_missed_days_run_from_the_last_feedback_to_yesterday(last_feedback_date, expected):
    history = build_history(build_revision())

    assert count_missed_days(history, FRIDAY, last_feedback_date) == expected


def test_rest_days_are_not_missed_days():
    history = build_history(build_revision(items=build_items("a", MON_WED_FRI)))

    assert count_missed_days(history, SUNDAY, MONDAY) == 2


def test_exercise_scores_include_days_without_feedback():
    items = build_items("ab")
    history = build_history(build_revision(items=items), scores={MONDAY: Score(2, 1)})

    scores = score_exercises(history, {MONDAY: Checklist(items, ["a"])}, WEDNESDAY, 7)

    assert scores == {"exercise-a": Score(2, 1), "exercise-b": Score(2, 0)}
