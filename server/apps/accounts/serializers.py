from typing import Any

from rest_framework import serializers

from apps.accounts.fields import NewPasswordField, PasswordField
from apps.accounts.providers import Provider
from apps.accounts.tokens import TokenPair
from apps.common.errors import FieldError
from apps.common.fields import CodeField, EmailField, TimeZoneField
from apps.common.languages import Language


class TokenPairSerializer(serializers.Serializer[TokenPair]):
    access = serializers.CharField()
    refresh = serializers.CharField()


class SignUpSerializer(serializers.Serializer[None]):
    email = EmailField()
    password = NewPasswordField()
    language = serializers.ChoiceField(Language.choices, required=False)
    time_zone = TimeZoneField(required=False)


class SignInSerializer(serializers.Serializer[None]):
    """Takes either `email` or `username`."""

    email = EmailField(required=False)
    username = CodeField(required=False)
    password = PasswordField()

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if ("email" in attrs) == ("username" in attrs):
            raise FieldError("email", "required", "Provide exactly one of email and username.")
        return attrs


class RefreshTokenSerializer(serializers.Serializer[None]):
    refresh = serializers.CharField()


class PasswordChangeSerializer(serializers.Serializer[None]):
    current_password = PasswordField()
    new_password = NewPasswordField()


class PasswordResetSerializer(serializers.Serializer[None]):
    email = EmailField()


class PasswordResetConfirmationSerializer(serializers.Serializer[None]):
    email = EmailField()
    code = CodeField()
    password = NewPasswordField()


class EmailChangeSerializer(serializers.Serializer[None]):
    email = EmailField()
    password = PasswordField()


class CodeSerializer(serializers.Serializer[None]):
    code = CodeField()


class ProviderSerializer(serializers.Serializer[Provider]):
    name = serializers.CharField()
    specialty = serializers.CharField()
