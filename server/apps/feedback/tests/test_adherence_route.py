from datetime import UTC, date, datetime

import pytest

from apps.accounts.models import User
from apps.feedback.tests.factories import DailyFeedbackFactory
from apps.programs.tests.factories import create_active_program
from apps.workflows.archiving.services import archive_patient

WEDNESDAY_NIGHT = datetime(2027, 1, 6, 18, tzinfo=UTC)
SATURDAY_MORNING = datetime(2027, 1, 9, 5, tzinfo=UTC)


def list_day_values(report, field):
    """Return `field` of each day from Monday 4 January on."""
    return [day[field] for day in report["days"] if day["date"] >= "2027-01-04"]


def add_two_items(therapist_client, program):
    """Save the program's next version, and return its item ids."""
    url = f"/programs/{program.id}"
    body = therapist_client.get(url).json()
    new_item = {field: value for field, value in body["items"][0].items() if field != "id"}
    response = therapist_client.put(url, body | {"items": [*body["items"], new_item, new_item]})
    return [item["id"] for item in response.json()["items"]]


@pytest.fixture
def get_report(therapist_client, patient):
    return lambda **query: therapist_client.get(f"/patients/{patient.id}/adherence", query).json()


def test_three_of_four_items_give_75_percent_today(post_feedback, get_report):
    post_feedback()

    assert get_report()["days"][-1] == {
        "date": "2027-01-08",
        "scheduledCount": 4,
        "completedCount": 3,
        "hasFeedback": True,
        "percent": 75,
        "pain": 2,
        "difficulty": 3,
        "hasProgramChange": False,
    }


def test_today_without_feedback_has_no_percent(program, get_report):
    assert list_day_values(get_report(), "percent") == [0, 0, 0, 0, None]


def test_period_starts_a_day_earlier_until_today_has_feedback(program, get_report):
    assert get_report(days=7)["leadingDay"]["date"] == "2027-01-01"


def test_period_has_no_leading_day_once_today_has_feedback(post_feedback, get_report):
    post_feedback()

    assert get_report(days=7)["leadingDay"] is None


def test_week_with_an_edit_and_late_delivery_gives_75_percent(
    therapist_client, program, item_ids, post_feedback, get_report, time_machine
):
    def submit_day(day, **overrides):
        post_feedback(date=day, submittedAt=f"{day}T21:00:00+04:00", **overrides)

    time_machine.move_to(WEDNESDAY_NIGHT)
    submit_day("2027-01-04", completedItemIds=item_ids)
    submit_day("2027-01-05", completedItemIds=item_ids[:3])
    submit_day("2027-01-06", completedItemIds=item_ids)
    edited_item_ids = add_two_items(therapist_client, program)
    time_machine.move_to(datetime(2027, 1, 7, 21, tzinfo=UTC))  # Friday 01:00 in Dubai.
    submit_day("2027-01-07", completedItemIds=edited_item_ids, programVersion=2)
    time_machine.move_to(SATURDAY_MORNING)

    assert get_report()["sevenDayAdherence"] == 75


def test_feedback_is_scored_against_a_program_replaced_meanwhile(
    patient, post_feedback, get_report
):
    create_active_program(patient=patient, item_count=2)

    post_feedback()

    assert get_report()["days"][-1]["percent"] == 75


def test_assignment_and_edit_are_program_changes(
    therapist_client, program, get_report, time_machine
):
    time_machine.move_to(WEDNESDAY_NIGHT)

    add_two_items(therapist_client, program)

    assert list_day_values(get_report(), "hasProgramChange") == [True, False, True]


def test_archiving_the_patient_excludes_later_days(patient, program, get_report, time_machine):
    time_machine.move_to(WEDNESDAY_NIGHT)
    archive_patient(patient=patient)
    time_machine.move_to(SATURDAY_MORNING)

    assert list_day_values(get_report(), "percent") == [0, 0, None, None, None, None]


def test_today_is_in_the_patient_time_zone_for_the_therapist(get_report, time_machine):
    time_machine.move_to(datetime(2027, 1, 4, 20, 55, tzinfo=UTC))

    assert get_report()["days"][-1]["date"] == "2027-01-05"


def test_time_zone_change_moves_no_past_day(patient, program, get_report):
    User.objects.filter(id=patient.user_id).update(time_zone="America/Los_Angeles")

    assert list_day_values(get_report(), "hasProgramChange") == [True, False, False, False, False]


@pytest.mark.parametrize(("query", "expected"), [({}, 30), ({"days": 7}, 7), ({"days": 90}, 90)])
def test_range_sets_the_day_count(get_report, query, expected):
    assert len(get_report(**query)["days"]) == expected


def test_unsupported_range_is_a_field_error(get_report):
    assert get_report(days=365)["fields"] == {"days": ["invalid_choice"]}


@pytest.mark.parametrize(("day_count", "expected"), [(7, 0), (30, 10)])
def test_period_adherence_covers_the_range(program, get_report, time_machine, day_count, expected):
    DailyFeedbackFactory(program=program, date=date(2027, 1, 4))
    time_machine.move_to(datetime(2027, 1, 14, 9, tzinfo=UTC))

    assert get_report(days=day_count)["periodAdherence"] == expected


def test_edit_before_the_range_stays_in_force(therapist_client, program, get_report, time_machine):
    add_two_items(therapist_client, program)
    time_machine.move_to(datetime(2027, 2, 1, 9, tzinfo=UTC))

    assert list_day_values(get_report(days=7), "scheduledCount") == [6, 6, 6, 6, 6, 6, 6]


def test_patient_without_a_program_has_no_adherence(get_report):
    assert get_report()["sevenDayAdherence"] is None


def test_exercise_completion_counts_scheduled_days(program, get_report):
    DailyFeedbackFactory(program=program, date=date(2027, 1, 4), completed_count=4)
    DailyFeedbackFactory(program=program, date=date(2027, 1, 5), completed_count=3)
    exercise = program.items.last().exercise

    assert get_report()["exercises"][3] == {
        "exerciseId": str(exercise.id),
        "nameEn": exercise.name_en,
        "nameAr": None,
        "scheduledCount": 4,
        "completedCount": 1,
    }


def test_patient_can_read_their_adherence(patient_client, patient):
    assert patient_client.get(f"/patients/{patient.id}/adherence").status_code == 200
