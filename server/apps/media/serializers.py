from rest_framework import serializers

from apps.media.models import MediaFile


class MediaUploadSerializer(serializers.Serializer[MediaFile]):
    key = serializers.UUIDField(source="id", read_only=True)
    file = serializers.FileField(write_only=True)
