import pytest

from geeran.accounts.models import User
from geeran.accounts.tests.factories import UserFactory
from geeran.common.search import filter_by_search

NAME = "Mona El-Sayed"


@pytest.fixture
def user(db):
    return UserFactory(full_name=NAME, phone="+201001234567")


def search_users(text):
    return list(filter_by_search(User.objects.all(), text))


def test_each_stage_of_typing_a_name_finds_it(user):
    results = [search_users(NAME[:length]) for length in range(1, len(NAME) + 1)]

    assert results == [[user]] * len(NAME)


def test_three_characters_match_inside_a_word(user):
    assert search_users("aye") == [user]


def test_two_characters_do_not_match_inside_a_word(user):
    assert search_users("ay") == []


@pytest.mark.parametrize("name", ["Mona (El Sayed)", "Mona\nEl Sayed", "Mona/El Sayed"])
def test_word_starts_after_punctuation(db, name):
    user = UserFactory(full_name=name)

    assert search_users("el") == [user]


@pytest.mark.parametrize("text", ["010 0123 45 67", "+20 100 123 4567", "0020-100-123-4567", "٠١٠٠١٢", "4567"])
def test_phone_matches_in_any_spelling(user, text):
    assert search_users(text) == [user]


@pytest.mark.parametrize("text", [".", ".*", "(", "[", "\\", "m|", "m%a", "m_n"])
def test_pattern_characters_are_text(user, text):
    assert search_users(text) == []
