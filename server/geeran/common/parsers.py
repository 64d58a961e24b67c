from collections.abc import Mapping
from typing import IO, Any

from django.http import HttpRequest
from rest_framework.exceptions import ParseError
from rest_framework.parsers import JSONParser

from geeran.common.errors import CommonReason, RefusalError

MAX_JSON_BYTES = 64 * 1024


def check_content_length(request: HttpRequest, *, max_bytes: int) -> None:
    """Refuse an oversized body before any of it is read."""
    if int(request.META["CONTENT_LENGTH"]) > max_bytes:
        raise RefusalError(CommonReason.TOO_LARGE)


class BoundedJSONParser(JSONParser):
    def parse(
        self, stream: IO[Any], media_type: str | None = None, parser_context: Mapping[str, Any] | None = None
    ) -> Any:
        assert parser_context is not None
        check_content_length(parser_context["request"], max_bytes=MAX_JSON_BYTES)
        try:
            return super().parse(stream, media_type, parser_context)
        except RecursionError as error:
            raise ParseError("The JSON body is nested too deeply.") from error
