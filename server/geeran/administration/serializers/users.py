from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from geeran.accounts.models import Role, User, UserStatus
from geeran.accounts.serializers import UserSerializer
from geeran.common.serializers import SearchQuerySerializer
from geeran.units.serializers import UnitSerializer


class PersonSerializer(UserSerializer):
    units = serializers.SerializerMethodField()

    @extend_schema_field(UnitSerializer(many=True))
    def get_units(self, user: User) -> object:
        return UnitSerializer([ownership.unit for ownership in user.ownerships.all()], many=True).data


class PersonQuerySerializer(SearchQuerySerializer):
    role = serializers.ChoiceField(Role.choices, required=False)
    status = serializers.ChoiceField(UserStatus.choices, required=False)
