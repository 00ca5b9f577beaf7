from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Form, UploadFile
from fastapi.responses import FileResponse

from dogear.auth.dependencies import CurrentUser
from dogear.concurrency_limits import limit_concurrent_decodes
from dogear.database import DatabaseSession, SessionFactory
from dogear.dependencies import AppSettings
from dogear.images.processing import MAX_IMAGE_BYTES
from dogear.images.schemas import StoredImage
from dogear.images.service import find_image, store_image
from dogear.rate_limits import RateLimit, enforce_rate_limit
from dogear.sync.store import signal_devices

router = APIRouter(prefix="/images", tags=["images"])

# The app keeps its own copy. A copy in an HTTP cache would outlive sign-out.
IMAGE_HEADERS = {"Cache-Control": "no-store"}


class JpegResponse(FileResponse):
    media_type = "image/jpeg"


def limit_upload_rate(
    user: CurrentUser, session_factory: SessionFactory, settings: AppSettings
) -> None:
    limit = RateLimit("image uploads", settings.image_uploads_per_minute)
    enforce_rate_limit(session_factory, limit, str(user.id))


@router.post(
    "",
    dependencies=[Depends(limit_upload_rate), Depends(limit_concurrent_decodes, scope="function")],
)
def upload_image(
    file: UploadFile,
    user: CurrentUser,
    session: DatabaseSession,
    settings: AppSettings,
    id: Annotated[UUID | None, Form()] = None,
) -> StoredImage:
    """Store a JPEG, PNG, WebP or HEIC file. Repeating a request with the same `id` is harmless."""
    content = file.file.read(MAX_IMAGE_BYTES + 1)
    url = store_image(settings.media_directory, user.id, content, id)
    # Other devices may already have the record and be waiting for its image.
    signal_devices(session, user.id)
    return StoredImage(url=url)


@router.get("/{image_id}", response_class=JpegResponse)
def get_image(image_id: UUID, user: CurrentUser, settings: AppSettings) -> JpegResponse:
    path = find_image(settings.media_directory, user.id, image_id, "display")
    return JpegResponse(path, headers=IMAGE_HEADERS)


@router.get("/{image_id}/thumbnail", response_class=JpegResponse)
def get_thumbnail(image_id: UUID, user: CurrentUser, settings: AppSettings) -> JpegResponse:
    path = find_image(settings.media_directory, user.id, image_id, "thumbnail")
    return JpegResponse(path, headers=IMAGE_HEADERS)
