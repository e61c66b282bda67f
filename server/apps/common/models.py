import uuid

from django.conf import settings
from django.db import models
from django.utils import timezone

from apps.common.languages import Language


class BaseModel(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)

    class Meta:
        abstract = True

    def __str__(self) -> str:
        """Identify the row without its content, which must stay out of logs."""
        return f"{type(self).__name__} {self.id}"


class QueuedEmail(BaseModel):
    """An email that the mail server has not accepted yet. The row is deleted once it has."""

    owner = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="+")
    recipient = models.EmailField()
    language = models.CharField(max_length=2, choices=Language)
    subject = models.TextField()
    body = models.TextField()
    created_at = models.DateTimeField(default=timezone.now)
    attempt_count = models.PositiveIntegerField(default=0)
    next_attempt_at = models.DateTimeField(default=timezone.now, db_index=True)
