from uuid import UUID, uuid4

import django_filters
from django.db.models import Prefetch, QuerySet, prefetch_related_objects
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.accounts.authentication import get_request_user
from apps.accounts.permissions import IsTherapist, IsTherapistOrReadOnly
from apps.common.errors import FieldError
from apps.common.views import validate_body
from apps.exercises.models import Exercise
from apps.programs import services
from apps.programs.models import Program, ProgramItem, ProgramRevision, ProgramStatus
from apps.programs.serializers.programs import (
    ProgramCreateSerializer,
    ProgramSerializer,
    ProgramUpdateSerializer,
)
from apps.programs.serializers.revisions import ProgramRevisionSerializer
from apps.programs.views.prefetching import build_items_prefetch


def get_visible_program(request: Request, program_id: UUID) -> Program:
    programs = Program.objects.filter_by_viewer(get_request_user(request))
    return get_object_or_404(programs, id=program_id)


def build_program_response(
    request: Request, program: Program, status_code: int = status.HTTP_200_OK
) -> Response:
    prefetch_related_objects([program], build_items_prefetch(ProgramItem))
    return Response(ProgramSerializer(program, context={"request": request}).data, status_code)


# django-filter has no type annotations.
class ProgramFilter(django_filters.FilterSet):  # type: ignore[misc]
    patient = django_filters.UUIDFilter()
    status = django_filters.ChoiceFilter(choices=ProgramStatus.choices)


class ProgramListView(ListAPIView[Program]):
    permission_classes = [IsTherapistOrReadOnly]
    queryset = Program.objects.none()
    serializer_class = ProgramSerializer
    filterset_class = ProgramFilter

    def get_queryset(self) -> QuerySet[Program]:
        return (
            Program.objects.filter_by_viewer(get_request_user(self.request))
            .prefetch_related(build_items_prefetch(ProgramItem))
            .order_by("-updated_at", "id")
        )

    @extend_schema(request=ProgramCreateSerializer, responses={201: ProgramSerializer})
    def post(self, request: Request) -> Response:
        """Create a draft, or replace the content of the draft with the same `id`.

        409: `patient_archived`, or `version_conflict` if that draft has been assigned.
        """
        body = validate_body(ProgramCreateSerializer, request)
        patient = body.pop("patient")
        program_id = body.pop("id", uuid4())
        program = services.create_program(
            patient=patient, program_id=program_id, content=services.ProgramContent(**body)
        )
        return build_program_response(request, program, status.HTTP_201_CREATED)


class ProgramDetailView(APIView):
    permission_classes = [IsTherapistOrReadOnly]

    @extend_schema(responses=ProgramSerializer)
    def get(self, request: Request, pk: UUID) -> Response:
        return build_program_response(request, get_visible_program(request, pk))

    @extend_schema(request=ProgramUpdateSerializer, responses=ProgramSerializer)
    def put(self, request: Request, pk: UUID) -> Response:
        """Replace the content. 409: `version_conflict`, `program_archived`, `patient_archived`."""
        program = get_visible_program(request, pk)
        body = validate_body(ProgramUpdateSerializer, request)
        if body.pop("patient_id", program.patient_id) != program.patient_id:
            raise FieldError("patient_id", "immutable", "A program cannot change its patient.")
        version = body.pop("version")
        program = services.update_program(
            program=program, version=version, content=services.ProgramContent(**body)
        )
        return build_program_response(request, program)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, pk: UUID) -> Response:
        """Delete a draft. 409: `program_not_draft`."""
        services.delete_draft(program=get_visible_program(request, pk))
        return Response(status=status.HTTP_204_NO_CONTENT)


class ProgramAssignView(APIView):
    permission_classes = [IsTherapist]

    @extend_schema(request=None, responses=ProgramSerializer)
    def post(self, request: Request, pk: UUID) -> Response:
        """Activate a draft and archive the previous program. Repeating the call changes nothing.

        409: `program_archived`, `patient_archived`.
        """
        program = services.assign_program(program=get_visible_program(request, pk))
        return build_program_response(request, program)


class ProgramRevisionListView(ListAPIView[ProgramRevision]):
    """The versions of a program, newest first."""

    queryset = ProgramRevision.objects.none()
    serializer_class = ProgramRevisionSerializer

    def get_queryset(self) -> QuerySet[ProgramRevision]:
        program = get_visible_program(self.request, self.kwargs["pk"])
        exercise_names = Prefetch("exercises", Exercise.objects.only("name_en", "name_ar"))
        return program.revisions.prefetch_related(exercise_names).order_by("-version")
