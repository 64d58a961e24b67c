"""Search that ignores case, digit script and Arabic letter variants."""

from typing import TypeVar

from django.db.models import CharField, Func, Model, Q, QuerySet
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


def split_search_words(text: str) -> list[str]:
    return normalize_digits(text).lower().translate(FOLDING_TABLE).replace("·", " ").replace("-", " ").split()


def filter_by_search(queryset: QuerySet[ModelT], text: str, *field_names: str) -> QuerySet[ModelT]:
    """Keep the rows in which each word of `text` occurs in one of `field_names`."""
    for word in split_search_words(text):
        matches = [Contains(SearchKey(field_name), word) for field_name in field_names]
        queryset = queryset.filter(Q(*matches, _connector=Q.OR))
    return queryset
