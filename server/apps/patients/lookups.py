from uuid import UUID

from django.shortcuts import get_object_or_404
from rest_framework.request import Request

from apps.accounts.authentication import get_request_user
from apps.patients.models import Patient


def get_visible_patient(request: Request, patient_id: UUID) -> Patient:
    """Return the patient, or raise Http404 if the caller may not see them."""
    user = get_request_user(request)
    # Authentication has loaded a patient's own row already.
    if user.is_patient and user.patient.id == patient_id:
        return user.patient
    return get_object_or_404(Patient.objects.filter_by_viewer(user).select_users(), id=patient_id)
