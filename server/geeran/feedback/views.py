from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from geeran.accounts.models import Role
from geeran.accounts.permissions import OWNERS, STAFF
from geeran.accounts.viewsets import ApiViewSet
from geeran.common.search import filter_by_search
from geeran.feedback import selectors, services
from geeran.feedback.models import Feedback, FeedbackStatus
from geeran.feedback.serializers import (
    CreateFeedbackSerializer,
    CreateReplySerializer,
    FeedbackQuerySerializer,
    FeedbackSerializer,
)


class FeedbackViewSet(ApiViewSet[Feedback]):
    queryset = Feedback.objects.none()
    serializer_class = FeedbackSerializer
    roles = {**dict.fromkeys(["list", "retrieve", "replies"], OWNERS | STAFF), "create": OWNERS, "close": STAFF}

    def get_queryset(self) -> QuerySet[Feedback]:
        return selectors.load_details(selectors.list_visible_feedback(self.user))

    @extend_schema(parameters=[FeedbackQuerySerializer])
    def list(self, request: Request) -> Response:
        """Staff get open feedback oldest first, as a queue; any other list is newest first."""
        query = self.validate_query(FeedbackQuerySerializer)
        feedback = filter_by_search(self.get_queryset(), query["search"], "owner")
        if "status" in query:
            feedback = feedback.filter(status=query["status"])
        is_queue = self.user.role == Role.STAFF and query.get("status") == FeedbackStatus.OPEN
        return self.build_page_response(feedback.order_by("created_at" if is_queue else "-created_at"))

    @extend_schema(request=CreateFeedbackSerializer, responses={201: FeedbackSerializer})
    def create(self, request: Request) -> Response:
        body = self.validate_body(CreateFeedbackSerializer)
        return self.build_created_response(lambda: services.create_feedback(owner=self.user, **body))

    def retrieve(self, request: Request, pk: str) -> Response:
        return self.build_response(self.get_object())

    @extend_schema(request=CreateReplySerializer, responses={201: FeedbackSerializer})
    @action(detail=True, methods=["post"])
    def replies(self, request: Request, pk: str) -> Response:
        """A staff reply makes the feedback answered, and an owner reply reopens it."""
        body = self.validate_body(CreateReplySerializer)

        def add_reply() -> Feedback:
            services.add_reply(feedback_id=self.get_object().id, author=self.user, **body)
            return self.get_object()

        return self.build_created_response(add_reply)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    def close(self, request: Request, pk: str) -> Response:
        services.close_feedback(feedback_id=self.get_object().id)
        return self.build_response(self.get_object())
