"""Single-use codes that people read and type: invites, email confirmation, password reset."""

import re

from django.utils.crypto import get_random_string

from apps.common.text import normalize_identifier

CODE_LENGTH = 8
# Excludes the look-alike characters 0, O, 1, I and L.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
SEPARATOR_PATTERN = re.compile(r"[\s\-\u2010-\u2015]")


def generate_code() -> str:
    return get_random_string(CODE_LENGTH, CODE_ALPHABET)


def normalize_code(text: str) -> str:
    """Return `text` in upper case with ASCII digits, without spaces and hyphens."""
    return SEPARATOR_PATTERN.sub("", normalize_identifier(text)).upper()
