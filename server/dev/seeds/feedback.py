from dev.seeds.people import SamplePeople


def seed_feedback(people: SamplePeople) -> None:
    pass
