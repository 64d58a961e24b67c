from typing import Any

from geeran.common.errors import Reason
from geeran.common.idempotency import HEADER_NAME, MAX_KEY_LENGTH

ERROR_RESPONSE = {
    "description": "A refusal or a failure.",
    "content": {"application/json": {"schema": {"$ref": "#/components/schemas/Error"}}},
}
IDEMPOTENCY_PARAMETER = {"in": "header", "name": HEADER_NAME, "schema": {"type": "string", "maxLength": MAX_KEY_LENGTH}}


def build_error_schema() -> dict[str, Any]:
    codes = sorted({reason.code for reason_class in Reason.__subclasses__() for reason in reason_class})
    return {
        "type": "object",
        "required": ["code", "message"],
        "properties": {
            "code": {"type": "string", "enum": codes},
            "message": {"type": "string"},
            "fields": {
                "type": "object",
                "description": "The code of the first error of each request field.",
                "additionalProperties": {"type": "string"},
            },
        },
    }


def declare_clock_times(node: Any) -> None:
    """OpenAPI's time format needs seconds and an offset. This API's times are HH:MM in compound time."""
    if isinstance(node, dict) and node.get("format") == "time":
        del node["format"]
        node["pattern"] = "^([01][0-9]|2[0-3]):[0-5][0-9]$"
    for child in node.values() if isinstance(node, dict) else node if isinstance(node, list) else ():
        declare_clock_times(child)


def add_shared_conventions(result: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
    """Declare the error body on every operation, and the idempotency header on every create."""
    result["components"]["schemas"]["Error"] = build_error_schema()
    for path in result["paths"].values():
        for operation in path.values():
            operation["responses"]["default"] = ERROR_RESPONSE
            if "201" in operation["responses"]:
                operation.setdefault("parameters", []).append(IDEMPOTENCY_PARAMETER)
    declare_clock_times(result)
    return result
