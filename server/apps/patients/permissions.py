from rest_framework.permissions import SAFE_METHODS
from rest_framework.request import Request
from rest_framework.views import APIView

from apps.accounts.permissions import IsTherapist


class IsTherapistOrReadOnly(IsTherapist):
    """Requires authentication for a read, and the therapist role for a write."""

    def has_permission(self, request: Request, view: APIView) -> bool:
        return super().has_permission(request, view) or request.method in SAFE_METHODS
