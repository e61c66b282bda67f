from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.exceptions import NotFound
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.accounts.attempt_limits import limit_password_attempts
from apps.accounts.permissions import IsTherapist
from apps.accounts.providers import find_provider
from apps.accounts.serializers import (
    ProviderSerializer,
    RefreshTokenSerializer,
    SignInSerializer,
    SignUpSerializer,
    TokenPairSerializer,
)
from apps.accounts.services import get_account_key, sign_in_user, sign_up_therapist
from apps.accounts.tokens import refresh_tokens
from apps.common.views import PublicAPIView, validate_body


class SignUpView(PublicAPIView):
    @extend_schema(request=SignUpSerializer, responses={201: TokenPairSerializer})
    def post(self, request: Request) -> Response:
        """Create a therapist account and email a confirmation code."""
        tokens = sign_up_therapist(**validate_body(SignUpSerializer, request))
        return Response(tokens, status=status.HTTP_201_CREATED)


class SignInView(PublicAPIView):
    @extend_schema(request=SignInSerializer, responses=TokenPairSerializer)
    def post(self, request: Request) -> Response:
        """Errors: 401 `invalid_credentials`, 429 `too_many_attempts`."""
        lookup = validate_body(SignInSerializer, request)
        password = lookup.pop("password")
        with limit_password_attempts(request, get_account_key(lookup)):
            tokens = sign_in_user(lookup=lookup, password=password)
        return Response(tokens)


class RefreshView(PublicAPIView):
    @extend_schema(request=RefreshTokenSerializer, responses=TokenPairSerializer)
    def post(self, request: Request) -> Response:
        """A refresh token is valid until its successor is used. Errors: 401 `token_invalid`."""
        return Response(refresh_tokens(validate_body(RefreshTokenSerializer, request)["refresh"]))


class ProviderView(APIView):
    permission_classes = [IsTherapist]

    @extend_schema(responses=ProviderSerializer)
    def get(self, request: Request, **path_parameters: str) -> Response:
        provider = find_provider(path_parameters["providerId"])
        if provider is None:
            raise NotFound("The provider directory has no entry for providerId.")
        return Response(ProviderSerializer(provider).data)
