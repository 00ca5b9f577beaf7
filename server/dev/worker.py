"""Run the Celery worker and beat with the development settings."""

import os

from dev.database import prepare_database_or_exit
from dev.sample_sites.transport import SampleSitesTransport
from dev.settings import DevSettings
from dogear.settings import load_settings
from dogear.worker import celery_app


def main() -> None:
    settings = load_settings(DevSettings)
    prepare_database_or_exit(settings.database_url)

    # The worker reads only the environment, so the defaults and .env reach it through there.
    os.environ["DATABASE_URL"] = settings.database_url
    os.environ["MEDIA_DIRECTORY"] = str(settings.media_directory)
    os.environ["APPLE_TEAM_ID"] = settings.apple_team_id
    os.environ["APPLE_KEY_ID"] = settings.apple_key_id
    os.environ["APPLE_PRIVATE_KEY"] = settings.apple_private_key.get_secret_value()
    if settings.celery_broker_url:
        os.environ["CELERY_BROKER_URL"] = settings.celery_broker_url.get_secret_value()

    celery_app.conf["create_http_transport"] = lambda: SampleSitesTransport(settings)
    celery_app.start(["--quiet", "worker", "--beat", "--pool=solo"])


if __name__ == "__main__":
    main()
