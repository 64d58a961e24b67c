"""The sample compound. Every person in it is fictional."""

from django.db import transaction

from dev.seeds.gate import seed_gate
from dev.seeds.people import seed_people


@transaction.atomic
def seed_sample_compound() -> None:
    people = seed_people()
    seed_gate(people)
