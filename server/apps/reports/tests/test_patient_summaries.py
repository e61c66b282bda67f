from datetime import UTC, date, datetime

import pytest

from apps.accounts.tests.factories import UserFactory
from apps.feedback.tests.factories import DailyFeedbackFactory
from apps.messaging.tests.factories import MessageFactory
from apps.patients.tests.factories import (
    ArchivedPatientFactory,
    JoinedPatientFactory,
    PatientFactory,
)
from apps.programs.tests.factories import create_active_program, create_draft_program

URL = "/patient-summaries"


def list_names(response):
    return [row["name"] for row in response.json()["results"]]


def create_patients_with_history(therapist, patient_count):
    for patient in JoinedPatientFactory.create_batch(patient_count, therapist=therapist):
        DailyFeedbackFactory(program=create_active_program(patient=patient), pain=8)
        MessageFactory(thread_patient=patient)


@pytest.fixture
def caseload(therapist):
    JoinedPatientFactory(therapist=therapist, name="Daniel")
    PatientFactory(therapist=therapist, name="amal")
    MessageFactory(thread_patient=JoinedPatientFactory(therapist=therapist, name="Zaid"))
    MessageFactory(thread_patient=ArchivedPatientFactory(therapist=therapist, name="Basma"))
    JoinedPatientFactory(name="Patient of another therapist")


def test_row_has_the_active_program_and_adherence(therapist_client, therapist, time_machine):
    time_machine.move_to(datetime(2027, 1, 7, 21, tzinfo=UTC))
    patient = JoinedPatientFactory(therapist=therapist, user__time_zone="Asia/Dubai")
    program = create_active_program(patient=patient, item_count=4, start_date=date(2027, 1, 4))
    DailyFeedbackFactory(program=program, completed_count=3)

    assert therapist_client.get(URL).json()["results"] == [
        {
            "id": str(patient.id),
            "name": "Sam Test",
            "status": "active",
            "today": "2027-01-08",
            "activeProgram": {
                "id": str(program.id),
                "title": "Knee program",
                "startDate": "2027-01-04",
                "endDate": None,
            },
            "sevenDayAdherence": 75,
            "unreadCount": 0,
            "needsReview": False,
            "highPain": None,
            "missedDayCount": None,
            "programEndsOn": None,
        }
    ]


def test_draft_gives_no_program_and_no_adherence(therapist_client, therapist):
    create_draft_program(patient__therapist=therapist)

    [row] = therapist_client.get(URL).json()["results"]

    assert (row["activeProgram"], row["sevenDayAdherence"]) == (None, None)


def test_therapist_without_patients_gets_an_empty_list(therapist_client):
    assert list_names(therapist_client.get(URL)) == []


def test_therapist_without_a_profile_gets_their_patients(create_client):
    patient = PatientFactory(therapist=UserFactory())

    assert list_names(create_client(patient.therapist).get(URL)) == ["Sam Test"]


def test_patient_gets_403(create_client):
    assert create_client(JoinedPatientFactory().user).get(URL).status_code == 403


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ({}, ["Zaid", "amal", "Daniel"]),
        ({"status": "active"}, ["Zaid", "Daniel"]),
        ({"status": "invited"}, ["amal"]),
        ({"status": "archived"}, ["Basma"]),
        ({"needsReview": "true"}, ["Zaid"]),
        ({"needsReview": "false"}, ["amal", "Daniel"]),
    ],
)
def test_filters_select_patients_in_review_order(therapist_client, caseload, query, expected_names):
    assert list_names(therapist_client.get(URL, query)) == expected_names


def test_counts_ignore_the_filters(therapist_client, caseload):
    response = therapist_client.get(URL, {"q": "amal", "status": "invited"})

    assert response.json()["counts"] == {"all": 3, "toReview": 1, "invited": 1, "archived": 1}


def test_next_page_keeps_the_filter(therapist_client, caseload):
    next_url = therapist_client.get(URL, {"limit": 1, "needsReview": "false"}).json()["next"]

    assert list_names(therapist_client.get(next_url)) == ["Daniel"]


@pytest.mark.parametrize(
    ("name", "search_query"),
    [
        ("Layla Haddad", "  HADD "),
        ("Layla Haddad", "haddad lay"),
        ("José O’Neil", "jose o'neil"),
        ("أحمد منصور", "احمد"),
        ("نورة العتيبي", "نوره"),
        ("نورة العتيبي", "عتيبى"),
        ("مُحَمَّد", "محمـــد"),
        ("عبد الله", "عبدالله"),
        ("عبدالله", "عبد الله"),
    ],
)
def test_search_ignores_spelling_variants(therapist_client, therapist, name, search_query):
    PatientFactory(therapist=therapist, name=name)
    PatientFactory(therapist=therapist, name="Sam Test")

    assert list_names(therapist_client.get(URL, {"q": search_query})) == [name]


def test_search_query_at_its_limit_is_accepted(therapist_client):
    assert therapist_client.get(URL, {"q": "x" * 100}).status_code == 200


@pytest.mark.parametrize(
    ("query", "expected_fields"),
    [
        ({"q": "x" * 101}, {"q": ["max_length"]}),
        ({"status": "deleted"}, {"status": ["invalid_choice"]}),
    ],
)
def test_invalid_query_is_a_field_error(therapist_client, query, expected_fields):
    assert therapist_client.get(URL, query).json()["fields"] == expected_fields


@pytest.mark.parametrize("patient_count", [5, 500])
def test_query_count_is_independent_of_the_patient_count(
    therapist_client, therapist, django_assert_num_queries, patient_count
):
    create_patients_with_history(therapist, patient_count)

    with django_assert_num_queries(8):
        therapist_client.get(URL)
