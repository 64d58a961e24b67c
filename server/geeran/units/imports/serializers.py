from rest_framework import serializers

from geeran.common.serializers import Serializer
from geeran.units.imports.headers import ImportColumn
from geeran.units.imports.rows import BadRowCause


class ImportUnitsSerializer(Serializer):
    file = serializers.FileField(allow_empty_file=True)
    dryRun = serializers.BooleanField(source="is_dry_run", default=False)


class ImportedUnitSerializer(Serializer):
    label = serializers.CharField()  # type: ignore[assignment]
    contactName = serializers.CharField(source="contact_name")
    contactPhone = serializers.CharField(source="contact_phone")


class BadRowSerializer(Serializer):
    rowNumber = serializers.IntegerField(source="row_number")
    column = serializers.ChoiceField(ImportColumn.choices)
    cause = serializers.ChoiceField(BadRowCause.choices)
    value = serializers.CharField()


class ImportReportSerializer(Serializer):
    newUnits = ImportedUnitSerializer(source="new_units", many=True)
    updatedUnits = ImportedUnitSerializer(source="updated_units", many=True)
    unchangedCount = serializers.IntegerField(source="unchanged_count")
    badRows = BadRowSerializer(source="bad_rows", many=True)
    ignoredColumns = serializers.ListField(source="ignored_columns", child=serializers.CharField())
