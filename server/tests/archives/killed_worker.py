"""Advances the next job, and sends itself SIGKILL partway through its first write.

Run as `python -m tests.archives.killed_worker DATABASE_URL MEDIA_DIRECTORY`.
"""

import signal
import sys
from datetime import UTC, datetime
from pathlib import Path
from unittest.mock import patch

from dev.settings import DevSettings
from dogear.archives.runner import advance_next_job
from dogear.database import create_database_engine, create_session_factory


def kill_process(*_):
    signal.raise_signal(signal.SIGKILL)


def main():
    database_url, media_directory = sys.argv[1:]
    engine = create_database_engine(DevSettings(_env_file=None, database_url=database_url))
    with (
        # After the batch's records are written and before they are committed.
        patch("dogear.archives.importer.write_origins", kill_process),
        # After the manifest is written to the ZIP.
        patch("dogear.archives.exporter.ExportWriter.write_recipe", kill_process),
    ):
        advance_next_job(create_session_factory(engine), Path(media_directory), datetime.now(UTC))


if __name__ == "__main__":
    main()
