from dataclasses import dataclass, field
from typing import IO

from django.db import transaction

from geeran.accounts.models import Role
from geeran.notifications.services import publish_change
from geeran.units.imports.rows import BadRow, ParsedRows, UnitRow, parse_rows
from geeran.units.imports.tables import read_table
from geeran.units.models import Unit

BATCH_SIZE = 2_000


@dataclass
class ImportReport:
    bad_rows: list[BadRow]
    ignored_columns: list[str]
    new_units: list[UnitRow] = field(default_factory=list)
    # Units on record whose contact the file changes.
    updated_units: list[UnitRow] = field(default_factory=list)
    unchanged_count: int = 0


def compare_with_records(rows: ParsedRows) -> ImportReport:
    report = ImportReport(rows.bad_rows, rows.ignored_columns)
    stored_units = Unit.objects.values_list("building", "number", "contact_name", "contact_phone", "owned_since")
    stored_by_address = {stored[:2]: stored[2:] for stored in stored_units}
    for address, row in rows.units.items():
        if address not in stored_by_address:
            report.new_units.append(row)
            continue
        stored_name, stored_phone, owned_since = stored_by_address[address]
        name, phone = row.contact_name or stored_name, row.contact_phone or stored_phone
        # Once a unit has had an owner, an old file must not bring back a seller or a deleted account.
        if owned_since is None and (name, phone) != (stored_name, stored_phone):
            report.updated_units.append(row._replace(contact_name=name, contact_phone=phone))
        else:
            report.unchanged_count += 1
    return report


@transaction.atomic
def save_units(rows: list[UnitRow]) -> None:
    # Sorted, so that two imports at once lock their rows in the same order.
    Unit.objects.bulk_create(
        (Unit(**row._asdict()) for row in sorted(rows)),
        batch_size=BATCH_SIZE,
        update_conflicts=True,
        unique_fields=["building", "number"],
        update_fields=["contact_name", "contact_phone"],
    )
    publish_change("units", "registrations", roles=[Role.STAFF])


def import_units(*, file: IO[bytes], is_dry_run: bool) -> ImportReport:
    """Save the units of `file`, unless `is_dry_run` is set or the report has a bad row."""
    report = compare_with_records(parse_rows(read_table(file)))
    if not is_dry_run and not report.bad_rows:
        save_units(report.new_units + report.updated_units)
    return report
