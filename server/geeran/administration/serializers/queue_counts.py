from rest_framework import serializers

from geeran.common.serializers import Serializer


class QueueCountsSerializer(Serializer):
    """How many records wait for staff in each tab of the console."""

    registrations = serializers.IntegerField()
    maintenance = serializers.IntegerField()
    feedback = serializers.IntegerField()
    rentals = serializers.IntegerField()
