import json
from pathlib import Path

import pytest

from apps.exercises.search.normalization import normalize_text

CASES = json.loads(Path(__file__).with_name("normalization_cases.json").read_bytes())


@pytest.mark.parametrize("case", CASES)
def test_text_is_normalized(case):
    assert normalize_text(case["input"]) == case["expected"]
