from pathlib import Path
from typing import Protocol


class MediaStorage(Protocol):
    def get_path(self, key: str) -> Path: ...


class DiskMediaStorage:
    """Stores files under one directory, which all instances share."""

    def __init__(self, root_directory: Path) -> None:
        self.root_directory = root_directory

    def get_path(self, key: str) -> Path:
        return self.root_directory / key
