from collections.abc import Mapping
from typing import IO, Any

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from geeran.accounts.permissions import OWNERS
from geeran.accounts.viewsets import ApiViewSet
from geeran.common.parsers import check_upload_length
from geeran.media.models import Photo
from geeran.media.serializers import MAX_FILE_BYTES, PhotoSerializer, UploadPhotoSerializer
from geeran.media.services import create_photo


class PhotoUploadParser(MultiPartParser):
    def parse(
        self, stream: IO[Any], media_type: str | None = None, parser_context: Mapping[str, Any] | None = None
    ) -> Any:
        assert parser_context is not None
        check_upload_length(parser_context["request"], max_file_bytes=MAX_FILE_BYTES)
        return super().parse(stream, media_type, parser_context)


class PhotoUploadViewSet(ApiViewSet[Photo]):
    queryset = Photo.objects.none()
    serializer_class = PhotoSerializer
    parser_classes = [PhotoUploadParser]
    roles = {"create": OWNERS}

    def get_queryset(self) -> QuerySet[Photo]:
        return self.user.photos.all()

    @extend_schema(request=UploadPhotoSerializer, responses={201: PhotoSerializer})
    def create(self, request: Request) -> Response:
        """Takes a JPEG, PNG or WebP image of at most 10 MB and 16 megapixels."""
        body = self.validate_body(UploadPhotoSerializer)
        return self.build_created_response(lambda: create_photo(uploader=self.user, **body))
