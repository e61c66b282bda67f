from drf_spectacular.contrib.rest_framework_simplejwt import SimpleJWTScheme
from rest_framework import status
from rest_framework_simplejwt.tokens import Token

from apps.accounts.authentication import AccountAuthentication
from apps.accounts.models import User
from apps.common.errors import ApiError
from apps.patients.models import PatientStatus


class AccessEndedError(ApiError):
    status_code = status.HTTP_403_FORBIDDEN
    default_code = "access_ended"
    default_detail = "The therapist has archived this patient."


class ActiveAccountAuthentication(AccountAuthentication):
    """The default authentication: it also refuses an archived patient.

    The check is not a permission class, because a view's `permission_classes` would replace it.
    """

    user_relations = (*AccountAuthentication.user_relations, "patient")

    # simplejwt's return type is a type variable that no argument binds.
    def get_user(self, validated_token: Token) -> User:  # type: ignore[override]
        user = super().get_user(validated_token)
        if hasattr(user, "patient") and user.patient.status == PatientStatus.ARCHIVED:
            raise AccessEndedError
        return user


class ActiveAccountAuthenticationScheme(SimpleJWTScheme):
    target_class = "apps.patients.authentication.ActiveAccountAuthentication"
    name = "activeAccount"
