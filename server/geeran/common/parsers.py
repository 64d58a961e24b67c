from collections.abc import Mapping
from typing import IO, Any

from django.http import HttpRequest
from rest_framework.exceptions import ParseError
from rest_framework.parsers import JSONParser

from geeran.common.errors import CommonReason, Reason, RefusalError

MAX_JSON_BYTES = 64 * 1024
MULTIPART_OVERHEAD_BYTES = 4 * 1024


def check_content_length(request: HttpRequest, *, max_bytes: int, reason: Reason = CommonReason.TOO_LARGE) -> None:
    """Refuse an oversized body before any of it is read."""
    if int(request.META["CONTENT_LENGTH"]) > max_bytes:
        raise RefusalError(reason)


def check_upload_length(request: HttpRequest, *, max_file_bytes: int, reason: Reason = CommonReason.TOO_LARGE) -> None:
    check_content_length(request, max_bytes=max_file_bytes + MULTIPART_OVERHEAD_BYTES, reason=reason)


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
