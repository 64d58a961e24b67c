from collections.abc import Sequence
from datetime import timedelta

from django.utils import timezone

from geeran.common.models import Record


def backdate_records(records: Sequence[Record], *, age_hours: int) -> None:
    """Give `records` evenly spaced creation times in their present order, the first `age_hours` ago."""
    age = timedelta(hours=age_hours)
    for index, record in enumerate(sorted(records, key=lambda record: record.created_at)):
        record.created_at = timezone.now() - age + age * index / (len(records) + 1)
        record.save(update_fields=["created_at"])
