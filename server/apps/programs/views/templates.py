from uuid import UUID, uuid4

from django.db.models import QuerySet, prefetch_related_objects
from django.db.models.functions import Lower
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.exceptions import PermissionDenied
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.accounts.authentication import get_request_user
from apps.accounts.permissions import IsClinicAdmin, IsTherapist
from apps.common.views import validate_body
from apps.programs import template_services
from apps.programs.models import ProgramTemplate, TemplateItem
from apps.programs.serializers.templates import (
    TemplateCreateSerializer,
    TemplateSerializer,
    TemplateShareSerializer,
    TemplateUpdateSerializer,
)
from apps.programs.views.prefetching import build_items_prefetch


def get_owned_template(request: Request, template_id: UUID) -> ProgramTemplate:
    """Raise Http404 for an invisible template, and PermissionDenied for a colleague's."""
    therapist = get_request_user(request)
    templates = ProgramTemplate.objects.filter_by_viewer(therapist).select_related("owner")
    template = get_object_or_404(templates, id=template_id)
    if template.owner_id != therapist.id:
        raise PermissionDenied("Only the owner can change a template.")
    return template


def build_template_response(
    request: Request, template: ProgramTemplate, status_code: int = status.HTTP_200_OK
) -> Response:
    prefetch_related_objects([template], build_items_prefetch(TemplateItem))
    return Response(TemplateSerializer(template, context={"request": request}).data, status_code)


class TemplateListView(ListAPIView[ProgramTemplate]):
    """The therapist's own templates and those shared with their clinic, by title."""

    permission_classes = [IsTherapist]
    queryset = ProgramTemplate.objects.none()
    serializer_class = TemplateSerializer

    def get_queryset(self) -> QuerySet[ProgramTemplate]:
        return (
            ProgramTemplate.objects.filter_by_viewer(get_request_user(self.request))
            .select_related("owner")
            .prefetch_related(build_items_prefetch(TemplateItem))
            .order_by(Lower("title"), "id")
        )

    @extend_schema(request=TemplateCreateSerializer, responses={201: TemplateSerializer})
    def post(self, request: Request) -> Response:
        """Create a template. A retry with the same `id` creates no duplicate."""
        body = validate_body(TemplateCreateSerializer, request)
        template = template_services.create_template(
            owner=get_request_user(request),
            template_id=body.get("id", uuid4()),
            title=body["title"],
            items=body["items"],
        )
        return build_template_response(request, template, status.HTTP_201_CREATED)


class TemplateDetailView(APIView):
    permission_classes = [IsTherapist]

    @extend_schema(request=TemplateUpdateSerializer, responses=TemplateSerializer)
    def patch(self, request: Request, pk: UUID) -> Response:
        template = get_owned_template(request, pk)
        body = validate_body(TemplateUpdateSerializer, request)
        template_services.rename_template(
            template=template, title=body.get("title", template.title)
        )
        return build_template_response(request, template)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, pk: UUID) -> Response:
        get_owned_template(request, pk).delete()
        return Response(status=status.HTTP_204_NO_CONTENT)


class TemplateShareView(APIView):
    def get_permissions(self) -> list[IsTherapist | IsClinicAdmin]:
        # An owner who is no longer an admin can still withdraw a template.
        return [IsClinicAdmin() if self.request.method == "PUT" else IsTherapist()]

    @extend_schema(request=TemplateShareSerializer, responses=TemplateSerializer)
    def put(self, request: Request, pk: UUID) -> Response:
        """Share the template with the admin's clinic.

        409: `template_has_private_exercises`, `template_has_unshareable_exercises`.
        """
        template = get_owned_template(request, pk)
        body = validate_body(TemplateShareSerializer, request)
        template_services.share_template(
            template=template, include_exercises=body["share_exercises"]
        )
        return build_template_response(request, template)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, pk: UUID) -> Response:
        """Make the template private. Its exercises stay shared."""
        template_services.unshare_template(template=get_owned_template(request, pk))
        return Response(status=status.HTTP_204_NO_CONTENT)
