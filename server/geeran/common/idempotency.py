import hashlib
import json
from collections.abc import Callable
from typing import TypeVar

from django.db import transaction
from django.db.models import Model, QuerySet
from django.shortcuts import get_object_or_404
from rest_framework.request import Request

from geeran.common.errors import CommonReason, RefusalError
from geeran.common.models import IdempotencyKey

ModelT = TypeVar("ModelT", bound=Model)

HEADER_NAME = "Idempotency-Key"
MAX_KEY_LENGTH = 100


def create_once(
    request: Request, create_record: Callable[[], ModelT], get_scope: Callable[[], QuerySet[ModelT]]
) -> ModelT:
    """Call `create_record`, or return from `get_scope()` the record that the request's key already created."""
    key = request.META.get("HTTP_IDEMPOTENCY_KEY")
    if not key:
        return create_record()
    if len(key) > MAX_KEY_LENGTH or not key.isprintable():
        raise RefusalError(CommonReason.INVALID_INPUT, field=HEADER_NAME)

    body_hash = hashlib.sha256(json.dumps(request.data, sort_keys=True, default=str).encode()).hexdigest()
    # A concurrent request with the same key waits on the unique index until this transaction ends.
    # A refusal rolls the key back, so a corrected form can use it again.
    with transaction.atomic():
        stored_key, is_new = IdempotencyKey.objects.get_or_create(
            user_id=str(request.user.pk), route=request.path, key=key, defaults={"body_hash": body_hash}
        )
        if is_new:
            record = create_record()
            stored_key.record_id = str(record.pk)
            stored_key.save(update_fields=["record_id"])
            return record
    if stored_key.body_hash != body_hash:
        raise RefusalError(CommonReason.IDEMPOTENCY_CONFLICT)
    return get_object_or_404(get_scope(), pk=stored_key.record_id)
