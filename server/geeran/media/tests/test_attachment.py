from datetime import timedelta
from uuid import UUID

import pytest

from geeran.common.errors import RefusalError
from geeran.media.models import Photo
from geeran.media.services import attach_photos, delete_photos
from geeran.media.tasks import delete_unattached_photos
from geeran.media.tests.support import list_stored_files, upload_photo
from geeran.units.tests.factories import create_owner


@pytest.fixture
def photo_key(owner_client):
    return UUID(upload_photo(owner_client))


def test_only_the_uploader_attaches_a_key(photo_key):
    with pytest.raises(RefusalError, match="unattached upload of the caller"):
        attach_photos(user=create_owner(), keys=[photo_key])


def test_key_belongs_to_one_record(owner, photo_key):
    attach_photos(user=owner, keys=[photo_key])

    with pytest.raises(RefusalError, match="unattached upload of the caller"):
        attach_photos(user=owner, keys=[photo_key])


def test_edit_keeps_the_photo_of_another_uploader(owner, photo_key):
    attach_photos(user=owner, keys=[photo_key])

    attach_photos(user=create_owner(), keys=[photo_key], current_keys=[photo_key])

    assert Photo.objects.get().is_attached


def test_edit_deletes_the_files_of_an_omitted_photo(owner, photo_key, settings, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks(execute=True):
        attach_photos(user=owner, keys=[], current_keys=[photo_key])

    assert (Photo.objects.count(), list_stored_files(settings)) == (0, [])


def test_files_stay_until_the_commit(photo_key, settings):
    delete_photos(keys=[photo_key])

    assert len(list_stored_files(settings)) == 2


@pytest.mark.parametrize(
    ("age_hours", "is_attached", "expected_count"), [(167, False, 1), (169, False, 0), (169, True, 1)]
)
def test_unattached_photo_is_deleted_after_7_days(photo_key, age_hours, is_attached, expected_count):
    photo = Photo.objects.get()
    Photo.objects.update(created_at=photo.created_at - timedelta(hours=age_hours), is_attached=is_attached)

    delete_unattached_photos()

    assert Photo.objects.count() == expected_count
