"""Turns every failure into the API's error body: {code, message, fields?}."""

import logging
from typing import Any

from django.db import InterfaceError, OperationalError
from django.http import Http404, HttpRequest, JsonResponse
from rest_framework import exceptions
from rest_framework.response import Response

from geeran.common.errors import CommonReason, Reason, RefusalError

logger = logging.getLogger(__name__)

REASON_BY_STATUS = {
    401: CommonReason.UNAUTHENTICATED,
    403: CommonReason.FORBIDDEN,
    404: CommonReason.NOT_FOUND,
    405: CommonReason.METHOD_NOT_ALLOWED,
}


def build_error_body(reason: Reason) -> dict[str, Any]:
    return {"code": reason.code, "message": reason.message}


def get_first_detail(details: Any) -> exceptions.ErrorDetail:
    while not isinstance(details, exceptions.ErrorDetail):
        details = next(filter(None, details.values() if isinstance(details, dict) else details))
    return details


def build_validation_response(error: exceptions.ValidationError) -> Response:
    details_by_field = error.detail if isinstance(error.detail, dict) else {"body": error.detail}
    first_details = {field: get_first_detail(details) for field, details in details_by_field.items()}
    body = {
        "code": CommonReason.INVALID_INPUT.code,
        "message": " ".join(f"{field}: {detail}" for field, detail in first_details.items()),
        "fields": {field: detail.code for field, detail in first_details.items()},
    }
    return Response(body, status=CommonReason.INVALID_INPUT.status)


def build_refusal_response(error: RefusalError) -> Response:
    body = build_error_body(error.reason)
    if error.field:
        body["fields"] = {error.field: error.reason.code}
    response = Response(body, status=error.reason.status)
    if error.retry_after_seconds is not None:
        response["Retry-After"] = str(error.retry_after_seconds)
    if error.reason.status == 401:
        response["WWW-Authenticate"] = "Bearer"
    return response


def handle_exception(error: Exception, context: dict[str, Any]) -> Response | None:
    match error:
        case RefusalError():
            return build_refusal_response(error)
        case exceptions.ValidationError():
            return build_validation_response(error)
        case exceptions.APIException():
            reason = REASON_BY_STATUS.get(error.status_code, CommonReason.INVALID_INPUT)
        case Http404():
            reason = CommonReason.NOT_FOUND
        case OperationalError() | InterfaceError():
            logger.error("The database is unavailable: %s", error)
            reason = CommonReason.SERVICE_UNAVAILABLE
        case _:
            return None
    return build_refusal_response(RefusalError(reason))


def build_json_error(reason: Reason) -> JsonResponse:
    return JsonResponse(build_error_body(reason), status=reason.status)


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return build_json_error(CommonReason.INVALID_INPUT)


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return build_json_error(CommonReason.NOT_FOUND)


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return build_json_error(CommonReason.SERVER_ERROR)
