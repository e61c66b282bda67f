"""The values of an exercise's search columns."""

from dataclasses import dataclass
from enum import StrEnum
from itertools import pairwise

from apps.exercises.search.synonyms import get_equipment_terms, get_tag_terms, get_word_synonyms
from apps.exercises.search.word_forms import (
    build_phrase_key,
    get_stem,
    remove_stop_words,
    strip_article,
)

# PostgreSQL rejects a lexeme above 2 KB, which normalization can produce from a valid name.
MAX_LEXEME_LENGTH = 100


class Weight(StrEnum):
    """The tsvector weight that records where a lexeme comes from."""

    NAME = "A"
    ALIAS = "B"
    BODY_REGION = "C"
    OTHER = "D"


@dataclass(frozen=True)
class SearchDocument:
    text: str
    # A tsvector literal.
    vector: str
    phrase_keys: list[str]


def build_search_document(
    *,
    names: list[str],
    aliases: list[str],
    body_region: str,
    equipment: list[str],
    starting_position: str | None,
) -> SearchDocument:
    """Build the document from normalized `names` and `aliases`."""
    other_terms = get_equipment_terms(equipment) + get_tag_terms(starting_position)
    # All lexemes of a group share one position, so `a <0> b` finds two words of the same name.
    lexeme_groups = [
        *(_build_phrase_lexemes(name, Weight.NAME) for name in names),
        *(_build_phrase_lexemes(alias, Weight.ALIAS) for alias in aliases),
        _build_lexemes(get_tag_terms(body_region), Weight.BODY_REGION),
        _build_lexemes(other_terms, Weight.OTHER),
    ]
    entries = [
        (lexeme, f"{position}{weight}")
        for position, group in enumerate(lexeme_groups, start=1)
        for lexeme, weight in group.items()
    ]
    return SearchDocument(
        text=" ".join(dict.fromkeys(lexeme for lexeme, _ in entries)),
        vector=" ".join(f"{lexeme}:{label}" for lexeme, label in entries),
        phrase_keys=[build_phrase_key(phrase.split()) for phrase in names + aliases if phrase],
    )


def _build_phrase_lexemes(phrase: str, weight: Weight) -> dict[str, Weight]:
    synonyms = [synonym for word in phrase.split() for synonym in get_word_synonyms(word)]
    return _build_lexemes(synonyms, Weight.ALIAS) | _build_lexemes([phrase], weight)


def _build_lexemes(phrases: list[str], weight: Weight) -> dict[str, Weight]:
    lexemes = []
    for phrase in phrases:
        words = phrase.split()
        for word in words:
            lexemes += [word, strip_article(word), get_stem(word)]
        if phrase.isascii():
            # "pushup" finds "push up".
            lexemes += [first + second for first, second in pairwise(remove_stop_words(words))]
    return {lexeme[:MAX_LEXEME_LENGTH]: weight for lexeme in lexemes}
