"""Serializer fields that normalize input before they validate it."""

import re
from collections.abc import Callable
from datetime import UTC, date, datetime, tzinfo
from decimal import ROUND_HALF_UP, Decimal, InvalidOperation
from typing import Any

from django.conf import settings
from django.core.validators import RegexValidator
from rest_framework import serializers

from geeran.common import normalization

SUPPORTED_YEARS = range(2000, 2100)
GROUPED_AMOUNT = re.compile(r"[0-9]{1,3}(,[0-9]{3})+(\.[0-9]*)?")


def normalize_string(data: Any, normalize: Callable[[str], str]) -> Any:
    return normalize(data) if isinstance(data, str) else data


class TextField(serializers.CharField):
    """Free text that keeps its line breaks."""

    normalize: Callable[[str], str] = staticmethod(normalization.normalize_text)

    def run_validation(self, data: Any = serializers.empty) -> Any:
        return super().run_validation(normalize_string(data, self.normalize))


class LineField(TextField):
    normalize = staticmethod(normalization.normalize_line)


class FullNameField(LineField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_length=2, max_length=100, **kwargs)


class UnitLabelField(TextField):
    normalize = staticmethod(normalization.normalize_unit_label)

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=20, **kwargs)


class EmailField(TextField, serializers.EmailField):
    normalize = staticmethod(normalization.normalize_email)

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=254, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        address = super().to_internal_value(data)
        try:
            # Sending encodes the domain this way, and fails on a label that mixes scripts.
            address.rpartition("@")[2].encode("idna")
        except UnicodeError:
            self.fail("invalid")
        return address


class NumericCodeField(TextField):
    normalize = staticmethod(normalization.normalize_numeric_code)

    def __init__(self, *, length: int, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.validators.append(RegexValidator(f"^[0-9]{{{length}}}$", f"Must be {length} digits."))


class PhoneField(serializers.CharField):
    default_error_messages = {"invalid_phone": "Not a valid phone number."}

    def to_internal_value(self, data: Any) -> str:
        try:
            return normalization.normalize_phone(super().to_internal_value(data))
        except ValueError:
            self.fail("invalid_phone")


class IntegerField(serializers.IntegerField):
    def to_internal_value(self, data: Any) -> int:
        return super().to_internal_value(normalize_string(data, normalization.normalize_digits))


class MoneyField(serializers.DecimalField):
    """An amount with 2 places, rounded half up. A comma is accepted only between groups of three digits."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_digits=12, decimal_places=2, **kwargs)

    def to_internal_value(self, data: Any) -> Decimal:
        text = normalization.normalize_digits(str(data))
        if GROUPED_AMOUNT.fullmatch(text):
            text = text.replace(",", "")
        try:
            amount = Decimal(text).quantize(Decimal("0.01"), ROUND_HALF_UP)
        except InvalidOperation:
            self.fail("invalid")
        return super().to_internal_value(amount)


class DateField(serializers.DateField):
    default_error_messages = {"out_of_range": "The year must be from 2000 to 2099."}

    def to_internal_value(self, value: Any) -> date:
        day = super().to_internal_value(normalize_string(value, normalization.normalize_digits))
        if day.year not in SUPPORTED_YEARS:
            self.fail("out_of_range")
        return day


class InstantField(serializers.DateTimeField):
    """Writes compound time with its offset, reads a value without an offset as compound time, and returns UTC."""

    default_error_messages = DateField.default_error_messages

    def default_timezone(self) -> tzinfo:
        return settings.COMPOUND_TIME_ZONE

    def to_internal_value(self, value: Any) -> datetime:
        instant = super().to_internal_value(normalize_string(value, normalization.normalize_digits))
        if instant.year not in SUPPORTED_YEARS:
            self.fail("out_of_range")
        return instant.astimezone(UTC)
