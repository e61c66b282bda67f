import time

from rest_framework.permissions import SAFE_METHODS, BasePermission
from rest_framework.request import Request
from rest_framework.views import APIView
from rest_framework_simplejwt.tokens import Token

from apps.accounts.authentication import get_request_user
from apps.accounts.tokens import AUTH_TIME_CLAIM

MAX_SIGN_IN_AGE_SECONDS = 300


class IsTherapist(BasePermission):
    message = "This operation requires the therapist role."

    def has_permission(self, request: Request, view: APIView) -> bool:
        return get_request_user(request).is_therapist


class IsTherapistOrReadOnly(IsTherapist):
    """Requires authentication for a read, and the therapist role for a write."""

    def has_permission(self, request: Request, view: APIView) -> bool:
        return super().has_permission(request, view) or request.method in SAFE_METHODS


class IsPatient(BasePermission):
    message = "This operation requires the patient role."

    def has_permission(self, request: Request, view: APIView) -> bool:
        return get_request_user(request).is_patient


class IsClinicAdmin(BasePermission):
    message = "This operation requires a clinic admin."

    def has_permission(self, request: Request, view: APIView) -> bool:
        profile = get_request_user(request).get_profile()
        return profile is not None and profile.is_clinic_admin


class HasRecentSignIn(BasePermission):
    code = "recent_sign_in_required"
    message = f"This operation requires a sign-in within {MAX_SIGN_IN_AGE_SECONDS} seconds."

    def has_permission(self, request: Request, view: APIView) -> bool:
        return (
            isinstance(request.auth, Token)
            and int(time.time()) - request.auth[AUTH_TIME_CLAIM] <= MAX_SIGN_IN_AGE_SECONDS
        )
