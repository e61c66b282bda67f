from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.accounts.attempt_limits import (
    limit_code_attempts,
    limit_code_emails,
    verify_current_password,
)
from apps.accounts.authentication import AccountAuthentication, get_request_user
from apps.accounts.serializers import (
    PasswordChangeSerializer,
    PasswordResetConfirmationSerializer,
    PasswordResetSerializer,
    RefreshTokenSerializer,
    TokenPairSerializer,
)
from apps.common.views import PublicAPIView, validate_body
from apps.workflows.credentials import services


class SignOutView(PublicAPIView):
    @extend_schema(request=RefreshTokenSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Revoke this device's tokens and close its sockets."""
        body = validate_body(RefreshTokenSerializer, request)
        services.sign_out_device(refresh_token=body["refresh"])
        return Response(status=status.HTTP_204_NO_CONTENT)


class PasswordChangeView(APIView):
    authentication_classes = [AccountAuthentication]

    @extend_schema(request=PasswordChangeSerializer, responses=TokenPairSerializer)
    def post(self, request: Request) -> Response:
        """Revoke all tokens and return new ones. Errors: 400 `password_incorrect`."""
        body = validate_body(PasswordChangeSerializer, request)
        verify_current_password(request, body["current_password"])
        user = get_request_user(request)
        return Response(services.change_password(user=user, password=body["new_password"]))


class PasswordResetView(PublicAPIView):
    @extend_schema(request=PasswordResetSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Email a reset code. The response is the same for an unknown address."""
        email = validate_body(PasswordResetSerializer, request)["email"]
        limit_code_emails(email)
        services.request_password_reset(email=email)
        return Response(status=status.HTTP_204_NO_CONTENT)


class PasswordResetConfirmationView(PublicAPIView):
    @extend_schema(request=PasswordResetConfirmationSerializer, responses=TokenPairSerializer)
    def post(self, request: Request) -> Response:
        """Revoke all tokens and return new ones. Errors: 400 `code_invalid`."""
        body = validate_body(PasswordResetConfirmationSerializer, request)
        with limit_code_attempts(request):
            tokens = services.reset_password(**body)
        return Response(tokens)
