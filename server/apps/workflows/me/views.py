from collections.abc import Sequence
from contextlib import nullcontext

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.permissions import BasePermission, IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.accounts.attempt_limits import (
    limit_code_attempts,
    limit_code_emails,
    verify_current_password,
)
from apps.accounts.authentication import AccountAuthentication, get_request_user
from apps.accounts.email_codes import send_confirmation_code
from apps.accounts.permissions import HasRecentSignIn, IsTherapist
from apps.accounts.serializers import CodeSerializer, EmailChangeSerializer
from apps.accounts.services import change_email, confirm_email
from apps.common.views import validate_body
from apps.workflows.account_deletion.services import delete_account
from apps.workflows.me.serializers import MeSerializer, MeUpdateSerializer, ProfileUpdateSerializer
from apps.workflows.me.services import save_profile, update_settings


class MeView(APIView):
    authentication_classes = [AccountAuthentication]

    def get_permissions(self) -> Sequence[BasePermission]:
        return [HasRecentSignIn() if self.request.method == "DELETE" else IsAuthenticated()]

    @extend_schema(responses=MeSerializer)
    def get(self, request: Request) -> Response:
        return Response(MeSerializer(get_request_user(request)).data)

    @extend_schema(request=MeUpdateSerializer, responses=MeSerializer)
    def patch(self, request: Request) -> Response:
        user = get_request_user(request)
        user_fields = validate_body(MeUpdateSerializer, request)
        profile_fields = user_fields.pop("profile", {})
        update_settings(user=user, user_fields=user_fields, profile_fields=profile_fields)
        return Response(MeSerializer(user).data)

    @extend_schema(responses={204: None})
    def delete(self, request: Request) -> Response:
        """Delete the account and its data. Errors: 403 `recent_sign_in_required`."""
        delete_account(user=get_request_user(request))
        return Response(status=status.HTTP_204_NO_CONTENT)


class ProfileView(APIView):
    permission_classes = [IsTherapist]

    @extend_schema(request=ProfileUpdateSerializer, responses=MeSerializer)
    def put(self, request: Request) -> Response:
        """Errors: 400 `invite_invalid` for the clinic code."""
        user = get_request_user(request)
        fields = validate_body(ProfileUpdateSerializer, request)
        with limit_code_attempts(request) if fields.get("clinic_code") else nullcontext():
            save_profile(user=user, fields=fields)
        return Response(MeSerializer(user).data)


class EmailView(APIView):
    authentication_classes = [AccountAuthentication]

    @extend_schema(request=EmailChangeSerializer, responses=MeSerializer)
    def put(self, request: Request) -> Response:
        """Set the address and email a confirmation code. Errors: 400 `password_incorrect`."""
        user = get_request_user(request)
        body = validate_body(EmailChangeSerializer, request)
        verify_current_password(request, body["password"])
        limit_code_emails(str(user.id))
        change_email(user=user, email=body["email"])
        return Response(MeSerializer(user).data)


class EmailResendView(APIView):
    authentication_classes = [AccountAuthentication]

    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        """Email a new confirmation code, which replaces the previous one."""
        user = get_request_user(request)
        limit_code_emails(str(user.id))
        send_confirmation_code(user)
        return Response(status=status.HTTP_204_NO_CONTENT)


class EmailConfirmationView(APIView):
    authentication_classes = [AccountAuthentication]

    @extend_schema(request=CodeSerializer, responses=MeSerializer)
    def post(self, request: Request) -> Response:
        """Errors: 400 `code_invalid`."""
        user = get_request_user(request)
        code = validate_body(CodeSerializer, request)["code"]
        with limit_code_attempts(request):
            confirm_email(user=user, code=code)
        return Response(MeSerializer(user).data)
