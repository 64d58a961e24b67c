from typing import Any

from rest_framework.exceptions import MethodNotAllowed
from rest_framework.permissions import BasePermission
from rest_framework.request import Request

from geeran.accounts.models import Role
from geeran.common.errors import CommonReason, RefusalError

OWNERS = frozenset({Role.OWNER})
GUARDS = frozenset({Role.GUARD})
STAFF = frozenset({Role.STAFF})
ALL_ROLES = OWNERS | GUARDS | STAFF


class HasActionRole(BasePermission):
    """Allows an action of an ApiViewSet to the roles in its `roles`. An action that is not listed is denied."""

    def has_permission(self, request: Request, view: Any) -> bool:
        if view.action in (None, "metadata"):
            raise MethodNotAllowed(request.method or "")
        if not view.user.is_approved and view.action not in view.unapproved_actions:
            raise RefusalError(CommonReason.PENDING)
        return view.user.role in view.roles.get(view.action, ())
