"""Clipping of normalized coordinates to the frame."""

from watchpost.ingest.inputs import Box, Point

COORDINATE_DECIMAL_PLACES = 6
MIN_POLYGON_POINT_COUNT = 3
MAX_POLYGON_POINT_COUNT = 100


def clip_point(point: Point) -> Point:
    return Point(x=_clip_coordinate(point.x), y=_clip_coordinate(point.y))


def clip_box(box: Box) -> Box | None:
    """Return the intersection of box with the frame, or None when it has no area."""
    top_left = clip_point(Point(box.x, box.y))
    bottom_right = clip_point(Point(box.x + box.width, box.y + box.height))
    width = _clip_coordinate(bottom_right.x - top_left.x)
    height = _clip_coordinate(bottom_right.y - top_left.y)
    if width == 0 or height == 0:
        return None
    return Box(x=top_left.x, y=top_left.y, width=width, height=height)


def _clip_coordinate(value: float) -> float:
    return round(min(1.0, max(0.0, value)), COORDINATE_DECIMAL_PLACES)
