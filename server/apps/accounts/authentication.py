from drf_spectacular.contrib.rest_framework_simplejwt import SimpleJWTScheme
from rest_framework.exceptions import NotAuthenticated
from rest_framework.request import Request
from rest_framework_simplejwt.authentication import JWTAuthentication
from rest_framework_simplejwt.tokens import AccessToken, Token

from apps.accounts.errors import InvalidTokenError
from apps.accounts.models import User
from apps.accounts.tokens import SESSION_ID_CLAIM, decode_token


class AccountAuthentication(JWTAuthentication):
    """Accepts an access token whose session still exists, also that of an archived patient."""

    user_relations: tuple[str, ...] = ("therapist_profile",)

    def get_raw_token(self, header: bytes) -> bytes | None:
        scheme, _, raw_token = header.partition(b" ")
        return raw_token if scheme.lower() == b"bearer" else None

    def get_validated_token(self, raw_token: bytes) -> Token:
        return decode_token(AccessToken, raw_token)

    # simplejwt's return type is a type variable that no argument binds.
    def get_user(self, validated_token: Token) -> User:  # type: ignore[override]
        users = User.objects.select_related(*self.user_relations)
        try:
            return users.get(device_sessions=validated_token[SESSION_ID_CLAIM])
        except User.DoesNotExist as error:
            raise InvalidTokenError from error


class AccountAuthenticationScheme(SimpleJWTScheme):
    target_class = "apps.accounts.authentication.AccountAuthentication"
    name = "anyAccount"


def get_request_user(request: Request) -> User:
    """Return `request.user`, narrowed to an authenticated user."""
    if not isinstance(request.user, User):
        raise NotAuthenticated
    return request.user
