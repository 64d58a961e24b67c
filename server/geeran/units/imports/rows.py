"""Turns the rows of a table into units, and names the cause of each row that is not one."""

import re
from dataclasses import dataclass, field
from datetime import date, time, timedelta
from typing import NamedTuple

from django.db import models
from rest_framework.exceptions import ValidationError

from geeran.common import fields
from geeran.common.error_responses import get_first_detail
from geeran.common.errors import RefusalError
from geeran.common.normalization import normalize_digits, normalize_line
from geeran.units.imports.headers import ImportColumn, identify_column
from geeran.units.imports.tables import Cells, Table
from geeran.units.models import format_unit_label
from geeran.units.reasons import UnitReason

FIELDS = {
    ImportColumn.BUILDING: fields.UnitLabelField(),
    ImportColumn.UNIT_NUMBER: fields.UnitLabelField(),
    ImportColumn.OWNER_NAME: fields.LineField(max_length=100, allow_blank=True),
    ImportColumn.PHONE: fields.PhoneField(allow_blank=True),
}
MAX_QUOTED_VALUE_LENGTH = 40
# ="04" and '04 are how people stop a spreadsheet from reading text as a number.
PROTECTED_TEXT = re.compile(r"""="(.*)"|'([0-9+].*)""")
WHOLE_DECIMAL = re.compile(r"([0-9]+)[.,]00?")
SCIENTIFIC_NOTATION = re.compile(r"[0-9][.,][0-9]+E\+?[0-9]+|[0-9]E\+[0-9]+", re.IGNORECASE)
EXPONENT_PARTS = re.compile(r"([1-9])[.,]([0-9]+)E\+?([0-9]{1,3})", re.IGNORECASE)
FORMULA_ERROR = re.compile(r"#(REF!|VALUE!|NAME\?|DIV/0!|NUM!|NULL!|#+)")
PLACEHOLDERS = {"-", "--", "–", "—", "n/a", "#n/a", "null", "none", "nan", "لا يوجد"}
TOTAL_LABELS = {"total", "totals", "grand total", "الإجمالي", "الاجمالي", "المجموع"}


class BadRowCause(models.TextChoices):
    MISSING = "missing", "is empty"
    TOO_LONG = "too_long", "is too long"
    INVALID_PHONE = "invalid_phone", "is not a valid phone number"
    CONVERTED = "converted", "was changed by the spreadsheet; format the column as text and type it again"
    UNREADABLE = "unreadable", "has a character that is not text"
    DUPLICATE = "duplicate", "is on an earlier row with another owner or phone"


CAUSE_BY_ERROR_CODE = {
    "blank": BadRowCause.MISSING,
    "max_length": BadRowCause.TOO_LONG,
    "invalid_phone": BadRowCause.INVALID_PHONE,
}


class UnitRow(NamedTuple):
    building: str
    number: str
    contact_name: str
    contact_phone: str

    @property
    def address(self) -> tuple[str, str]:
        return self.building, self.number

    @property
    def label(self) -> str:
        return format_unit_label(self.building, self.number)


class BadRow(NamedTuple):
    row_number: int
    column: ImportColumn
    cause: BadRowCause
    value: str


class BadCellError(Exception):
    def __init__(self, column: ImportColumn, cause: BadRowCause, value: str) -> None:
        super().__init__(f"{column} {cause.label}")
        self.column = column
        self.cause = cause
        self.value = value[:MAX_QUOTED_VALUE_LENGTH]


@dataclass
class ParsedRows:
    ignored_columns: list[str]
    units: dict[tuple[str, str], UnitRow] = field(default_factory=dict)
    bad_rows: list[BadRow] = field(default_factory=list)


def convert_to_text(cell: object) -> str:
    """Return `cell` as it was typed, before a spreadsheet stored 4 as 4.0."""
    text = normalize_line("" if cell is None else str(cell))
    if match := PROTECTED_TEXT.fullmatch(text):
        text = match[1] or match[2] or ""
    if match := WHOLE_DECIMAL.fullmatch(normalize_digits(text)):
        return match[1]
    return "" if text.lower() in PLACEHOLDERS else text


def expand_exponent(text: str) -> str:
    """Return 1.005550101E+09 as 1005550101. Return `text` unchanged unless it spells out every digit of an integer."""
    match = EXPONENT_PARTS.fullmatch(normalize_digits(text))
    if match is None:
        return text
    digits, digit_count = match[1] + match[2], int(match[3]) + 1
    is_exact = len(digits.rstrip("0")) <= digit_count <= len(digits)
    return digits[:digit_count] if is_exact else text


def parse_cell(column: ImportColumn, cell: object) -> str:
    text = convert_to_text(cell)
    # Not in an address, where 1.20E+02 can be what a spreadsheet made of the label 12E1.
    if column == ImportColumn.PHONE:
        text = expand_exponent(text)
    is_date = isinstance(cell, date | time | timedelta)
    if is_date or SCIENTIFIC_NOTATION.fullmatch(normalize_digits(text)) or FORMULA_ERROR.fullmatch(text):
        raise BadCellError(column, BadRowCause.CONVERTED, text)
    try:
        return str(FIELDS[column].run_validation(text))
    except ValidationError as error:
        cause = CAUSE_BY_ERROR_CODE.get(str(get_first_detail(error.detail).code), BadRowCause.UNREADABLE)
        raise BadCellError(column, cause, text) from error


def map_columns(header: Cells) -> dict[int, ImportColumn]:
    columns = {index: column for index, cell in enumerate(header) if (column := identify_column(str(cell)))}
    if len(set(columns.values())) < len(columns):
        raise RefusalError(UnitReason.IMPORT_REPEATED_COLUMN, field="file")
    return columns


def is_layout_row(cells: Cells, header: Cells) -> bool:
    """A row of spaces, a total, or the header repeated at the top of a printed page."""
    first_text = next(filter(None, map(convert_to_text, cells)), "")
    return first_text == "" or first_text.lower().rstrip(":") in TOTAL_LABELS or cells == header


def parse_rows(table: Table) -> ParsedRows:
    columns = map_columns(table.header)
    other_headers = [convert_to_text(cell) for index, cell in enumerate(table.header) if index not in columns]
    result = ParsedRows(ignored_columns=list(filter(None, other_headers)))
    for row_number, cells in table.rows.items():
        if is_layout_row(cells, table.header):
            continue
        cell_by_column = {columns[index]: cell for index, cell in enumerate(cells) if index in columns}
        try:
            unit = UnitRow(*(parse_cell(column, cell_by_column.get(column)) for column in ImportColumn))
            if result.units.setdefault(unit.address, unit) != unit:
                raise BadCellError(ImportColumn.UNIT_NUMBER, BadRowCause.DUPLICATE, unit.label)
        except BadCellError as error:
            result.bad_rows.append(BadRow(row_number, error.column, error.cause, error.value))
    return result
