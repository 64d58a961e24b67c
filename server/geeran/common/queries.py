from typing import TypeVar

from django.db.models import Model, QuerySet

ModelT = TypeVar("ModelT", bound=Model)


def find_one(queryset: QuerySet[ModelT]) -> ModelT | None:
    """Like first(), without the cost of its ORDER BY, for a queryset that matches at most one row."""
    return next(iter(queryset), None)
