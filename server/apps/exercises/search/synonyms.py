from pathlib import Path

import yaml

from apps.exercises.search.normalization import normalize_text
from apps.exercises.search.word_forms import get_stem

_SYNONYMS = yaml.safe_load(Path(__file__).with_name("synonyms.yaml").read_bytes())


def _normalize_terms(terms: list[str]) -> list[str]:
    return [normalize_text(term) for term in terms]


_NO_EQUIPMENT_TERMS = _normalize_terms(_SYNONYMS["no_equipment"])
_TERMS_BY_TAG = {
    tag: _normalize_terms(terms)
    for section in ("body_regions", "equipment", "starting_positions")
    for tag, terms in _SYNONYMS[section].items()
}
_WORD_GROUP_BY_STEM = {
    get_stem(word): group
    for group in map(_normalize_terms, _SYNONYMS["word_groups"])
    for word in group
}


def get_tag_terms(tag: str | None) -> list[str]:
    """Return the normalized terms for a body region, equipment or starting position value."""
    return _TERMS_BY_TAG[tag] if tag else []


def get_equipment_terms(equipment: list[str]) -> list[str]:
    return [term for tag in equipment for term in get_tag_terms(tag)] or _NO_EQUIPMENT_TERMS


def get_word_synonyms(word: str) -> list[str]:
    return _WORD_GROUP_BY_STEM.get(get_stem(word), [])
