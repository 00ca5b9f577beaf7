from pathlib import Path
from uuid import UUID


def get_user_directory(media_directory: Path, user_id: UUID) -> Path:
    """Return the directory of all files of `user_id`. Account erasure removes it."""
    return media_directory / str(user_id)
