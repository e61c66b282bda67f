from typing import Any

from django.db.models import Prefetch

from apps.exercises.models import SEARCH_FIELDS
from apps.programs.models import ProgramItem, TemplateItem


def build_items_prefetch(item_model: type[ProgramItem | TemplateItem]) -> "Prefetch[Any]":
    """Load `items` with their exercises in one query, without the large search columns."""
    search_columns = [f"exercise__{field_name}" for field_name in ("aliases", *SEARCH_FIELDS)]
    return Prefetch("items", item_model.objects.select_related("exercise").defer(*search_columns))
