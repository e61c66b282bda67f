"""Correction of one typo in each word. Trigrams miss typos in short words, such as "kene"."""

from itertools import pairwise
from string import ascii_lowercase

from apps.exercises.search.vocabulary import Vocabulary
from apps.exercises.search.word_forms import STOP_WORDS, get_stem

ARABIC_LETTERS = "ابتثجحخدذرزسشصضطظعغفقكلمنهوي"
# Almost every shorter text is one edit away from some prefix or stop word.
MIN_FUZZY_LENGTH = 4


def correct_words(words: list[str], vocabulary: Vocabulary) -> list[set[str]]:
    """Return the spellings to search for each of `words`. A misspelled stop word is left out."""
    # If every word is known, the typo has made another word, and any of them may be wrong.
    are_all_words_known = all(_is_known(word, vocabulary) for word in words)
    spellings = [{word} for word in words]
    for index, word in enumerate(words):
        if are_all_words_known:
            spellings[index] |= set(filter(vocabulary.has_word, _generate_edits(word)))
        elif not _is_known(word, vocabulary):
            spellings[index] |= _find_corrections(word, vocabulary)

    # "clam shell" finds "clamshell".
    for index, (first, second) in enumerate(pairwise(words)):
        if _is_known(first + second, vocabulary):
            spellings[index].add(first + second)
            spellings[index + 1].add(first + second)

    content_spellings = [
        options
        for word, options in zip(words, spellings, strict=True)
        if not _is_misspelled_stop_word(word, corrections=options - {word})
    ]
    return content_spellings or spellings


def _is_known(word: str, vocabulary: Vocabulary) -> bool:
    return vocabulary.has_prefix(word) or vocabulary.has_word(get_stem(word))


def _is_misspelled_stop_word(word: str, corrections: set[str]) -> bool:
    return len(word) >= MIN_FUZZY_LENGTH and bool(corrections) and corrections <= STOP_WORDS


def _find_corrections(word: str, vocabulary: Vocabulary) -> set[str]:
    """Return the likeliest kind of correction that exists."""
    edits = _generate_edits(word)
    return (
        set(filter(vocabulary.has_word, _generate_transpositions(word)))
        or set(filter(vocabulary.has_word, edits)) | (edits & STOP_WORDS)
        or set(filter(vocabulary.has_word, _generate_edits(get_stem(word))))
        or {edit for edit in edits if len(edit) >= MIN_FUZZY_LENGTH and vocabulary.has_prefix(edit)}
    )


def _generate_transpositions(word: str) -> set[str]:
    return {
        word[:index] + word[index + 1] + word[index] + word[index + 2 :]
        for index in range(len(word) - 1)
    }


def _generate_edits(word: str) -> set[str]:
    """Return each text that one transposition, deletion, substitution or insertion makes."""
    alphabet = ascii_lowercase if word.isascii() else ARABIC_LETTERS
    edits = _generate_transpositions(word)
    for index in range(len(word) + 1):
        head, tail = word[:index], word[index:]
        edits.add(head + tail[1:])
        edits.update(head + letter + tail[1:] for letter in alphabet)
        edits.update(head + letter + tail for letter in alphabet)
    return {edit for edit in edits if len(edit) > 1}
