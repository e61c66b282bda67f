from collections.abc import Iterable
from datetime import timedelta
from uuid import UUID

from django.db.models import Exists, OuterRef, Q
from django.utils import timezone

from apps.exercises.models import Exercise
from apps.media.models import MediaFile
from apps.media.services import delete_media_files
from apps.messaging.models import Message

UNUSED_MEDIA_RETENTION = timedelta(days=30)


def delete_unreferenced_media(*, keys: Iterable[UUID]) -> None:
    """Delete those of `keys` that no exercise or message refers to, without the retention."""
    media_files = MediaFile.objects.filter(~_build_reference_condition(), pk__in=keys)
    delete_media_files(media_files=media_files)


def delete_expired_media_files() -> None:
    """Update `unused_since`, then delete the files that were unused for the whole retention."""
    now = timezone.now()
    is_referenced = _build_reference_condition()
    MediaFile.objects.filter(is_referenced, unused_since__isnull=False).update(unused_since=None)
    unused_files = MediaFile.objects.filter(~is_referenced)
    unused_files.filter(unused_since=None).update(unused_since=now)
    delete_media_files(
        media_files=unused_files.filter(unused_since__lte=now - UNUSED_MEDIA_RETENTION)
    )


def _build_reference_condition() -> Q:
    exercises = Exercise.objects.filter(media_keys__contains=[OuterRef("pk")])
    messages = Message.objects.filter(attachment=OuterRef("pk"))
    return Exists(exercises) | Exists(messages)
