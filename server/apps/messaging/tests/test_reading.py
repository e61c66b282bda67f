from datetime import timedelta

import pytest

from apps.accounts.tests.factories import TherapistFactory
from apps.media.tests.factories import MediaFileFactory
from apps.messaging.models import Message
from apps.messaging.tests.factories import MessageFactory
from apps.patients.tests.factories import JoinedPatientFactory
from apps.workflows.archiving.services import archive_patient


def list_values(response, field):
    return [row[field] for row in response.json()["results"]]


def list_unread_bodies():
    return [message.body for message in Message.objects.filter(read_at=None).order_by("sent_at")]


@pytest.fixture
def messages(patient):
    return [MessageFactory(thread_patient=patient, body=body) for body in ("one", "two", "three")]


@pytest.fixture
def mark_read(thread_url):
    return lambda client, message: client.post(f"{thread_url}/read", {"lastMessageId": message.id})


def test_thread_lists_its_messages_newest_first(therapist_client, therapist, thread_url, messages):
    MessageFactory(thread_patient__therapist=therapist, body="another thread")

    assert list_values(therapist_client.get(thread_url), "body") == ["three", "two", "one"]


def test_new_message_does_not_shift_the_next_page(patient_client, patient, thread_url, messages):
    next_url = patient_client.get(thread_url, {"limit": 2}).json()["next"]
    MessageFactory(thread_patient=patient, body="four")

    assert list_values(patient_client.get(next_url), "body") == ["one"]


@pytest.mark.parametrize("cursor", ["not-base64", "cD1hYmM="])
def test_malformed_cursor_gives_404(patient_client, thread_url, cursor):
    assert patient_client.get(thread_url, {"cursor": cursor}).status_code == 404


@pytest.mark.parametrize("message_count", [10, 10_000])
def test_query_count_is_independent_of_the_thread_length(
    therapist_client, patient, thread_url, django_assert_num_queries, message_count
):
    fields = {"thread_patient": patient, "sender": patient.user, "attachment": MediaFileFactory()}
    Message.objects.bulk_create(MessageFactory.build_batch(message_count, **fields))

    with django_assert_num_queries(3):
        therapist_client.get(thread_url)


def test_archived_thread_stays_readable(therapist_client, patient, thread_url, messages):
    archive_patient(patient=patient)

    assert list_values(therapist_client.get(thread_url), "body") == ["three", "two", "one"]


def test_another_therapist_cannot_list_the_thread(create_client, thread_url):
    assert create_client(TherapistFactory()).get(thread_url).status_code == 404


def test_receipt_covers_messages_up_to_the_last_one(therapist_client, messages, mark_read):
    response = mark_read(therapist_client, messages[1])

    assert response.status_code == 204
    assert list_unread_bodies() == ["three"]


def test_receipt_leaves_own_messages_unread(patient_client, messages, mark_read):
    mark_read(patient_client, messages[2])

    assert list_unread_bodies() == ["one", "two", "three"]


def test_receipt_leaves_other_threads_unread(therapist_client, therapist, patient, mark_read):
    MessageFactory(thread_patient__therapist=therapist, body="another thread")

    mark_read(therapist_client, MessageFactory(thread_patient=patient))

    assert list_unread_bodies() == ["another thread"]


def test_receipt_event_goes_to_both_sides(
    therapist_client, patient, mark_read, publisher, frozen_clock
):
    message = MessageFactory(thread_patient=patient)

    mark_read(therapist_client, message)

    [event] = publisher.events
    assert (event.name, event.user_ids) == ("message:read", {patient.therapist_id, patient.user_id})
    assert event.payload == {
        "patientId": str(patient.id),
        "readerId": str(patient.therapist_id),
        "lastMessageId": str(message.id),
        "readAt": "2027-01-08T09:00:00Z",
    }


def test_repeated_receipt_keeps_the_read_time(
    therapist_client, patient, thread_url, mark_read, frozen_clock
):
    message = MessageFactory(thread_patient=patient)
    mark_read(therapist_client, message)
    frozen_clock.shift(timedelta(hours=1))

    mark_read(therapist_client, message)

    assert list_values(therapist_client.get(thread_url), "readAt") == ["2027-01-08T09:00:00Z"]


def test_repeated_receipt_emits_no_second_event(therapist_client, messages, mark_read, publisher):
    mark_read(therapist_client, messages[2])

    mark_read(therapist_client, messages[2])

    assert len(publisher.events) == 1


def test_receipt_for_a_message_of_another_thread_is_a_field_error(therapist_client, mark_read):
    response = mark_read(therapist_client, MessageFactory())

    assert response.json()["fields"] == {"lastMessageId": ["does_not_exist"]}


def test_archived_thread_can_be_marked_read(therapist_client, patient, messages, mark_read):
    archive_patient(patient=patient)

    mark_read(therapist_client, messages[2])

    assert list_unread_bodies() == []


def test_inbox_lists_own_threads_by_latest_message(therapist_client, therapist, patient):
    MessageFactory(thread_patient=patient)
    MessageFactory(thread_patient__therapist=therapist, thread_patient__name="Omar")
    MessageFactory(thread_patient=patient, from_therapist=True)
    MessageFactory(thread_patient__name="Patient of another therapist")
    JoinedPatientFactory(therapist=therapist, name="Patient without messages")

    assert list_values(therapist_client.get("/threads"), "patientName") == ["Sam Test", "Omar"]


def test_inbox_row_has_the_last_message(therapist_client, messages):
    [last_message] = list_values(therapist_client.get("/threads"), "lastMessage")

    assert last_message["body"] == "three"


def test_inbox_counts_unread_messages_per_thread(therapist_client, therapist, messages):
    MessageFactory(thread_patient__therapist=therapist, from_therapist=True)

    assert list_values(therapist_client.get("/threads"), "unreadCount") == [0, 3]


def test_inbox_makes_no_query_per_thread(therapist_client, therapist, django_assert_num_queries):
    image = MediaFileFactory()
    MessageFactory.create_batch(3, thread_patient__therapist=therapist, attachment=image)

    with django_assert_num_queries(2):
        therapist_client.get("/threads")


def test_patient_cannot_list_the_inbox(patient_client):
    assert patient_client.get("/threads").status_code == 403


def test_therapist_unread_count_spans_their_threads(therapist_client, therapist, messages):
    MessageFactory(thread_patient__therapist=therapist)
    MessageFactory()

    assert therapist_client.get("/unread-count").json() == {"unreadCount": 4}


def test_patient_unread_count_excludes_own_messages(patient_client, patient, messages):
    MessageFactory(thread_patient=patient, from_therapist=True)

    assert patient_client.get("/unread-count").json() == {"unreadCount": 1}
