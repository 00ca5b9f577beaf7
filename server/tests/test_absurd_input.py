"""Values that JSON or a URL can carry, but that Python, PostgreSQL or a device cannot."""

import json
from uuid import uuid4

import pytest

TIMESTAMP = "2027-01-01T00:00:00.000Z"
PLACEHOLDER = "<value>"

UNSTORABLE_VALUES = {
    "NUL": r'"a\u0000"',
    "lone surrogate": r'"a\ud800"',
    "NaN": "NaN",
    "infinity": "1e999",
    "lone surrogate key": r'{"\ud800": 1}',
    "deep nesting": "[" * 300 + "]" * 300,
    "nesting near the recursion limit": "[" * 950 + "]" * 950,
}
ABSURD_VALUES = {
    **UNSTORABLE_VALUES,
    "huge negative integer": "-" + "9" * 400,
    "huge integer": "9" * 400,
    "unparsable integer": "9" * 5_000,
}
ABSURD_DATES = ["0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59", "2027-02-30T00:00:00Z"]

RECORDS = {
    "recipes": {"title": "Soup", "sourceType": "manual", "servings": 2},
    "ingredients": {"position": 1, "rawText": "1 onion"},
    "pendingImports": {"url": "https://kitchen.example/", "status": "done"},
    "scheduledRecipes": {"date": "2027-01-11", "mealType": "dinner", "servings": 2},
}


def post_with_value(client, path, body, json_value):
    content = json.dumps(body).replace(json.dumps(PLACEHOLDER), json_value)
    return client.post(path, content=content, headers={"Content-Type": "application/json"})


def is_push_refused(client, record_type, fields, json_value):
    ids = {"id": str(uuid4()), "recipeId": str(uuid4())}
    record = {**ids, "createdAt": TIMESTAMP, "updatedAt": TIMESTAMP, **RECORDS[record_type]}
    response = post_with_value(client, "/sync", {record_type: [record | fields]}, json_value)
    return response.is_client_error or response.json()["results"][0]["status"] == "refused"


@pytest.mark.parametrize(
    ("record_type", "field"),
    [
        ("recipes", "id"),
        ("recipes", "title"),
        ("recipes", "updatedAt"),
        ("recipes", "prepMin"),
        ("ingredients", "position"),
        ("ingredients", "quantity"),
        ("scheduledRecipes", "date"),
    ],
)
def test_push_refuses_an_absurd_field(client, record_type, field):
    for name, value in ABSURD_VALUES.items():
        assert is_push_refused(client, record_type, {field: PLACEHOLDER}, value), name


@pytest.mark.parametrize("name", UNSTORABLE_VALUES)
def test_push_refuses_an_unstorable_value_in_a_draft(client, name):
    fields = {"draft": {"title": PLACEHOLDER}}

    assert is_push_refused(client, "pendingImports", fields, UNSTORABLE_VALUES[name])


def test_push_refuses_an_absurd_date(client):
    for date in ABSURD_DATES:
        assert is_push_refused(client, "recipes", {"updatedAt": PLACEHOLDER}, f'"{date}"'), date


@pytest.mark.parametrize(
    ("path", "body"),
    [
        ("/auth/code", {"email": PLACEHOLDER}),
        ("/auth/oauth", {"provider": "apple", "identityToken": PLACEHOLDER}),
        ("/grocery", {"items": [{"text": PLACEHOLDER}]}),
        ("/import", {"url": PLACEHOLDER}),
        ("/nutrition", {"ingredients": [{"rawText": PLACEHOLDER}]}),
        ("/nutrition", {"ingredients": [{"rawText": "1 onion", "grams": PLACEHOLDER}]}),
        ("/sync", {"deviceId": PLACEHOLDER}),
    ],
)
def test_absurd_field_gives_a_client_error(client, path, body):
    for name, value in ABSURD_VALUES.items():
        assert post_with_value(client, path, body, value).is_client_error, name


@pytest.mark.parametrize("path", ["/nutrition", "/grocery", "/import"])
def test_absurd_amount_in_text_is_no_server_error(client, path):
    for amount in ["9" * 900, "1/0", "1e999", "0/0", "9" * 400 + "/1", "1 " + "9" * 400 + "/3"]:
        line = f"{amount} cups flour"
        text = f"Bread\nServes {amount}\nPrep: {amount} min\nIngredients\n{line}\nMethod\nBake."
        body = {"ingredients": [{"rawText": line}], "items": [{"text": line}], "text": text}

        assert client.post(path, json=body).status_code == 200


@pytest.mark.parametrize("since", [*ABSURD_DATES, "\x00", "9" * 400, "nan"])
def test_absurd_cursor_gives_a_client_error(client, since):
    assert client.get("/sync", params={"since": since}).is_client_error


@pytest.mark.parametrize(
    "path", ["/grocery/%00", "/grocery/%ED%A0%80", "/grocery/static/%00", "/images/%00"]
)
def test_unstorable_path_gives_a_client_error(client, path):
    assert client.get(path).is_client_error
