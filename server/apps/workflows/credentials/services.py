"""Credential changes, which end sessions and therefore also close sockets."""

from contextlib import suppress

from django.db import transaction
from rest_framework_simplejwt.tokens import RefreshToken

from apps.accounts.email_codes import consume_email_code, send_reset_code
from apps.accounts.errors import InvalidEmailCodeError, InvalidTokenError
from apps.accounts.models import EmailCodePurpose, User
from apps.accounts.tokens import SESSION_ID_CLAIM, TokenPair, decode_token, issue_tokens
from apps.realtime.revocation import revoke_all_sessions, revoke_session


def sign_out_device(*, refresh_token: str) -> None:
    # An expired or malformed token has no session left to revoke.
    with suppress(InvalidTokenError):
        revoke_session(decode_token(RefreshToken, refresh_token)[SESSION_ID_CLAIM])


@transaction.atomic
def change_password(*, user: User, password: str) -> TokenPair:
    """Set the password, sign out every device, and return new tokens for the caller."""
    user.set_password(password)
    user.save(update_fields=["password"])
    revoke_all_sessions(user)
    return issue_tokens(user)


@transaction.atomic
def request_password_reset(*, email: str) -> None:
    if user := User.objects.filter(email=email).first():
        send_reset_code(user)


def reset_password(*, email: str, code: str, password: str) -> TokenPair:
    """Runs in the transaction of `limit_code_attempts`; see `consume_email_code`."""
    user = User.objects.select_for_update(no_key=True).filter(email=email).first()
    if user is None:
        raise InvalidEmailCodeError
    consume_email_code(user=user, purpose=EmailCodePurpose.PASSWORD_RESET, code=code)
    user.is_email_confirmed = True
    user.save(update_fields=["is_email_confirmed"])
    return change_password(user=user, password=password)
