from dev.seeds.people import SamplePeople


def seed_rentals(people: SamplePeople) -> None:
    pass
