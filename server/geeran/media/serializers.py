from typing import Any
from uuid import UUID

from django.core.files.uploadedfile import UploadedFile
from rest_framework import serializers

from geeran.common.errors import CommonReason, RefusalError
from geeran.common.serializers import Serializer
from geeran.media.models import PhotoVariant

MAX_FILE_BYTES = 10 * 1024 * 1024


class PhotoKeysField(serializers.ListField):
    """The ordered photos of a record. A repeated key counts once."""

    child = serializers.UUIDField()

    def to_internal_value(self, data: Any) -> list[UUID]:
        return list(dict.fromkeys(super().to_internal_value(data)))


class PhotoSerializer(Serializer):
    key = serializers.UUIDField(source="id")


class PhotoQuerySerializer(Serializer):
    variant = serializers.ChoiceField(PhotoVariant.choices, default=PhotoVariant.FULL)


class UploadPhotoSerializer(Serializer):
    file = serializers.FileField()

    def validate_file(self, file: "UploadedFile[bytes]") -> "UploadedFile[bytes]":
        if (file.size or 0) > MAX_FILE_BYTES:
            raise RefusalError(CommonReason.TOO_LARGE, field="file")
        return file
