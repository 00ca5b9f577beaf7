"""Reads the entries of an untrusted ZIP, or of a single recipe file, within the limits."""

import gzip
import io
import json
import zlib
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from pathlib import Path
from typing import IO, Any
from zipfile import ZIP_DEFLATED, ZIP_STORED, BadZipFile, ZipFile, ZipInfo

from dogear.archives import limits
from dogear.archives.errors import EntryFailedError, JobFailedError
from dogear.body_limit import KB

ZIP_SIGNATURE = b"PK"
GZIP_SIGNATURE = b"\x1f\x8b"
CHUNK_BYTES = 256 * KB
UTF8_NAME_FLAG = 0x800
# zipfile raises RuntimeError for an encrypted entry. It is also the base of RecursionError.
DECODING_ERRORS = (BadZipFile, zlib.error, EOFError, OSError, ValueError, RuntimeError)


class BoundedReader(io.BufferedReader):
    """Refuses an oversized central directory, which zipfile reads in one call."""

    def read(self, size: int | None = -1, /) -> bytes:
        if size is not None and size > limits.MAX_CENTRAL_DIRECTORY_BYTES:
            raise JobFailedError("too_many_entries")
        return super().read(size)


class Container:
    """`zip_file` is None if `file` is a single recipe."""

    def __init__(self, file: BoundedReader, zip_file: ZipFile | None) -> None:
        self.file = file
        self.zip_file = zip_file
        # The number of bytes that have been decompressed.
        self.expanded_bytes = 0

    def list_entries(self) -> list[ZipInfo]:
        """Exclude directories and the resource forks that macOS adds."""
        return [
            entry
            for entry in (self.zip_file.infolist() if self.zip_file else [])
            if not entry.filename.endswith("/")
            and not entry.filename.rpartition("/")[2].startswith("._")
            and "__MACOSX" not in entry.filename.split("/")
        ]

    def read_bytes(self, entry: ZipInfo | None) -> bytes:
        """Read `entry`, or the whole file if it is None. Raises EntryFailedError."""
        if self.zip_file is None or entry is None:
            self.file.seek(0)
            return self.read_stream(self.file)
        # zipfile does not bound the output of the other methods.
        if entry.compress_type not in (ZIP_STORED, ZIP_DEFLATED):
            raise EntryFailedError("corrupt_entry")
        if entry.file_size > limits.MAX_ENTRY_BYTES:
            raise EntryFailedError("entry_too_large")
        with convert_decoding_errors(), self.zip_file.open(entry) as stream:
            return self.read_stream(stream)

    def read_document(self, entry: ZipInfo | None) -> dict[str, Any]:
        """Read a JSON object, which may be gzipped. Raises EntryFailedError."""
        initial_bytes = self.expanded_bytes
        content = self.read_bytes(entry)
        with convert_decoding_errors():
            if content.startswith(GZIP_SIGNATURE):
                self.expanded_bytes = initial_bytes
                content = self.read_stream(gzip.GzipFile(fileobj=io.BytesIO(content)))
            if sum(map(content.count, b"[{,")) > limits.MAX_JSON_DELIMITER_COUNT:
                raise EntryFailedError("entry_too_large")
            document = json.loads(content, strict=False)
        if not isinstance(document, dict):
            raise EntryFailedError("no_recipe")
        return document

    def read_stream(self, stream: io.BufferedIOBase | IO[bytes]) -> bytes:
        content = io.BytesIO()
        while chunk := stream.read(CHUNK_BYTES):
            self.expanded_bytes += content.write(chunk)
            if content.tell() > limits.MAX_ENTRY_BYTES:
                raise EntryFailedError("entry_too_large")
        return content.getvalue()


@contextmanager
def convert_decoding_errors() -> Iterator[None]:
    try:
        yield
    except DECODING_ERRORS as error:
        raise EntryFailedError("corrupt_entry") from error


@contextmanager
def open_container(path: Path) -> Iterator[Container]:
    """Raises JobFailedError if the file is a corrupt ZIP or declares more than the limits."""
    with ExitStack() as stack:
        file = stack.enter_context(BoundedReader(io.FileIO(path)))
        is_zip = file.peek().startswith(ZIP_SIGNATURE)
        yield Container(file, stack.enter_context(open_zip_file(file)) if is_zip else None)


def open_zip_file(file: BoundedReader) -> ZipFile:
    try:
        zip_file = ZipFile(file)
    except DECODING_ERRORS as error:
        raise JobFailedError("corrupt_archive") from error
    entries = zip_file.infolist()
    for entry in entries:
        # Windows PowerShell and older .NET separate directories with backslashes.
        entry.filename = entry.filename.replace("\\", "/")
    if len(entries) > limits.MAX_ENTRY_COUNT:
        raise JobFailedError("too_many_entries")
    if sum(entry.file_size for entry in entries) > limits.MAX_EXPANDED_BYTES:
        raise JobFailedError("expanded_too_large")
    return zip_file


def decode_entry_name(entry: ZipInfo) -> str:
    """Apple's tools write UTF-8 names without the flag, and zipfile decodes those as CP437."""
    if entry.flag_bits & UTF8_NAME_FLAG:
        return entry.filename
    return entry.filename.encode("cp437", errors="replace").decode(errors="replace")
