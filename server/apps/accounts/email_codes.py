"""Codes that prove control of a user's email address."""

from datetime import timedelta

from django.db import transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare

from apps.accounts.errors import InvalidEmailCodeError
from apps.accounts.hashing import compute_keyed_hash
from apps.accounts.models import EmailCode, EmailCodePurpose, User
from apps.common.codes import generate_code
from apps.common.emails import queue_email

MAX_ATTEMPTS_PER_CODE = 5
# The email templates state these lifetimes.
CONFIRMATION_CODE_LIFETIME = timedelta(hours=24)
RESET_CODE_LIFETIME = timedelta(minutes=30)


def send_confirmation_code(user: User) -> None:
    """Email a confirmation code, unless `user` has no address or has confirmed it."""
    if not user.is_email_confirmed:
        _send_code(user, EmailCodePurpose.EMAIL_CONFIRMATION, CONFIRMATION_CODE_LIFETIME)


def send_reset_code(user: User) -> None:
    """Email a password reset code. A patient gets one only at a confirmed address."""
    if user.is_therapist or user.is_email_confirmed:
        _send_code(user, EmailCodePurpose.PASSWORD_RESET, RESET_CODE_LIFETIME)


def consume_email_code(*, user: User, purpose: EmailCodePurpose, code: str) -> None:
    """Delete the matching code, or count the failure and raise InvalidEmailCodeError.

    Call it directly within `limit_code_attempts`, whose transaction commits the failure count.
    """
    email_code = (
        user.email_codes.select_for_update()
        .filter(
            purpose=purpose,
            expires_at__gt=timezone.now(),
            failed_attempt_count__lt=MAX_ATTEMPTS_PER_CODE,
        )
        .first()
    )
    if email_code is None:
        raise InvalidEmailCodeError
    if not constant_time_compare(email_code.code_hash, _hash_code(user, code)):
        email_code.failed_attempt_count += 1
        email_code.save(update_fields=["failed_attempt_count"])
        raise InvalidEmailCodeError
    email_code.delete()


@transaction.atomic
def _send_code(user: User, purpose: EmailCodePurpose, lifetime: timedelta) -> None:
    if user.email is None:
        return
    code = generate_code()
    EmailCode.objects.update_or_create(
        user=user,
        purpose=purpose,
        defaults={
            "code_hash": _hash_code(user, code),
            "expires_at": timezone.now() + lifetime,
            "failed_attempt_count": 0,
        },
    )
    queue_email(
        owner_id=user.id,
        recipient=user.email,
        language=user.language,
        template_name=f"accounts/{purpose}",
        context={"code": code},
    )


def _hash_code(user: User, code: str) -> str:
    """Bind `code` to the current address, so that changing the address invalidates it."""
    return compute_keyed_hash(f"{user.email}:{code}")
