from dev.seeds.people import SamplePeople


def seed_emergency(people: SamplePeople) -> None:
    pass
