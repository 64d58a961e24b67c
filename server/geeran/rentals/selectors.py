from uuid import UUID

from geeran.accounts.models import User


def can_read_photo(*, user: User, photo_key: UUID) -> bool:
    return False
