from rest_framework import serializers

from geeran.accounts.models import Role, UserStatus
from geeran.accounts.sign_in import CODE_LENGTH
from geeran.common import fields
from geeran.common.serializers import Serializer


class UserSerializer(Serializer):
    id = serializers.UUIDField()
    email = serializers.CharField()
    role = serializers.ChoiceField(Role.choices)
    status = serializers.ChoiceField(UserStatus.choices)
    fullName = serializers.CharField(source="full_name")
    phone = serializers.CharField()
    createdAt = fields.InstantField(source="created_at")


class SendCodeSerializer(Serializer):
    email = fields.EmailField()


class VerifyCodeSerializer(SendCodeSerializer):
    code = fields.NumericCodeField(length=CODE_LENGTH)


class CreateEmployeeSerializer(Serializer):
    email = fields.EmailField()
    fullName = fields.FullNameField(source="full_name")
    phone = fields.PhoneField(required=False)
    role = serializers.ChoiceField([Role.GUARD.value, Role.STAFF.value])
