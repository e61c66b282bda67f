import re
from typing import Any

from apps.common.fields import OptionalCharField
from apps.common.text import normalize_identifier

PHONE_SEPARATOR_PATTERN = re.compile(r"[\s()./\-\u2010-\u2015]")
PHONE_NUMBER_PATTERN = re.compile(r"\+?[0-9]{6,15}")


class OptionalPhoneField(OptionalCharField):
    """A phone number in ASCII digits, without separators."""

    default_error_messages = {"invalid": "Expected 6 to 15 digits with an optional leading +."}

    def to_internal_value(self, data: Any) -> str:
        text = normalize_identifier(super().to_internal_value(data))
        phone_number = PHONE_SEPARATOR_PATTERN.sub("", text)
        if not PHONE_NUMBER_PATTERN.fullmatch(phone_number):
            self.fail("invalid")
        return phone_number
