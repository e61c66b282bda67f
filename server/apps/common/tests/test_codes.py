import re

import pytest

from apps.common.codes import generate_code, normalize_code


def test_generated_code_has_eight_unambiguous_characters():
    assert re.fullmatch(r"[2-9A-HJKMNP-Z]{8}", generate_code())


@pytest.mark.parametrize(
    "text", ["abcd2345", " ABCD 2345\n", "ABCD-2345", "ABCD–٢٣٤٥", "\u2066ABCD۲۳۴۵\u2069"]
)
def test_typed_code_is_normalized(text):
    assert normalize_code(text) == "ABCD2345"
