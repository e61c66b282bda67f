from django.contrib.auth.hashers import make_password
from django.db import transaction

from apps.accounts.email_codes import consume_email_code, send_confirmation_code
from apps.accounts.errors import InvalidCredentialsError
from apps.accounts.models import EmailCodePurpose, Role, User
from apps.accounts.tokens import TokenPair, issue_tokens
from apps.accounts.users import save_user


@transaction.atomic
def sign_up_therapist(*, email: str, password: str, **preferences: str) -> TokenPair:
    user = User(role=Role.THERAPIST, email=email, password=make_password(password), **preferences)
    save_user(user)
    send_confirmation_code(user)
    return issue_tokens(user)


def get_account_key(lookup: dict[str, str]) -> str:
    """Return one attempt-limit key for an account's email and username, also if it is unknown."""
    user = User.objects.filter(**lookup).first()
    return str(user.id if user else lookup)


@transaction.atomic
def sign_in_user(*, lookup: dict[str, str], password: str) -> TokenPair:
    """Start a session for the user whose email or username is in `lookup`."""
    # The lock makes a concurrent password change wait, and then revoke this session too.
    user = User.objects.select_for_update(no_key=True).filter(**lookup).first()
    if user is None:
        # Hash anyway, so that the response time does not reveal whether the account exists.
        make_password(password)
        raise InvalidCredentialsError
    if not user.check_password(password):
        raise InvalidCredentialsError
    return issue_tokens(user)


@transaction.atomic
def change_email(*, user: User, email: str) -> None:
    if email != user.email:
        user.email = email
        user.is_email_confirmed = False
        save_user(user, update_fields=["email", "is_email_confirmed"])
    send_confirmation_code(user)


def confirm_email(*, user: User, code: str) -> None:
    """Confirm the address of `user`. Repeating a successful call changes nothing."""
    if user.is_email_confirmed:
        return
    consume_email_code(user=user, purpose=EmailCodePurpose.EMAIL_CONFIRMATION, code=code)
    # The filter keeps an address that a concurrent request has just set unconfirmed.
    User.objects.filter(id=user.id, email=user.email).update(is_email_confirmed=True)
    user.refresh_from_db(fields=["email", "is_email_confirmed"])
