from uuid import UUID, uuid4

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.accounts.attempt_limits import limit_code_attempts
from apps.accounts.authentication import get_request_user
from apps.accounts.permissions import IsTherapist, IsTherapistOrReadOnly
from apps.accounts.serializers import TokenPairSerializer
from apps.accounts.tokens import issue_tokens
from apps.common.views import PublicAPIView, validate_body
from apps.patients.invites import reissue_invite, resend_invite, revoke_invite
from apps.patients.lookups import get_visible_patient
from apps.patients.models import Patient
from apps.patients.redemption import redeem_invite
from apps.patients.serializers import (
    InviteRedemptionSerializer,
    InviteSerializer,
    PatientCreateSerializer,
    PatientSerializer,
    PatientUpdateSerializer,
)
from apps.patients.services import create_patient, update_patient


def build_patient_response(
    request: Request, patient: Patient, status_code: int = status.HTTP_200_OK
) -> Response:
    return Response(PatientSerializer(patient, context={"request": request}).data, status_code)


class PatientCreateView(APIView):
    permission_classes = [IsTherapist]

    @extend_schema(request=PatientCreateSerializer, responses={201: PatientSerializer})
    def post(self, request: Request) -> Response:
        """Create a patient with an invite, which is emailed if `email` is given."""
        fields = validate_body(PatientCreateSerializer, request)
        patient_id = fields.pop("id", uuid4())
        patient = create_patient(
            therapist=get_request_user(request), patient_id=patient_id, fields=fields
        )
        return build_patient_response(request, patient, status.HTTP_201_CREATED)


class PatientDetailView(APIView):
    permission_classes = [IsTherapistOrReadOnly]

    @extend_schema(responses=PatientSerializer)
    def get(self, request: Request, pk: UUID) -> Response:
        """Return the patient. `invite` is the latest one, and null for the patient's own view."""
        return build_patient_response(request, get_visible_patient(request, pk))

    @extend_schema(request=PatientUpdateSerializer, responses=PatientSerializer)
    def patch(self, request: Request, pk: UUID) -> Response:
        patient = get_visible_patient(request, pk)
        fields = validate_body(PatientUpdateSerializer, request, partial=True)
        return build_patient_response(request, update_patient(patient=patient, fields=fields))


class InviteView(APIView):
    permission_classes = [IsTherapist]

    @extend_schema(request=None, responses={201: InviteSerializer})
    def post(self, request: Request, pk: UUID) -> Response:
        """Revoke the pending code and issue a new one. 409: `patient_archived`."""
        invite = reissue_invite(patient=get_visible_patient(request, pk))
        return Response(InviteSerializer(invite).data, status.HTTP_201_CREATED)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, pk: UUID) -> Response:
        """Revoke the pending code, if there is one."""
        revoke_invite(patient=get_visible_patient(request, pk))
        return Response(status=status.HTTP_204_NO_CONTENT)


class InviteResendView(APIView):
    permission_classes = [IsTherapist]

    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request, pk: UUID) -> Response:
        """Email the pending code again. 409: `invite_not_pending`, `patient_email_missing`."""
        resend_invite(patient=get_visible_patient(request, pk))
        return Response(status=status.HTTP_204_NO_CONTENT)


class InviteRedemptionView(PublicAPIView):
    @extend_schema(request=InviteRedemptionSerializer, responses={201: TokenPairSerializer})
    def post(self, request: Request) -> Response:
        """Create or recover the patient's account. 400: `invite_invalid`."""
        body = validate_body(InviteRedemptionSerializer, request)
        with limit_code_attempts(request):
            tokens = issue_tokens(redeem_invite(**body))
        return Response(tokens, status.HTTP_201_CREATED)
