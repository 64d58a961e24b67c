from collections.abc import Sequence
from datetime import timedelta
from decimal import Decimal
from uuid import UUID

from dev.seeds.home_pictures import HomeScene, draw_bedroom, draw_facade, draw_living_room, upload_home_picture
from dev.seeds.people import SamplePeople
from geeran.accounts.models import User
from geeran.rentals.models import RentalPeriod
from geeran.rentals.services import approve_listing, create_listing, reject_listing
from geeran.units.selectors import list_owned_units

ACCENTS = ["#3D7A8C", "#C46A4A", "#5B6FB0", "#6E8F58"]


def list_unit(
    owner: User,
    description: str,
    *,
    bedrooms: int,
    price: int,
    period: RentalPeriod = RentalPeriod.MONTH,
    scenes: Sequence[HomeScene] = (),
    age_days: int,
) -> UUID:
    """List the unit that `owner` registered last."""
    listing = create_listing(
        owner=owner,
        unit_id=list_owned_units(owner).reverse()[0].id,
        bedrooms=bedrooms,
        price=Decimal(price),
        period=period,
        description=description,
        photo_keys=[upload_home_picture(owner, scene, ACCENTS[bedrooms % len(ACCENTS)]) for scene in scenes],
    )
    listing.created_at -= timedelta(days=age_days)
    listing.save()
    return listing.id


def seed_rentals(people: SamplePeople) -> None:
    hala, sherif, dina = people.neighbours
    live_listing_ids = [
        list_unit(
            sherif,
            "Corner home with a private garden and a small pool, two minutes from the clubhouse. "
            "Furnished, with air conditioning in every room. Free from next month, for a year or more.",
            bedrooms=3,
            price=42_000,
            scenes=[draw_facade, draw_living_room, draw_bedroom],
            age_days=1,
        ),
        list_unit(
            hala,
            "شقة مفروشة بالكامل في الدور الثاني تطل على البحيرة، بمطبخ مجهز ومكان للسيارة.",
            bedrooms=2,
            price=24_500,
            scenes=[draw_living_room, draw_bedroom],
            age_days=3,
        ),
        list_unit(
            people.co_owner,
            "Quiet studio for visiting family. Linen and Wi-Fi included; three nights or more.",
            bedrooms=0,
            price=1_800,
            period=RentalPeriod.DAY,
            scenes=[draw_bedroom],
            age_days=6,
        ),
    ]
    for listing_id in live_listing_ids:
        approve_listing(listing_id=listing_id)
    list_unit(
        dina,
        "Bright flat on the top floor, newly painted, with a balcony over the park.",
        bedrooms=1,
        price=16_000,
        scenes=[draw_living_room, draw_facade],
        age_days=0,
    )
    rejected_id = list_unit(people.owner, "Flat for rent.", bedrooms=2, price=22_000, age_days=9)
    reject_listing(listing_id=rejected_id, rejection_reason="Please add photos and say whether it is furnished.")
