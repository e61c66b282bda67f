import factory

from apps.accounts.tests.factories import TherapistFactory
from apps.media.models import MediaFile, MediaKind


class MediaFileFactory(factory.django.DjangoModelFactory):
    """A row without stored files."""

    class Meta:
        model = MediaFile

    owner = factory.SubFactory(TherapistFactory)
    kind = MediaKind.IMAGE
    width = 800
    height = 600
