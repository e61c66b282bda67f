from hashlib import sha256

from django.contrib.postgres.aggregates import StringAgg
from django.db.models import CharField, Count, Q, Value
from django.db.models.functions import MD5, Concat
from rest_framework.request import Request

from apps.accounts.authentication import get_request_user
from apps.exercises.choices import ExerciseSource
from apps.exercises.models import Exercise
from apps.exercises.serializers import CatalogExerciseSerializer
from apps.media.signing import get_signature_expiry


def compute_catalog_etag(request: Request) -> str:
    """Hash the inputs of every page of the catalog, without loading its rows."""
    row_version = Concat("id", "updated_at", "clinic", output_field=CharField())
    library = Exercise.objects.filter_library(get_request_user(request)).aggregate(
        digest=MD5(StringAgg(row_version, ",", order_by="id", default=Value(""))),
        signed_count=Count("id", filter=Q(source=ExerciseSource.CUSTOM) & ~Q(media_keys=[])),
    )
    inputs = (
        request.build_absolute_uri(),
        CatalogExerciseSerializer.Meta.fields,
        library["digest"],
        get_signature_expiry() if library["signed_count"] else None,
    )
    return sha256(repr(inputs).encode()).hexdigest()
