from django.http import FileResponse, Http404
from drf_spectacular.utils import extend_schema
from rest_framework.renderers import BaseRenderer
from rest_framework.request import Request

from geeran.accounts.models import User
from geeran.accounts.permissions import OWNERS, STAFF
from geeran.accounts.viewsets import ApiViewSet
from geeran.feedback import selectors as feedback_selectors
from geeran.maintenance import selectors as maintenance_selectors
from geeran.media.models import Photo
from geeran.media.serializers import PhotoQuerySerializer
from geeran.media.storage import open_file
from geeran.rentals import selectors as rentals_selectors

# The content of a key never changes.
CACHE_HEADERS = {"Cache-Control": "private, max-age=2592000, immutable", "Vary": "Authorization"}


def can_read_photo(*, user: User, photo: Photo) -> bool:
    return photo.uploader_id == user.id or any(
        selectors.can_read_photo(user=user, photo_key=photo.id)
        for selectors in (rentals_selectors, maintenance_selectors, feedback_selectors)
    )


class PhotoFileViewSet(ApiViewSet[Photo]):
    queryset = Photo.objects.all()
    lookup_field = "id"
    lookup_url_kwarg = "key"
    roles = {"retrieve": OWNERS | STAFF}

    def perform_content_negotiation(self, request: Request, force: bool = False) -> tuple[BaseRenderer, str]:
        # An image loader accepts image/* alone, which no renderer offers. Errors are JSON regardless.
        return super().perform_content_negotiation(request, force=True)

    @extend_schema(parameters=[PhotoQuerySerializer], responses={(200, "image/jpeg"): bytes})
    def retrieve(self, request: Request, key: str) -> FileResponse:
        """Readable by its uploader and by those who can read the record that it is attached to."""
        photo = self.get_object()
        if not can_read_photo(user=self.user, photo=photo):
            raise Http404
        file = open_file(photo.id, **self.validate_query(PhotoQuerySerializer))
        return FileResponse(file, content_type="image/jpeg", headers=CACHE_HEADERS)
