from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import serializers, status
from rest_framework.exceptions import PermissionDenied
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.accounts.authentication import get_request_user
from apps.accounts.permissions import IsTherapist, IsTherapistOrReadOnly
from apps.common.views import validate_body
from apps.exercises.models import Exercise
from apps.exercises.serializers import ExerciseSerializer, ExerciseUpdateSerializer
from apps.exercises.services import delete_or_hide_exercise
from apps.exercises.views import get_visible_exercise
from apps.workflows.exercise_editing.services import edit_exercise, get_active_programs


class ExerciseUsageSerializer(serializers.Serializer[Any]):
    active_program_count = serializers.IntegerField()


class ExerciseDetailView(APIView):
    permission_classes = [IsTherapistOrReadOnly]

    @extend_schema(responses=ExerciseSerializer)
    def get(self, request: Request, pk: UUID) -> Response:
        """A patient can read only the exercises of programs that were assigned to them."""
        exercise = get_visible_exercise(request, pk)
        return Response(ExerciseSerializer(exercise, context={"request": request}).data)

    @extend_schema(request=ExerciseUpdateSerializer, responses=ExerciseSerializer)
    def patch(self, request: Request, pk: UUID) -> Response:
        """Edit an own exercise. Each active program that uses it emits `program:updated`."""
        exercise = _get_own_exercise(request, pk)
        fields = validate_body(ExerciseUpdateSerializer, request, partial=True)
        exercise = edit_exercise(exercise=exercise, editor=get_request_user(request), fields=fields)
        return Response(ExerciseSerializer(exercise, context={"request": request}).data)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, pk: UUID) -> Response:
        """Remove an own exercise from the library. Programs and templates keep it."""
        delete_or_hide_exercise(exercise=_get_own_exercise(request, pk))
        return Response(status=status.HTTP_204_NO_CONTENT)


class ExerciseUsageView(APIView):
    permission_classes = [IsTherapist]

    @extend_schema(responses=ExerciseUsageSerializer)
    def get(self, request: Request, pk: UUID) -> Response:
        """Count active programs. Colleagues' programs count only for the exercise's owner."""
        user = get_request_user(request)
        exercise = get_visible_exercise(request, pk)
        programs = get_active_programs(exercise)
        if exercise.owner_id != user.id:
            programs = programs.filter(therapist=user)
        return Response(ExerciseUsageSerializer({"active_program_count": programs.count()}).data)


def _get_own_exercise(request: Request, exercise_id: UUID) -> Exercise:
    exercise = get_visible_exercise(request, exercise_id)
    if exercise.owner_id != get_request_user(request).id:
        raise PermissionDenied("Only the owner can change this exercise.")
    return exercise
