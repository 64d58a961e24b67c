from dev.seeds.people import SamplePeople
from geeran.emergency.services import create_contact


def seed_emergency(people: SamplePeople) -> None:
    create_contact(label="Management office", number="+201005550120", is_management=True)
    create_contact(label="Main gate security", number="+201005550121")
    create_contact(label="Compound clinic", number="+201005550122")
    create_contact(label="Night maintenance", number="+201005550123")
