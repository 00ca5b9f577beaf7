from dataclasses import dataclass


@dataclass(frozen=True)
class Post:
    caption: str
    cover_url: str | None
