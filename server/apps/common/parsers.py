import json
from collections.abc import Mapping
from typing import IO, Any

from djangorestframework_camel_case.util import underscoreize
from rest_framework import parsers
from rest_framework.exceptions import ParseError


class JSONParser(parsers.JSONParser):
    """Converts keys to snake_case.

    Unlike `CamelCaseJSONParser`, it refuses NaN, infinity, unpaired surrogates and excessive
    nesting, each of which would otherwise raise in a serializer or in the renderer.
    """

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        try:
            data = super().parse(stream, media_type, parser_context)
            json.dumps(data, ensure_ascii=False, allow_nan=False).encode()
            return underscoreize(data)
        except (RecursionError, ValueError) as error:
            raise ParseError("The JSON body is too deep or holds an invalid value.") from error
