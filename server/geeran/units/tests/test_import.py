import csv
import io
import zipfile
from datetime import date

import openpyxl
import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from django.core.management import CommandError, call_command
from hypothesis import given
from hypothesis import strategies as st

from geeran.common.errors import RefusalError
from geeran.units.imports.rows import UnitRow, parse_rows
from geeran.units.imports.tables import DELIMITERS, MAX_EXPANDED_BYTES, MAX_FILE_BYTES, MAX_ROW_COUNT, read_table
from geeran.units.models import Unit
from geeran.units.tests.factories import RegistrationFactory, UnitFactory
from tests.support import get_refusal, get_results

HEADER = "Building,Unit number,Owner name,Phone\n"
CLEAN_FILE = f"{HEADER}B12,4,Mona Adel,01005550101\nB12,5,,\n"
CLEAN_UNITS = [("B12", "4", "Mona Adel", "+201005550101"), ("B12", "5", "", "")]


def build_workbook(*sheets):
    workbook = openpyxl.Workbook(write_only=True)
    for rows in sheets:
        sheet = workbook.create_sheet()
        for row in rows:
            sheet.append(row)
    buffer = io.BytesIO()
    workbook.save(buffer)
    return buffer.getvalue()


def build_archive(content):
    buffer = io.BytesIO()
    with zipfile.ZipFile(buffer, "w", zipfile.ZIP_DEFLATED) as archive:
        archive.writestr("xl/worksheets/sheet1.xml", content)
    return buffer.getvalue()


def encode_content(content):
    return content.encode() if isinstance(content, str) else content


def parse_file(content):
    return parse_rows(read_table(io.BytesIO(encode_content(content))))


def upload_file(client, content, *, is_dry_run=False):
    body = {"file": SimpleUploadedFile("units", encode_content(content)), "dryRun": is_dry_run}
    return client.post("/units/import", body, format="multipart")


def list_stored_units():
    return list(Unit.objects.order_by("number").values_list("building", "number", "contact_name", "contact_phone"))


def test_import_saves_units_with_their_contacts(staff_client):
    upload_file(staff_client, CLEAN_FILE)

    assert list_stored_units() == CLEAN_UNITS


def test_dry_run_lists_the_new_units_and_saves_nothing(staff_client):
    report = upload_file(staff_client, CLEAN_FILE, is_dry_run=True).json()

    assert [unit["label"] for unit in report["newUnits"]] == ["B12 · 4", "B12 · 5"]
    assert list_stored_units() == []


def test_dry_run_gives_a_bad_row_its_spreadsheet_number(staff_client):
    report = upload_file(staff_client, f"Units\n\n{HEADER}\nB1,1,,0100\n", is_dry_run=True).json()

    assert report["badRows"] == [{"rowNumber": 5, "column": "phone", "cause": "invalid_phone", "value": "0100"}]


def test_one_bad_row_stops_the_whole_import(staff_client):
    response = upload_file(staff_client, f"{CLEAN_FILE}B12,,,\n")

    assert (get_refusal(response), list_stored_units()) == ((422, "import_has_bad_rows"), [])


def test_repeating_an_import_changes_nothing(staff_client):
    upload_file(staff_client, CLEAN_FILE)

    report = upload_file(staff_client, CLEAN_FILE).json()

    assert (report["newUnits"], report["updatedUnits"], report["unchangedCount"]) == ([], [], 2)


def test_later_file_fills_in_a_contact_and_keeps_the_rest(staff_client):
    upload_file(staff_client, CLEAN_FILE)

    upload_file(staff_client, f"{HEADER}B12,4,,\nB12,5,Dina Lotfy,\n")

    assert list_stored_units() == [CLEAN_UNITS[0], ("B12", "5", "Dina Lotfy", "")]


def test_old_file_does_not_restore_the_contact_of_a_unit_that_has_had_an_owner(staff_client):
    UnitFactory(building="B12", number="4")

    upload_file(staff_client, CLEAN_FILE)

    assert list_stored_units()[0] == ("B12", "4", "", "")


def test_registration_shows_that_its_phone_matches_the_imported_contact(staff_client):
    upload_file(staff_client, CLEAN_FILE)
    RegistrationFactory(building="B12", unit_number="4", user__phone="+201005550101")

    assert get_results(staff_client.get("/registrations"))[0]["isPhoneMatching"]


SAVED_FILES = {
    "semicolons": CLEAN_FILE.replace(",", ";"),
    "byte order mark": "\ufeff" + CLEAN_FILE.replace("\n", "\r\n"),
    "title": f"Palm Court, units\n\n{CLEAN_FILE}",
    "empty rows": CLEAN_FILE.replace("\n", "\n,,,\n\n , \t,\n"),
    "decimals": CLEAN_FILE.replace(",4,", ",4.0,").replace("01005550101", "1005550101.0"),
    "phone without plus": CLEAN_FILE.replace("01005550101", "201005550101"),
    "exponent with every digit": CLEAN_FILE.replace("01005550101", "1.005550101E+09"),
    "exponent with a decimal comma": CLEAN_FILE.replace(",", ";").replace("01005550101", "2,0100555010100E+11"),
    "full-width digits": CLEAN_FILE.translate(str.maketrans("0123456789", "０１２３４５６７８９")),
    "protected text": CLEAN_FILE.replace("01005550101", '="01005550101"'),
    "placeholders": CLEAN_FILE.replace("5,,", "5,-,N/A"),
    "total": f"{CLEAN_FILE}Total,2,,\n",
    "repeated header and rows": CLEAN_FILE * 2,
    "other headers": "Mobile No.,owner_name,UNIT #,Bldg\n0100 555 0101,Mona Adel,4,b12\n,,5,b12",
    "arabic": "رقم العمارة,رقم الوحدة,اسم المالك,رقم الهاتف\nB١٢,٤,Mona Adel,٠١٠٠٥٥٥٠١٠١\nB12,٥",
    "workbook": build_workbook(
        [["Notes"]],
        [["Units"], [], ["المبنى", "الشقة", "المالك", "الموبايل"], ["B12", 4.0, "Mona Adel", 1005550101], ["B12", 5]],
    ),
}


@pytest.mark.parametrize("name", SAVED_FILES)
def test_file_as_a_spreadsheet_saves_it_reads_like_the_clean_one(name):
    rows = parse_file(SAVED_FILES[name])

    assert (list(rows.units.values()), rows.bad_rows) == (CLEAN_UNITS, [])


@pytest.mark.parametrize(
    ("line", "expected"),
    [
        (",4,,", ("building", "missing")),
        (f"B1,{'4' * 21},,", ("unitNumber", "too_long")),
        ("B1,4,,1.00555E+09", ("phone", "converted")),
        ("B1,4,,1.00555010E+09", ("phone", "converted")),
        ("B1,4,,1.0055501015E+09", ("phone", "converted")),
        ("B1,1.20E+02,,", ("unitNumber", "converted")),
        ("B1,#REF!,,", ("unitNumber", "converted")),
        ("B1,4,Mo\0na,", ("ownerName", "unreadable")),
        ("B1,4,Mona,\nb1,4,Dina,", ("unitNumber", "duplicate")),
    ],
)
def test_bad_row_names_its_column_and_cause(line, expected):
    assert [(row.column, row.cause) for row in parse_file(HEADER + line).bad_rows] == [expected]


def test_unit_number_that_became_a_date_is_a_bad_row():
    rows = parse_file(build_workbook([["Building", "Unit"], ["B1", date(2027, 2, 1)]]))

    assert [row.cause for row in rows.bad_rows] == ["converted"]


def test_unrecognized_columns_are_reported():
    assert parse_file("Building,Unit,Area,WhatsApp\nB1,1,90,01005550101").ignored_columns == ["Area", "WhatsApp"]


@pytest.mark.parametrize(
    ("build_content", "expected"),
    [
        (lambda: "", (422, "import_no_header")),
        (lambda: "B12,4\nB12,5", (422, "import_no_header")),
        (lambda: "العمارة,الوحدة\nأ,1".encode("cp1256"), (422, "import_unreadable")),
        (lambda: build_archive("text"), (422, "import_unreadable")),
        (lambda: f'{HEADER}B1,1,"Mona,\nB1,2,,', (422, "import_broken_quotes")),
        (lambda: "Building,Unit,Flat\nB1,1,2", (422, "import_repeated_column")),
        (lambda: build_workbook(*[[["Building", "Unit"]]] * 2), (422, "import_several_sheets")),
        (lambda: HEADER + "B1,1\n" * (MAX_ROW_COUNT + 1), (413, "import_too_large")),
        (lambda: build_archive("<row><c><v>1</v></c></row>" * (MAX_ROW_COUNT + 2)), (413, "import_too_large")),
        (lambda: " " * (MAX_FILE_BYTES + 1), (413, "import_too_large")),
        (lambda: " " * (MAX_FILE_BYTES * 2), (413, "import_too_large")),
        (lambda: build_archive(" " * (MAX_EXPANDED_BYTES + 1)), (413, "import_too_large")),
    ],
)
def test_unusable_file_is_refused_with_its_cause(staff_client, build_content, expected):
    assert get_refusal(upload_file(staff_client, build_content())) == expected


labels = st.from_regex(r"[A-D]?[1-9][0-9]{0,2}", fullmatch=True)
names = st.sampled_from(["", "Mona Adel", "هالة مصطفى", 'Adel; Sons, "Trading" | Co'])
unit_rows = st.builds(UnitRow, labels, labels, names, st.sampled_from(["", "+201005550101", "+442079460000"]))


@given(st.lists(unit_rows, unique_by=lambda row: row.address), st.sampled_from(DELIMITERS), st.permutations(range(4)))
def test_units_survive_any_delimiter_and_column_order(units, delimiter, column_order):
    buffer = io.StringIO()
    rows = [HEADER.strip().split(","), *units]
    csv.writer(buffer, delimiter=delimiter).writerows([row[index] for index in column_order] for row in rows)

    assert list(parse_file(buffer.getvalue()).units.values()) == units


@given(st.text())
def test_any_text_below_a_header_gives_valid_units_or_a_cause(text):
    try:
        units = parse_file(HEADER + text).units.values()
    except RefusalError as error:
        assert error.reason.code == "import_broken_quotes"  # noqa: PT017
    else:
        assert all(0 < len(unit.building) <= 20 and 0 < len(unit.number) <= 20 for unit in units)


@pytest.mark.django_db
def test_command_imports_a_file(tmp_path):
    (tmp_path / "units.csv").write_text(CLEAN_FILE)

    call_command("import_units", tmp_path / "units.csv")

    assert list_stored_units() == CLEAN_UNITS


@pytest.mark.django_db
def test_command_lists_bad_rows_and_fails(tmp_path, capsys):
    (tmp_path / "units.csv").write_text(f"{HEADER}B1,1,,0100")

    with pytest.raises(CommandError, match="Nothing was imported"):
        call_command("import_units", tmp_path / "units.csv")

    assert "Row 2: phone '0100' is not a valid phone number." in capsys.readouterr().err
