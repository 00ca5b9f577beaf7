import gzip
import json
from datetime import UTC, datetime
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from PIL import Image

from dogear.archives.runner import advance_next_job


@pytest.fixture
def build_zip():
    def build_content(entries, compression=ZIP_DEFLATED):
        content = BytesIO()
        with ZipFile(content, "w", compression) as zip_file:
            for name, entry in entries.items():
                zip_file.writestr(name, entry)
        return content.getvalue()

    return build_content


@pytest.fixture
def build_paprika_entry():
    def build_content(name, **fields):
        recipe = {"name": name, "ingredients": "300 g flour", "directions": "Knead.", **fields}
        return gzip.compress(json.dumps(recipe).encode())

    return build_content


@pytest.fixture
def build_paprika_archive(build_zip, build_paprika_entry):
    def build_content(*names, **fields):
        return build_zip(
            {f"{name}.paprikarecipe": build_paprika_entry(name, **fields) for name in names}
        )

    return build_content


@pytest.fixture
def build_photo():
    def build_content(width=40):
        content = BytesIO()
        Image.new("RGB", (width, 30), "orange").save(content, "JPEG")
        return content.getvalue()

    return build_content


@pytest.fixture
def run_worker(session_factory, media_directory):
    def run_due_jobs(now=None):
        while advance_next_job(session_factory, media_directory, now or datetime.now(UTC)):
            pass

    return run_due_jobs


@pytest.fixture
def import_one_entry(session_factory, media_directory):
    return lambda: advance_next_job(session_factory, media_directory, datetime.now(UTC), 0)


@pytest.fixture
def get_job(client):
    def find_job(job_id, headers=None):
        jobs = client.get("/archives/jobs", headers=headers).json()
        return next((job for job in jobs if job["id"] == job_id), None)

    return find_job


@pytest.fixture
def start_import(client):
    def upload_archive(content, headers=None):
        response = client.post("/archives/imports", content=content, headers=headers)
        return response.raise_for_status().json()["id"]

    return upload_archive


@pytest.fixture
def import_archive(start_import, run_worker, get_job):
    def run_import(content, headers=None):
        job_id = start_import(content, headers)
        run_worker()
        return get_job(job_id, headers)

    return run_import


@pytest.fixture
def export_archive(client, run_worker):
    def run_export(headers=None):
        job_id = client.post("/archives/exports", headers=headers).raise_for_status().json()["id"]
        run_worker()
        response = client.get(f"/archives/jobs/{job_id}/file", headers=headers)
        return response.raise_for_status().content

    return run_export


@pytest.fixture
def pull_records(client):
    return lambda headers=None: client.get("/sync", headers=headers).json()


@pytest.fixture
def edit_record(client):
    def push_edit(record_type, record, **fields):
        version = {"baseUpdatedAt": record["updatedAt"], "updatedAt": "2100-01-01T00:00:00.000Z"}
        client.post("/sync", json={record_type: [record | version | fields]}).raise_for_status()

    return push_edit
