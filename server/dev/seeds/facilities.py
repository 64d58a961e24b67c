from dev.seeds.people import SamplePeople


def seed_facilities(people: SamplePeople) -> None:
    pass
