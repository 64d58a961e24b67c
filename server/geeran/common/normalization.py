"""Makes input as people type it equal to clean input."""

import re
import unicodedata

import phonenumbers

# Arabic-Indic, Persian and full-width digits, then the Arabic decimal and thousands separators.
DIGIT_TABLE = str.maketrans("٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹０１２３４５６７８９٫٬", "0123456789" * 3 + ".,")
# Direction marks, embeddings, isolates, the zero-width space and the byte order mark.
INVISIBLE_CHARACTERS = re.compile("[\u061c\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]")
# The gap in "B 12", "TH-4" or "4 A". The one after a word, as in "Villa 12", stays.
LABEL_PREFIX_GAP = re.compile(r"^([^\W\d]{1,2})[ -]+(?=\d)")
LABEL_SUFFIX_GAP = re.compile(r"(?<=\d)[ -]+(?=[^\W\d]$)")
LEADING_ZEROS = re.compile(r"^0+(?=\d+$)")
DEFAULT_PHONE_REGION = "EG"


def normalize_text(text: str) -> str:
    return unicodedata.normalize("NFC", INVISIBLE_CHARACTERS.sub("", text)).replace("\r\n", "\n").strip()


def normalize_line(text: str) -> str:
    return " ".join(normalize_text(text).split())


def normalize_digits(text: str) -> str:
    return normalize_text(text).translate(DIGIT_TABLE)


def normalize_numeric_code(text: str) -> str:
    return re.sub(r"[\s-]", "", normalize_digits(text))


def normalize_email(text: str) -> str:
    return normalize_digits(text).lower()


def normalize_unit_label(text: str) -> str:
    label = normalize_line(normalize_digits(text)).upper()
    label = LABEL_PREFIX_GAP.sub(r"\1", label)
    label = LABEL_SUFFIX_GAP.sub("", label)
    return LEADING_ZEROS.sub("", label)


def normalize_phone(text: str) -> str:
    """Return `text` in E.164 form. Raise ValueError if it is not a valid number."""
    try:
        number = phonenumbers.parse(normalize_digits(text), DEFAULT_PHONE_REGION)
    except phonenumbers.NumberParseException as error:
        raise ValueError("text is not a phone number") from error
    if not phonenumbers.is_valid_number(number):
        raise ValueError("text is not a valid phone number")
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
