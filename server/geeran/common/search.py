"""Search that ignores case, digit script and Arabic letter variants."""

from collections.abc import Iterable
from typing import TypeVar, cast

from django.contrib.postgres.expressions import ArraySubquery
from django.contrib.postgres.indexes import GinIndex, OpClass
from django.db.models import BooleanField, CharField, F, Func, Model, Q, QuerySet
from django.db.models.functions import Lower
from django.db.models.lookups import Contains

from geeran.common.normalization import normalize_digits

ModelT = TypeVar("ModelT", bound=Model)

LETTER_VARIANTS = "أإآٱىئیؤةک٠١٢٣٤٥٦٧٨٩"
BASE_LETTERS = "اااايييوهك0123456789"
DIACRITICS_AND_TATWEEL = "\u064b\u064c\u064d\u064e\u064f\u0650\u0651\u0652\u0640"
FOLDING_TABLE = str.maketrans(LETTER_VARIANTS, BASE_LETTERS, DIACRITICS_AND_TATWEEL)


class SearchKey(Func):
    """The folded form of a column. Its constants are inlined so that an expression index on it matches."""

    template = f"translate(%(expressions)s, '{LETTER_VARIANTS}{DIACRITICS_AND_TATWEEL}', '{BASE_LETTERS}')"
    output_field = CharField()

    def __init__(self, field_name: str) -> None:
        super().__init__(Lower(field_name))


class EqualsAny(Func):
    """`column = ANY(array)`. Unlike a join or IN (subquery), it can use an index as one branch of an OR."""

    template = "%(expressions)s)"
    arg_joiner = " = ANY("
    output_field = BooleanField()


def split_search_words(text: str) -> list[str]:
    return normalize_digits(text).lower().translate(FOLDING_TABLE).replace("·", " ").replace("-", " ").split()


def build_word_match(word: str, fields: Iterable[str | F]) -> Q:
    keys = [field if isinstance(field, F) else SearchKey(field) for field in fields]
    return Q(*(Contains(key, word) for key in keys), _connector=Q.OR)


def filter_by_search(
    queryset: QuerySet[ModelT], text: str, *fields: str | F, **related_field_names: list[str]
) -> QuerySet[ModelT]:
    """Keep the rows in which each word of `text` occurs in one of `fields`.

    A field is a name, or an F of a column that already holds a SearchKey.
    A keyword names a foreign key and the fields of its row that also count, such as owner=["full_name"].
    """
    for word in split_search_words(text):
        match = build_word_match(word, fields)
        for relation, names in related_field_names.items():
            related_model = cast("type[Model]", queryset.model._meta.get_field(relation).related_model)
            related_ids = related_model._default_manager.filter(build_word_match(word, names)).values("pk")
            match |= Q(EqualsAny(relation, ArraySubquery(related_ids)))
        queryset = queryset.filter(match)
    return queryset


def build_search_index(name: str, *field_names: str) -> GinIndex:
    """A trigram index, which serves words of three characters or more."""
    return GinIndex(*(OpClass(SearchKey(field_name), "gin_trgm_ops") for field_name in field_names), name=name)
