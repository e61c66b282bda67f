from datetime import timedelta
from uuid import uuid4

import pytest
from django.utils import timezone

from apps.exercises.tests.factories import CustomExerciseFactory, ExerciseFactory

URL = "/exercise-catalog"
SIGNING_INTERVAL = timedelta(minutes=30)


def fetch_etag(client):
    return client.get(URL, headers={"Accept-Encoding": "gzip"})["ETag"]


def revalidate_catalog(client, etag):
    return client.get(URL, headers={"If-None-Match": etag}).status_code


@pytest.fixture
def exercise(therapist):
    return CustomExerciseFactory(owner=therapist)


def test_unchanged_catalog_is_not_modified(therapist_client, exercise):
    assert revalidate_catalog(therapist_client, fetch_etag(therapist_client)) == 304


def test_new_exercise_changes_the_etag(therapist_client):
    etag = fetch_etag(therapist_client)

    ExerciseFactory()

    assert revalidate_catalog(therapist_client, etag) == 200


def test_edit_changes_the_etag(therapist_client, exercise):
    etag = fetch_etag(therapist_client)

    therapist_client.patch(f"/exercises/{exercise.id}", {"nameEn": "Renamed"}, format="json")

    assert revalidate_catalog(therapist_client, etag) == 200


def test_deletion_changes_the_etag(therapist_client, exercise):
    etag = fetch_etag(therapist_client)

    therapist_client.delete(f"/exercises/{exercise.id}")

    assert revalidate_catalog(therapist_client, etag) == 200


def test_another_therapists_exercise_keeps_the_etag(therapist_client):
    etag = fetch_etag(therapist_client)

    CustomExerciseFactory()

    assert revalidate_catalog(therapist_client, etag) == 304


@pytest.mark.parametrize(("media_keys", "expected_status"), [([], 304), ([uuid4()], 200)])
def test_only_signed_urls_make_the_etag_expire(
    create_client, therapist, time_machine, media_keys, expected_status
):
    CustomExerciseFactory(owner=therapist, media_keys=media_keys)
    etag = fetch_etag(create_client(therapist))

    time_machine.move_to(timezone.now() + SIGNING_INTERVAL)

    assert revalidate_catalog(create_client(therapist), etag) == expected_status
