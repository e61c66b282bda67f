from django.db import transaction

from apps.accounts.clinics import end_clinic_membership
from apps.accounts.models import User
from apps.exercises.services import unshare_owned_exercises
from apps.programs.template_services import unshare_owned_templates


@transaction.atomic
def remove_from_clinic(*, therapist: User) -> None:
    """End the membership of `therapist`, and withdraw what they shared with the clinic."""
    unshare_owned_exercises(owner=therapist)
    unshare_owned_templates(owner=therapist)
    end_clinic_membership(user=therapist)
