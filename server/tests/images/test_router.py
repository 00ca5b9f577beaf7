from io import BytesIO
from uuid import uuid4

import psycopg
import pytest
from PIL import Image

from dogear.images.processing import MAX_IMAGE_BYTES
from dogear.sync.store import CHANGE_CHANNEL


def create_png(size=(2000, 1000)):
    output = BytesIO()
    Image.new("RGB", size, "red").save(output, "PNG")
    return output.getvalue()


def upload_image(client, content, image_id=None, headers=None):
    data = {"id": str(image_id)} if image_id else {}
    return client.post("/images", files={"file": ("photo", content)}, data=data, headers=headers)


def read_image_size(response):
    assert response.headers["content-type"] == "image/jpeg"
    return Image.open(BytesIO(response.content)).size


def test_uploaded_image_is_served_in_both_sizes(client):
    url = upload_image(client, create_png()).json()["url"]

    assert read_image_size(client.get(url)) == (1600, 800)
    assert read_image_size(client.get(f"{url}/thumbnail")) == (640, 320)


def test_url_holds_the_id_that_the_device_chose(client):
    image_id = uuid4()

    assert upload_image(client, create_png(), image_id).json() == {"url": f"/images/{image_id}"}


def test_repeated_upload_keeps_the_first_image(client):
    image_id = uuid4()
    upload_image(client, create_png((10, 10)), image_id)

    url = upload_image(client, create_png((20, 20)), image_id).json()["url"]

    assert read_image_size(client.get(url)) == (10, 10)


@pytest.mark.parametrize("suffix", ["", "/thumbnail"])
def test_another_user_cannot_read_an_image(client, other_user, suffix):
    url = upload_image(client, create_png()).json()["url"]

    assert client.get(url + suffix, headers=other_user.headers).status_code == 404


def test_another_user_cannot_overwrite_an_image(client, other_user):
    image_id = uuid4()
    url = upload_image(client, create_png((10, 10)), image_id).json()["url"]

    upload_image(client, create_png((20, 20)), image_id, other_user.headers)

    assert read_image_size(client.get(url)) == (10, 10)


def test_reading_requires_a_session(client, anonymous_client):
    url = upload_image(client, create_png()).json()["url"]

    assert anonymous_client.get(url).status_code == 401


def test_uploading_requires_a_session(anonymous_client):
    assert upload_image(anonymous_client, create_png()).status_code == 401


def test_id_must_be_a_uuid(client):
    assert upload_image(client, create_png(), "../photo").status_code == 422


def test_invalid_image_stores_nothing(client, media_directory):
    response = upload_image(client, b"not an image")

    assert (response.status_code, response.json()["code"]) == (415, "invalid_image")
    assert not media_directory.exists()


def test_oversized_upload_names_the_limit(client):
    response = upload_image(client, bytes(MAX_IMAGE_BYTES + 1))

    assert response.status_code == 413
    assert "20 MB" in response.json()["message"]


def test_upload_past_the_rate_limit_stores_nothing(client, settings):
    settings.image_uploads_per_minute = 1
    image_id = uuid4()
    upload_image(client, create_png((10, 10)))

    response = upload_image(client, create_png((10, 10)), image_id)

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")
    assert client.get(f"/images/{image_id}").status_code == 404


def test_an_upload_signals_the_users_devices(client, settings, user):
    database_url = str(settings.database_url).replace("+psycopg", "")
    with psycopg.connect(database_url, autocommit=True) as connection:
        connection.execute(f"LISTEN {CHANGE_CHANNEL}")

        upload_image(client, create_png())

        [notification] = connection.notifies(timeout=20, stop_after=1)
    assert notification.payload == str(user.id)
