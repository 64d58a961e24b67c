from typing import Any

from rest_framework import serializers

from geeran.common import fields

# Services, not serializers, load and save records, so no serializer is bound to an instance type.
Serializer = serializers.Serializer[Any]


class SearchQuerySerializer(Serializer):
    search = fields.LineField(max_length=100, allow_blank=True, default="")


class RejectionSerializer(Serializer):
    rejectionReason = fields.TextField(source="rejection_reason", max_length=500)
