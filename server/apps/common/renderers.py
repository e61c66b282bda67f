from collections.abc import Mapping
from functools import lru_cache
from typing import Any

import orjson
from djangorestframework_camel_case.util import camelize_re, underscore_to_camel
from rest_framework import renderers

CONTAINER_TYPES = (dict, list, tuple)


class JSONRenderer(renderers.JSONRenderer):
    """Converts keys to camelCase, and encodes with orjson.

    `CamelCaseJSONRenderer` runs a regular expression on every key and probes every value with
    `iter`, which takes about as long as serializing the data.
    """

    def render(
        self,
        data: Any,
        accepted_media_type: str | None = None,
        renderer_context: Mapping[str, Any] | None = None,
    ) -> bytes:
        return b"" if data is None else orjson.dumps(_camelize_keys(data))


def _camelize_keys(data: object) -> object:
    if not isinstance(data, CONTAINER_TYPES):
        return data
    if isinstance(data, dict):
        return {_camelize_key(key): _camelize_keys(value) for key, value in data.items()}
    return [_camelize_keys(value) for value in data]


@lru_cache(maxsize=1024)
def _camelize_key(key: str) -> str:
    return str(camelize_re.sub(underscore_to_camel, key))
