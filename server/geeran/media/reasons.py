from geeran.common.errors import Reason


class MediaReason(Reason):
    INVALID_IMAGE = 422, "file is not a complete JPEG, PNG or WebP image."
    TOO_MANY_PIXELS = 422, "file has more than 16 megapixels."
    PHOTO_NOT_FOUND = 422, "A photo key does not name an unattached upload of the caller."
    STORAGE_UNAVAILABLE = 503, "The media storage is full or unreachable."
