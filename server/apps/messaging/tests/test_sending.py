from uuid import uuid4

import pytest

from apps.accounts.tests.factories import TherapistFactory
from apps.common.tests.concurrency import post_concurrently
from apps.media.models import MediaKind
from apps.media.tests.factories import MediaFileFactory
from apps.messaging.models import Message
from apps.messaging.tests.factories import MessageFactory
from apps.patients.tests.factories import JoinedPatientFactory, PatientFactory
from apps.workflows.archiving.services import archive_patient


def build_body(**overrides):
    return {"id": str(uuid4()), "body": "Hello"} | overrides


def test_response_is_the_stored_message(patient_client, patient, thread_url, frozen_clock):
    body = build_body(body=" <b>ببطء</b> & stop\n")

    assert patient_client.post(thread_url, body).json() == {
        "id": body["id"],
        "threadPatientId": str(patient.id),
        "senderId": str(patient.user_id),
        "body": "<b>ببطء</b> & stop",
        "attachmentKey": None,
        "attachmentUrl": None,
        "attachmentWidth": None,
        "attachmentHeight": None,
        "sentAt": "2027-01-08T09:00:00Z",
        "readAt": None,
    }


def test_event_carries_the_message_to_both_sides(therapist_client, patient, thread_url, publisher):
    response = therapist_client.post(thread_url, build_body())

    [event] = publisher.events
    assert (event.name, event.user_ids) == ("message:new", {patient.therapist_id, patient.user_id})
    assert event.payload == {"patientId": str(patient.id), "message": response.json()}


def test_retry_after_a_lost_response_gets_the_stored_message(patient_client, thread_url):
    body = build_body()
    first_response = patient_client.post(thread_url, body)

    assert patient_client.post(thread_url, body).json() == first_response.json()
    assert Message.objects.count() == 1


def test_retry_repeats_the_event(patient_client, thread_url, publisher):
    body = build_body()
    patient_client.post(thread_url, body)

    patient_client.post(thread_url, body)

    assert len(publisher.events) == 2


@pytest.mark.django_db(transaction=True)
def test_concurrent_retries_store_one_message(patient_client, thread_url):
    status_codes = post_concurrently(patient_client, thread_url, [build_body()] * 6)

    assert status_codes == [200] * 6
    assert Message.objects.count() == 1


def test_id_of_a_message_in_another_thread_is_a_field_error(patient_client, thread_url):
    response = patient_client.post(thread_url, build_body(id=MessageFactory().id))

    assert response.json()["fields"] == {"id": ["unique"]}


def test_id_of_a_message_from_the_other_side_is_a_field_error(patient_client, patient, thread_url):
    message = MessageFactory(thread_patient=patient, from_therapist=True)

    response = patient_client.post(thread_url, build_body(id=message.id))

    assert response.json()["fields"] == {"id": ["unique"]}


def test_body_at_its_limit_is_accepted(patient_client, thread_url):
    assert patient_client.post(thread_url, build_body(body="ع" * 4000)).status_code == 200


@pytest.mark.parametrize(
    ("text", "expected_code"), [(" \n", "blank"), pytest.param("x" * 4001, "max_length", id="long")]
)
def test_invalid_body_is_a_field_error(patient_client, thread_url, text, expected_code):
    response = patient_client.post(thread_url, build_body(body=text))

    assert response.json()["fields"] == {"body": [expected_code]}


def test_image_without_text_has_a_signed_url_and_a_size(patient_client, patient, thread_url):
    image = MediaFileFactory(owner=patient.user)

    message = patient_client.post(thread_url, build_body(body="", attachmentKey=image.id)).json()

    assert (message["attachmentWidth"], message["attachmentHeight"]) == (800, 600)
    assert f"/media/private/{image.id}/image.jpg?signature=" in message["attachmentUrl"]


def test_received_image_can_be_attached(patient_client, patient, thread_url):
    image = MediaFileFactory(owner=patient.therapist)
    MessageFactory(thread_patient=patient, from_therapist=True, attachment=image)

    assert patient_client.post(thread_url, build_body(attachmentKey=image.id)).status_code == 200


def test_image_of_another_thread_cannot_be_attached(patient_client, therapist, thread_url):
    image = MediaFileFactory(owner=therapist)
    MessageFactory(thread_patient__therapist=therapist, from_therapist=True, attachment=image)

    response = patient_client.post(thread_url, build_body(attachmentKey=image.id))

    assert response.json()["fields"] == {"attachmentKey": ["does_not_exist"]}


def test_video_cannot_be_attached(therapist_client, therapist, thread_url):
    video = MediaFileFactory(owner=therapist, kind=MediaKind.VIDEO)

    response = therapist_client.post(thread_url, build_body(attachmentKey=video.id))

    assert response.json()["fields"] == {"attachmentKey": ["does_not_exist"]}


def test_therapist_can_write_before_the_patient_joins(therapist_client, therapist):
    url = f"/patients/{PatientFactory(therapist=therapist).id}/messages"

    assert therapist_client.post(url, build_body()).status_code == 200


def test_archived_thread_is_read_only(therapist_client, patient, thread_url):
    archive_patient(patient=patient)

    response = therapist_client.post(thread_url, build_body())

    assert (response.status_code, response.json()["code"]) == (409, "patient_archived")


def test_retry_succeeds_after_the_patient_was_archived(therapist_client, patient, thread_url):
    body = build_body()
    therapist_client.post(thread_url, body)
    archive_patient(patient=patient)

    assert therapist_client.post(thread_url, body).status_code == 200


def test_archived_patient_cannot_send(patient_client, patient, thread_url):
    archive_patient(patient=patient)

    assert patient_client.post(thread_url, build_body()).json()["code"] == "access_ended"


def test_another_therapist_gets_404(create_client, thread_url):
    assert create_client(TherapistFactory()).post(thread_url, build_body()).status_code == 404


def test_another_patient_of_the_therapist_gets_404(create_client, therapist, thread_url):
    client = create_client(JoinedPatientFactory(therapist=therapist).user)

    assert client.post(thread_url, build_body()).status_code == 404
