from dataclasses import dataclass
from uuid import UUID


@dataclass
class RecordedEvent:
    name: str
    payload: dict
    user_ids: set[UUID]


def parse_room_id(room):
    return UUID(room.partition(":")[2])


class RecordingPublisher:
    """Replaces the Redis publisher and records what it is asked to publish."""

    def __init__(self):
        self.events = []
        self.closed_rooms = []

    @property
    def disconnected_user_ids(self):
        return [parse_room_id(room) for room in self.closed_rooms if room.startswith("user:")]

    def emit(self, event, data, to):
        self.events.append(RecordedEvent(event, data, {parse_room_id(room) for room in to}))

    def close_room(self, room):
        self.closed_rooms.append(room)
