from django.db import IntegrityError, transaction
from rest_framework.exceptions import PermissionDenied

from apps.accounts.errors import ProfileRequiredError
from apps.accounts.models import TherapistProfile, User
from apps.common.errors import FieldError


def save_user(user: User, *, update_fields: list[str] | None = None) -> None:
    """Save `user`, raising the field error `email_taken` if another account has its email."""
    try:
        with transaction.atomic():
            user.save(update_fields=update_fields)
    except IntegrityError as error:
        if user.email and User.objects.filter(email=user.email).exclude(id=user.id).exists():
            raise FieldError("email", "email_taken", "Another account has this email.") from error
        raise


def get_required_profile(user: User) -> TherapistProfile:
    if not user.is_therapist:
        raise PermissionDenied("Only a therapist has a profile.")
    profile = user.get_profile()
    if profile is None:
        raise ProfileRequiredError
    return profile
