"""Matching and ranking. docs/search.md describes the method."""

from itertools import combinations

from django.contrib.postgres.search import SearchQuery, TrigramSimilarity
from django.db.models import BooleanField, ExpressionWrapper, OrderBy, Q

from apps.exercises.models import ExerciseQuerySet
from apps.exercises.search.document import Weight
from apps.exercises.search.normalization import normalize_text
from apps.exercises.search.spelling import correct_words
from apps.exercises.search.vocabulary import Vocabulary
from apps.exercises.search.word_forms import (
    build_phrase_key,
    get_stem,
    remove_stop_words,
    strip_article,
)

MAX_WORD_COUNT = 10
# In a shorter query, leaving out a word changes the subject.
MIN_PARTIAL_MATCH_WORD_COUNT = 3

# The accepted spellings of one query word.
Term = set[str]


def search_exercises(library: ExerciseQuerySet, query: str) -> ExerciseQuerySet:
    """Return the exercises of `library` that match `query`, best first.

    Each stage is less strict than the one before, and runs only if that one found nothing.
    """
    text = normalize_text(query)
    words = remove_stop_words(text.split())[:MAX_WORD_COUNT]
    if not words:
        return library.none()

    terms = [{word} for word in words]
    matches = library.filter(_match_all_terms(terms))
    if matches.exists():
        return matches.order_by(*_build_ordering(text, terms))

    terms = correct_words(words, Vocabulary(library))
    matches = library.filter(_match_all_terms(terms))
    if matches.exists():
        return matches.order_by(*_build_ordering(text, terms))

    condition = Q(normalized_name_en__trigram_word_similar=text)
    condition |= Q(normalized_name_ar__trigram_word_similar=text)
    if len(terms) >= MIN_PARTIAL_MATCH_WORD_COUNT:
        condition |= _match_all_terms_but_one(terms)
    return library.filter(condition).order_by(*_build_ordering(text, terms))


def _build_ordering(text: str, terms: list[Term]) -> list[OrderBy | str]:
    conditions = [
        Q(normalized_name_en=text) | Q(normalized_name_ar=text),
        Q(phrase_keys__contains=[build_phrase_key(text.split())]),
        Q(normalized_name_en__startswith=text) | Q(normalized_name_ar__startswith=text),
        _match_within_phrase(terms, Weight.BODY_REGION),
        _match_within_phrase(terms, Weight.NAME),
        _match_within_phrase(terms, Weight.NAME + Weight.ALIAS),
    ]
    if len(terms) > 1:
        # A body region and a movement, such as "lower back stretch".
        conditions.append(_match_all_terms_but_one(terms, Weight.BODY_REGION))
    name_field = "normalized_name_en" if text.isascii() else "normalized_name_ar"
    return [
        *(ExpressionWrapper(condition, BooleanField()).desc() for condition in conditions),
        TrigramSimilarity(name_field, text).desc(),
        "normalized_name_en",
        "id",
    ]


def _match_all_terms(terms: list[Term]) -> Q:
    return _match_tsquery(" & ".join(map(_format_term, terms)))


def _match_all_terms_but_one(terms: list[Term], weights: str = "") -> Q:
    subsets = combinations([_format_term(term, weights) for term in terms], len(terms) - 1)
    return _match_tsquery(" | ".join(" & ".join(subset) for subset in subsets))


def _match_within_phrase(terms: list[Term], weights: str) -> Q:
    return _match_tsquery(" <0> ".join(_format_term(term, weights) for term in terms))


def _match_tsquery(tsquery: str) -> Q:
    return Q(search_vector=SearchQuery(tsquery, config="simple", search_type="raw"))


def _format_term(term: Term, weights: str = "") -> str:
    """Return a tsquery operand. Normalized words hold no tsquery syntax."""
    operands = set()
    for word in term:
        operands |= {f"{word}:*{weights}", f"{strip_article(word)}:*{weights}"}
        if get_stem(word) != strip_article(word):
            operands.add(f"{get_stem(word)}:{weights}")
    return f"({' | '.join(sorted(operands))})"
