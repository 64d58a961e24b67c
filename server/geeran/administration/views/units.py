from collections.abc import Mapping
from typing import IO, Any

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from geeran.accounts.permissions import STAFF
from geeran.accounts.viewsets import ApiViewSet
from geeran.administration.selectors import list_units, search_units
from geeran.administration.serializers.units import ManagedUnitSerializer
from geeran.common.errors import RefusalError
from geeran.common.parsers import check_upload_length
from geeran.common.serializers import SearchQuerySerializer
from geeran.units.imports.serializers import ImportReportSerializer, ImportUnitsSerializer
from geeran.units.imports.services import import_units
from geeran.units.imports.tables import MAX_FILE_BYTES
from geeran.units.models import Unit
from geeran.units.reasons import UnitReason
from geeran.units.serializers import CreateUnitSerializer, UpdateUnitSerializer
from geeran.units.services import create_unit, update_unit


class ImportParser(MultiPartParser):
    """Refuses an oversized body before any of it is read."""

    def parse(
        self, stream: IO[Any], media_type: str | None = None, parser_context: Mapping[str, Any] | None = None
    ) -> Any:
        assert parser_context is not None
        check_upload_length(
            parser_context["request"], max_file_bytes=MAX_FILE_BYTES, reason=UnitReason.IMPORT_TOO_LARGE
        )
        return super().parse(stream, media_type, parser_context)


class UnitViewSet(ApiViewSet[Unit]):
    queryset = Unit.objects.none()
    serializer_class = ManagedUnitSerializer
    roles = dict.fromkeys(["list", "create", "retrieve", "partial_update", "import_file"], STAFF)

    def get_queryset(self) -> QuerySet[Unit]:
        return list_units()

    @extend_schema(parameters=[SearchQuerySerializer])
    def list(self, request: Request) -> Response:
        """By address. `search` matches the address, an owner's name or the imported contact's name."""
        return self.build_page_response(search_units(self.validate_query(SearchQuerySerializer)["search"]))

    @extend_schema(request=CreateUnitSerializer, responses={201: ManagedUnitSerializer})
    def create(self, request: Request) -> Response:
        body = self.validate_body(CreateUnitSerializer)
        return self.build_created_response(lambda: create_unit(**body))

    def retrieve(self, request: Request, pk: str) -> Response:
        return self.build_response(self.get_object())

    @extend_schema(request=UpdateUnitSerializer)
    def partial_update(self, request: Request, pk: str) -> Response:
        """Corrects the address or the contact. An empty contactName or contactPhone erases it."""
        update_unit(unit_id=pk, changes=self.validate_body(UpdateUnitSerializer))
        return self.build_response(self.get_object())

    @extend_schema(request=ImportUnitsSerializer)
    @action(
        detail=False,
        methods=["post"],
        url_path="import",
        parser_classes=[ImportParser],
        serializer_class=ImportReportSerializer,
    )
    def import_file(self, request: Request) -> Response:
        """Imports all rows of an .xlsx or UTF-8 CSV file, or none. Repeating it changes nothing."""
        body = self.validate_body(ImportUnitsSerializer)
        report = import_units(file=body["file"], is_dry_run=body["is_dry_run"])
        if report.bad_rows and not body["is_dry_run"]:
            raise RefusalError(UnitReason.IMPORT_HAS_BAD_ROWS, field="file")
        return self.build_response(report)
