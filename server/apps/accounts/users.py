from django.db import IntegrityError, transaction

from apps.accounts.models import User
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
