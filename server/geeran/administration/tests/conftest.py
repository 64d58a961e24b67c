from datetime import timedelta
from types import SimpleNamespace

import pytest

from geeran.common.compound_time import get_compound_today
from geeran.facilities.tests.support import FacilityFactory, book_slot
from geeran.gate.tests.support import create_permit, create_tenant, get_owner_code
from geeran.maintenance.tests.support import create_request
from geeran.media.tests.support import upload_photo
from geeran.rentals.tests.factories import ListingFactory


@pytest.fixture
def records(owner, owner_client, unit):
    """One record of each kind that an owner makes for a unit."""
    booking_date = (get_compound_today() + timedelta(days=2)).isoformat()
    book_slot(owner_client, unit, FacilityFactory(), date=booking_date)
    ListingFactory(unit=unit, owner=owner, photo_keys=[upload_photo(owner_client)])
    return SimpleNamespace(
        owner_code=get_owner_code(owner_client, unit),
        permit=create_permit(owner_client, unit),
        tenant_pass=create_tenant(owner_client, unit)["gatePass"],
        request_ids={
            status: create_request(owner_client, unit, status, photoKeys=[upload_photo(owner_client)])
            for status in ["quoted", "in_progress", "completed"]
        },
    )
