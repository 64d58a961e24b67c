from collections.abc import Callable, Set
from functools import cache
from typing import Any, TypeVar, cast

from django.db.models import Model, QuerySet
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.viewsets import GenericViewSet

from geeran.accounts.models import Role, Session, User
from geeran.common.idempotency import create_once
from geeran.common.serializers import Serializer

ModelT = TypeVar("ModelT", bound=Model)


@cache
def get_shared_serializer(serializer_class: type[Serializer], *, partial: bool = False) -> Serializer:
    """Building a serializer copies all of its fields, which costs more than using it.

    One instance serves every request, so a serializer must not read `context`, `instance` or `initial_data`.
    """
    return serializer_class(partial=partial)


class ApiViewSet(GenericViewSet[ModelT]):
    """A view validates, calls a service and serializes. get_queryset() returns what the caller may see."""

    roles: dict[str, Set[Role]] = {}
    # The actions that stay open to pending, rejected and disabled accounts.
    unapproved_actions: Set[str] = frozenset()
    lookup_value_regex = "[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}"

    @property
    def user(self) -> User:
        return cast(User, self.request.user)

    @property
    def session(self) -> Session:
        return cast(Session, self.request.auth)

    def finalize_response(self, request: Request, response: Response, *args: Any, **kwargs: Any) -> Response:
        # Otherwise the phone's HTTP cache would keep pass IDs and phone numbers after sign-out.
        response.setdefault("Cache-Control", "no-store")
        return super().finalize_response(request, response, *args, **kwargs)

    def validate_body(self, serializer_class: type[Serializer]) -> dict[str, Any]:
        serializer = get_shared_serializer(serializer_class, partial=self.request.method == "PATCH")
        return dict(serializer.run_validation(self.request.data))

    def validate_query(self, serializer_class: type[Serializer]) -> dict[str, Any]:
        return dict(get_shared_serializer(serializer_class).run_validation(self.request.query_params.dict()))

    def serialize_record(self, record: object) -> dict[str, Any]:
        serializer = get_shared_serializer(self.get_serializer_class())  # type: ignore[arg-type]
        return serializer.to_representation(record)

    def build_response(self, record: object) -> Response:
        return Response(self.serialize_record(record))

    def build_page_response(self, queryset: QuerySet[Any]) -> Response:
        return self.get_paginated_response(
            [self.serialize_record(row) for row in self.paginate_queryset(queryset) or ()]
        )

    def build_created_response(self, create_record: Callable[[], ModelT]) -> Response:
        """Run `create_record` at most once for the request's Idempotency-Key."""
        record = create_once(self.request, create_record, self.get_queryset)
        return Response(self.serialize_record(record), status=status.HTTP_201_CREATED)
