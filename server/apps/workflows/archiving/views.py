from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.accounts.permissions import IsTherapist
from apps.patients.lookups import get_visible_patient
from apps.patients.serializers import PatientSerializer
from apps.patients.views import build_patient_response
from apps.workflows.archiving.services import archive_patient, restore_patient


class PatientArchiveView(APIView):
    permission_classes = [IsTherapist]

    @extend_schema(request=None, responses=PatientSerializer)
    def post(self, request: Request, pk: UUID) -> Response:
        """End the patient's access, archive their program and revoke their pending code."""
        patient = archive_patient(patient=get_visible_patient(request, pk))
        return build_patient_response(request, patient)


class PatientRestoreView(APIView):
    permission_classes = [IsTherapist]

    @extend_schema(request=None, responses=PatientSerializer)
    def post(self, request: Request, pk: UUID) -> Response:
        """Return the patient to `active`, or to `invited` if they never joined."""
        patient = restore_patient(patient=get_visible_patient(request, pk))
        return build_patient_response(request, patient)
