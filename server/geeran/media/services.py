from collections.abc import Collection, Iterable
from typing import IO
from uuid import UUID

from django.db import transaction

from geeran.accounts.models import User
from geeran.common.errors import RefusalError
from geeran.media.images import create_variants
from geeran.media.models import Photo
from geeran.media.reasons import MediaReason
from geeran.media.storage import delete_files, save_files


def create_photo(*, uploader: User, file: IO[bytes]) -> Photo:
    variants = create_variants(file)
    # A write that timed out can still complete. The row outlives the failure, so that such a file gets deleted.
    photo = Photo.objects.create(uploader=uploader)
    save_files(photo.id, variants)
    return photo


def delete_photos(*, keys: Iterable[UUID]) -> None:
    """Delete the rows now and the files after the commit, so that a rollback loses no file."""
    key_list = list(keys)
    Photo.objects.filter(id__in=key_list).delete()
    transaction.on_commit(lambda: delete_files(key_list), robust=True)


@transaction.atomic
def attach_photos(
    *, user: User, keys: Collection[UUID], current_keys: Collection[UUID] = (), field: str = "photoKeys"
) -> None:
    """Make `keys` the photos of a record that has `current_keys`. Call it in the transaction that saves the record.

    A new key must be an unattached upload of `user`. A current key stays, whoever uploaded it, or is deleted if
    `keys` omits it. `field` names the request field in a refusal.
    """
    new_keys = set(keys) - set(current_keys)
    attached_count = Photo.objects.filter(id__in=new_keys, uploader=user, is_attached=False).update(is_attached=True)
    if attached_count != len(new_keys):
        raise RefusalError(MediaReason.PHOTO_NOT_FOUND, field=field)
    if removed_keys := set(current_keys) - set(keys):
        delete_photos(keys=removed_keys)
