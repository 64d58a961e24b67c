import pytest

from dev.seeds import seed_sample_compound
from geeran.accounts.models import User


@pytest.mark.django_db
def test_seeding_creates_an_account_for_each_role_and_status():
    seed_sample_compound()

    assert set(User.objects.values_list("role", "status")) == {
        ("owner", "approved"),
        ("owner", "pending"),
        ("owner", "rejected"),
        ("owner", "disabled"),
        ("guard", "approved"),
        ("staff", "approved"),
    }
