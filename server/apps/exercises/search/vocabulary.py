from bisect import bisect_left
from collections.abc import Iterable
from datetime import datetime
from functools import lru_cache

from apps.exercises.choices import ExerciseSource
from apps.exercises.models import Exercise, ExerciseQuerySet

# Bounds the work for one query. The trigram search covers the names of older exercises.
MAX_CUSTOM_EXERCISE_COUNT = 500


class Vocabulary:
    """The indexed words of one therapist's library."""

    def __init__(self, library: ExerciseQuerySet) -> None:
        custom_exercises = library.filter(source=ExerciseSource.CUSTOM).order_by("-updated_at")
        custom_texts = custom_exercises.values_list("search_text", flat=True)
        self._word_lists = [
            _load_builtin_words(_get_builtin_version()),
            _sort_words(custom_texts[:MAX_CUSTOM_EXERCISE_COUNT]),
        ]

    def has_word(self, word: str) -> bool:
        return word in self._find_next_words(word)

    def has_prefix(self, prefix: str) -> bool:
        return any(word.startswith(prefix) for word in self._find_next_words(prefix))

    def _find_next_words(self, text: str) -> list[str]:
        """Return the first word of each list that does not sort before `text`."""
        return [
            words[index]
            for words in self._word_lists
            if (index := bisect_left(words, text)) < len(words)
        ]


def _get_builtin_version() -> datetime | None:
    exercises = Exercise.objects.filter(source=ExerciseSource.BUILTIN)
    return exercises.order_by("-updated_at").values_list("updated_at", flat=True).first()


@lru_cache(maxsize=1)
def _load_builtin_words(version: datetime | None) -> list[str]:
    """`version` is the cache key: it changes when `load_exercises` changes a row."""
    exercises = Exercise.objects.filter(source=ExerciseSource.BUILTIN, is_hidden=False)
    return _sort_words(exercises.values_list("search_text", flat=True))


def _sort_words(texts: Iterable[str]) -> list[str]:
    return sorted(set(" ".join(texts).split()))
