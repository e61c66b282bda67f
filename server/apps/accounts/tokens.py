"""JWTs bound to a DeviceSession row. The tokens themselves are never stored."""

from typing import TypedDict

from django.db import transaction
from django.utils import timezone
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import RefreshToken, Token

from apps.accounts.errors import InvalidTokenError
from apps.accounts.models import DeviceSession, User

SESSION_ID_CLAIM = "sid"
GENERATION_CLAIM = "generation"
AUTH_TIME_CLAIM = "auth_time"


class TokenPair(TypedDict):
    access: str
    refresh: str


def issue_tokens(user: User) -> TokenPair:
    """Start a session for `user`, who has just entered or set their password."""
    return build_token_pair(DeviceSession.objects.create(user=user))


@transaction.atomic
def refresh_tokens(encoded_token: str) -> TokenPair:
    """Exchange a refresh token for the next generation.

    A refresh token stays valid until its successor is used, so a client that lost the response,
    or sent parallel requests, can repeat the call.
    """
    token = decode_token(RefreshToken, encoded_token)
    session = (
        DeviceSession.objects.select_for_update()
        .filter(id=token[SESSION_ID_CLAIM], refresh_generation__lte=token[GENERATION_CLAIM])
        .first()
    )
    if session is None:
        raise InvalidTokenError
    session.refresh_generation = token[GENERATION_CLAIM]
    session.refreshed_at = timezone.now()
    session.save(update_fields=["refresh_generation", "refreshed_at"])
    return build_token_pair(session)


def decode_token(token_class: type[Token], encoded_token: str | bytes) -> Token:
    try:
        # simplejwt annotates the encoded string as a Token.
        return token_class(encoded_token)  # type: ignore[arg-type]
    except TokenError as error:
        raise InvalidTokenError from error


def build_token_pair(session: DeviceSession) -> TokenPair:
    token = RefreshToken.for_user(session.user)
    token[SESSION_ID_CLAIM] = str(session.id)
    token[GENERATION_CLAIM] = session.refresh_generation + 1
    token[AUTH_TIME_CLAIM] = int(session.authenticated_at.timestamp())
    return {"access": str(token.access_token), "refresh": str(token)}
