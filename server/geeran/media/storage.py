import logging
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from typing import IO
from uuid import UUID

from botocore.exceptions import BotoCoreError, ClientError
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage

from geeran.common.errors import CommonReason, RefusalError
from geeran.media.models import PhotoVariant, get_photo_path
from geeran.media.reasons import MediaReason

logger = logging.getLogger(__name__)


@contextmanager
def refuse_on_storage_error() -> Iterator[None]:
    try:
        yield
    except (OSError, BotoCoreError, ClientError) as error:
        logger.error("The media storage failed: %s", error)
        raise RefusalError(MediaReason.STORAGE_UNAVAILABLE) from error


def delete_files(keys: Iterable[UUID]) -> None:
    for key in keys:
        for variant in PhotoVariant:
            default_storage.delete(get_photo_path(key, variant))


def save_files(key: UUID, variants: dict[PhotoVariant, bytes]) -> None:
    with refuse_on_storage_error():
        try:
            for variant, content in variants.items():
                default_storage.save(get_photo_path(key, variant), ContentFile(content))
        except Exception:
            delete_files([key])
            raise


def open_file(key: UUID, variant: PhotoVariant) -> IO[bytes]:
    with refuse_on_storage_error():
        try:
            return default_storage.open(get_photo_path(key, variant))
        except FileNotFoundError as error:
            raise RefusalError(CommonReason.NOT_FOUND) from error
