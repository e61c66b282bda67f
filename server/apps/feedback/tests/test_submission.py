from datetime import date
from itertools import permutations
from uuid import uuid4

import pytest
from django.db import IntegrityError

from apps.common.tests.concurrency import post_concurrently
from apps.feedback.models import DailyFeedback
from apps.feedback.tests.factories import DailyFeedbackFactory
from apps.programs.tests.factories import create_active_program, create_draft_program
from apps.workflows.archiving.services import archive_patient


def list_pain_scores():
    return list(DailyFeedback.objects.values_list("pain", flat=True))


def test_response_is_the_stored_entry(post_feedback, program, item_ids):
    entry_id = str(uuid4())

    response = post_feedback(id=entry_id, comment=" <b>Sore</b> & stiff ")

    assert response.json() == {
        "id": entry_id,
        "patientId": str(program.patient_id),
        "programId": str(program.id),
        "programVersion": 1,
        "date": "2027-01-08",
        "completedItemIds": item_ids[:3],
        "scheduledCount": 4,
        "completedCount": 3,
        "pain": 2,
        "difficulty": 3,
        "comment": "<b>Sore</b> & stiff",
        "submittedAt": "2027-01-08T14:00:00Z",
        "reviewedAt": None,
    }


def test_feedback_without_completed_items_is_valid(post_feedback):
    assert post_feedback(completedItemIds=[]).json()["completedCount"] == 0


def test_repeated_and_unknown_item_ids_are_dropped(post_feedback, item_ids):
    response = post_feedback(completedItemIds=[item_ids[0], item_ids[0], str(uuid4())])

    assert response.json()["completedItemIds"] == [item_ids[0]]


def test_retry_gets_the_same_response(patient_client, build_body):
    body = build_body()
    first_response = patient_client.post("/feedback", body)

    assert patient_client.post("/feedback", body).json() == first_response.json()


def test_event_goes_to_both_sides(post_feedback, patient, publisher):
    post_feedback()

    event = publisher.events[-1]
    assert (event.name, event.user_ids) == (
        "feedback:submitted",
        {patient.therapist_id, patient.user_id},
    )
    assert event.payload == {"patientId": str(patient.id), "date": "2027-01-08"}


def test_retry_repeats_the_event(patient_client, build_body, publisher):
    body = build_body()
    patient_client.post("/feedback", body)

    patient_client.post("/feedback", body)

    assert len(publisher.events) == 2


@pytest.mark.parametrize("hours", list(permutations([1, 2, 3])))
def test_latest_submission_wins_in_any_arrival_order(post_feedback, hours):
    post_feedback(pain=hours[0], submittedAt=f"2027-01-08T0{hours[0]}:00:00+04:00")
    post_feedback(pain=hours[1], submittedAt=f"2027-01-08T0{hours[1]}:00:00+04:00")

    response = post_feedback(pain=hours[2], submittedAt=f"2027-01-08T0{hours[2]}:00:00+04:00")

    assert response.json()["pain"] == 3
    assert list_pain_scores() == [3]


def test_later_arrival_wins_between_equal_times(post_feedback):
    post_feedback(pain=1)

    assert post_feedback(pain=5).json()["pain"] == 5


def test_replacement_may_reuse_the_id(post_feedback):
    entry_id = post_feedback().json()["id"]

    post_feedback(id=entry_id, pain=5, submittedAt="2027-01-08T19:00:00+04:00")

    assert list_pain_scores() == [5]


@pytest.mark.django_db(transaction=True)
def test_concurrent_retries_store_one_entry(patient_client, build_body):
    status_codes = post_concurrently(patient_client, "/feedback", [build_body()] * 6)

    assert status_codes == [200] * 6
    assert list_pain_scores() == [2]


@pytest.mark.django_db(transaction=True)
def test_latest_of_concurrent_submissions_wins(patient_client, build_body):
    bodies = [
        build_body(pain=1, submittedAt="2027-01-08T11:00:00+04:00"),
        build_body(pain=4, submittedAt="2027-01-08T14:00:00+04:00"),
        build_body(pain=2, submittedAt="2027-01-08T12:00:00+04:00"),
        build_body(pain=3, submittedAt="2027-01-08T13:00:00+04:00"),
    ]

    post_concurrently(patient_client, "/feedback", bodies)

    assert list_pain_scores() == [4]


def test_feedback_after_midnight_in_dubai_is_filed_under_the_local_date(post_feedback):
    post_feedback(date="2027-01-05", submittedAt="2027-01-05T00:55:00+04:00")

    assert DailyFeedback.objects.get().date == date(2027, 1, 5)


@pytest.mark.parametrize("offset", ["+04:00", "-08:00"])
def test_replacement_submitted_before_midnight_is_accepted_days_later(post_feedback, offset):
    post_feedback(date="2027-01-05", submittedAt=f"2027-01-05T10:00:00{offset}")

    post_feedback(date="2027-01-05", pain=5, submittedAt=f"2027-01-05T23:59:59{offset}")

    assert list_pain_scores() == [5]


def test_replacement_submitted_after_midnight_is_closed(post_feedback):
    post_feedback(date="2027-01-05", submittedAt="2027-01-05T10:00:00+04:00")

    response = post_feedback(date="2027-01-05", pain=5, submittedAt="2027-01-06T00:00:00+04:00")

    assert (response.status_code, response.json()["code"]) == (409, "feedback_closed")
    assert list_pain_scores() == [2]


def test_first_entry_may_be_submitted_on_the_next_day(post_feedback):
    response = post_feedback(date="2027-01-05", submittedAt="2027-01-06T23:59:59+04:00")

    assert response.status_code == 200


def test_retry_of_a_next_day_entry_is_accepted(patient_client, build_body):
    body = build_body(date="2027-01-07")
    patient_client.post("/feedback", body)

    assert patient_client.post("/feedback", body).status_code == 200


def test_first_entry_submitted_two_days_later_is_closed(post_feedback):
    response = post_feedback(date="2027-01-05", submittedAt="2027-01-07T00:00:00+04:00")

    assert response.json()["code"] == "feedback_closed"


@pytest.mark.parametrize(
    "overrides",
    [
        {"pain": 0},
        {"pain": 10},
        {"difficulty": 1},
        {"difficulty": 5},
        {"comment": "x" * 4000},
        {"completedItemIds": [str(uuid4())] * 50},
        {"submittedAt": "2027-01-09T20:00:00+04:00"},
    ],
)
def test_value_at_its_limit_is_accepted(post_feedback, overrides):
    assert post_feedback(**overrides).status_code == 200


@pytest.mark.parametrize(
    ("overrides", "expected_fields"),
    [
        ({"pain": -1}, {"pain": ["min_value"]}),
        ({"pain": 11}, {"pain": ["max_value"]}),
        ({"difficulty": 0}, {"difficulty": ["min_value"]}),
        ({"difficulty": 6}, {"difficulty": ["max_value"]}),
        ({"comment": "x" * 4001}, {"comment": ["max_length"]}),
        ({"completedItemIds": [str(uuid4())] * 51}, {"completedItemIds": ["max_length"]}),
        ({"date": "2027-01-09"}, {"date": ["future_date"]}),
        ({"submittedAt": "2027-01-09T20:00:01+04:00"}, {"submittedAt": ["future_time"]}),
        ({"submittedAt": "2027-01-08T18:00:00"}, {"submittedAt": ["missing_offset"]}),
        ({"submittedAt": "0001-01-01T00:00:00+14:00"}, {"submittedAt": ["min_value"]}),
        ({"programVersion": 2}, {"programVersion": ["does_not_exist"]}),
        ({"programVersion": 2**70}, {"programVersion": ["does_not_exist"]}),
    ],
)
def test_invalid_value_is_a_field_error(post_feedback, overrides, expected_fields):
    assert post_feedback(**overrides).json()["fields"] == expected_fields


@pytest.mark.parametrize("fields", [{"pain": 11}, {"difficulty": 0}, {"completed_count": 5}])
def test_database_rejects_a_value_out_of_range(program, fields):
    with pytest.raises(IntegrityError):
        DailyFeedbackFactory(program=program, **fields)


def test_database_rejects_a_second_entry_for_a_date(program):
    DailyFeedbackFactory(program=program)

    with pytest.raises(IntegrityError):
        DailyFeedbackFactory(program=program)


def test_program_of_another_patient_is_a_field_error(post_feedback):
    response = post_feedback(programId=str(create_active_program().id))

    assert response.json()["fields"] == {"programId": ["does_not_exist"]}


def test_draft_program_is_a_field_error(post_feedback, patient):
    response = post_feedback(programId=str(create_draft_program(patient=patient).id))

    assert response.json()["fields"] == {"programId": ["does_not_exist"]}


def test_id_of_another_entry_is_rejected_and_changes_nothing(post_feedback):
    other_entry = DailyFeedbackFactory(pain=9)
    post_feedback(pain=1)

    response = post_feedback(id=str(other_entry.id), pain=5)

    assert response.json()["fields"] == {"id": ["unique"]}
    assert sorted(list_pain_scores()) == [1, 9]


def test_therapist_cannot_submit_feedback(therapist_client, build_body):
    assert therapist_client.post("/feedback", build_body()).status_code == 403


def test_feedback_submitted_before_archiving_is_accepted(post_feedback, patient):
    archive_patient(patient=patient)

    assert post_feedback(submittedAt="2027-01-08T19:59:00+04:00").status_code == 200


def test_feedback_submitted_after_archiving_is_rejected(post_feedback, patient):
    archive_patient(patient=patient)

    response = post_feedback(submittedAt="2027-01-08T20:01:00+04:00")

    assert (response.status_code, response.json()["code"]) == (403, "access_ended")
