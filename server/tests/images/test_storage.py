from uuid import uuid4

import pytest

from dogear.images.processing import Renditions
from dogear.images.storage import ImageBatch, list_image_files

USER_ID = uuid4()
IMAGE_IDS = [uuid4(), uuid4()]


@pytest.fixture
def batch(media_directory):
    batch = ImageBatch(media_directory, USER_ID)
    for image_id in IMAGE_IDS:
        batch.add_image(image_id, Renditions(display=b"display", thumbnail=b"thumbnail"))
    return batch


def test_images_do_not_exist_before_the_commit(batch, media_directory):
    assert {image_id for image_id, _ in list_image_files(media_directory, USER_ID)} == {None}


def test_commit_leaves_both_sizes_of_each_image(batch):
    batch.commit()

    assert {path.name: path.read_text() for path in batch.user_directory.iterdir()} == {
        f"{image_id}.{size}.jpg": size
        for image_id in IMAGE_IDS
        for size in ("display", "thumbnail")
    }
