"""Light stemming of normalized English and Arabic words."""

import re
from functools import lru_cache

from apps.exercises.search.normalization import normalize_text

# Goals, manners and sides are true of many exercises but written in few, so "knee strengthening"
# or "left knee bend" would find almost nothing. They affect only the ranking.
OPTIONAL_WORDS = frozenset(
    normalize_text(
        "strength strengthen strengthening range motion rom movement movements position "
        "gentle basic simple left right lt rt "
        "تقوية لتقوية يمين يسار شمال اليمين اليسار الشمال الأيمن الأيسر اليمنى اليسرى"
    ).split()
)
STOP_WORDS = OPTIONAL_WORDS | frozenset(
    normalize_text(
        "a an and at by for from in into of on or the to using with your "
        "exercise exercises workout rehab rehabilitation "
        "ال في على إلى من مع عن أو و ب ل ع أثناء باستخدام بواسطة "
        "تمرين تمارين التمرين التمارين تأهيل"
    ).split()
)

# 3x10, x10, 30s and 10reps. The x1 and x2 of "VOR x1" are part of a name.
_DOSAGE = re.compile(r"\d+x\d*|x\d{2,}|\d+(?:s|secs?|reps?)")

# The article, alone or after the clitics and, then, with, like, on and for.
_ARABIC_ARTICLE = re.compile(r"^[وف]?(?:[بكع]?ال|لل)(?=..)")
# The endings of duals, plurals, adjectives, feminine forms and adverbs.
_ARABIC_SUFFIX = re.compile(r"(?<=...)(?:تين|تان|تي|ين|ان|ات|يه|يا|ي|ه|ا)$")

_ENGLISH_SUFFIX_RULES = [
    (re.compile(pattern), replacement)
    for pattern, replacement in [
        (r"(?<=..)ies$", "y"),  # butterflies
        (r"(?<=.[^su])s$", ""),  # squats
        (r"(?<=...)i[sz](?:e|ed|er|ing|ation)$", "iz"),  # mobilise, mobilization
        (r"([aeiouy].*)(?:ing|(?<!e)ed)$", r"\1"),  # bridging, resisted
        (r"(?<=....)ion$", ""),  # flexion
        (r"(?<=...)e$", ""),  # bridge
        (r"(?<=..)([bdgmnprt])\1$", r"\1"),  # squatt(ing)
    ]
]


def remove_stop_words(words: list[str]) -> list[str]:
    """Return `words` without stop words and dosages, or unchanged if it has nothing else."""
    return [word for word in words if not (word in STOP_WORDS or _DOSAGE.fullmatch(word))] or words


def strip_article(word: str) -> str:
    return _ARABIC_ARTICLE.sub("", word)


@lru_cache(maxsize=16_384)
def get_stem(word: str) -> str:
    """Return the form that all inflections of `word` share. It need not be a real word."""
    if not word.isascii():
        return _ARABIC_SUFFIX.sub("", strip_article(word))
    for pattern, replacement in _ENGLISH_SUFFIX_RULES:
        word = pattern.sub(replacement, word)
    return word


def build_phrase_key(words: list[str]) -> str:
    """Return a key that ignores the order, inflection and stop words of a phrase."""
    return " ".join(sorted(map(get_stem, remove_stop_words(words))))
