from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import BaseThrottle

from geeran.accounts.models import User
from geeran.accounts.permissions import ALL_ROLES
from geeran.accounts.serializers import SendCodeSerializer, VerifyCodeSerializer
from geeran.accounts.services import update_profile
from geeran.accounts.sessions import start_session
from geeran.accounts.sign_in import issue_sign_in_code, verify_sign_in_code
from geeran.accounts.viewsets import ApiViewSet
from geeran.administration.serializers.account import AccountSerializer, SignInSerializer, UpdateAccountSerializer
from geeran.administration.services.deletion import delete_account
from geeran.administration.services.users import revoke_other_sessions


class SignInViewSet(ApiViewSet[User]):
    serializer_class = SignInSerializer
    authentication_classes = []
    permission_classes = []

    @extend_schema(request=SendCodeSerializer, responses={204: None})
    @action(detail=False, methods=["post"])
    def code(self, request: Request) -> Response:
        """Answers the same for known and unknown addresses."""
        client_address = BaseThrottle().get_ident(request)
        issue_sign_in_code(client_address=client_address, **self.validate_body(SendCodeSerializer))
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(request=VerifyCodeSerializer)
    @action(detail=False, methods=["post"])
    def verify(self, request: Request) -> Response:
        user = verify_sign_in_code(**self.validate_body(VerifyCodeSerializer))
        return self.build_response({"token": start_session(user=user), "user": user})


class AccountViewSet(ApiViewSet[User]):
    serializer_class = AccountSerializer
    roles = dict.fromkeys(["retrieve", "partial_update", "destroy", "sign_out", "sign_out_others"], ALL_ROLES)
    unapproved_actions = roles.keys() - {"sign_out_others"}

    def get_object(self) -> User:
        return User.objects.get(id=self.user.id)

    def retrieve(self, request: Request) -> Response:
        return self.build_response(self.get_object())

    @extend_schema(request=UpdateAccountSerializer)
    def partial_update(self, request: Request) -> Response:
        update_profile(user=self.user, changes=self.validate_body(UpdateAccountSerializer))
        return self.build_response(self.get_object())

    def destroy(self, request: Request) -> Response:
        """Ends the caller's ownerships and erases their personal data."""
        delete_account(user_id=self.user.id)
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(request=None, responses={204: None})
    def sign_out(self, request: Request) -> Response:
        self.session.delete()
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(request=None, responses={204: None})
    def sign_out_others(self, request: Request) -> Response:
        """Also invalidates the owner pass's QR codes, which the other devices may still hold."""
        revoke_other_sessions(session=self.session)
        return Response(status=status.HTTP_204_NO_CONTENT)
