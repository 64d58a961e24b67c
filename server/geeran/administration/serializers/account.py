from datetime import timedelta

from django.conf import settings
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from geeran.accounts.models import Language, User
from geeran.accounts.serializers import UserSerializer
from geeran.common import fields
from geeran.common.compound_time import get_compound_now
from geeran.common.serializers import Serializer
from geeran.emergency.models import EmergencyContact
from geeran.units.selectors import list_owned_units
from geeran.units.serializers import RegistrationSerializer, UnitSerializer


class AccountSerializer(UserSerializer):
    """The caller, with all that the app needs to choose and draw its first screen."""

    language = serializers.ChoiceField(Language.choices)
    units = serializers.SerializerMethodField()
    latestRegistration = serializers.SerializerMethodField("get_latest_registration")
    managementNumber = serializers.SerializerMethodField("get_management_number")
    compoundName = serializers.SerializerMethodField("get_compound_name")
    utcOffsetMinutes = serializers.SerializerMethodField("get_utc_offset_minutes")

    @extend_schema_field(UnitSerializer(many=True))
    def get_units(self, user: User) -> object:
        return UnitSerializer(list_owned_units(user), many=True).data

    @extend_schema_field(RegistrationSerializer(allow_null=True))
    def get_latest_registration(self, user: User) -> object:
        registration = user.registrations.order_by("created_at").last()
        return RegistrationSerializer(registration).data if registration else None

    def get_management_number(self, user: User) -> str | None:
        """Null for an approved account, which reads it from the emergency contacts."""
        contacts = EmergencyContact.objects.filter(is_management=True)
        return None if user.is_approved else contacts.values_list("number", flat=True).first()

    def get_compound_name(self, user: User) -> str:
        return settings.COMPOUND_NAME

    def get_utc_offset_minutes(self, user: User) -> int:
        return (get_compound_now().utcoffset() or timedelta()) // timedelta(minutes=1)


class UpdateAccountSerializer(Serializer):
    fullName = fields.FullNameField(source="full_name")
    phone = fields.PhoneField()
    language = serializers.ChoiceField(Language.choices)


class SignInSerializer(Serializer):
    token = serializers.CharField()
    user = AccountSerializer()
