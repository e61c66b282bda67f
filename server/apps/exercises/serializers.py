from functools import cached_property
from threading import Lock
from typing import Any
from uuid import UUID

from cachetools import LRUCache, cached
from rest_framework import serializers

from apps.accounts.authentication import get_request_user
from apps.common.errors import FieldError
from apps.common.fields import NameField, OptionalNameField, OptionalTextField, TextField
from apps.exercises.choices import BodyRegion, Equipment, ExerciseSource, MediaType
from apps.exercises.models import Exercise, FavoriteExercise
from apps.media.models import MediaFile, MediaKind
from apps.media.paths import Rendition
from apps.media.signing import build_relative_media_url

MAX_IMAGE_COUNT = 4
BUILTIN_CACHE_SIZE = 2048


class ExerciseSerializer(serializers.ModelSerializer[Exercise]):
    clinic_shared = serializers.SerializerMethodField()
    thumbnail_url = serializers.SerializerMethodField()
    image_urls = serializers.SerializerMethodField()
    video_url = serializers.SerializerMethodField()

    class Meta:
        model = Exercise
        fields = [
            "id",
            "source",
            "owner_id",
            "clinic_shared",
            "is_hidden",
            "name_en",
            "name_ar",
            "instructions_en",
            "instructions_ar",
            "body_region",
            "equipment",
            "starting_position",
            "media_keys",
            "media_type",
            "thumbnail_url",
            "image_urls",
            "video_url",
            "updated_at",
        ]
        read_only_fields = fields

    def to_representation(self, exercise: Exercise) -> dict[str, Any]:
        if exercise.source == ExerciseSource.BUILTIN:
            return self._serialize_builtin(exercise)
        return super().to_representation(exercise)

    def _build_cache_key(self, exercise: Exercise) -> tuple[object, ...]:
        return type(self), self._base_url, exercise.id, exercise.updated_at

    @cached(LRUCache(BUILTIN_CACHE_SIZE), key=_build_cache_key, lock=Lock())
    def _serialize_builtin(self, exercise: Exercise) -> dict[str, Any]:
        """Cached for all users, since a built-in exercise has no owner and no signed URL."""
        return super().to_representation(exercise)

    def get_clinic_shared(self, exercise: Exercise) -> bool:
        return exercise.clinic_id is not None

    def get_thumbnail_url(self, exercise: Exercise) -> str | None:
        if not exercise.media_keys:
            return None
        return self._build_url(exercise.media_keys[0], Rendition.THUMBNAIL)

    def get_image_urls(self, exercise: Exercise) -> list[str]:
        """The images in display order, or two stills of the video."""
        if exercise.media_type == MediaType.IMAGES:
            return [self._build_url(key, Rendition.IMAGE) for key in exercise.media_keys]
        return [
            self._build_url(exercise.media_keys[0], Rendition.START_STILL),
            self._build_url(exercise.media_keys[0], Rendition.END_STILL),
        ]

    def get_video_url(self, exercise: Exercise) -> str | None:
        if exercise.media_type != MediaType.VIDEO:
            return None
        return self._build_url(exercise.media_keys[0], Rendition.VIDEO)

    def _build_url(self, key: UUID, rendition: Rendition) -> str:
        return self._base_url + build_relative_media_url(key, rendition)

    @cached_property
    def _base_url(self) -> str:
        return str(self.context["request"].build_absolute_uri("/"))


class CatalogExerciseSerializer(ExerciseSerializer):
    class Meta(ExerciseSerializer.Meta):
        fields = [*ExerciseSerializer.Meta.fields, "search_text"]
        read_only_fields = fields


class ExerciseUpdateSerializer(serializers.Serializer[Exercise]):
    name_en = NameField()
    name_ar = OptionalNameField()
    instructions_en = TextField(required=False, allow_blank=True)
    instructions_ar = OptionalTextField()
    body_region = serializers.ChoiceField(BodyRegion.choices)
    equipment = serializers.ListField(
        child=serializers.ChoiceField(Equipment.choices), required=False, max_length=len(Equipment)
    )
    media_keys = serializers.ListField(
        child=serializers.UUIDField(),
        required=False,
        max_length=MAX_IMAGE_COUNT,
        help_text="One video or up to four images: own uploads, or keys of a visible exercise.",
    )
    clinic_shared = serializers.BooleanField(required=False)

    def validate_instructions_en(self, text: str) -> str:
        return _normalize_steps(text)

    def validate_instructions_ar(self, text: str | None) -> str | None:
        return text and _normalize_steps(text)

    def validate_equipment(self, equipment: list[str]) -> list[str]:
        return list(dict.fromkeys(equipment))

    def validate_media_keys(self, keys: list[UUID]) -> list[UUID]:
        user = get_request_user(self.context["request"])
        uploads = MediaFile.objects.filter_by_viewer(user).filter(pk__in=keys)
        exercises = Exercise.objects.filter_by_viewer(user)
        for key in set(keys) - set(uploads.values_list("pk", flat=True)):
            if not exercises.filter(media_keys__contains=[key]).exists():
                raise serializers.ValidationError(f"No media has the key {key}.", "does_not_exist")
        return list(dict.fromkeys(keys))

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if "media_keys" in attrs:
            attrs["media_type"] = _get_media_type(attrs["media_keys"])
        return attrs


class ExerciseCreateSerializer(ExerciseUpdateSerializer):
    id = serializers.UUIDField(
        required=False, help_text="A repeated id returns the stored exercise unchanged."
    )


class FavoriteExerciseSerializer(serializers.Serializer[FavoriteExercise]):
    exercise_id = serializers.UUIDField()


def _normalize_steps(text: str) -> str:
    return "\n".join(line.strip() for line in text.splitlines() if line.strip())


def _get_media_type(keys: list[UUID]) -> MediaType:
    if not MediaFile.objects.filter(pk__in=keys, kind=MediaKind.VIDEO).exists():
        return MediaType.IMAGES
    if len(keys) > 1:
        raise FieldError("media_keys", "video_not_alone", "A video must be the only media key.")
    return MediaType.VIDEO
