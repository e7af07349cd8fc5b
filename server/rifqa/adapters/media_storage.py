import shutil
from pathlib import Path
from typing import Protocol
from uuid import UUID


class MediaStorage(Protocol):
    def get_directory(self, media_id: UUID) -> Path: ...

    def delete_files(self, media_id: UUID) -> None: ...


class DiskMediaStorage:
    """Stores each media item's files under one root directory, which all instances share."""

    def __init__(self, root_directory: Path) -> None:
        self.root_directory = root_directory.absolute()

    def get_directory(self, media_id: UUID) -> Path:
        return self.root_directory / media_id.hex[:2] / media_id.hex

    def delete_files(self, media_id: UUID) -> None:
        directory = self.get_directory(media_id)
        if directory.exists():
            shutil.rmtree(directory)
