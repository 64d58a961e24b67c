"""Reads the table of an .xlsx or CSV file: its header and the rows below it."""

import csv
import fnmatch
import io
import zipfile
from collections.abc import Iterable, Iterator, Sequence
from itertools import islice
from typing import IO, NamedTuple

import openpyxl

from geeran.common.errors import RefusalError
from geeran.units.imports.headers import is_header
from geeran.units.reasons import UnitReason

MAX_FILE_BYTES = 5 * 1024 * 1024
MAX_ROW_COUNT = 50_000
# A workbook is compressed, so a small file can expand to more than a worker should parse.
MAX_EXPANDED_BYTES = 64 * 1024 * 1024
MAX_COLUMN_COUNT = 64
SHEET_ROW_LIMIT = 1_048_576
HEADER_SEARCH_ROW_COUNT = 20
DELIMITERS = ",;\t|"
ZIP_SIGNATURE = b"PK\x03\x04"

Cells = Sequence[object]


class Table(NamedTuple):
    header: Cells
    # By the row number that a spreadsheet shows. Empty rows are left out.
    rows: dict[int, Cells]


def find_table(sheet_rows: Iterable[Cells]) -> Table | None:
    numbered_rows = enumerate(sheet_rows, start=1)
    header = next((cells for _, cells in islice(numbered_rows, HEADER_SEARCH_ROW_COUNT) if is_header(cells)), None)
    if header is None:
        return None
    filled_rows = (row for row in numbered_rows if any(cell not in (None, "") for cell in row[1]))
    rows = dict(islice(filled_rows, MAX_ROW_COUNT + 1))
    if len(rows) > MAX_ROW_COUNT:
        raise RefusalError(UnitReason.IMPORT_TOO_LARGE)
    return Table(header, rows)


def read_csv_rows(text: str, delimiter: str, *, is_strict: bool) -> Iterator[list[str]]:
    return csv.reader(io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=is_strict)


def read_csv_table(content: bytes) -> Table | None:
    """The delimiter is the one that splits one of the first rows into a header."""
    try:
        text = content.decode("utf-8-sig")
        for delimiter in DELIMITERS:
            if any(map(is_header, islice(read_csv_rows(text, delimiter, is_strict=False), HEADER_SEARCH_ROW_COUNT))):
                # Strict, because an unclosed quotation mark would otherwise swallow the rows after it.
                return find_table(read_csv_rows(text, delimiter, is_strict=True))
    except UnicodeDecodeError as error:
        raise RefusalError(UnitReason.IMPORT_UNREADABLE, field="file") from error
    except csv.Error as error:
        raise RefusalError(UnitReason.IMPORT_BROKEN_QUOTES, field="file") from error
    return None


def check_workbook_size(archive: zipfile.ZipFile) -> None:
    """Count the rows with a value in the raw XML, because parsing 50,000 rows takes seconds."""
    if sum(entry.file_size for entry in archive.infolist()) > MAX_EXPANDED_BYTES:
        raise RefusalError(UnitReason.IMPORT_TOO_LARGE)
    for name in fnmatch.filter(archive.namelist(), "xl/worksheets/*.xml"):
        row_count = sum(b"</v>" in row or b"</is>" in row for row in archive.read(name).split(b"</row>"))
        # One of the rows is the header.
        if row_count - 1 > MAX_ROW_COUNT:
            raise RefusalError(UnitReason.IMPORT_TOO_LARGE)


def read_workbook_tables(content: bytes) -> list[Table]:
    check_workbook_size(zipfile.ZipFile(io.BytesIO(content)))
    workbook = openpyxl.load_workbook(io.BytesIO(content), read_only=True, data_only=True)
    # Explicit bounds, because some programs declare a sheet smaller than it is.
    tables = [
        find_table(sheet.iter_rows(max_row=SHEET_ROW_LIMIT, max_col=MAX_COLUMN_COUNT, values_only=True))
        for sheet in workbook.worksheets
        if sheet.sheet_state == "visible"
    ]
    return [table for table in tables if table is not None]


def read_workbook_table(content: bytes) -> Table | None:
    try:
        tables = read_workbook_tables(content)
    except RefusalError:
        raise
    except Exception as error:
        # openpyxl has no exception type for a damaged workbook: it raises whatever its parsers raise.
        raise RefusalError(UnitReason.IMPORT_UNREADABLE, field="file") from error
    if len(tables) > 1:
        raise RefusalError(UnitReason.IMPORT_SEVERAL_SHEETS, field="file")
    return tables[0] if tables else None


def read_table(file: IO[bytes]) -> Table:
    content = file.read(MAX_FILE_BYTES + 1)
    if len(content) > MAX_FILE_BYTES:
        raise RefusalError(UnitReason.IMPORT_TOO_LARGE)
    table = read_workbook_table(content) if content.startswith(ZIP_SIGNATURE) else read_csv_table(content)
    if table is None:
        raise RefusalError(UnitReason.IMPORT_NO_HEADER, field="file")
    return table
