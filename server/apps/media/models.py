from typing import Self

from django.db import models
from django.utils import timezone

from apps.accounts.models import User
from apps.common.models import BaseModel


class MediaKind(models.TextChoices):
    IMAGE = "image"
    VIDEO = "video"


class MediaFileQuerySet(models.QuerySet["MediaFile"]):
    def filter_by_viewer(self, user: User) -> Self:
        """Select the user's uploads. Others see a file through the row that it is attached to."""
        return self.filter(owner=user)


class MediaFile(BaseModel):
    """An image or a video with its renditions. `id` is the media key of the API."""

    owner = models.ForeignKey(User, models.SET_NULL, null=True, related_name="media_files")
    kind = models.CharField(choices=MediaKind)
    # The pixel size of the stored image, or of the stills of a video.
    width = models.PositiveIntegerField()
    height = models.PositiveIntegerField()
    # Maintained by the cleanup job: null if its last run found a reference to this file.
    unused_since = models.DateTimeField(null=True, default=timezone.now)

    objects = MediaFileQuerySet.as_manager()
