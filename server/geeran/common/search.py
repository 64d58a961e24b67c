"""Search that ignores case, digit script and Arabic letter variants.

A searchable queryset has a `search_key`: a column from build_search_key_field, or an alias of SearchKey.
"""

import re
from typing import Any, TypeVar, cast

from django.contrib.postgres.expressions import ArraySubquery
from django.contrib.postgres.indexes import GinIndex, OpClass
from django.db.models import BooleanField, Func, GeneratedField, Model, Q, QuerySet, TextField

from geeran.common.normalization import normalize_digits, normalize_numeric_code, normalize_unit_label

ModelT = TypeVar("ModelT", bound=Model)

LETTER_VARIANTS = "أإآٱىئیؤةک٠١٢٣٤٥٦٧٨٩"
BASE_LETTERS = "اااايييوهك0123456789"
DIACRITICS_AND_TATWEEL = "\u064b\u064c\u064d\u064e\u064f\u0650\u0651\u0652\u0640"
FOLDING_TABLE = str.maketrans(LETTER_VARIANTS, BASE_LETTERS, DIACRITICS_AND_TATWEEL)
TRIGRAM_LENGTH = 3
# PostgreSQL's own word boundary, \m, cannot use a trigram index.
WORD_START = '(^|[ \n.,:;/("،-])'
LABEL_OR_WORD = re.compile(r"(?:[^\W\d]{1,2} )?\d+(?: [^\W\d])?(?!\S)|\S+")
# The group holds the digits that also occur in the number's E.164 form.
PHONE_PATTERN = re.compile(r"(?:\+|00?)([1-9][0-9]{4,})")


class SearchKey(Func):
    """The folded form of text columns. Its constants are inlined so that an expression index on it matches."""

    template = f"translate(lower(%(expressions)s), '{LETTER_VARIANTS}{DIACRITICS_AND_TATWEEL}', '{BASE_LETTERS}')"
    arg_joiner = " || ' ' || "
    output_field = TextField()


class EqualsAny(Func):
    """`column = ANY(array)`. Unlike a join or IN (subquery), it can use an index as one branch of an OR."""

    template = "%(expressions)s)"
    arg_joiner = " = ANY("
    output_field = BooleanField()


def build_search_key_field(*field_names: str) -> Any:
    """A stored key, because folding a text costs ten times more than matching it."""
    return GeneratedField(expression=SearchKey(*field_names), output_field=TextField(), db_persist=True)


def build_search_index(name: str, key: str | SearchKey = "search_key") -> GinIndex:
    return GinIndex(OpClass(key, "gin_trgm_ops"), name=name)


def split_search_words(text: str) -> list[str]:
    if phone := PHONE_PATTERN.fullmatch(normalize_numeric_code(text)):
        return [phone[1]]
    return normalize_digits(text).lower().translate(FOLDING_TABLE).replace("·", " ").replace("-", " ").split()


def respell_as_unit_labels(words: list[str]) -> list[str]:
    """Return `words` as unit labels are stored: ["tw", "9", "04"] becomes ["tw9", "4"]."""
    return [normalize_unit_label(label).lower() for label in LABEL_OR_WORD.findall(" ".join(words))]


def build_word_match(word: str) -> Q:
    """A short `word` matches only the start of a word. Elsewhere it has no trigram, so no index could find it."""
    if len(word) >= TRIGRAM_LENGTH:
        return Q(search_key__contains=word)
    # "12" also finds building B12.
    building_letter = "[a-zء-ي]?" if word.isdigit() else ""
    return Q(search_key__regex=f"{WORD_START}{building_letter}{re.escape(word)}")


def build_row_match(model: type[Model], words: list[str], relations: tuple[str, ...]) -> Q:
    row_match = Q()
    for word in words:
        word_match = build_word_match(word)
        for relation in relations:
            related_model = cast("type[Model]", model._meta.get_field(relation).related_model)
            related_ids = related_model._default_manager.filter(build_word_match(word)).values("pk")
            word_match |= Q(EqualsAny(relation, ArraySubquery(related_ids)))
        row_match &= word_match
    return row_match


def filter_by_search(queryset: QuerySet[ModelT], text: str, *relations: str) -> QuerySet[ModelT]:
    """Keep the rows for which each word of `text` is in their key, or in that of a foreign key in `relations`."""
    words = split_search_words(text)
    match = build_row_match(queryset.model, words, relations)
    if (labels := respell_as_unit_labels(words)) != words:
        match |= build_row_match(queryset.model, labels, relations)
    return queryset.filter(match)
