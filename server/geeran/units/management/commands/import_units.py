from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from geeran.common.errors import RefusalError
from geeran.units.imports.rows import UnitRow
from geeran.units.imports.services import ImportReport, import_units


def format_unit(row: UnitRow) -> str:
    return ", ".join(filter(None, [row.label, row.contact_name, row.contact_phone]))


def format_counts(report: ImportReport) -> str:
    return (
        f"{len(report.new_units)} new units, {len(report.updated_units)} updated contacts, "
        f"{report.unchanged_count} unchanged."
    )


class Command(BaseCommand):
    help = "Import units from an .xlsx or UTF-8 CSV file with the columns Building, Unit number, Owner name and Phone."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("file", type=Path)
        parser.add_argument("--dry-run", action="store_true", help="List the changes and save nothing.")

    def handle(self, *args: Any, **options: Any) -> None:
        try:
            with options["file"].open("rb") as file:
                report = import_units(file=file, is_dry_run=options["dry_run"])
        except OSError as error:
            raise CommandError(f"Cannot read {options['file']}: {error.strerror}.") from error
        except RefusalError as error:
            raise CommandError(error.reason.message) from error

        if options["dry_run"]:
            for row in report.new_units:
                self.stdout.write(f"Add {format_unit(row)}")
            for row in report.updated_units:
                self.stdout.write(f"Update {format_unit(row)}")
        if report.ignored_columns:
            self.stderr.write(f"Ignored columns: {', '.join(report.ignored_columns)}")
        for bad_row in report.bad_rows:
            self.stderr.write(f"Row {bad_row.row_number}: {bad_row.column} {bad_row.value!r} {bad_row.cause.label}.")
        if report.bad_rows:
            raise CommandError(f"Nothing was imported. Bad rows: {len(report.bad_rows)}.")
        self.stdout.write(f"{'Dry run' if options['dry_run'] else 'Imported'}: {format_counts(report)}")
