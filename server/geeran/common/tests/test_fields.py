from datetime import UTC, datetime
from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st
from rest_framework.exceptions import ValidationError

from geeran.common import fields

TO_ARABIC_DIGITS = str.maketrans("0123456789.", "٠١٢٣٤٥٦٧٨٩٫")


@pytest.mark.parametrize(
    "typed",
    ["01001234567", "0100 123 4567", "0100-123-4567", "+20 100 123 4567", "00201001234567", "\u202a٠١٠٠١٢٣٤٥٦٧\u202c"],
)
def test_egyptian_phone_is_stored_as_e164(typed):
    assert fields.PhoneField().run_validation(typed) == "+201001234567"


def test_foreign_phone_is_accepted():
    assert fields.PhoneField().run_validation("+971 50 123 4567") == "+971501234567"


@pytest.mark.parametrize("typed", ["0100123", "call me", "+20"])
def test_invalid_phone_is_refused(typed):
    with pytest.raises(ValidationError) as error:
        fields.PhoneField().run_validation(typed)

    assert error.value.get_codes() == ["invalid_phone"]


def test_email_ignores_case_spaces_and_direction_marks():
    assert fields.EmailField().run_validation(" \u200fMona@Example.COM ") == "mona@example.com"


def test_unit_label_ignores_case_and_digit_script():
    assert fields.UnitLabelField().run_validation(" b۱٢ ") == "B12"


@pytest.mark.parametrize(
    ("typed", "expected"),
    [("b 12", "B12"), ("TH - 4", "TH4"), ("ب ١٢", "ب12"), ("4-a", "4A"), ("04", "4"), ("00", "0")],
)
def test_unit_label_ignores_gaps_and_leading_zeros(typed, expected):
    assert fields.UnitLabelField().run_validation(typed) == expected


@pytest.mark.parametrize("label", ["VILLA 12", "1-12", "11-2", "G01", "12 WEST"])
def test_unit_label_keeps_what_can_tell_units_apart(label):
    assert fields.UnitLabelField().run_validation(label) == label


def test_length_counts_code_points_after_trimming():
    assert fields.TextField(max_length=2).run_validation("  😀😀\u200f ") == "😀😀"


@given(st.decimals(min_value=0, max_value=10**9, places=2))
def test_amount_in_arabic_digits_equals_the_clean_amount(amount):
    assert fields.MoneyField().run_validation(str(amount).translate(TO_ARABIC_DIGITS)) == amount


@pytest.mark.parametrize(("typed", "expected"), [("350.005", "350.01"), ("1,250.5", "1250.50"), (350, "350.00")])
def test_amount_is_rounded_half_up_to_two_places(typed, expected):
    assert fields.MoneyField().run_validation(typed) == Decimal(expected)


@pytest.mark.parametrize("typed", ["350,5", "NaN", "Infinity", "1e400", True])
def test_ambiguous_or_unbounded_amount_is_refused(typed):
    with pytest.raises(ValidationError):
        fields.MoneyField().run_validation(typed)


def test_instant_is_written_with_the_summer_offset():
    instant = datetime(2027, 4, 30, 7, tzinfo=UTC)

    assert fields.InstantField().to_representation(instant) == "2027-04-30T10:00:00+03:00"


def test_instant_without_offset_is_read_as_compound_time():
    assert fields.InstantField().run_validation("2027-01-10T18:00") == datetime(2027, 1, 10, 16, tzinfo=UTC)


@given(st.text())
def test_any_text_is_a_phone_or_a_validation_error(typed):
    try:
        assert fields.PhoneField().run_validation(typed).startswith("+")
    except ValidationError:
        return
