from typing import Any
from uuid import UUID

from django.db import connection, transaction
from django.shortcuts import get_object_or_404

from geeran.accounts.models import Role
from geeran.common.errors import RefusalError
from geeran.emergency.models import EmergencyContact
from geeran.emergency.reasons import EmergencyReason
from geeran.notifications.services import publish_change

MAX_CONTACT_COUNT = 50


def lock_contacts() -> list[EmergencyContact]:
    """Return the list in order. Other writers wait until the transaction ends; readers do not."""
    # Row locks would not stop a concurrent insert from taking the same order or the management mark.
    with connection.cursor() as cursor:
        cursor.execute(f"LOCK TABLE {EmergencyContact._meta.db_table} IN SHARE ROW EXCLUSIVE MODE")
    return list(EmergencyContact.objects.order_by("order"))


def save_order(contacts: list[EmergencyContact]) -> None:
    for index, contact in enumerate(contacts):
        contact.order = index
    EmergencyContact.objects.bulk_update(contacts, ["order"])
    publish_change("emergency-contacts", roles=Role)


def save_contact_at_index(contact: EmergencyContact, other_contacts: list[EmergencyContact]) -> EmergencyContact:
    """Save `contact` at the index `contact.order`. Marking it as management unmarks the earlier one."""
    if contact.is_management:
        EmergencyContact.objects.filter(is_management=True).update(is_management=False)
    contact.save()
    save_order([*other_contacts[: contact.order], contact, *other_contacts[contact.order :]])
    return contact


@transaction.atomic
def create_contact(
    *, label: str, number: str, is_management: bool = False, order: int = MAX_CONTACT_COUNT
) -> EmergencyContact:
    contacts = lock_contacts()
    if len(contacts) >= MAX_CONTACT_COUNT:
        raise RefusalError(EmergencyReason.TOO_MANY_CONTACTS)
    return save_contact_at_index(
        EmergencyContact(label=label, number=number, is_management=is_management, order=order), contacts
    )


@transaction.atomic
def update_contact(*, contact_id: UUID | str, **changes: Any) -> EmergencyContact:
    contacts = lock_contacts()
    contact = get_object_or_404(EmergencyContact, id=contact_id)
    contacts.remove(contact)
    for field_name, value in changes.items():
        setattr(contact, field_name, value)
    return save_contact_at_index(contact, contacts)


@transaction.atomic
def delete_contact(*, contact_id: UUID | str) -> None:
    contacts = lock_contacts()
    contact = get_object_or_404(EmergencyContact, id=contact_id)
    contacts.remove(contact)
    contact.delete()
    save_order(contacts)
