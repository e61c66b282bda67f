import unicodedata


def normalize_digits(text: str) -> str:
    """Replace decimal digits of any script, such as ١٢ and ۱۲, with ASCII digits."""
    return "".join(str(unicodedata.decimal(character, character)) for character in text)


def normalize_identifier(text: str) -> str:
    """Normalize digits, and remove outer whitespace and invisible format characters.

    Text that is copied from a right-to-left message often carries directional marks.
    """
    visible_text = "".join(
        character for character in text if unicodedata.category(character) != "Cf"
    )
    return normalize_digits(visible_text).strip()
