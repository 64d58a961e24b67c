"""Writes the gate log as CSV that Excel opens with Arabic intact and without running a formula."""

import codecs
import csv
import io
import re
from collections.abc import Iterable, Iterator, Sequence
from datetime import date
from itertools import islice
from typing import Any

from django.conf import settings
from django.db.models import QuerySet

from geeran.accounts.models import Language
from geeran.gate.models import Direction, GateEvent
from geeran.units.models import format_unit_label

BATCH_SIZE = 2_000
# Also after a semicolon, because Excel splits cells there under some regional settings.
FORMULA_START = re.compile(r"(?:^|(?<=[;\t\r\n]))(?=[\s\"]*[=+\-@＝＋－＠])")

HEADERS = {
    Language.ENGLISH: ["Time", "Name", "Type", "People", "Unit", "Direction", "Result", "Method", "Note", "Guard"],
    Language.ARABIC: [
        "الوقت", "الاسم", "النوع", "عدد الأفراد", "الوحدة", "الاتجاه", "النتيجة", "الطريقة", "ملاحظة", "فرد الأمن"
    ],
}  # fmt: skip
# Holder kinds, directions, results and methods, as (English, Arabic).
LABELS = {
    None: ("", ""),
    "owner": ("Owner", "مالك"),
    "visitor": ("Visitor", "زائر"),
    "tenant": ("Tenant", "مستأجر"),
    "in": ("Entry", "دخول"),
    "out": ("Exit", "مغادرة"),
    "ok": ("Valid", "ساري"),
    "invalid_code": ("Invalid code", "رمز غير صالح"),
    "revoked": ("Revoked", "ملغى"),
    "already_used": ("Already used", "تم استخدامه"),
    "expired": ("Expired", "منتهي"),
    "not_yet_valid": ("Not valid yet", "لم يبدأ بعد"),
    "qr": ("QR code", "رمز QR"),
    "typed": ("Typed ID", "بالرقم"),
    "manual": ("Manual", "يدوي"),
}
COLUMNS = [
    "created_at",
    "holder_name",
    "holder_kind",
    "party_size",
    "unit__building",
    "unit__number",
    "direction",
    "reason",
    "method",
    "manual_reason",
    "guard_name",
]


def build_file_name(*, date_from: date | None, date_to: date | None) -> str:
    days = sorted({day.isoformat() for day in (date_from, date_to) if day})
    return "_".join(["gate-log", *days]) + ".csv"


def escape_formula(text: str | None) -> str:
    return FORMULA_START.sub("'", text or "")


def format_event(event: Any, labels: dict[str | None, str]) -> list[object]:
    return [
        event.created_at.astimezone(settings.COMPOUND_TIME_ZONE).strftime("%Y-%m-%d %H:%M:%S"),
        escape_formula(event.holder_name),
        labels[event.holder_kind],
        event.party_size,
        # One cell, because Excel would read a unit number such as 1-2 as a date.
        escape_formula(event.unit__building and format_unit_label(event.unit__building, event.unit__number)),
        labels[event.direction],
        # An exit needs no valid pass: every single-entry visitor leaves on one that is already used.
        "" if event.direction == Direction.OUT else labels[event.reason or "ok"],
        labels[event.method],
        escape_formula(event.manual_reason),
        escape_formula(event.guard_name),
    ]


def encode_rows(rows: Iterable[Sequence[object]]) -> bytes:
    buffer = io.StringIO()
    csv.writer(buffer).writerows(rows)
    return buffer.getvalue().encode()


def stream_gate_log(events: QuerySet[GateEvent], *, language: Language) -> Iterator[bytes]:
    """Yield the file in parts. Memory use does not depend on the number of `events`."""
    labels = {key: arabic if language == Language.ARABIC else english for key, (english, arabic) in LABELS.items()}
    # Without the byte order mark, Excel reads the file in the Windows code page.
    yield codecs.BOM_UTF8 + encode_rows([HEADERS[language]])
    records = events.values_list(*COLUMNS, named=True).iterator(chunk_size=BATCH_SIZE)
    while batch := list(islice(records, BATCH_SIZE)):
        yield encode_rows(format_event(event, labels) for event in batch)
