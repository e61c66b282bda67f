from collections.abc import Sequence

from django.core.checks import CheckMessage, Error
from django.db import connections, transaction


def check_arabic_trigrams(
    *, databases: Sequence[str] | None = None, **kwargs: object
) -> list[CheckMessage]:
    return [
        Error(
            f"pg_trgm extracts no trigrams from Arabic text in the database '{alias}'.",
            hint="Create the database with ENCODING 'UTF8' and a UTF-8 LC_CTYPE, such as C.UTF-8.",
            id="exercises.E001",
        )
        for alias in databases or []
        if not _has_arabic_trigrams(alias)
    ]


def _has_arabic_trigrams(alias: str) -> bool:
    with transaction.atomic(using=alias), connections[alias].cursor() as cursor:
        # `migrate` runs this check before the migration that creates the extension.
        cursor.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
        cursor.execute("SELECT show_trgm(%s)", ["ركبة"])
        trigrams = cursor.fetchone()[0]
        transaction.set_rollback(True, using=alias)
    return bool(trigrams)
