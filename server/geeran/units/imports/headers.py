"""Recognizes the header row of a unit list, in English or Arabic."""

import re
from collections.abc import Sequence

from django.db import models

from geeran.common.search import split_search_words


class ImportColumn(models.TextChoices):
    BUILDING = "building"
    UNIT_NUMBER = "unitNumber"
    OWNER_NAME = "ownerName"
    PHONE = "phone"


# Spelled as fold_header returns them: without spaces, punctuation, articles or a word for "number".
HEADER_PATTERNS = {
    ImportColumn.BUILDING: re.compile("(building|bldg|block)(name|code)?|(اسم|كود)?(عماره|مبني|عقار|بلوك)"),
    ImportColumn.UNIT_NUMBER: re.compile("unit|flat|apartment|apt|وحده|شقه"),
    ImportColumn.OWNER_NAME: re.compile("owners?|(owners?|contact)?(full)?name|(اسم)?مالك|اسم(بالكامل)?"),
    ImportColumn.PHONE: re.compile(
        "(owners?|contact)?(phone|mobile|mobilephone|telephone|tel)|(هاتف|تليفون|تلفون|موبايل|محمول|جوال)(مالك|محمول)?"
    ),
}
FILLER = re.compile(r"\(.*\)|(number|num|no)(?=\W*$)|\bرقم|(?<![^\W_])ال")


def fold_header(text: str) -> str:
    return re.sub(r"[\W_]", "", FILLER.sub("", " ".join(split_search_words(text))))


def identify_column(header_text: str) -> ImportColumn | None:
    folded_text = fold_header(header_text)
    return next((column for column, pattern in HEADER_PATTERNS.items() if pattern.fullmatch(folded_text)), None)


def is_header(cells: Sequence[object]) -> bool:
    return {ImportColumn.BUILDING, ImportColumn.UNIT_NUMBER} <= {identify_column(str(cell)) for cell in cells}
