from dev.seeds.people import SamplePeople


def seed_announcements(people: SamplePeople) -> None:
    pass
