"""A token names a session row, so deleting the row revokes the token."""

from datetime import timedelta

from django.utils import timezone
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken

from geeran.accounts.models import Session, User
from geeran.common.errors import CommonReason, RefusalError
from geeran.common.queries import find_one

IDLE_TIMEOUT = timedelta(days=90)
# Writing last_used_at once a day keeps an UPDATE out of almost every request.
USE_RECORDING_INTERVAL = timedelta(days=1)
# Every request runs this query, and pays for each column. Reading another field of the user costs a query.
SESSIONS_WITH_USER = Session.objects.select_related("user").only(
    "last_used_at", "user__role", "user__status", "user__full_name", "user__language"
)


def start_session(*, user: User) -> str:
    """Create a session for `user` and return its token."""
    token = AccessToken.for_user(user)
    token["role"] = user.role
    token["session_id"] = str(Session.objects.create(user=user).id)
    return str(token)


def resume_session(*, raw_token: str) -> Session:
    """Return the session of `raw_token`, with its user's current role and status."""
    try:
        token = AccessToken(raw_token)  # type: ignore[arg-type]
    except TokenError as error:
        raise RefusalError(CommonReason.UNAUTHENTICATED) from error

    session = find_one(SESSIONS_WITH_USER.filter(id=token["session_id"]))
    now = timezone.now()
    if session is None or now - session.last_used_at >= IDLE_TIMEOUT:
        raise RefusalError(CommonReason.UNAUTHENTICATED)
    if now - session.last_used_at >= USE_RECORDING_INTERVAL:
        Session.objects.filter(id=session.id).update(last_used_at=now)
    return session
