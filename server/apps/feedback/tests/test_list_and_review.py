from datetime import date, timedelta

import pytest

from apps.accounts.tests.factories import TherapistFactory
from apps.feedback.models import DailyFeedback
from apps.feedback.tests.factories import DailyFeedbackFactory
from apps.patients.tests.factories import JoinedPatientFactory


def list_dates(response):
    return [entry["date"] for entry in response.json()["results"]]


@pytest.fixture
def list_url(patient):
    return f"/patients/{patient.id}/feedback"


@pytest.fixture
def post_review(therapist_client, list_url):
    return lambda entry_id: therapist_client.post(f"{list_url}/review", {"feedbackIds": [entry_id]})


@pytest.fixture
def entries(program):
    return [
        DailyFeedbackFactory(program=program, date=date(2027, 1, 5)),
        DailyFeedbackFactory(program=program, date=date(2027, 1, 7)),
        DailyFeedbackFactory(program=program, date=date(2027, 1, 6)),
    ]


def test_list_is_newest_first(therapist_client, list_url, entries):
    assert list_dates(therapist_client.get(list_url)) == ["2027-01-07", "2027-01-06", "2027-01-05"]


def test_next_page_continues_the_list(patient_client, list_url, entries):
    next_url = patient_client.get(list_url, {"limit": 2}).json()["next"]

    assert list_dates(patient_client.get(next_url)) == ["2027-01-05"]


def test_list_makes_no_query_per_entry(
    therapist_client, list_url, entries, django_assert_num_queries
):
    with django_assert_num_queries(3):
        therapist_client.get(list_url)


@pytest.mark.parametrize("resource", ["feedback", "adherence"])
def test_another_therapist_gets_404(create_client, patient, resource):
    client = create_client(TherapistFactory())

    assert client.get(f"/patients/{patient.id}/{resource}").status_code == 404


@pytest.mark.parametrize("resource", ["feedback", "adherence"])
def test_another_patient_of_the_therapist_gets_404(create_client, patient, resource):
    client = create_client(JoinedPatientFactory(therapist=patient.therapist).user)

    assert client.get(f"/patients/{patient.id}/{resource}").status_code == 404


def test_review_keeps_the_time_of_the_first_opening(
    therapist_client, list_url, post_feedback, post_review, time_machine
):
    entry_id = post_feedback().json()["id"]
    post_review(entry_id)
    time_machine.shift(timedelta(hours=1))

    post_review(entry_id)

    entry = therapist_client.get(list_url).json()["results"][0]
    assert entry["reviewedAt"] == "2027-01-08T16:00:00Z"


def test_review_leaves_the_entry_of_another_patient_unmarked(post_review):
    post_review(DailyFeedbackFactory().id)

    assert DailyFeedback.objects.get().reviewed_at is None


def test_patient_cannot_review(patient_client, list_url):
    assert patient_client.post(f"{list_url}/review", {"feedbackIds": []}).status_code == 403


@pytest.mark.parametrize("overrides", [{"pain": 9}, {"comment": "Swollen tonight"}])
def test_new_pain_or_comment_clears_the_review(post_feedback, post_review, overrides):
    post_review(post_feedback().json()["id"])

    assert post_feedback(**overrides).json()["reviewedAt"] is None


def test_checking_another_item_keeps_the_review(post_feedback, post_review, item_ids):
    post_review(post_feedback().json()["id"])

    assert post_feedback(completedItemIds=item_ids).json()["reviewedAt"] == "2027-01-08T16:00:00Z"


def test_review_of_a_replaced_entry_leaves_the_replacement_unmarked(post_feedback, post_review):
    replaced_id = post_feedback().json()["id"]
    post_feedback(pain=9)

    post_review(replaced_id)

    assert DailyFeedback.objects.get().reviewed_at is None
