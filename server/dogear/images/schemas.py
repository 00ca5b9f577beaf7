from dogear.schemas import Schema


class StoredImage(Schema):
    url: str
    """Relative to the API's base URL. Append `/thumbnail` for the thumbnail."""
