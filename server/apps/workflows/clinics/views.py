from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.exceptions import NotFound
from rest_framework.permissions import BasePermission
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.accounts import clinics
from apps.accounts.attempt_limits import limit_code_attempts
from apps.accounts.authentication import get_request_user
from apps.accounts.models import Clinic, TherapistProfile
from apps.accounts.permissions import IsClinicAdmin, IsTherapist
from apps.accounts.serializers import CodeSerializer
from apps.accounts.users import get_required_profile
from apps.common.views import validate_body
from apps.workflows.clinics.serializers import (
    ClinicInviteSerializer,
    ClinicSerializer,
    ClinicTherapistSerializer,
)
from apps.workflows.clinics.services import remove_from_clinic


def _get_own_clinic(request: Request) -> Clinic:
    clinic = get_request_user(request).get_clinic()
    if clinic is None:
        raise NotFound("The therapist belongs to no clinic.")
    return clinic


def _get_member(request: Request, user_id: UUID) -> TherapistProfile:
    return get_object_or_404(_get_own_clinic(request).get_members(), user_id=user_id)


class ClinicView(APIView):
    def get_permissions(self) -> list[BasePermission]:
        return [IsClinicAdmin() if self.request.method == "PATCH" else IsTherapist()]

    @extend_schema(responses=ClinicSerializer)
    def get(self, request: Request) -> Response:
        """Errors: 404 `not_found` for a therapist without a clinic."""
        return Response(ClinicSerializer(_get_own_clinic(request)).data)

    @extend_schema(request=ClinicSerializer, responses={201: ClinicSerializer})
    def post(self, request: Request) -> Response:
        """Create a clinic with the caller as admin. Errors: 409 `already_in_clinic`."""
        name = validate_body(ClinicSerializer, request)["name"]
        profile = get_required_profile(get_request_user(request))
        clinic = clinics.create_clinic(profile=profile, name=name)
        return Response(ClinicSerializer(clinic).data, status=status.HTTP_201_CREATED)

    @extend_schema(request=ClinicSerializer, responses=ClinicSerializer)
    def patch(self, request: Request) -> Response:
        serializer = ClinicSerializer(_get_own_clinic(request), data=request.data, partial=True)
        serializer.is_valid(raise_exception=True)
        serializer.save()
        return Response(serializer.data)


class ClinicInviteView(APIView):
    permission_classes = [IsClinicAdmin]

    @extend_schema(request=None, responses={201: ClinicInviteSerializer})
    def post(self, request: Request) -> Response:
        """Issue a single-use code for a colleague."""
        invite = clinics.create_clinic_invite(
            clinic=_get_own_clinic(request), created_by=get_request_user(request)
        )
        return Response(ClinicInviteSerializer(invite).data, status=status.HTTP_201_CREATED)


class ClinicJoinView(APIView):
    permission_classes = [IsTherapist]

    @extend_schema(request=CodeSerializer, responses=ClinicSerializer)
    def post(self, request: Request) -> Response:
        """Errors: 400 `invite_invalid`, 409 `already_in_clinic`."""
        code = validate_body(CodeSerializer, request)["code"]
        profile = get_required_profile(get_request_user(request))
        with limit_code_attempts(request):
            clinic = clinics.join_clinic(profile=profile, code=code)
        return Response(ClinicSerializer(clinic).data)


class ClinicLeaveView(APIView):
    permission_classes = [IsTherapist]

    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        """Repeating the call changes nothing."""
        remove_from_clinic(therapist=get_request_user(request))
        return Response(status=status.HTTP_204_NO_CONTENT)


class ClinicTherapistView(APIView):
    permission_classes = [IsClinicAdmin]

    @extend_schema(request=ClinicTherapistSerializer, responses=ClinicTherapistSerializer)
    def patch(self, request: Request, pk: UUID) -> Response:
        """Promote or demote a therapist. Errors: 409 `last_admin`."""
        member = _get_member(request, pk)
        is_admin = validate_body(ClinicTherapistSerializer, request)["is_clinic_admin"]
        clinics.set_clinic_admin(profile=member, is_admin=is_admin)
        return Response(ClinicTherapistSerializer(member).data)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, pk: UUID) -> Response:
        remove_from_clinic(therapist=_get_member(request, pk).user)
        return Response(status=status.HTTP_204_NO_CONTENT)
