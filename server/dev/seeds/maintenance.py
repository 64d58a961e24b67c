from dev.seeds.people import SamplePeople


def seed_maintenance(people: SamplePeople) -> None:
    pass
