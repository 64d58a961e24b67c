import factory

from geeran.rentals.models import ListingStatus, RentalListing, RentalPeriod
from geeran.units.tests.factories import UnitFactory, create_owner


class ListingFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = RentalListing

    unit = factory.SubFactory(UnitFactory)
    owner = factory.LazyAttribute(lambda listing: create_owner(listing.unit))
    bedrooms = 2
    price = "15000.00"
    period = RentalPeriod.MONTH
    description = "Furnished, with a garden."
    status = ListingStatus.LIVE
