from enum import Enum


class Reason(Enum):
    """Base of each app's reasons. A member is (HTTP status, message); its lower-case name is the API's code."""

    def __init__(self, status: int, message: str) -> None:
        self.status = status
        self.message = message

    @property
    def code(self) -> str:
        return self.name.lower()


class CommonReason(Reason):
    UNAUTHENTICATED = 401, "The request has no valid session token."
    PENDING = 403, "The account status is not approved."
    FORBIDDEN = 403, "The account role does not allow this action."
    NOT_FOUND = 404, "The record does not exist or is outside the caller's scope."
    METHOD_NOT_ALLOWED = 405, "The route does not support this method."
    IDEMPOTENCY_CONFLICT = 409, "Idempotency-Key was already used with a different body."
    INVALID_TRANSITION = 409, "The record's status does not allow this action."
    TOO_LARGE = 413, "The request body exceeds the size limit."
    INVALID_INPUT = 422, "The request is malformed."
    RATE_LIMITED = 429, "The rate limit is exceeded; see Retry-After."
    SERVER_ERROR = 500, "An unexpected error occurred."
    SERVICE_UNAVAILABLE = 503, "A dependency of the server is unavailable."


class RefusalError(Exception):
    """A request that a rule refuses. `field` names the request field at fault, in camelCase."""

    def __init__(self, reason: Reason, *, field: str | None = None, retry_after_seconds: int | None = None) -> None:
        super().__init__(reason.message)
        self.reason = reason
        self.field = field
        self.retry_after_seconds = retry_after_seconds
