"""Normalization of indexed text and queries. The app has a twin for offline search.

`tests/normalization_cases.json` tests both.
"""

import unicodedata

_TRANSLATION_TABLE = str.maketrans(
    {"ة": "ه", "ى": "ي", "ی": "ي", "ک": "ك", "ٱ": "ا"}
    # Tatweel, standalone hamza and apostrophes.
    | dict.fromkeys("ـء'’‘ʼ`", "")
)


def normalize_text(text: str) -> str:
    """Return the words of `text` in their comparable form, separated by single spaces."""
    folded_text = unicodedata.normalize("NFKD", text).casefold().translate(_TRANSLATION_TABLE)
    return " ".join("".join(map(_normalize_character, folded_text)).split())


def _normalize_character(character: str) -> str:
    category = unicodedata.category(character)
    if category.startswith("L"):
        return character
    if category == "Nd":
        return str(unicodedata.decimal(character))
    # NFKD has turned accents, Arabic vowel signs and the hamza of a letter into marks.
    if category.startswith("M") or category == "Cf":
        return ""
    return " "
