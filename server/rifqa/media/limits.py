from rifqa.media.models import MediaKind

MEGABYTE = 1024 * 1024

MAX_CHUNK_BYTES = MEGABYTE
MAX_DAILY_UPLOAD_BYTES = 2048 * MEGABYTE
MAX_SIZE_BYTES = {
    MediaKind.PHOTO: 10 * MEGABYTE,
    MediaKind.VIDEO: 100 * MEGABYTE,
    MediaKind.VOICE: 10 * MEGABYTE,
}

MAX_DURATION_SECONDS = {MediaKind.VIDEO: 60, MediaKind.VOICE: 120}
# A recorder stops slightly late, and an encoder pads the last frame.
DURATION_TOLERANCE_SECONDS = 1

MAX_PHOTO_PIXELS = 65_000_000
MAX_VIDEO_PIXELS = 4096 * 2304
