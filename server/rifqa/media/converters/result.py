from dataclasses import dataclass

from rifqa.media.models import MediaFailure


@dataclass(frozen=True)
class ConversionResult:
    """The values of the Media columns that depend on the file's content."""

    width: int | None = None
    height: int | None = None
    duration_seconds: float | None = None
    placeholder: str | None = None
    waveform: list[int] | None = None


class InvalidMediaError(Exception):
    """The uploaded file is at fault, so another attempt would fail too."""

    def __init__(self, failure: MediaFailure) -> None:
        super().__init__(failure)
        self.failure = failure
