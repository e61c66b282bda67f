from datetime import timedelta

import pytest

from apps.exercises.tests.factories import CustomExerciseFactory
from apps.media.models import MediaFile
from apps.media.services import create_media_file
from apps.media.tests.samples import build_image_upload
from apps.messaging.tests.factories import MessageFactory
from apps.workflows.media_cleanup.tasks import delete_expired_media


@pytest.fixture
def upload(therapist, time_machine):
    time_machine.move_to("2027-01-04 10:00 +00:00", tick=False)
    return create_media_file(owner=therapist, upload=build_image_upload())


@pytest.fixture
def run_cleanup(time_machine, django_capture_on_commit_callbacks):
    def run(*, after_days):
        time_machine.shift(timedelta(days=after_days))
        with django_capture_on_commit_callbacks(execute=True):
            delete_expired_media()

    return run


@pytest.mark.parametrize(("day_count", "expected"), [(29, 1), (30, 0)])
def test_unused_upload_is_kept_for_30_days(upload, run_cleanup, day_count, expected):
    run_cleanup(after_days=day_count)

    assert MediaFile.objects.count() == expected


def test_files_of_an_expired_upload_are_deleted(upload, run_cleanup, media_root):
    run_cleanup(after_days=30)

    assert list((media_root / "private").iterdir()) == []


def test_media_of_a_hidden_exercise_is_kept(upload, run_cleanup):
    CustomExerciseFactory(media_keys=[upload.id], is_hidden=True)

    run_cleanup(after_days=30)

    assert MediaFile.objects.count() == 1


def test_message_attachment_is_kept(upload, run_cleanup):
    MessageFactory(attachment=upload)

    run_cleanup(after_days=30)

    assert MediaFile.objects.count() == 1


@pytest.mark.parametrize(("day_count", "expected"), [(29, 1), (30, 0)])
def test_retention_restarts_after_the_last_use(upload, run_cleanup, day_count, expected):
    exercise = CustomExerciseFactory(media_keys=[upload.id])
    run_cleanup(after_days=60)
    exercise.delete()
    run_cleanup(after_days=0)

    run_cleanup(after_days=day_count)

    assert MediaFile.objects.count() == expected
