import ast
from pathlib import Path

import dogear


def list_imported_modules(path):
    for node in ast.walk(ast.parse(path.read_text())):
        if isinstance(node, ast.Import):
            yield from (alias.name for alias in node.names)
        elif isinstance(node, ast.ImportFrom):
            yield node.module or ""


def test_product_code_never_imports_dev():
    packages = {
        module.partition(".")[0]
        for path in Path(dogear.__file__).parent.rglob("*.py")
        for module in list_imported_modules(path)
    }

    assert "fastapi" in packages
    assert "dev" not in packages


def test_production_app_has_no_dev_route(app, anonymous_client):
    assert [path for path in app.openapi()["paths"] if path.startswith("/dev")] == []
    assert anonymous_client.get("/dev/status").status_code == 404


def test_production_app_allows_no_cross_origin_request(anonymous_client):
    response = anonymous_client.get("/health", headers={"Origin": "http://localhost:5173"})

    assert "access-control-allow-origin" not in response.headers
