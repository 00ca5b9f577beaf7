"""Write the production API's OpenAPI document to openapi.json."""

import argparse
import json
import sys

from dev.settings import SERVER_DIRECTORY
from dogear.main import create_api

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--check", action="store_true", help="fail if the file is stale")
    arguments = parser.parse_args()

    document = json.dumps(create_api().openapi(), indent=2) + "\n"
    if not arguments.check:
        OPENAPI_PATH.write_text(document)
    elif OPENAPI_PATH.read_text() != document:
        sys.exit("server/openapi.json is stale. Run `npm run api:generate`.")


if __name__ == "__main__":
    main()
