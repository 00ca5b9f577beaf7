"""Migrate the database, then run the dev API with its SMTP sink."""

import argparse

import uvicorn

from dev.database import prepare_database_or_exit
from dev.settings import DevSettings
from dogear.settings import load_settings


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--reload", action="store_true", help="restart when a source file changes")
    arguments = parser.parse_args()

    settings = load_settings(DevSettings)
    prepare_database_or_exit(settings.database_url)
    uvicorn.run(
        "dev.main:create_dev_app",
        factory=True,
        host=settings.api_host,
        port=settings.api_port,
        reload=arguments.reload,
        timeout_graceful_shutdown=2,
    )


if __name__ == "__main__":
    main()
