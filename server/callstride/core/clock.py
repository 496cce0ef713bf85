from datetime import UTC, datetime


def get_current_time() -> datetime:
    return datetime.now(UTC)


def convert_to_epoch_ms(timestamp: datetime) -> int:
    return round(timestamp.timestamp() * 1000)
