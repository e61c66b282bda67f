from typing import Any

from django.contrib.auth.password_validation import validate_password
from rest_framework import serializers

from apps.accounts.providers import normalize_provider_id
from apps.common.fields import OptionalNameField
from apps.common.limits import MAX_PASSWORD_LENGTH


class PasswordField(serializers.CharField):
    """An existing password, taken exactly as typed."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=MAX_PASSWORD_LENGTH, trim_whitespace=False, **kwargs)


class NewPasswordField(PasswordField):
    """A password that must pass AUTH_PASSWORD_VALIDATORS."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(validators=[validate_password], **kwargs)


class OptionalProviderIdField(OptionalNameField):
    def to_internal_value(self, data: Any) -> str:
        return normalize_provider_id(super().to_internal_value(data))
