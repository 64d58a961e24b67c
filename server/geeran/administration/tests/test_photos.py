from geeran.media.tests.support import list_stored_files, upload_photo
from tests.support import get_refusal


def test_unattached_photo_is_hidden_from_everyone_but_its_uploader(owner_client, other_owner_client, staff_client):
    path = f"/media/{upload_photo(owner_client)}"

    statuses = [client.get(path).status_code for client in (owner_client, other_owner_client, staff_client)]

    assert statuses == [200, 404, 404]


def test_image_loader_gets_a_jpeg(owner_client):
    response = owner_client.get(f"/media/{upload_photo(owner_client)}", headers={"Accept": "image/*"})

    assert response["Content-Type"] == "image/jpeg"


def test_shared_caches_may_not_store_a_photo(owner_client):
    assert "private" in owner_client.get(f"/media/{upload_photo(owner_client)}")["Cache-Control"]


def test_unknown_variant_is_invalid(owner_client):
    assert get_refusal(owner_client.get(f"/media/{upload_photo(owner_client)}?variant=../x")) == (422, "invalid_input")


def test_photo_without_its_file_is_not_found(owner_client, settings):
    key = upload_photo(owner_client)
    for path in list_stored_files(settings):
        path.unlink()

    assert get_refusal(owner_client.get(f"/media/{key}")) == (404, "not_found")
