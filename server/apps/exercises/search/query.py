"""Matching and ranking. docs/search.md describes the method."""

from itertools import combinations

from django.contrib.postgres.search import SearchQuery
from django.db.models import Q
from django.db.models.expressions import RawSQL

from apps.exercises.models import ExerciseQuerySet
from apps.exercises.search.document import Weight
from apps.exercises.search.normalization import normalize_text
from apps.exercises.search.spelling import correct_words
from apps.exercises.search.vocabulary import Vocabulary
from apps.exercises.search.word_forms import (
    OPTIONAL_WORDS,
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
    matches = library.filter(_match_tsquery(_join_all(terms)))
    if matches.exists():
        return _rank_matches(matches, text, terms)

    terms = correct_words(words, Vocabulary(library))
    matches = library.filter(_match_tsquery(_join_all(terms)))
    if matches.exists():
        return _rank_matches(matches, text, terms)

    condition = Q(normalized_name_en__trigram_word_similar=text)
    condition |= Q(normalized_name_ar__trigram_word_similar=text)
    if len(terms) >= MIN_PARTIAL_MATCH_WORD_COUNT:
        condition |= _match_tsquery(_join_all_but_one(terms))
    matches = library.filter(condition)
    if matches.exists():
        return _rank_matches(matches, text, terms)

    return _rank_matches(_filter_by_rarest_term(library, terms), text, terms)


def _filter_by_rarest_term(library: ExerciseQuerySet, terms: list[Term]) -> ExerciseQuerySet:
    """Return the matches of the term that has the fewest, among the terms that have any."""
    querysets = [library.filter(_match_tsquery(_format_term(term))) for term in terms]
    match_counts = {queryset: count for queryset in querysets if (count := queryset.count())}
    return min(match_counts, key=lambda queryset: match_counts[queryset], default=library.none())


def _match_tsquery(tsquery: str) -> Q:
    return Q(search_vector=SearchQuery(tsquery, config="simple", search_type="raw"))


def _rank_matches(matches: ExerciseQuerySet, text: str, terms: list[Term]) -> ExerciseQuerySet:
    name_column = "normalized_name_en" if text.isascii() else "normalized_name_ar"
    vector_match = "search_vector @@ to_tsquery('simple', %s)"
    optional_words = sorted(OPTIONAL_WORDS.intersection(text.split()))
    # SQL with one parameter each, most significant first. As ORM expressions, these take longer
    # to compile than the whole query takes to run.
    criteria = [
        ("%s IN (normalized_name_en, normalized_name_ar)", text),
        ("%s = ANY(phrase_keys)", build_phrase_key(text.split())),
        (f"starts_with({name_column}, %s)", text),
        (vector_match, _join_within_phrase(terms, Weight.BODY_REGION)),
        *((vector_match, _format_term({word})) for word in optional_words),
        (vector_match, _join_within_phrase(terms, Weight.NAME)),
        (vector_match, _join_within_phrase(terms, Weight.NAME + Weight.ALIAS)),
        (vector_match, _join_all_but_one(terms, Weight.BODY_REGION)),
        *((vector_match, _format_whole_term(term)) for term in terms),
        (f"similarity({name_column}, %s)", text),
    ]
    rank = RawSQL(", ".join(sql for sql, _ in criteria), [parameter for _, parameter in criteria])
    return matches.order_by(rank.desc(), "normalized_name_en", "id")


def _join_all(terms: list[Term], weights: str = "") -> str:
    return " & ".join(_format_term(term, weights) for term in terms)


def _join_all_but_one(terms: list[Term], weights: str = "") -> str:
    subsets = combinations(terms, max(1, len(terms) - 1))
    return " | ".join(_join_all(list(subset), weights) for subset in subsets)


def _join_within_phrase(terms: list[Term], weights: str) -> str:
    return " <0> ".join(_format_term(term, weights) for term in terms)


def _format_whole_term(term: Term) -> str:
    """Return a tsquery without prefix matching: "quad" matches "quads" but not "quadruped"."""
    return " | ".join(sorted(map(get_stem, term)))


def _format_term(term: Term, weights: str = "") -> str:
    """Return a tsquery operand. Normalized words hold no tsquery syntax."""
    operands = set()
    for word in term:
        operands |= {f"{word}:*{weights}", f"{strip_article(word)}:*{weights}"}
        if get_stem(word) != strip_article(word):
            operands.add(f"{get_stem(word)}:{weights}")
    return f"({' | '.join(sorted(operands))})"
