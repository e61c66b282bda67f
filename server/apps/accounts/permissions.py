from rest_framework.permissions import BasePermission
from rest_framework.request import Request
from rest_framework.views import APIView

from apps.accounts.authentication import get_request_user


class IsTherapist(BasePermission):
    message = "This operation requires the therapist role."

    def has_permission(self, request: Request, view: APIView) -> bool:
        return get_request_user(request).is_therapist


class IsPatient(BasePermission):
    message = "This operation requires the patient role."

    def has_permission(self, request: Request, view: APIView) -> bool:
        return get_request_user(request).is_patient


class IsClinicAdmin(BasePermission):
    message = "This operation requires a clinic admin."

    def has_permission(self, request: Request, view: APIView) -> bool:
        profile = get_request_user(request).get_profile()
        return profile is not None and profile.is_clinic_admin
