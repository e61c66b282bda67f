from datetime import UTC, date, datetime

import pytest

from apps.accounts.models import TherapistProfile
from apps.feedback.tests.factories import DailyFeedbackFactory
from apps.messaging.tests.factories import MessageFactory
from apps.patients.tests.factories import JoinedPatientFactory, PatientFactory
from apps.programs.tests.factories import create_active_program


@pytest.fixture
def create_program(therapist, time_machine):
    """Assigns a daily program on Monday 4 January, and leaves the clock on Friday 8 January."""

    def create(patient_factory=JoinedPatientFactory, **program_fields):
        time_machine.move_to(datetime(2027, 1, 4, 9, tzinfo=UTC))
        patient = patient_factory(therapist=therapist)
        program = create_active_program(patient=patient, **program_fields)
        time_machine.move_to(datetime(2027, 1, 8, 9, tzinfo=UTC))
        return program

    return create


@pytest.fixture
def get_flag(therapist_client):
    """Returns the only patient's value of a flag, with their `needsReview`."""

    def get(field):
        [row] = therapist_client.get("/patient-summaries").json()["results"]
        return row[field], row["needsReview"]

    return get


@pytest.mark.parametrize(
    ("pain", "expected"), [(6, (None, False)), (7, ({"pain": 7, "date": "2027-01-08"}, True))]
)
def test_pain_flag_starts_at_the_threshold(create_program, get_flag, pain, expected):
    DailyFeedbackFactory(program=create_program(), pain=pain)

    assert get_flag("highPain") == expected


def test_pain_flag_uses_the_therapist_threshold(create_program, get_flag):
    DailyFeedbackFactory(program=create_program(), pain=8)
    TherapistProfile.objects.update(pain_threshold=9)

    assert get_flag("highPain") == (None, False)


def test_pain_flag_names_the_latest_high_entry(create_program, get_flag):
    program = create_program()
    DailyFeedbackFactory(program=program, date=date(2027, 1, 5), pain=9)
    DailyFeedbackFactory(program=program, date=date(2027, 1, 6), pain=8)
    DailyFeedbackFactory(program=program, date=date(2027, 1, 7), pain=1)

    assert get_flag("highPain") == ({"pain": 8, "date": "2027-01-06"}, True)


def test_review_clears_the_pain_flag(create_program, get_flag, therapist_client):
    entry = DailyFeedbackFactory(program=create_program(), pain=9)

    therapist_client.post(
        f"/patients/{entry.patient_id}/feedback/review", {"feedbackIds": [entry.id]}
    )

    assert get_flag("highPain") == (None, False)


@pytest.mark.parametrize(
    ("feedback_date", "expected"),
    [(date(2027, 1, 4), (3, True)), (date(2027, 1, 5), (None, False))],
)
def test_missed_days_flag_starts_at_the_threshold(
    create_program, get_flag, feedback_date, expected
):
    DailyFeedbackFactory(program=create_program(), date=feedback_date)

    assert get_flag("missedDayCount") == expected


def test_missed_days_flag_uses_the_therapist_threshold(create_program, get_flag):
    create_program()
    TherapistProfile.objects.update(missed_days_threshold=5)

    assert get_flag("missedDayCount") == (None, False)


def test_missed_days_reach_past_the_adherence_window(create_program, get_flag, time_machine):
    DailyFeedbackFactory(program=create_program())
    time_machine.move_to(datetime(2027, 1, 29, 9, tzinfo=UTC))

    assert get_flag("missedDayCount") == (20, True)


def test_patient_who_has_not_joined_misses_no_days(create_program, get_flag):
    create_program(PatientFactory)

    assert get_flag("missedDayCount") == (None, False)


def test_ended_program_raises_no_missed_days_flag(create_program, get_flag):
    create_program(end_date=date(2027, 1, 7))

    assert get_flag("missedDayCount") == (None, False)


@pytest.mark.parametrize(
    ("end_date", "expected"),
    [
        (date(2027, 1, 7), (None, False)),
        (date(2027, 1, 8), ("2027-01-08", True)),
        (date(2027, 1, 11), ("2027-01-11", True)),
        (date(2027, 1, 12), (None, False)),
    ],
)
def test_program_end_flag_covers_three_days(create_program, get_flag, end_date, expected):
    DailyFeedbackFactory(program=create_program(end_date=end_date))

    assert get_flag("programEndsOn") == expected


@pytest.mark.parametrize(
    ("message_fields", "expected"),
    [
        ({}, (2, True)),
        ({"from_therapist": True}, (0, False)),
        ({"read_at": datetime(2027, 1, 8, tzinfo=UTC)}, (0, False)),
    ],
)
def test_unread_flag_counts_the_patient_unread_messages(
    therapist, get_flag, message_fields, expected
):
    patient = JoinedPatientFactory(therapist=therapist)
    MessageFactory.create_batch(2, thread_patient=patient, **message_fields)

    assert get_flag("unreadCount") == expected
