from uuid import UUID

from django.shortcuts import get_object_or_404
from django.utils.decorators import method_decorator
from django.views.decorators.http import etag
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework import generics, status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.accounts.authentication import get_request_user
from apps.accounts.permissions import IsClinicAdmin, IsTherapist
from apps.common.pagination import CursorPagination, OffsetPagination
from apps.common.views import validate_body
from apps.exercises.catalog import compute_catalog_etag
from apps.exercises.filters import ExerciseFilterSet
from apps.exercises.models import (
    SEARCH_FIELDS,
    Exercise,
    ExerciseQuerySet,
    FavoriteExercise,
    FavoriteExerciseQuerySet,
)
from apps.exercises.serializers import (
    CatalogExerciseSerializer,
    ExerciseCreateSerializer,
    ExerciseSerializer,
    FavoriteExerciseSerializer,
)
from apps.exercises.services import create_exercise, update_exercise


class SearchPagination(OffsetPagination):
    default_limit = 20


class SyncPagination(CursorPagination):
    """For lists that the app downloads whole. A concurrent change skips or repeats no row."""

    ordering = "id"
    page_size = 500
    max_page_size = 1000


def get_visible_exercise(request: Request, exercise_id: UUID) -> Exercise:
    exercises = Exercise.objects.filter_by_viewer(get_request_user(request))
    return get_object_or_404(exercises, pk=exercise_id)


class ExerciseListView(generics.ListAPIView[Exercise]):
    """The therapist's library: by name, or best match first with `q`."""

    # Tells the schema generator the model.
    queryset = Exercise.objects.none()
    permission_classes = [IsTherapist]
    serializer_class = ExerciseSerializer
    pagination_class = SearchPagination
    filterset_class = ExerciseFilterSet

    def get_queryset(self) -> ExerciseQuerySet:
        library = Exercise.objects.filter_library(get_request_user(self.request))
        return library.defer("aliases", *SEARCH_FIELDS).order_by("normalized_name_en", "id")

    @extend_schema(request=ExerciseCreateSerializer, responses={201: ExerciseSerializer})
    def post(self, request: Request) -> Response:
        """Create a custom exercise."""
        fields = validate_body(ExerciseCreateSerializer, request)
        exercise = create_exercise(owner=get_request_user(request), fields=fields)
        return Response(self.get_serializer(exercise).data, status.HTTP_201_CREATED)


@extend_schema(
    parameters=[
        OpenApiParameter(
            "If-None-Match",
            location=OpenApiParameter.HEADER,
            description="A page's `ETag`, which changes whenever any page of the catalog does.",
        )
    ],
    responses={200: CatalogExerciseSerializer(many=True), 304: None},
)
@method_decorator(etag(compute_catalog_etag), name="get")
class ExerciseCatalogView(generics.ListAPIView[Exercise]):
    """The therapist's whole library with each exercise's search words, for offline use."""

    permission_classes = [IsTherapist]
    serializer_class = CatalogExerciseSerializer
    pagination_class = SyncPagination
    filter_backends = []

    def get_queryset(self) -> ExerciseQuerySet:
        library = Exercise.objects.filter_library(get_request_user(self.request))
        return library.defer("aliases", *(set(SEARCH_FIELDS) - {"search_text"}))


class FavoriteExerciseListView(generics.ListAPIView[FavoriteExercise]):
    permission_classes = [IsTherapist]
    serializer_class = FavoriteExerciseSerializer
    pagination_class = SyncPagination
    filter_backends = []

    def get_queryset(self) -> FavoriteExerciseQuerySet:
        return FavoriteExercise.objects.filter_by_viewer(get_request_user(self.request))


class FavoriteExerciseView(APIView):
    permission_classes = [IsTherapist]

    @extend_schema(request=None, responses={204: None})
    def put(self, request: Request, pk: UUID) -> Response:
        FavoriteExercise.objects.get_or_create(
            therapist=get_request_user(request), exercise=get_visible_exercise(request, pk)
        )
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, pk: UUID) -> Response:
        exercise = get_visible_exercise(request, pk)
        exercise.favorites.filter(therapist=get_request_user(request)).delete()
        return Response(status=status.HTTP_204_NO_CONTENT)


class ExerciseShareView(APIView):
    permission_classes = [IsClinicAdmin]

    @extend_schema(request=None, responses=ExerciseSerializer)
    def put(self, request: Request, pk: UUID) -> Response:
        """Show a custom exercise to every therapist of the clinic."""
        # An admin may still read a colleague's unshared exercise, but may not share it again.
        library = Exercise.objects.filter_library(get_request_user(request))
        return self._set_shared(request, get_object_or_404(library, pk=pk), is_shared=True)

    @extend_schema(responses={200: ExerciseSerializer})
    def delete(self, request: Request, pk: UUID) -> Response:
        """Remove an exercise from the colleagues' libraries. Their programs keep it."""
        return self._set_shared(request, get_visible_exercise(request, pk), is_shared=False)

    def _set_shared(self, request: Request, exercise: Exercise, *, is_shared: bool) -> Response:
        exercise = update_exercise(
            exercise=exercise, editor=get_request_user(request), fields={"clinic_shared": is_shared}
        )
        return Response(ExerciseSerializer(exercise, context={"request": request}).data)
