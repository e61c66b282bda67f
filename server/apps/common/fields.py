"""Serializer fields that normalize typed input and apply the shared limits."""

import zoneinfo
from functools import cache
from typing import Any

from rest_framework import serializers

from apps.common import limits
from apps.common.codes import normalize_code
from apps.common.text import normalize_identifier


class NameField(serializers.CharField):
    """Single-line text. Each run of whitespace becomes one space."""

    def __init__(self, **kwargs: Any) -> None:
        kwargs.setdefault("max_length", limits.MAX_NAME_LENGTH)
        super().__init__(**kwargs)

    def to_internal_value(self, data: Any) -> str:
        return " ".join(super().to_internal_value(data).split())


class TextField(serializers.CharField):
    """Trimmed multi-line text."""

    def __init__(self, **kwargs: Any) -> None:
        kwargs.setdefault("max_length", limits.MAX_TEXT_LENGTH)
        super().__init__(**kwargs)


class EmailField(serializers.EmailField):
    """An email address in lower case."""

    def __init__(self, **kwargs: Any) -> None:
        kwargs.setdefault("max_length", limits.MAX_EMAIL_LENGTH)
        super().__init__(**kwargs)

    def to_internal_value(self, data: Any) -> str:
        return normalize_identifier(super().to_internal_value(data)).lower()


class CodeField(NameField):
    """A typed code. The format is not validated: a malformed code is an unknown code."""

    def to_internal_value(self, data: Any) -> str:
        return normalize_code(super().to_internal_value(data))


class OptionalCharField(serializers.CharField):
    """Text that may be absent, null or blank. A blank value becomes None."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(**{"required": False, "allow_null": True, "allow_blank": True, **kwargs})

    def run_validation(self, data: Any = serializers.empty) -> Any:
        return super().run_validation(data) or None


class OptionalNameField(OptionalCharField, NameField):
    pass


class OptionalTextField(OptionalCharField, TextField):
    pass


class OptionalEmailField(OptionalCharField, EmailField):
    pass


class OptionalCodeField(OptionalCharField, CodeField):
    pass


class TimeZoneField(serializers.CharField):
    default_error_messages = {"invalid": "Expected an IANA time zone name, such as Asia/Dubai."}

    def to_internal_value(self, data: Any) -> str:
        name = super().to_internal_value(data)
        if name not in _get_time_zone_names():
            self.fail("invalid")
        return name


@cache
def _get_time_zone_names() -> set[str]:
    return zoneinfo.available_timezones()
