from uuid import uuid4

import pytest

CREATED_AT = "2027-01-01T00:00:00.000Z"

DEFAULT_FIELDS = {
    "recipes": {
        "title": "Lentil Soup",
        "sourceType": "manual",
        "servings": 4,
        "createdAt": CREATED_AT,
    },
    "ingredients": {"position": 1, "rawText": "2 cups lentils"},
    "steps": {"position": 1, "text": "Simmer."},
    "cookbooks": {"name": "Weeknights", "createdAt": CREATED_AT},
    "cookbookEntries": {"position": 1},
    "pendingImports": {"url": "https://example.com/", "status": "failed", "createdAt": CREATED_AT},
    "scheduledRecipes": {
        "date": "2027-01-11",
        "mealType": "dinner",
        "servings": 2,
        "createdAt": CREATED_AT,
    },
    "preferences": {"unitPref": "metric"},
}


@pytest.fixture
def build_record():
    def build(record_type, **fields):
        record = {"updatedAt": CREATED_AT, **DEFAULT_FIELDS[record_type], **fields}
        return record if record_type == "cookbookEntries" else {"id": str(uuid4()), **record}

    return build


@pytest.fixture
def edit_record():
    def edit(record, day, **fields):
        """Return a version that is based on `record` and was written on `day` of January."""
        updated_at = f"2027-01-{day:02}T00:00:00.000Z"
        return {**record, **fields, "baseUpdatedAt": record["updatedAt"], "updatedAt": updated_at}

    return edit


@pytest.fixture
def push(client):
    def post_sync(headers=None, **body):
        return client.post("/sync", json=body, headers=headers).raise_for_status().json()

    return post_sync


@pytest.fixture
def pull(client):
    def get_sync(since=None, headers=None):
        params = {"since": since} if since else {}
        return client.get("/sync", params=params, headers=headers).raise_for_status().json()

    return get_sync
